from django.urls import path

from qiaolin.translation.views import LanguageListView, SpeechTranslationView, TextTranslationView

urlpatterns = [
    path("translate/text", TextTranslationView.as_view()),
    path("translate/speech", SpeechTranslationView.as_view()),
    path("translate/languages", LanguageListView.as_view()),
]

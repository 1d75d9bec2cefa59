from django.urls import path

from qiaolin.answers import views

urlpatterns = [
    path("posts/<uuid:post_id>/answers", views.AnswerListView.as_view()),
    path("posts/<uuid:post_id>/answers/read", views.ThreadReadView.as_view()),
    path("answers/<uuid:answer_id>", views.AnswerDetailView.as_view()),
    path("account/unread-answers", views.UnreadAnswerCountListView.as_view()),
]

from django.urls import path

from qiaolin.assistant.views import AssistantView

urlpatterns = [path("assistant", AssistantView.as_view())]

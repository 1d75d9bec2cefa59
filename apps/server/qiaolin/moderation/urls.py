from django.urls import path

from qiaolin.moderation import views

urlpatterns = [
    path("posts/<uuid:post_id>/report", views.PostReportView.as_view()),
    path("answers/<uuid:answer_id>/report", views.AnswerReportView.as_view()),
    path("assistant/report", views.AssistantReplyReportView.as_view()),
    path("account/blocks", views.BlockListView.as_view()),
    path("account/blocks/<uuid:user_id>", views.BlockView.as_view()),
]

from django.urls import path

from qiaolin.posts import views

urlpatterns = [
    path("posts", views.PostListView.as_view()),
    path("posts/cards", views.PostCardListView.as_view()),
    path("account/posts", views.OwnPostListView.as_view()),
    path("posts/<uuid:post_id>", views.PostDetailView.as_view()),
    path("posts/<uuid:post_id>/close", views.PostCloseView.as_view()),
    path("posts/<uuid:post_id>/renew", views.PostRenewView.as_view()),
]

from django.urls import path

from qiaolin.public_pages import policy_views, share_views

urlpatterns = [
    path("p/<str:post_id>", share_views.render_shared_post),
    *policy_views.urlpatterns,
]

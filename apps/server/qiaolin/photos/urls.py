from django.urls import path, re_path

from qiaolin.photos.keys import OBJECT_KEY_PATTERN
from qiaolin.photos.views import PhotoUploadView, serve_photo

urlpatterns = [
    path("media", PhotoUploadView.as_view()),
    re_path(rf"^media/(?P<key>{OBJECT_KEY_PATTERN})$", serve_photo),
]

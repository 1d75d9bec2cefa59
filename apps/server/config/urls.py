from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("qiaolin.posts.urls")),
    path("", include("qiaolin.common.urls")),
    path("", include("qiaolin.cities.urls")),
    path("", include("qiaolin.photos.urls")),
    path("", include("qiaolin.sign_in.urls")),
    path("", include("qiaolin.profiles.urls")),
    path("", include("qiaolin.answers.urls")),
    path("", include("qiaolin.moderation.urls")),
    path("", include("qiaolin.translation.urls")),
    path("", include("qiaolin.assistant.urls")),
    path("", include("qiaolin.public_pages.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "qiaolin.common.views.handle_bad_request"
handler404 = "qiaolin.common.views.handle_not_found"
handler500 = "qiaolin.common.views.handle_server_error"

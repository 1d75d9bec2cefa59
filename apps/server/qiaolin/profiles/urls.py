from django.urls import path

from qiaolin.profiles.views import AccountView

urlpatterns = [path("account", AccountView.as_view())]

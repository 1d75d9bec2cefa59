from django.urls import path

from qiaolin.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]

from django.urls import path

from qiaolin.cities.views import CityListView

urlpatterns = [path("cities", CityListView.as_view())]

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.cities.catalog import load_cities
from qiaolin.cities.serializers import CitySerializer


class CityListView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="listCities", responses=CitySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CitySerializer(load_cities().values(), many=True).data)

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user
from qiaolin.profiles.serializers import AccountSerializer


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)

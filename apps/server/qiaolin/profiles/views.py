from collections.abc import Sequence

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.accounts.authentication import get_user
from qiaolin.accounts.permissions import IsSignedIn
from qiaolin.common.serializers import validate_input
from qiaolin.profiles import services
from qiaolin.profiles.serializers import AccountSerializer, AccountUpdateSerializer


class AccountView(APIView):
    def get_permissions(self) -> Sequence[BasePermission]:
        # A suspended user can still delete their account.
        return [IsAuthenticated() if self.request.method == "DELETE" else IsSignedIn()]

    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="updateAccount", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        user = services.update_account(
            user=get_user(request),
            changes=validate_input(AccountUpdateSerializer, request.data, partial=True),
        )
        return Response(AccountSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.delete_account(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.common.rate_limits import get_client_address
from qiaolin.common.serializers import validate_input
from qiaolin.sign_in import codes, identities
from qiaolin.sign_in.models import Provider
from qiaolin.sign_in.serializers import (
    AppleCredentialSerializer,
    CodeCredentialSerializer,
    CodeRecipientSerializer,
    IdTokenCredentialSerializer,
    SignInResultSerializer,
)


class SignInView(APIView):
    """Ignores the Authorization header, so that an expired token cannot block a sign-in."""

    authentication_classes = ()
    permission_classes = ()


class CodeView(SignInView):
    @extend_schema(
        operation_id="sendSignInCode", request=CodeRecipientSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a one-time code. The response is the same for known and unknown addresses."""
        recipient = validate_input(CodeRecipientSerializer, request.data)
        codes.send_code(**recipient, client_address=get_client_address(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeVerificationView(SignInView):
    @extend_schema(
        operation_id="signInWithCode",
        request=CodeCredentialSerializer,
        responses=SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a mailed code for a session."""
        result = codes.verify_code(**validate_input(CodeCredentialSerializer, request.data))
        return Response(SignInResultSerializer(result).data)


class AppleSignInView(SignInView):
    @extend_schema(
        operation_id="signInWithApple",
        request=AppleCredentialSerializer,
        responses=SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange Apple's identity token for a session."""
        credential = validate_input(AppleCredentialSerializer, request.data)
        result = identities.sign_in_with_provider(provider=Provider.APPLE, credential=credential)
        return Response(SignInResultSerializer(result).data)


class GoogleSignInView(SignInView):
    @extend_schema(
        operation_id="signInWithGoogle",
        request=IdTokenCredentialSerializer,
        responses=SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange Google's ID token for a session."""
        credential = validate_input(IdTokenCredentialSerializer, request.data)
        result = identities.sign_in_with_provider(provider=Provider.GOOGLE, credential=credential)
        return Response(SignInResultSerializer(result).data)


class SessionView(APIView):
    # Unlike the default permission, this one admits a suspended user.
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="deleteSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        request.auth.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)

from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.exception_handler import build_error_response


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=status.HTTP_204_NO_CONTENT)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, "Malformed request."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, "No route matches this path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error."))

"""Converts every exception that a view may raise to the API's single error shape."""

import logging
from collections.abc import Callable
from functools import wraps
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpResponse, JsonResponse
from rest_framework import exceptions

from qiaolin.common.casing import to_camel_case
from qiaolin.common.database import discard_broken_connections
from qiaolin.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, _context: dict[str, Any]) -> JsonResponse | None:
    """Return the error response, or None for an unexpected exception, which Django logs."""
    error = convert_exception(exception)
    return build_error_response(error) if error else None


def respond_to_api_errors(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Give a plain Django view the error responses that a DRF view has."""

    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> HttpResponse:
        try:
            return view(*args, **kwargs)
        except Exception as exception:
            if error := convert_exception(exception):
                return build_error_response(error)
            raise

    return call_view


def build_error_response(error: ApiError) -> JsonResponse:
    body: dict[str, Any] = {"code": error.code, "detail": error.detail}
    if error.fields:
        body["fields"] = {to_camel_case(name): codes for name, codes in error.fields.items()}
    response = JsonResponse(body, status=error.status)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            codes = exception.get_codes()
            codes_by_field = codes if isinstance(codes, dict) else {"non_field_errors": codes}
            fields = {str(name): flatten_codes(value) for name, value in codes_by_field.items()}
            return ApiError(ErrorCode.VALIDATION_FAILED, "Invalid field values.", fields=fields)
        case (
            exceptions.ParseError() | exceptions.UnsupportedMediaType() | exceptions.NotAcceptable()
        ):
            return ApiError(ErrorCode.VALIDATION_FAILED, str(exception))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(ErrorCode.NOT_AUTHENTICATED, str(exception))
        case exceptions.PermissionDenied():
            return ApiError(ErrorCode.PERMISSION_DENIED, str(exception))
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception))
        case Http404() | ObjectDoesNotExist():
            return ApiError(ErrorCode.NOT_FOUND, "The resource does not exist.")
        case RequestDataTooBig():
            return ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The request body is too large.")
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", type(exception).__name__)
            discard_broken_connections()
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    return None


def flatten_codes(codes: object) -> list[str]:
    """Collect the error codes of a field, including those of its nested items."""
    if isinstance(codes, dict):
        codes = list(codes.values())
    if isinstance(codes, list):
        return [code for item in codes for code in flatten_codes(item)]
    return [str(codes)]

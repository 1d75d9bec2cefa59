from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request

from qiaolin.common.serializers import CamelCaseSerializer, validate_input

MAX_IDEMPOTENCY_KEY_LENGTH = 100

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    OpenApiParameter.HEADER,
    description="A repeated key returns the resource that its first request created.",
)


class IdempotencyKeySerializer(CamelCaseSerializer):
    idempotency_key = serializers.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, allow_blank=True)


def get_idempotency_key(request: Request) -> str | None:
    header = {"idempotencyKey": request.headers.get("Idempotency-Key", "")}
    return validate_input(IdempotencyKeySerializer, header)["idempotency_key"] or None

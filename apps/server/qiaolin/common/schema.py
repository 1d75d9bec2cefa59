from typing import Any

from drf_spectacular.openapi import AutoSchema

from qiaolin.common.serializers import ErrorBodySerializer


class ApiSchema(AutoSchema):
    """Documents the single error shape as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            error_body = self.resolve_serializer(ErrorBodySerializer(), "response")
            operation["responses"]["default"] = {
                "description": "A refusal or failure, with its reason code.",
                "content": {"application/json": {"schema": error_body.ref}},
            }
        return operation

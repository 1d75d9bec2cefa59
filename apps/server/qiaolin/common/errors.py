from http import HTTPStatus

from django.db import models


class ErrorCode(models.TextChoices):
    """Stable reason codes. The app maps each one to a translated message."""

    VALIDATION_FAILED = "validation_failed"
    CONTACT_REQUIRED = "contact_required"
    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    IDENTITY_INVALID = "identity_invalid"
    IMAGE_INVALID = "image_invalid"
    AUDIO_INVALID = "audio_invalid"
    AUDIO_TOO_LONG = "audio_too_long"
    SPEECH_NOT_DETECTED = "speech_not_detected"
    NOT_AUTHENTICATED = "not_authenticated"
    PERMISSION_DENIED = "permission_denied"
    ACCOUNT_SUSPENDED = "account_suspended"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ACTIVE_POST_LIMIT = "active_post_limit"
    ALREADY_REPORTED = "already_reported"
    POST_REMOVED = "post_removed"
    POST_CLOSED = "post_closed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    DAILY_POST_LIMIT = "daily_post_limit"
    ASSISTANT_DAILY_LIMIT = "assistant_daily_limit"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    ASSISTANT_UNAVAILABLE = "assistant_unavailable"
    TRANSLATION_UNAVAILABLE = "translation_unavailable"
    EMAIL_UNAVAILABLE = "email_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


# A code that is absent here has status 400.
STATUS_BY_CODE = {
    ErrorCode.NOT_AUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PERMISSION_DENIED: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCOUNT_SUSPENDED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.ACTIVE_POST_LIMIT: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_REPORTED: HTTPStatus.CONFLICT,
    ErrorCode.POST_REMOVED: HTTPStatus.CONFLICT,
    ErrorCode.POST_CLOSED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.DAILY_POST_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.ASSISTANT_DAILY_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.ASSISTANT_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.TRANSLATION_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.EMAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A refusal that reaches the client as `{code, detail, fields?}`."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        fields: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.BAD_REQUEST)

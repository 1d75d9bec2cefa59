"""Sign-in with a one-time code sent by e-mail."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from qiaolin.common.database import release_connection
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.sign_in.mail import send_code_mail
from qiaolin.sign_in.models import SignInCode
from qiaolin.sign_in.services import SignInResult, sign_in_by_email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

CLIENT_HOURLY_QUOTA = Quota("codes_per_client_hour", limit=30, window=timedelta(hours=1))
EMAIL_HOURLY_QUOTA = Quota("codes_per_email_hour", limit=5, window=timedelta(hours=1))
EMAIL_MINUTE_QUOTA = Quota("codes_per_email_minute", limit=1, window=timedelta(minutes=1))


def send_code(*, email: str, language: str, client_address: str) -> None:
    with transaction.atomic():
        quota_usages = [
            consume_quota(CLIENT_HOURLY_QUOTA, subject=client_address),
            consume_quota(EMAIL_HOURLY_QUOTA, subject=email),
            consume_quota(EMAIL_MINUTE_QUOTA, subject=email),
        ]
    release_connection()

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        send_code_mail(email=email, code=code, lifetime=CODE_LIFETIME, language=language)
    except ApiError as error:
        if error.code == ErrorCode.EMAIL_UNAVAILABLE:
            for quota_usage in quota_usages:
                quota_usage.delete()
        raise

    # Stored after the delivery, so that a failed resend leaves the previous code valid.
    SignInCode(
        email_hash=hash_email(email),
        code_hash=hash_code(email, code),
        language=language,
        expires_at=timezone.now() + CODE_LIFETIME,
    ).save()


def verify_code(*, email: str, code: str) -> SignInResult:
    usable_codes = SignInCode.objects.filter(
        email_hash=hash_email(email),
        expires_at__gt=timezone.now(),
        failed_attempt_count__lt=MAX_ATTEMPT_COUNT,
    )
    with transaction.atomic():
        stored_code = usable_codes.select_for_update().first()
        if stored_code is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "email has no usable code. Request a new one.")
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            return sign_in_by_email(email, ui_language=stored_code.language)
        stored_code.failed_attempt_count += 1
        stored_code.save(update_fields=["failed_attempt_count"])
    # Raised after the commit, because a rollback would refund the attempt.
    raise ApiError(ErrorCode.CODE_INVALID, "code does not match the latest code sent to email.")


def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()


def hash_email(email: str) -> str:
    return salted_hmac("sign_in_email", email, algorithm="sha256").hexdigest()


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()

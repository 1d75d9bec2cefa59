import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.template.loader import render_to_string

from qiaolin.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def send_code_mail(*, email: str, code: str, lifetime: timedelta, language: str) -> None:
    """Mail `code`, or raise ApiError. The first paragraph of a template is the subject."""
    context = {"code": code, "minutes": lifetime // timedelta(minutes=1)}
    subject, body = render_to_string(f"sign_in/code.{language}.txt", context).split("\n\n", 1)
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    # Django raises ValueError for an address that it cannot encode for SMTP.
    except (SMTPRecipientsRefused, ValueError) as error:
        logger.warning("Recipient refused: %s", type(error).__name__)
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "email is not a deliverable address.",
            fields={"email": ["undeliverable"]},
        ) from error
    except OSError as error:
        logger.error("SMTP server unavailable: %s", type(error).__name__)
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE, "The SMTP server is unavailable.") from error

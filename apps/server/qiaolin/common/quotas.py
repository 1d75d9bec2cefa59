"""Sliding-window limits in PostgreSQL, which parallel requests cannot exceed."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import Count, Min
from django.utils import timezone
from django.utils.crypto import salted_hmac

from qiaolin.common.database import acquire_transaction_lock
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.models import QuotaUsage


@dataclass(frozen=True)
class Quota:
    name: str
    limit: int
    window: timedelta = timedelta(days=1)
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


@transaction.atomic
def consume_quota(quota: Quota, *, subject: object) -> QuotaUsage:
    """Count one action of `subject` (a user id, e-mail or client address), or raise ApiError.

    A rollback of the caller's transaction refunds the action, as does deleting the returned row.
    """
    # Hashed, so that the table holds no e-mail or client address.
    key = salted_hmac(quota.name, str(subject), algorithm="sha256").hexdigest()
    acquire_transaction_lock(key)
    now = timezone.now()
    usage = QuotaUsage.objects.filter(key=key, expires_at__gt=now).aggregate(
        count=Count("*"), first_expiry=Min("expires_at")
    )
    if usage["count"] >= quota.limit:
        raise ApiError(
            quota.error_code,
            f"Quota {quota.name} allows {quota.limit} per {quota.window.total_seconds():.0f} s.",
            retry_after_seconds=math.ceil((usage["first_expiry"] - now).total_seconds()),
        )
    return QuotaUsage.objects.create(key=key, expires_at=now + quota.window)


def delete_expired_quota_usage() -> None:
    QuotaUsage.objects.filter(expires_at__lte=timezone.now()).delete()

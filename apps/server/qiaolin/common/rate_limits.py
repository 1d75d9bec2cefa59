"""Fixed-window request limits in the shared cache, for calls that write nothing."""

import logging
import math
import time
from dataclasses import dataclass
from datetime import timedelta

from django.core.cache import cache
from django.utils.crypto import salted_hmac
from redis.exceptions import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from qiaolin.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    limit: int
    window: timedelta
    # The refusal while the cache is down. None lets requests through uncounted.
    outage_error_code: ErrorCode | None = None


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting X-Forwarded-For per TRUSTED_PROXY_COUNT."""
    return str(BaseThrottle().get_ident(request))


def enforce_rate_limit(rate_limit: RateLimit, request: Request) -> None:
    """Count `request` against its user, or its client address for a guest, or raise ApiError."""
    subject = str(request.user.pk or get_client_address(request))
    window_seconds = rate_limit.window.total_seconds()
    window_index, elapsed_seconds = divmod(time.time(), window_seconds)
    key = salted_hmac(rate_limit.name, f"{window_index}:{subject}", algorithm="sha256").hexdigest()
    try:
        cache.add(key, 0, timeout=2 * window_seconds)
        request_count = cache.incr(key)
    except RedisError as error:
        logger.warning("Cache unavailable for rate limit %s.", rate_limit.name)
        if rate_limit.outage_error_code:
            raise ApiError(rate_limit.outage_error_code, "The cache is unavailable.") from error
        return
    if request_count > rate_limit.limit:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit {rate_limit.name} allows {rate_limit.limit} per {window_seconds:.0f} s.",
            retry_after_seconds=math.ceil(window_seconds - elapsed_seconds),
        )

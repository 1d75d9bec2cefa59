"""Verification of the OpenID Connect ID tokens that Apple and Google issue."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from json import JSONDecodeError
from typing import Any, Protocol

import jwt

from qiaolin.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Apple sign-in makes two requests, which must both fit in the app's 10 s timeout.
PROVIDER_TIMEOUT_SECONDS = 4
CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider vouches for the address. It links the identity to an existing user.
    email: str | None
    apple_refresh_token: str | None = None


class IdentityVerifier(Protocol):
    def verify_credential(self, credential: Mapping[str, str]) -> VerifiedIdentity:
        """Return the identity that the validated request body proves, or raise ApiError."""


@cache
def get_key_client(keys_url: str) -> jwt.PyJWKClient:
    """Return one client per URL, because each client caches its own key set."""
    return jwt.PyJWKClient(keys_url, timeout=PROVIDER_TIMEOUT_SECONDS)


def decode_id_token(
    id_token: str, *, keys_url: str, issuers: Sequence[str], audience: str | Sequence[str]
) -> dict[str, Any]:
    """Return the claims after checking signature, issuer, audience and expiry."""
    if not audience:
        raise ApiError(ErrorCode.IDENTITY_INVALID, "The provider has no configured client ID.")
    try:
        return jwt.decode(
            id_token,
            get_key_client(keys_url).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=audience,
            issuer=issuers,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError, OSError) as error:
        logger.error("Key set %s unavailable: %s", keys_url, type(error).__name__)
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "The provider's signing keys are unavailable."
        ) from error
    except jwt.PyJWTError as error:
        raise ApiError(
            ErrorCode.IDENTITY_INVALID, f"idToken is invalid: {type(error).__name__}."
        ) from error

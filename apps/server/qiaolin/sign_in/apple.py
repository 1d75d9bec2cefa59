import hashlib
import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.sign_in.id_tokens import PROVIDER_TIMEOUT_SECONDS, VerifiedIdentity, decode_id_token

logger = logging.getLogger(__name__)

ISSUER = "https://appleid.apple.com"
API_URL = "https://appleid.apple.com/auth"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleVerifier:
    def verify_credential(self, credential: Mapping[str, str]) -> VerifiedIdentity:
        claims = decode_id_token(
            credential["id_token"],
            keys_url=f"{API_URL}/keys",
            issuers=[ISSUER],
            audience=settings.APPLE_CLIENT_ID,
        )
        # The app gives Apple the nonce's hash, so a leaked token alone cannot sign in.
        if claims.get("nonce") != hashlib.sha256(credential["nonce"].encode()).hexdigest():
            raise ApiError(ErrorCode.IDENTITY_INVALID, "nonce does not match idToken.")
        code = credential.get("authorization_code")
        return VerifiedIdentity(
            subject=claims["sub"],
            email=get_verified_email(claims),
            apple_refresh_token=fetch_refresh_token(code) if code else None,
        )


def get_verified_email(claims: Mapping[str, Any]) -> str | None:
    email: str = claims.get("email", "").lower()
    # Apple sends this claim as either a boolean or a string.
    return email if email and claims.get("email_verified") in (True, "true") else None


def fetch_refresh_token(authorization_code: str) -> str | None:
    """Return None on failure, which does not stop a sign-in: only revocation needs the token."""
    response = call_api("token", {"grant_type": "authorization_code", "code": authorization_code})
    return response.json().get("refresh_token") if response else None


def revoke_refresh_token(refresh_token: str) -> bool:
    """Return whether Apple confirmed the revocation."""
    form = {"token": refresh_token, "token_type_hint": "refresh_token"}
    return call_api("revoke", form) is not None


def call_api(endpoint: str, form: Mapping[str, str]) -> httpx.Response | None:
    """Return the successful response, or log the failure and return None."""
    try:
        client = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": create_client_secret()}
        return httpx.post(
            f"{API_URL}/{endpoint}", data={**client, **form}, timeout=PROVIDER_TIMEOUT_SECONDS
        ).raise_for_status()
    # InvalidKeyError means that APPLE_PRIVATE_KEY is unset or malformed.
    except (httpx.HTTPError, jwt.InvalidKeyError) as error:
        logger.error("Apple %s request failed: %s", endpoint, type(error).__name__)
        return None


def create_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APPLE_KEY_ID})

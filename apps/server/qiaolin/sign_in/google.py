from collections.abc import Mapping
from typing import Any

from django.conf import settings

from qiaolin.sign_in.id_tokens import VerifiedIdentity, decode_id_token

ISSUERS = ("https://accounts.google.com", "accounts.google.com")
KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleVerifier:
    def verify_credential(self, credential: Mapping[str, str]) -> VerifiedIdentity:
        claims = decode_id_token(
            credential["id_token"],
            keys_url=KEYS_URL,
            issuers=ISSUERS,
            audience=settings.GOOGLE_CLIENT_IDS,
        )
        return VerifiedIdentity(subject=claims["sub"], email=get_verified_email(claims))


def get_verified_email(claims: Mapping[str, Any]) -> str | None:
    """Return the address only if Google hosts it: any other may have changed owner since."""
    email: str = claims.get("email", "").lower()
    is_hosted_by_google = email.endswith("@gmail.com") or claims.get("hd")
    return email if email and is_hosted_by_google and claims.get("email_verified") is True else None

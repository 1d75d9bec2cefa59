from collections.abc import Mapping

from dev.logins import TEST_USER_EMAIL
from qiaolin.sign_in.id_tokens import VerifiedIdentity


class TestLoginVerifier:
    """Stands in for Apple and Google: any credential signs in as the test login."""

    def verify_credential(self, credential: Mapping[str, str]) -> VerifiedIdentity:
        return VerifiedIdentity(subject="test-login", email=TEST_USER_EMAIL)

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from qiaolin.sign_in import apple, google
from qiaolin.sign_in.id_tokens import get_key_client
from test.sign_in import providers


@pytest.fixture
def provider_server(db, httpserver, monkeypatch, settings):
    """Configure both providers, and serve their endpoints from a local server."""
    settings.GOOGLE_CLIENT_IDS = providers.GOOGLE_CLIENT_IDS
    settings.APPLE_CLIENT_ID = providers.APPLE_CLIENT_ID
    settings.APPLE_TEAM_ID = "TEAM123456"
    settings.APPLE_KEY_ID = "KEY1234567"
    settings.APPLE_PRIVATE_KEY = providers.APPLE_CLIENT_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode()
    monkeypatch.setattr(apple, "API_URL", httpserver.url_for("/auth"))
    monkeypatch.setattr(google, "KEYS_URL", httpserver.url_for("/auth/keys"))
    get_key_client.cache_clear()

    public_key = RSAAlgorithm.to_jwk(providers.SIGNING_KEY.public_key(), as_dict=True)
    key_set = {"keys": [{**public_key, "kid": providers.KEY_ID, "alg": "RS256", "use": "sig"}]}
    httpserver.expect_request("/auth/keys").respond_with_json(key_set)
    httpserver.expect_request("/auth/token").respond_with_json({"refresh_token": "refresh-token"})
    httpserver.expect_request("/auth/revoke").respond_with_data()
    return httpserver

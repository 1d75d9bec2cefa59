"""Issues the ID tokens of Apple and Google, signed with keys that the test run generates."""

import hashlib
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from rest_framework.test import APIClient

KEY_ID = "test-key"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_CLIENT_ID = "app.qiaolin.mobile"
GOOGLE_CLIENT_IDS = ["web-client-id", "ios-client-id"]
NONCE = "random-nonce"


def encode_id_token(claims, key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256"):
    """Sign `claims` over the defaults. A claim whose value is None is left out."""
    claims = {"sub": "subject-1", "exp": int(time.time()) + 600, **claims}
    payload = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(payload, signing_key, algorithm, headers={"kid": key_id})


def sign_in_with_apple(claims=None, **signing_options):
    default_claims = {
        "iss": "https://appleid.apple.com",
        "aud": APPLE_CLIENT_ID,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    }
    id_token = encode_id_token(default_claims | (claims or {}), **signing_options)
    body = {"idToken": id_token, "nonce": NONCE, "authorizationCode": "authorization-code"}
    return APIClient().post("/auth/apple", body)


def sign_in_with_google(claims=None, **signing_options):
    default_claims = {"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_IDS[0]}
    id_token = encode_id_token(default_claims | (claims or {}), **signing_options)
    return APIClient().post("/auth/google", {"idToken": id_token})

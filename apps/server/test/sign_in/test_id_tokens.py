"""The rules that Apple and Google sign-in share."""

import time

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.logins import TEST_USER_EMAIL
from qiaolin.accounts.models import User
from test.clients import get_error, run_in_parallel
from test.sign_in.providers import sign_in_with_apple, sign_in_with_google

pytestmark = pytest.mark.usefixtures("provider_server")


@pytest.fixture(params=[sign_in_with_apple, sign_in_with_google])
def sign_in(request):
    return request.param


def test_first_sign_in_creates_a_user_without_a_name(sign_in):
    body = sign_in().json()

    assert (body["isNewUser"], body["user"]["displayName"]) == (True, "")


def test_subject_keeps_its_user_after_the_address_changes(sign_in):
    first = sign_in({"email": "mei@gmail.com", "email_verified": True}).json()

    second = sign_in({"email": "renamed@gmail.com", "email_verified": True}).json()

    assert (second["isNewUser"], second["user"]) == (False, first["user"])


def test_subjects_without_an_address_get_separate_users(sign_in):
    sign_in({"sub": "subject-1"})
    sign_in({"sub": "subject-2"})

    assert User.objects.count() == 2


def test_equal_subjects_of_two_providers_get_separate_users():
    sign_in_with_apple({"sub": "subject-1"})
    sign_in_with_google({"sub": "subject-1"})

    assert User.objects.count() == 2


def test_subject_of_a_deleted_account_gets_a_new_user(sign_in, guest_client):
    guest_client.delete("/account", HTTP_AUTHORIZATION=f"Bearer {sign_in().json()['token']}")

    assert sign_in().json()["isNewUser"] is True


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"iss": "https://issuer.example"}, id="other issuer"),
        pytest.param({"aud": "other-app"}, id="other audience"),
        pytest.param({"exp": int(time.time()) - 120}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
def test_invalid_claim_is_refused(sign_in, claims):
    assert get_error(sign_in(claims)) == (400, "identity_invalid")
    assert not User.objects.exists()


@pytest.mark.parametrize(
    "signing_options",
    [
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="other key"),
        pytest.param({"key_id": "unknown"}, id="unknown key id"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": "s" * 32, "algorithm": "HS256"}, id="symmetric"),
    ],
)
def test_invalid_signature_is_refused(sign_in, signing_options):
    assert get_error(sign_in(**signing_options)) == (400, "identity_invalid")


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "侨邻", "W10.W10.W10"])
def test_malformed_token_is_refused(guest_client, id_token):
    response = guest_client.post("/auth/google", {"idToken": id_token})

    assert get_error(response) == (400, "identity_invalid")


def test_small_clock_skew_is_tolerated(sign_in):
    assert sign_in({"iat": int(time.time()) + 30}).status_code == 200


def test_unconfigured_provider_is_refused_without_a_request(sign_in, settings, provider_server):
    settings.APPLE_CLIENT_ID = ""
    settings.GOOGLE_CLIENT_IDS = []

    assert get_error(sign_in()) == (400, "identity_invalid")
    assert provider_server.log == []


@pytest.mark.parametrize(("status", "body"), [(500, ""), (200, "<html>"), (200, "{}")])
def test_failing_key_endpoint_gives_service_unavailable(sign_in, provider_server, status, body):
    provider_server.expect_oneshot_request("/auth/keys").respond_with_data(body, status)

    assert get_error(sign_in()) == (503, "service_unavailable")


def test_key_set_is_fetched_once_for_many_sign_ins(sign_in, provider_server):
    sign_in()
    sign_in()

    assert [request.path for request, _ in provider_server.log].count("/auth/keys") == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_first_sign_ins_share_one_user(sign_in):
    responses = run_in_parallel([sign_in] * 8)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


def test_development_verifier_signs_in_as_the_test_login(settings, guest_client):
    settings.GOOGLE_VERIFIER_BACKEND = "dev.identity_verifier.TestLoginVerifier"

    response = guest_client.post("/auth/google", {"idToken": "any"})

    assert response.json()["user"]["email"] == TEST_USER_EMAIL

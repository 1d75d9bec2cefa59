import jwt
import pytest
from rest_framework.test import APIClient

from qiaolin.sign_in.tasks import retry_pending_revocations
from test.clients import get_error
from test.factories import UserFactory
from test.sign_in.providers import APPLE_CLIENT_ID, APPLE_CLIENT_KEY, NONCE, sign_in_with_apple

pytestmark = pytest.mark.usefixtures("provider_server")


def get_forms(server, path):
    return [request.form for request, _ in server.log if request.path == path]


def delete_account(sign_in_response):
    token = sign_in_response.json()["token"]
    return APIClient().delete("/account", HTTP_AUTHORIZATION=f"Bearer {token}")


@pytest.mark.parametrize("nonce_claim", ["hash-of-another-nonce", NONCE, None])
def test_token_without_the_hash_of_the_nonce_is_refused(nonce_claim):
    assert get_error(sign_in_with_apple({"nonce": nonce_claim})) == (400, "identity_invalid")


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_its_user(user, email_verified):
    response = sign_in_with_apple({"email": user.email, "email_verified": email_verified})

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_gets_a_new_user_without_that_address(email_verified):
    claims = {"email": UserFactory().email, "email_verified": email_verified}

    body = sign_in_with_apple(claims).json()

    assert (body["isNewUser"], body["user"]["email"]) == (True, None)


def test_authorization_code_is_exchanged(provider_server):
    sign_in_with_apple()

    [form] = get_forms(provider_server, "/auth/token")
    assert (form["grant_type"], form["code"]) == ("authorization_code", "authorization-code")


def test_client_secret_identifies_the_team_and_the_app(provider_server, settings):
    sign_in_with_apple()

    [form] = get_forms(provider_server, "/auth/token")
    client_secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer=settings.APPLE_TEAM_ID,
        subject=APPLE_CLIENT_ID,
    )
    assert client_secret["header"]["kid"] == settings.APPLE_KEY_ID


def test_failed_exchange_does_not_block_sign_in(provider_server):
    provider_server.expect_oneshot_request("/auth/token").respond_with_data(status=500)

    assert sign_in_with_apple().status_code == 200


def test_missing_private_key_does_not_block_sign_in(settings):
    settings.APPLE_PRIVATE_KEY = ""

    assert sign_in_with_apple().status_code == 200


@pytest.mark.django_db(transaction=True)
def test_account_deletion_revokes_the_refresh_token(provider_server):
    delete_account(sign_in_with_apple())

    [form] = get_forms(provider_server, "/auth/revoke")
    assert (form["token"], form["token_type_hint"]) == ("refresh-token", "refresh_token")


@pytest.mark.django_db(transaction=True)
def test_failed_revocation_does_not_block_account_deletion(provider_server):
    provider_server.expect_oneshot_request("/auth/revoke").respond_with_data(status=500)

    assert delete_account(sign_in_with_apple()).status_code == 204


@pytest.mark.django_db(transaction=True)
def test_task_retries_a_revocation_until_it_succeeds(provider_server):
    provider_server.expect_oneshot_request("/auth/revoke").respond_with_data(status=500)
    delete_account(sign_in_with_apple())

    retry_pending_revocations()
    retry_pending_revocations()

    assert len(get_forms(provider_server, "/auth/revoke")) == 2

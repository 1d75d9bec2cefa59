import pytest

from test.factories import UserFactory
from test.sign_in.providers import GOOGLE_CLIENT_IDS, sign_in_with_google

pytestmark = pytest.mark.usefixtures("provider_server")


def test_issuer_without_a_scheme_is_accepted():
    assert sign_in_with_google({"iss": "accounts.google.com"}).status_code == 200


@pytest.mark.parametrize("client_id", GOOGLE_CLIENT_IDS)
def test_each_configured_client_id_is_accepted(client_id):
    assert sign_in_with_google({"aud": client_id}).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"email": "Mei@gmail.com", "email_verified": True},
        {"email": "mei@example.com", "email_verified": True, "hd": "example.com"},
    ],
)
def test_address_that_google_hosts_links_to_its_user(claims):
    user = UserFactory(email=claims["email"].lower())

    assert sign_in_with_google(claims).json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"email": "mei@example.com", "email_verified": True},
        {"email": "mei@example.com", "email_verified": False, "hd": "example.com"},
    ],
)
def test_other_address_gets_a_new_user_without_that_address(claims):
    UserFactory(email=claims["email"])

    body = sign_in_with_google(claims).json()

    assert (body["isNewUser"], body["user"]["email"]) == (True, None)

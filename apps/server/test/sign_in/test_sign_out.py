import pytest

from test.clients import create_client, get_error
from test.factories import UserFactory


@pytest.mark.parametrize("status", ["active", "suspended"])
def test_sign_out_revokes_the_token(db, status):
    client = create_client(UserFactory(status=status))

    assert client.delete("/auth/session").status_code == 204
    assert get_error(client.get("/account")) == (401, "not_authenticated")


def test_sign_out_keeps_the_sessions_of_other_devices(user, user_client):
    create_client(user).delete("/auth/session")

    assert user_client.get("/account").status_code == 200


def test_guest_cannot_sign_out(guest_client):
    assert get_error(guest_client.delete("/auth/session")) == (401, "not_authenticated")

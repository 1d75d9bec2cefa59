from datetime import timedelta

import pytest
from django.utils import timezone

from test.clients import create_client, get_error
from test.factories import JobFactory, UserFactory


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_guest_has_no_account(guest_client, method):
    assert get_error(guest_client.generic(method, "/account")) == (401, "not_authenticated")


def test_expired_post_counts_as_closed(user, user_client):
    JobFactory.create_batch(2, owner=user)
    JobFactory(owner=user, expires_at=timezone.now() - timedelta(seconds=1))

    account = user_client.get("/account").json()

    assert (account["activePostCount"], account["closedPostCount"]) == (2, 1)


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"displayName": "林姐"},
        {"displayName": "😀" * 30},
        {"uiLanguage": "es"},
        {"cityId": "es-madrid"},
        {"defaultPhone": "+12125550142"},
        {"defaultWhatsapp": "+34612345678"},
        {"defaultWechat": "linjie_88"},
        {"defaultEmail": "contact@example.com"},
    ],
)
def test_update_changes_only_the_given_field(user_client, changes):
    expected_account = user_client.get("/account").json() | changes

    assert user_client.patch("/account", changes).json() == expected_account


def test_update_leaves_other_users_unchanged(user_client):
    other_client = create_client(UserFactory(display_name="老王"))

    user_client.patch("/account", {"displayName": "林姐"})

    assert other_client.get("/account").json()["displayName"] == "老王"


def test_null_removes_a_default_contact(db):
    client = create_client(UserFactory(default_phone="+12125550142"))

    assert client.patch("/account", {"defaultPhone": None}).json()["defaultPhone"] is None


def test_whitespace_in_a_name_is_collapsed(user_client):
    response = user_client.patch("/account", {"displayName": "\u3000Mei \n Lin "})

    assert response.json()["displayName"] == "Mei Lin"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", "  ", "blank"),
        ("displayName", None, "null"),
        ("displayName", " 林 ", "min_length"),
        ("displayName", "林" * 31, "max_length"),
        ("displayName", "林\x00姐", "null_characters_not_allowed"),
        ("uiLanguage", "fr", "invalid_choice"),
        ("cityId", "xx-atlantis", "unknown_city"),
        ("defaultPhone", "(212) 555-0142", "invalid"),
        ("defaultWhatsapp", "+1", "invalid"),
        ("defaultWechat", "微信号", "invalid"),
        ("defaultEmail", "mei@", "invalid"),
    ],
)
def test_invalid_value_gets_a_field_error(user_client, field, value, expected_code):
    response = user_client.patch("/account", {field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [expected_code]})


def test_update_ignores_read_only_fields(user_client):
    expected_account = user_client.get("/account").json()

    response = user_client.patch("/account", {"email": "new@example.com", "status": "deleted"})

    assert response.json() == expected_account


def test_suspended_user_cannot_update(db):
    client = create_client(UserFactory(status="suspended"))

    response = client.patch("/account", {"displayName": "林姐"})

    assert get_error(response) == (403, "account_suspended")

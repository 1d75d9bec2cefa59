from datetime import timedelta

import pytest

from qiaolin.accounts.models import Session
from qiaolin.accounts.sessions import create_session
from qiaolin.accounts.tasks import delete_expired_sessions
from test.clients import get_error
from test.factories import UserFactory


def test_database_does_not_hold_the_token(user):
    token = create_session(user=user)

    assert token not in Session.objects.values_list().get()


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer unknown", "Bearer two words", "Bearer é", "Basic bWVpOnB3"]
)
def test_invalid_authorization_header_gives_401(guest_client, header):
    response = guest_client.get("/account", HTTP_AUTHORIZATION=header)

    assert get_error(response) == (401, "not_authenticated")


def test_session_expires_after_ninety_idle_days(user_client, time_machine):
    time_machine.move_to(timedelta(days=90))

    assert get_error(user_client.get("/account")) == (401, "not_authenticated")


def test_request_extends_the_session(user_client, time_machine):
    time_machine.move_to(timedelta(days=89))
    user_client.get("/account")
    time_machine.shift(timedelta(days=89))

    assert user_client.get("/account").status_code == 200


def test_session_is_extended_at_most_once_a_day(user_client, time_machine):
    expected_expiry = Session.objects.get().expires_at
    time_machine.move_to(timedelta(hours=23))

    user_client.get("/account")

    assert Session.objects.get().expires_at == expected_expiry


def test_task_deletes_only_expired_sessions(user, time_machine):
    create_session(user=UserFactory())
    time_machine.move_to(timedelta(days=90))
    create_session(user=user)

    delete_expired_sessions()

    assert Session.objects.get().user == user

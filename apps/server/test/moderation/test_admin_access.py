from datetime import timedelta

import pytest
import time_machine
from django.contrib.auth.models import Permission
from django.core.management import call_command
from django.test import Client
from django.utils import timezone

from qiaolin.moderation.models import Action
from test.factories import JobFactory, UserFactory
from test.moderation.helpers import (
    MEMBERS_URL,
    PASSWORD,
    QUEUE_URL,
    create_admin_client,
    dismiss_case,
    open_case,
    suspend_member,
)

EMAIL = "reviewer@example.com"
DECISION_URLS = [
    QUEUE_URL + "{case.id}/dismiss/",
    QUEUE_URL + "{case.id}/uphold/",
    MEMBERS_URL + "{case.author_id}/suspend/",
    MEMBERS_URL + "{case.author_id}/reinstate/",
]


@pytest.fixture
def case(db):
    return open_case(JobFactory())


@pytest.fixture
def added_moderator(db, monkeypatch):
    monkeypatch.setattr("getpass.getpass", lambda prompt: PASSWORD)
    call_command("add_moderator", EMAIL.upper())


def sign_in(client, password):
    return client.post("/admin/login/", {"username": EMAIL, "password": password})


def can_open_queue(client):
    return client.get(QUEUE_URL).status_code == 200


def test_added_moderator_can_sign_in(client, added_moderator):
    sign_in(client, PASSWORD)

    assert can_open_queue(client)


def test_removed_moderator_loses_their_open_session(moderator, moderator_client):
    call_command("remove_moderator", moderator.email)

    assert not can_open_queue(moderator_client)


def test_five_wrong_passwords_lock_the_client_out(client, added_moderator):
    for _ in range(5):
        sign_in(client, "wrong password")

    assert sign_in(client, PASSWORD).status_code == 429
    assert not can_open_queue(client)


def test_lockout_ends_after_fifteen_minutes(client, added_moderator):
    for _ in range(5):
        sign_in(client, "wrong password")

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        sign_in(client, PASSWORD)

        assert can_open_queue(client)


def test_app_token_of_a_moderator_does_not_open_the_admin(user, user_client):
    user.is_staff = user.is_superuser = True
    user.save()

    assert not can_open_queue(user_client)


def test_staff_outside_the_group_cannot_open_the_queue(db):
    assert not can_open_queue(create_admin_client(UserFactory(is_staff=True)))


@pytest.mark.parametrize("url", DECISION_URLS)
def test_view_permission_allows_no_decision(case, url):
    viewer = UserFactory(is_staff=True)
    viewer.user_permissions.set(Permission.objects.filter(codename__startswith="view_"))

    response = create_admin_client(viewer).post(url.format(case=case), {"reason": "scam"})

    assert response.status_code == 403
    assert not Action.objects.exists()


@pytest.mark.parametrize("url", DECISION_URLS)
def test_get_request_makes_no_decision(moderator_client, case, url):
    assert moderator_client.get(url.format(case=case)).status_code == 405


def test_decision_requires_a_csrf_token(moderator_client, case):
    client = Client(enforce_csrf_checks=True)
    client.cookies = moderator_client.cookies

    assert dismiss_case(client, case).status_code == 403


def test_moderator_cannot_suspend_another_moderator(moderator_client):
    assert suspend_member(moderator_client, UserFactory(is_staff=True)).status_code == 403


def test_moderator_cannot_edit_a_member(moderator_client, user):
    response = moderator_client.post(f"{MEMBERS_URL}{user.id}/change/", {"is_superuser": "on"})

    assert response.status_code == 403


def test_superuser_cannot_delete_a_log_entry(moderator_client, case):
    dismiss_case(moderator_client, case)
    client = create_admin_client(UserFactory(is_staff=True, is_superuser=True))

    response = client.post(f"/admin/moderation/action/{Action.objects.get().id}/delete/")

    assert response.status_code == 403

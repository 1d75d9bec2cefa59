import uuid
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from test.clients import get_error
from test.factories import JobFactory

CONTACTS = {
    "contact_phone": "+12125550142",
    "contact_whatsapp": "+12125550143",
    "contact_wechat": "chen_88",
    "contact_email": "chen@example.com",
}
ENDED_POST_FIELDS = [{"status": "closed"}, {"expires_at": timezone.now() - timedelta(days=1)}]


def get_contacts(client, post):
    body = client.get(f"/posts/{post.id}").json()
    return {value for name, value in body.items() if name.startswith("contact") and value}


def test_guest_sees_the_contacts_of_an_active_post(guest_client):
    assert get_contacts(guest_client, JobFactory(**CONTACTS)) == set(CONTACTS.values())


@pytest.mark.parametrize("fields", ENDED_POST_FIELDS)
def test_ended_post_hides_its_contacts(user_client, fields):
    assert get_contacts(user_client, JobFactory(**CONTACTS, **fields)) == set()


@pytest.mark.parametrize("fields", ENDED_POST_FIELDS)
def test_owner_sees_the_contacts_of_an_ended_post(user, user_client, fields):
    post = JobFactory(owner=user, **CONTACTS, **fields)

    assert get_contacts(user_client, post) == set(CONTACTS.values())


@pytest.mark.parametrize("fields", ENDED_POST_FIELDS)
def test_ended_post_opens_as_closed(guest_client, fields):
    assert guest_client.get(f"/posts/{JobFactory(**fields).id}").json()["status"] == "closed"


def test_detail_shows_only_the_public_fields_of_the_owner(guest_client):
    owner = guest_client.get(f"/posts/{JobFactory().id}").json()["owner"]

    assert set(owner) == {"id", "displayName", "createdAt"}


def test_removed_post_is_not_found_by_others(user_client):
    post = JobFactory(status="removed")

    assert get_error(user_client.get(f"/posts/{post.id}")) == (404, "not_found")


def test_owner_opens_a_removed_post(user, user_client):
    post = JobFactory(owner=user, status="removed")

    assert user_client.get(f"/posts/{post.id}").json()["status"] == "removed"


@pytest.mark.parametrize("post_id", [uuid.UUID(int=1), "not-a-uuid"])
def test_unknown_id_is_not_found(guest_client, post_id):
    assert get_error(guest_client.get(f"/posts/{post_id}")) == (404, "not_found")


def test_detail_takes_one_query(guest_client, django_assert_num_queries):
    post = JobFactory(photos=[f"{index}.jpg" for index in range(9)])

    with django_assert_num_queries(1):
        guest_client.get(f"/posts/{post.id}")


def test_detail_allows_120_requests_a_minute(guest_client):
    post = JobFactory()

    with time_machine.travel(timezone.now(), tick=False):
        statuses = [guest_client.get(f"/posts/{post.id}").status_code for _ in range(121)]

    assert statuses == [200] * 120 + [429]

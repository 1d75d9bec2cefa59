import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from qiaolin.accounts.models import Block
from test.clients import get_error
from test.factories import JobFactory


def list_cards(client, *post_ids):
    return client.get("/posts/cards", {"ids": post_ids})


def test_only_requested_posts_that_exist_have_cards(guest_client):
    post, _ = JobFactory.create_batch(2)

    cards = list_cards(guest_client, post.id, uuid.uuid4()).json()

    assert [card["id"] for card in cards] == [str(post.id)]


@pytest.mark.parametrize(
    "fields", [{"status": "closed"}, {"expires_at": timezone.now() - timedelta(seconds=1)}]
)
def test_ended_post_has_a_closed_card(guest_client, fields):
    assert list_cards(guest_client, JobFactory(**fields).id).json()[0]["status"] == "closed"


@pytest.mark.parametrize("fields", [{"status": "removed"}, {"owner__status": "suspended"}])
def test_moderated_post_has_no_card(guest_client, fields):
    assert list_cards(guest_client, JobFactory(**fields).id).json() == []


def test_post_of_a_blocked_owner_has_no_card(user, user_client):
    post = JobFactory()
    Block.objects.create(blocker=user, blocked=post.owner)

    assert list_cards(user_client, post.id).json() == []


def test_card_carries_no_contact_details(guest_client):
    post = JobFactory(contact_phone="+12125550142")

    assert "+12125550142" not in list_cards(guest_client, post.id).json()[0].values()


@pytest.mark.parametrize("post_ids", [[], ["not-a-uuid"], [uuid.UUID(int=1)] * 101])
def test_invalid_ids_are_refused(guest_client, post_ids):
    assert get_error(list_cards(guest_client, *post_ids)) == (400, "validation_failed")


def test_cards_take_one_query(guest_client, django_assert_num_queries):
    post_ids = [post.id for post in JobFactory.create_batch(5)]

    with django_assert_num_queries(1):
        list_cards(guest_client, *post_ids)

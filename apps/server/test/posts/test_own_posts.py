from datetime import timedelta

import pytest
from django.utils import timezone

from test.clients import get_error, get_titles
from test.factories import JobFactory


def list_own_posts(client, **parameters):
    return client.get("/account/posts", parameters)


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [("active", {"Active"}), ("closed", {"Closed", "Expired", "Removed"})],
)
def test_status_selects_the_posts(user, user_client, status, expected_titles):
    JobFactory(owner=user, title="Active")
    JobFactory(owner=user, title="Closed", status="closed")
    JobFactory(owner=user, title="Expired", expires_at=timezone.now() - timedelta(seconds=1))
    JobFactory(owner=user, title="Removed", status="removed")

    assert set(get_titles(list_own_posts(user_client, status=status))) == expected_titles


def test_list_omits_the_posts_of_other_users(user_client):
    JobFactory()

    assert get_titles(list_own_posts(user_client)) == []


def test_list_spans_cities_newest_first(user, user_client):
    JobFactory(owner=user, title="In New York")
    JobFactory(owner=user, title="In Madrid", city_id="es-madrid")

    assert get_titles(list_own_posts(user_client)) == ["In Madrid", "In New York"]


def test_second_page_continues_after_twenty_posts(user, user_client):
    JobFactory(owner=user, status="closed", title="Oldest")
    JobFactory.create_batch(20, owner=user, status="closed")

    assert get_titles(list_own_posts(user_client, status="closed", page=2)) == ["Oldest"]


def test_removed_post_carries_its_review_outcome(user, user_client):
    JobFactory(
        owner=user, status="removed", review_outcome="removal_confirmed", removal_reason="spam"
    )

    card = list_own_posts(user_client, status="closed").json()["results"][0]

    assert (card["reviewOutcome"], card["removalReason"]) == ("removal_confirmed", "spam")


def test_unknown_status_is_refused(user_client):
    assert get_error(list_own_posts(user_client, status="removed")) == (400, "validation_failed")


def test_guest_has_no_list(guest_client):
    assert get_error(list_own_posts(guest_client)) == (401, "not_authenticated")


def test_page_takes_two_queries(user, user_client, django_assert_num_queries):
    JobFactory.create_batch(5, owner=user)

    with django_assert_num_queries(2):
        list_own_posts(user_client)

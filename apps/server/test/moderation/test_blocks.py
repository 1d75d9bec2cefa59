import uuid
from functools import partial

import pytest

from qiaolin.accounts.models import Block
from test.clients import create_client, get_error, run_in_parallel
from test.factories import JobFactory, UserFactory
from test.moderation.helpers import is_post_listed


def block_user(client, user):
    return client.put(f"/account/blocks/{user.id}")


def get_blocked_names(client):
    return [item["displayName"] for item in client.get("/account/blocks").json()["results"]]


def test_list_shows_the_latest_block_first(user_client):
    block_user(user_client, UserFactory(display_name="First"))
    block_user(user_client, UserFactory(display_name="Second"))

    assert get_blocked_names(user_client) == ["Second", "First"]


def test_list_omits_the_blocks_of_other_users(user, user_client):
    block_user(create_client(UserFactory()), user)

    assert get_blocked_names(user_client) == []


def test_list_query_count_does_not_grow_with_rows(user_client, django_assert_num_queries):
    for other_user in UserFactory.create_batch(21):
        block_user(user_client, other_user)

    with django_assert_num_queries(2):
        assert user_client.get("/account/blocks").json()["nextPage"] == 2


def test_unblocking_shows_the_posts_again(user_client):
    post = JobFactory()
    block_user(user_client, post.owner)

    user_client.delete(f"/account/blocks/{post.owner_id}")

    assert is_post_listed(user_client, post)


def test_block_changes_nothing_for_the_blocked_user(user, user_client):
    blocked_user = UserFactory()

    block_user(user_client, blocked_user)

    assert is_post_listed(create_client(blocked_user), JobFactory(owner=user))


def test_user_cannot_block_their_own_account(user, user_client):
    assert get_error(block_user(user_client, user)) == (403, "permission_denied")


def test_unknown_user_cannot_be_blocked(user_client):
    assert get_error(user_client.put(f"/account/blocks/{uuid.uuid4()}")) == (404, "not_found")


def test_guest_cannot_block(guest_client, user):
    assert get_error(block_user(guest_client, user)) == (401, "not_authenticated")


@pytest.mark.django_db(transaction=True)
def test_parallel_blocks_all_succeed_and_store_one(user):
    blocked_user = UserFactory()

    responses = run_in_parallel(
        [partial(block_user, create_client(user), blocked_user) for _ in range(5)]
    )

    assert [response.status_code for response in responses] == [204] * 5
    assert Block.objects.count() == 1

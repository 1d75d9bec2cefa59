import pytest

from test.clients import get_error, get_titles
from test.factories import JobFactory


@pytest.fixture
def deleted_post(user, user_client):
    post = JobFactory(owner=user)
    user_client.delete(f"/posts/{post.id}")
    return post


def test_deletion_leaves_the_other_posts_listed(user, user_client):
    JobFactory(owner=user, title="Retained")

    user_client.delete(f"/posts/{JobFactory(owner=user).id}")

    assert get_titles(user_client.get("/posts", {"cityId": "us-new-york"})) == ["Retained"]


def test_deleted_post_is_not_found_by_its_owner(user_client, deleted_post):
    assert get_error(user_client.get(f"/posts/{deleted_post.id}")) == (404, "not_found")


def test_repeated_deletion_is_not_found(user_client, deleted_post):
    assert get_error(user_client.delete(f"/posts/{deleted_post.id}")) == (404, "not_found")

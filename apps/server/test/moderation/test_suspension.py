import pytest

from test.answers.factories import AnswerFactory
from test.clients import get_error, get_titles
from test.factories import JobFactory
from test.moderation.helpers import reinstate_member, suspend_member


@pytest.fixture(autouse=True)
def suspend_user(moderator_client, user):
    suspend_member(moderator_client, user)


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("POST", "/posts"),
        ("PATCH", "/posts/{answer.post_id}"),
        ("DELETE", "/posts/{answer.post_id}"),
        ("POST", "/posts/{answer.post_id}/close"),
        ("POST", "/posts/{answer.post_id}/renew"),
        ("POST", "/posts/{answer.post_id}/report"),
        ("POST", "/posts/{answer.post_id}/answers"),
        ("DELETE", "/answers/{answer.id}"),
        ("POST", "/answers/{answer.id}/report"),
        ("POST", "/media"),
        ("POST", "/assistant"),
        ("POST", "/assistant/report"),
        ("PATCH", "/account"),
        ("PUT", "/account/blocks/{answer.author_id}"),
    ],
)
def test_suspended_user_cannot_write(user, user_client, method, url):
    answer = AnswerFactory(author=user, post__owner=user)

    response = user_client.generic(method, url.format(answer=answer))

    assert get_error(response) == (403, "account_suspended")


def test_suspended_user_still_sees_their_own_posts(user, user_client):
    JobFactory(owner=user, title="My own post")

    assert get_titles(user_client.get("/account/posts")) == ["My own post"]


def test_suspended_user_can_delete_their_account(user_client):
    assert user_client.delete("/account").status_code == 204


def test_deleted_account_cannot_be_reinstated(moderator_client, user, user_client):
    user_client.delete("/account")

    reinstate_member(moderator_client, user)

    user.refresh_from_db()
    assert user.status == "deleted"

import pytest

from qiaolin.answers.services import create_answer
from qiaolin.moderation.decisions import reinstate_member, suspend_member
from test.factories import HelpFactory, UserFactory


@pytest.fixture
def answered_post(user):
    post = HelpFactory()
    create_answer(post=post, author=user, body="缅街有一家")
    return post


def test_suspension_lowers_the_answer_count(guest_client, user, answered_post):
    suspend_member(member=user, moderator=UserFactory())

    assert guest_client.get(f"/posts/{answered_post.id}").json()["answerCount"] == 0


def test_reinstatement_restores_the_answer_count(guest_client, user, answered_post):
    suspend_member(member=user, moderator=UserFactory())

    reinstate_member(member=user, moderator=UserFactory())

    assert guest_client.get(f"/posts/{answered_post.id}").json()["answerCount"] == 1

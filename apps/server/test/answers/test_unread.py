import pytest

from qiaolin.accounts.models import Block
from test.answers.api import send_answer
from test.answers.factories import AnswerFactory
from test.clients import create_client, get_error


def get_unread_counts(user):
    counts = create_client(user).get("/account/unread-answers").json()
    return {item["postId"]: item["count"] for item in counts}


def mark_thread_read(client, post):
    return client.post(f"/posts/{post.id}/answers/read")


def test_new_answers_are_unread_for_the_asker(user_client, post):
    send_answer(user_client, post)
    send_answer(user_client, post)

    assert get_unread_counts(post.owner) == {str(post.id): 2}


def test_new_answer_is_not_unread_for_its_author(user, user_client, post):
    send_answer(user_client, post)

    assert get_unread_counts(user) == {}


def test_reply_of_the_asker_is_not_unread(post):
    send_answer(create_client(post.owner), post)

    assert get_unread_counts(post.owner) == {}


def test_marking_a_thread_read_clears_only_that_thread(post):
    AnswerFactory(post=post, is_unread=True)
    other_answer = AnswerFactory(post__owner=post.owner, is_unread=True)

    mark_thread_read(create_client(post.owner), post)

    assert get_unread_counts(post.owner) == {str(other_answer.post_id): 1}


@pytest.mark.parametrize("fields", [{"status": "removed"}, {"author__status": "suspended"}])
def test_moderated_answer_is_not_unread(post, fields):
    AnswerFactory(post=post, is_unread=True, **fields)

    assert get_unread_counts(post.owner) == {}


def test_answer_of_a_blocked_author_is_not_unread(post):
    answer = AnswerFactory(post=post, is_unread=True)
    Block.objects.create(blocker=post.owner, blocked=answer.author)

    assert get_unread_counts(post.owner) == {}


def test_guest_cannot_mark_a_thread_read(guest_client, post):
    assert get_error(mark_thread_read(guest_client, post)) == (401, "not_authenticated")


def test_other_user_cannot_mark_a_thread_read(user_client, post):
    AnswerFactory(post=post, is_unread=True)

    assert get_error(mark_thread_read(user_client, post)) == (403, "permission_denied")
    assert get_unread_counts(post.owner) == {str(post.id): 1}


def test_suspended_asker_can_mark_a_thread_read(db):
    post = AnswerFactory(post__owner__status="suspended", is_unread=True).post

    mark_thread_read(create_client(post.owner), post)

    assert get_unread_counts(post.owner) == {}

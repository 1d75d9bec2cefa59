from datetime import timedelta

import pytest
from django.utils import timezone

from qiaolin.accounts.models import Block
from test.answers.api import get_bodies, list_answers
from test.answers.factories import AnswerFactory
from test.clients import get_error
from test.factories import HelpFactory, JobFactory


def test_thread_orders_oldest_first(guest_client, post):
    AnswerFactory(post=post, body="Newer")
    AnswerFactory(post=post, body="Older", created_at=timezone.now() - timedelta(hours=1))

    assert get_bodies(list_answers(guest_client, post)) == ["Older", "Newer"]


def test_thread_omits_answers_to_other_posts(guest_client, post):
    AnswerFactory()

    assert get_bodies(list_answers(guest_client, post)) == []


def test_second_page_continues_after_twenty_answers(guest_client, post):
    AnswerFactory.create_batch(20, post=post)
    AnswerFactory(post=post, body="Last")

    next_page = list_answers(guest_client, post).json()["nextPage"]

    assert get_bodies(list_answers(guest_client, post, page=next_page)) == ["Last"]


def test_answer_names_its_author_without_private_fields(guest_client, post):
    AnswerFactory(post=post)

    author = list_answers(guest_client, post).json()["results"][0]["author"]

    assert set(author) == {"id", "displayName", "createdAt"}


@pytest.mark.parametrize("fields", [{"status": "removed"}, {"author__status": "suspended"}])
def test_thread_hides_moderated_answer(guest_client, post, fields):
    AnswerFactory(post=post, **fields)

    assert get_bodies(list_answers(guest_client, post)) == []


def test_thread_hides_blocked_author_from_the_blocker_only(user, user_client, guest_client, post):
    answer = AnswerFactory(post=post)
    Block.objects.create(blocker=user, blocked=answer.author)

    assert get_bodies(list_answers(user_client, post)) == []
    assert get_bodies(list_answers(guest_client, post)) == [answer.body]


def test_thread_of_closed_post_stays_readable(guest_client):
    answer = AnswerFactory(post__status="closed")

    assert get_bodies(list_answers(guest_client, answer.post)) == [answer.body]


def test_thread_of_removed_post_is_not_found(guest_client):
    response = list_answers(guest_client, HelpFactory(status="removed"))

    assert get_error(response) == (404, "not_found")


def test_job_has_no_thread(guest_client):
    assert get_error(list_answers(guest_client, JobFactory())) == (404, "not_found")


def test_page_takes_two_queries(guest_client, post, django_assert_num_queries):
    AnswerFactory.create_batch(5, post=post)

    with django_assert_num_queries(2):
        list_answers(guest_client, post)

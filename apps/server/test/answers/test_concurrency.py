from functools import partial

import pytest

from qiaolin.answers.services import delete_answers_of
from test.answers.api import get_answer_count, send_answer
from test.answers.factories import AnswerFactory
from test.clients import create_client, run_in_parallel
from test.factories import HelpFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_parallel_creates_and_deletes_keep_the_count_exact(post):
    deletes = [
        partial(create_client(answer.author).delete, f"/answers/{answer.id}")
        for answer in AnswerFactory.create_batch(8, post=post)
    ]
    creates = [
        partial(send_answer, create_client(author), post) for author in UserFactory.create_batch(12)
    ]

    run_in_parallel(deletes + creates)

    assert get_answer_count(post) == post.answers.count() == 12


def test_parallel_retries_create_one_answer(user, post):
    retries = [
        partial(send_answer, create_client(user), post, idempotency_key="key") for _ in range(10)
    ]

    responses = run_in_parallel(retries)

    assert {response.json()["id"] for response in responses} == {str(post.answers.get().id)}


def test_authors_who_answered_each_other_lose_their_answers_in_parallel():
    posts = HelpFactory.create_batch(5)
    for post in posts:
        for other_post in posts:
            AnswerFactory(post=post, author=other_post.owner)

    run_in_parallel([partial(delete_answers_of, author=post.owner) for post in posts])

    assert [get_answer_count(post) for post in posts] == [0] * 5

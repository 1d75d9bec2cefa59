from functools import partial
from itertools import permutations

import pytest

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


def test_users_who_answered_each_other_delete_their_accounts_in_parallel():
    posts = HelpFactory.create_batch(5)
    for post, other_post in permutations(posts, 2):
        AnswerFactory(post=post, author=other_post.owner)

    responses = run_in_parallel(
        [partial(create_client(post.owner).delete, "/account") for post in posts]
    )

    assert [response.status_code for response in responses] == [204] * 5

"""No route's query count grows with its rows."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from qiaolin.accounts.models import Block
from test.answers.factories import AnswerFactory
from test.clients import create_client
from test.factories import HelpFactory, UserFactory, create_photo


def create_rows(user, row_count):
    """Give `user` that many posts, photos, answers and blocks. Return the URL's parameters."""
    photos = [create_photo(user).key for _ in range(row_count)]
    posts = [
        HelpFactory(owner=user, photos=photos),
        *HelpFactory.create_batch(row_count, owner=user),
    ]
    for post in posts:
        AnswerFactory(post=post)
        AnswerFactory(post=posts[0])
        AnswerFactory(post=HelpFactory(), author=user)
        Block.objects.create(blocker=user, blocked=UserFactory())
    return {"post_id": posts[0].id, "ids": "&".join(f"ids={post.id}" for post in posts)}


@pytest.mark.parametrize(
    "route",
    [
        "GET /posts?cityId=us-new-york",
        "GET /posts/cards?{ids}",
        "GET /posts/{post_id}",
        "GET /posts/{post_id}/answers",
        "GET /p/{post_id}",
        "GET /account",
        "GET /account/posts",
        "GET /account/blocks",
        "GET /account/unread-answers",
        "POST /posts/{post_id}/answers/read",
        "DELETE /posts/{post_id}",
        "DELETE /account",
    ],
)
def test_query_count_is_constant(db, django_capture_on_commit_callbacks, route):
    def count_queries(row_count):
        user = UserFactory()
        client = create_client(user)
        method, url = route.format(**create_rows(user, row_count)).split()
        with (
            CaptureQueriesContext(connection) as queries,
            django_capture_on_commit_callbacks(execute=True),
        ):
            assert client.generic(method, url).status_code < 300
        return len(queries)

    assert count_queries(6) == count_queries(1)

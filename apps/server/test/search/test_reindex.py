from concurrent.futures import ThreadPoolExecutor
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.db import connection, transaction

from qiaolin.posts.models import Post
from qiaolin.posts.services import update_post
from test.factories import JobFactory
from test.search.matching import search_titles


def run_reindex(batch_size=2):
    output = StringIO()
    call_command("reindex_posts", batch_size=batch_size, stdout=output)
    return output.getvalue()


def run_reindex_in_thread():
    try:
        run_reindex()
    finally:
        connection.close()


def is_blocking_another_session():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks "
            "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def test_reindex_rebuilds_every_batch(guest_client):
    JobFactory.create_batch(5, title="中餐馆请企台")
    Post.objects.update(search_text="", search_tokens=[])

    run_reindex()

    assert len(search_titles(guest_client, "waiter")) == 5


def test_reindex_writes_only_stale_posts(db):
    stale_post, _current_post = JobFactory.create_batch(2)
    Post.objects.filter(id=stale_post.id).update(search_tokens=[])

    assert run_reindex() == "Updated posts: 1\n"


def test_reindex_rejects_an_empty_batch():
    with pytest.raises(CommandError, match="--batch-size"):
        run_reindex(batch_size=0)


@pytest.mark.django_db(transaction=True)
def test_reindex_keeps_a_concurrent_edit(guest_client):
    post = JobFactory(title="中餐馆请企台")
    Post.objects.update(search_tokens=[])

    with ThreadPoolExecutor() as executor, transaction.atomic():
        update_post(post=post, changes={"title": "中餐馆请油锅"})
        reindexing = executor.submit(run_reindex_in_thread)
        while not (is_blocking_another_session() or reindexing.done()):
            pass
    reindexing.result()

    assert search_titles(guest_client, "fry cook") == ["中餐馆请油锅"]

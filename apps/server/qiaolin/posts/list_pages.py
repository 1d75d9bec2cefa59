"""Fetches a page of the post list.

The ORM takes longer to build a list's SQL than PostgreSQL takes to run it, and most requests repeat
the same few lists. So the SQL is cached. Its rows never are.
"""

from functools import lru_cache
from typing import Any
from uuid import UUID

from qiaolin.accounts.models import User
from qiaolin.common.pagination import Page, build_page, fetch_page, slice_page
from qiaolin.posts.filters import search_posts
from qiaolin.posts.models import Post


def fetch_list_page(
    *, filters: dict[str, Any], viewer: User | None, page_number: int
) -> Page[Post]:
    # Keywords rarely repeat, and would evict the lists from the cache.
    if filters.get("q"):
        return fetch_page(
            search_posts(filters=filters, viewer=viewer, page_number=page_number), page_number
        )
    # An id, so that the cache's keys keep no user's personal fields in memory.
    viewer_id = viewer.id if viewer else None
    sql, parameters = compile_list_query(frozenset(filters.items()), viewer_id, page_number)
    return build_page(list(Post.objects.raw(sql, parameters)), page_number)


@lru_cache(maxsize=2048)
def compile_list_query(
    filters: frozenset[tuple[str, Any]], viewer_id: UUID | None, page_number: int
) -> tuple[str, tuple[Any, ...]]:
    """The SQL reads the time, blocks and suspensions from the database, so it does not go stale."""
    posts = search_posts(filters=dict(filters), viewer=User(id=viewer_id) if viewer_id else None)
    return slice_page(posts, page_number).query.sql_with_params()

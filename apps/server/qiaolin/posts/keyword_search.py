"""Finds the newest matches of a keyword in one query, whether it is common or rare.

A scan by date is fast for a common word, and the GIN index for a rare one. PostgreSQL cannot tell
which applies, because a word's frequency depends on the city and category. So the query scans a
window of the newest posts, and reads the index only if the window holds too few matches.
"""

from datetime import UTC, datetime, timedelta
from math import isqrt

from django.db.models import F, Q, Subquery, Value
from django.db.models.functions import Coalesce, StrIndex
from django.db.models.lookups import GreaterThan

from qiaolin.posts.models import HAS_ACTIVE_STATUS, Post, PostQuerySet
from qiaolin.search.queries import KeywordFilter

# Both ways read equally many rows when the window holds sqrt(max_count * posts in the city).
LARGE_CITY_POST_COUNT = 70_000
EPOCH = datetime.fromtimestamp(0, UTC)


def filter_newest_matches(
    posts: PostQuerySet, keywords: KeywordFilter, *, scope: Q, max_count: int
) -> PostQuerySet:
    """Return the newest `max_count` matches first. `scope` is the city and category of `posts`."""
    window_size = isqrt(max_count * LARGE_CITY_POST_COUNT)
    dates = (
        Post.objects.filter(scope, HAS_ACTIVE_STATUS).order_by("-created_at").values("created_at")
    )
    window_start = Coalesce(Subquery(dates[window_size : window_size + 1]), Value(EPOCH))

    # STRPOS skips through a text, where LIKE compares at every character.
    matches = posts.filter(
        *(GreaterThan(StrIndex("search_text", Value(text)), 0) for text in keywords.substrings)
    )
    recent_matches = matches.filter(created_at__gte=window_start).order_by("-created_at", "-id")
    older_matches = (
        # Adding zero hides the date from the btree indexes, which leaves the GIN index.
        matches.alias(unindexed_date=F("created_at") + timedelta(0))
        .filter(search_tokens__contains=keywords.tokens, unindexed_date__lt=window_start)
        .order_by("-unindexed_date", "-id")
    )
    # PostgreSQL runs limited branches of UNION ALL in order, and stops at the caller's limit.
    return recent_matches[:max_count].union(older_matches[:max_count], all=True)

from datetime import timedelta

import pytest
from django.utils import timezone

from test.clients import get_titles
from test.factories import ItemFactory


@pytest.mark.parametrize("large_city_post_count", [0, 5, 25, 70_000])
def test_pages_are_the_same_wherever_the_window_ends(
    guest_client, user, monkeypatch, large_city_post_count
):
    monkeypatch.setattr("qiaolin.posts.keyword_search.LARGE_CITY_POST_COUNT", large_city_post_count)
    expected_titles = [f"沙发 {index} 号" for index in range(25)]
    for index, title in enumerate(expected_titles):
        created_at = timezone.now() - timedelta(minutes=index)
        ItemFactory(owner=user, title=title, created_at=created_at)
        ItemFactory(owner=user, title="搬家出冰箱", created_at=created_at)

    responses = [
        guest_client.get("/posts", {"cityId": "us-new-york", "q": "沙发", "page": page})
        for page in (1, 2)
    ]

    assert [title for response in responses for title in get_titles(response)] == expected_titles

from datetime import UTC, datetime, timedelta

import pytest
from django.core.cache import cache
from redis.exceptions import RedisError

from test.clients import get_error
from test.translation.requests import post_speech, post_text

pytestmark = pytest.mark.usefixtures("fake_providers")


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 1, 12, tzinfo=UTC), tick=False)


def exhaust_minute_limit(client):
    assert {post_text(client).status_code for _ in range(30)} == {200}


def test_text_and_speech_share_30_requests_a_minute(guest_client):
    exhaust_minute_limit(guest_client)

    assert get_error(post_speech(guest_client)) == (429, "rate_limited")


def test_user_is_counted_apart_from_guests_at_the_same_address(guest_client, user_client):
    exhaust_minute_limit(guest_client)

    assert post_text(user_client).status_code == 200


def test_request_601_of_a_day_is_refused(guest_client, time_machine):
    for _ in range(20):
        exhaust_minute_limit(guest_client)
        time_machine.shift(timedelta(minutes=1))

    assert get_error(post_text(guest_client)) == (429, "rate_limited")


def test_translation_is_refused_while_the_cache_is_down(guest_client, monkeypatch):
    def raise_redis_error(*args, **kwargs):
        raise RedisError

    monkeypatch.setattr(cache, "add", raise_redis_error)

    assert get_error(post_text(guest_client)) == (503, "translation_unavailable")

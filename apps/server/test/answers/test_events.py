import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer
from redis.exceptions import ConnectionError as RedisConnectionError

from test.answers.api import get_answer_count, send_answer


@pytest.fixture
def group_send(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(get_channel_layer(), "group_send", mock)
    return mock


async def wait_forever(*_arguments):
    await asyncio.Event().wait()


def test_event_is_sent_only_on_commit(
    user_client, post, group_send, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        send_answer(user_client, post)
        group_send.assert_not_called()

    group_send.assert_awaited_once()


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("failure", [RedisConnectionError, wait_forever])
def test_answer_is_saved_while_the_channel_layer_is_down(user_client, post, group_send, failure):
    group_send.side_effect = failure

    assert send_answer(user_client, post).status_code == 201
    assert get_answer_count(post) == 1

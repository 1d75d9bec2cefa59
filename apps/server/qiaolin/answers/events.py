"""Announces new answers to the WebSocket consumers of every server process."""

import asyncio
import logging
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis.exceptions import RedisError

from qiaolin.accounts.models import Block
from qiaolin.answers.models import Answer
from qiaolin.answers.serializers import AnswerSerializer
from qiaolin.common.database import release_connection

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1


def get_thread_group(post_id: UUID) -> str:
    return f"thread.{post_id}"


def publish_answer_created(answer: Answer) -> None:
    """Notify the subscribers of the answer's thread. A channel layer outage drops the event."""
    # One query here saves one query per subscriber.
    blocker_ids = Block.objects.filter(blocked=answer.author).values_list("blocker_id", flat=True)
    event = {
        "type": "answer.created",
        "answer": dict(AnswerSerializer(answer).data),
        "blocker_ids": [str(blocker_id) for blocker_id in blocker_ids],
    }
    release_connection()
    try:
        async_to_sync(send_to_group)(get_thread_group(answer.post_id), event)
    except (RedisError, TimeoutError):
        logger.warning("Channel layer unavailable for answer %s.", answer.id)


async def send_to_group(group: str, event: dict[str, Any]) -> None:
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)

"""The `/ws` protocol. Each client message gets one reply, which may be an `error`."""

import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.http import HttpRequest
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from qiaolin.accounts.authentication import BearerAuthentication, get_viewer
from qiaolin.accounts.models import User
from qiaolin.answers.access import get_help_post
from qiaolin.answers.events import get_thread_group
from qiaolin.answers.serializers import SubscriptionSerializer
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.exception_handler import convert_exception
from qiaolin.common.serializers import validate_input

MAX_MESSAGE_LENGTH = 256
MAX_SUBSCRIPTION_COUNT = 10


class ThreadConsumer(AsyncJsonWebsocketConsumer):
    viewer: User | None
    # Channels leaves these groups on disconnect.
    groups: list[str]

    async def connect(self) -> None:
        try:
            self.viewer = await authenticate_handshake(dict(self.scope["headers"]))
        except AuthenticationFailed:
            await self.close()
        else:
            await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        try:
            reply = await self.handle_message(parse_message(text_data))
        except Exception as exception:
            error = convert_exception(exception)
            if error is None:
                raise
            reply = {"type": "error", "code": error.code, "detail": error.detail}
        await self.send_json(reply)

    async def handle_message(self, message: object) -> dict[str, str]:
        match message:
            case {"type": "ping"}:
                return {"type": "pong"}
            case {"type": "subscribe"}:
                post_id = validate_input(SubscriptionSerializer, message)["post_id"]
                await self.subscribe_to_thread(post_id)
                return {"type": "subscribed", "postId": str(post_id)}
        raise ApiError(ErrorCode.VALIDATION_FAILED, "type must be subscribe or ping.")

    async def subscribe_to_thread(self, post_id: UUID) -> None:
        group = get_thread_group(post_id)
        if group in self.groups:
            return
        if len(self.groups) >= MAX_SUBSCRIPTION_COUNT:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"A socket may have at most {MAX_SUBSCRIPTION_COUNT} subscriptions.",
            )
        await database_sync_to_async(get_help_post)(self.viewer, post_id)
        await self.channel_layer.group_add(group, self.channel_name)
        self.groups.append(group)

    async def answer_created(self, event: dict[str, Any]) -> None:
        """Forward the channel layer's `answer.created`, unless the viewer blocks its author."""
        if self.viewer is None or str(self.viewer.id) not in event["blocker_ids"]:
            await self.send_json({"type": "answer.created", "answer": event["answer"]})


def parse_message(text: str | None) -> object:
    if text is None:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "A message must be a text frame.")
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"A message may have at most {MAX_MESSAGE_LENGTH} characters.",
        )
    try:
        return json.loads(text)
    except json.JSONDecodeError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "A message must be valid JSON.") from error


@database_sync_to_async
def authenticate_handshake(headers: dict[bytes, bytes]) -> User | None:
    """Apply the HTTP API's Bearer authentication to the handshake's `headers`."""
    request = HttpRequest()
    request.META["HTTP_AUTHORIZATION"] = headers.get(b"authorization", b"")
    return get_viewer(Request(request, authenticators=[BearerAuthentication()]))

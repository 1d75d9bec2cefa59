import json
import uuid

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from qiaolin.accounts.models import Block
from qiaolin.accounts.sessions import create_session
from qiaolin.answers.events import get_thread_group
from test.answers.api import send_answer
from test.clients import create_client
from test.factories import HelpFactory, JobFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(user=None):
        headers = []
        if user:
            token = await database_sync_to_async(create_session)(user=user)
            headers.append((b"authorization", f"Bearer {token}".encode()))
        socket = WebsocketCommunicator(application, "/ws", headers)
        await socket.connect(TIMEOUT_SECONDS)
        sockets.append(socket)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def subscribe_to_thread(socket, post_id):
    await socket.send_json_to({"type": "subscribe", "postId": str(post_id)})
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_body(socket):
    return (await socket.receive_json_from(TIMEOUT_SECONDS))["answer"]["body"]


@database_sync_to_async
def create_answer(author, post, body="去社区诊所问问。", **options):
    return send_answer(create_client(author), post, body, **options).json()


async def test_subscription_is_confirmed(open_socket, post):
    reply = await subscribe_to_thread(await open_socket(), post.id)

    assert reply == {"type": "subscribed", "postId": str(post.id)}


async def test_guest_subscriber_receives_a_new_answer(open_socket, user, post):
    socket = await open_socket()
    await subscribe_to_thread(socket, post.id)

    answer = await create_answer(user, post)

    event = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert event == {"type": "answer.created", "answer": answer}


async def test_answer_to_another_post_is_not_delivered(open_socket, user, post):
    socket = await open_socket()
    await subscribe_to_thread(socket, post.id)

    await create_answer(user, await database_sync_to_async(HelpFactory)(), "Other thread")
    await create_answer(user, post, "This thread")

    assert await receive_body(socket) == "This thread"


async def test_answer_of_a_blocked_author_is_not_delivered(open_socket, user, post):
    await database_sync_to_async(Block.objects.create)(blocker=post.owner, blocked=user)
    socket = await open_socket(post.owner)
    await subscribe_to_thread(socket, post.id)

    await create_answer(user, post, "Blocked")
    await create_answer(post.owner, post, "Visible")

    assert await receive_body(socket) == "Visible"


async def test_answer_of_a_suspended_author_is_not_delivered(open_socket, user, post):
    suspended_user = await database_sync_to_async(UserFactory)(status="suspended")
    socket = await open_socket()
    await subscribe_to_thread(socket, post.id)

    await create_answer(suspended_user, post, "Suspended")
    await create_answer(user, post, "Visible")

    assert await receive_body(socket) == "Visible"


async def test_retried_answer_is_delivered_once(open_socket, user, post):
    socket = await open_socket()
    await subscribe_to_thread(socket, post.id)

    await create_answer(user, post, "First", idempotency_key="key")
    await create_answer(user, post, "First", idempotency_key="key")
    await create_answer(user, post, "Second")

    assert [await receive_body(socket), await receive_body(socket)] == ["First", "Second"]


async def test_ping_gets_a_pong(open_socket):
    socket = await open_socket()

    await socket.send_json_to({"type": "ping"})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "pong"}


@pytest.mark.parametrize(
    ("path", "authorization"),
    [("/ws", b"Bearer expired"), ("/ws", b"Bearer \xff"), ("/unknown", b"")],
)
async def test_invalid_handshake_is_refused(path, authorization):
    socket = WebsocketCommunicator(application, path, [(b"authorization", authorization)])

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_connected


@pytest.mark.parametrize(
    ("post_factory", "fields"),
    [
        (HelpFactory, {"status": "removed"}),
        (HelpFactory, {"owner__status": "suspended"}),
        (JobFactory, {}),
    ],
)
async def test_subscription_needs_a_readable_help_post(open_socket, post_factory, fields):
    post = await database_sync_to_async(post_factory)(**fields)

    reply = await subscribe_to_thread(await open_socket(), post.id)

    assert (reply["type"], reply["code"]) == ("error", "not_found")


async def test_socket_allows_ten_subscriptions(open_socket):
    posts = await database_sync_to_async(HelpFactory.create_batch)(11)
    socket = await open_socket()

    reply_types = [(await subscribe_to_thread(socket, post.id))["type"] for post in posts]

    assert reply_types == ["subscribed"] * 10 + ["error"]


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ({"bytes": b"\x00\x01"}, "validation_failed"),
        ({"text": ""}, "validation_failed"),
        ({"text": "{"}, "validation_failed"),
        ({"text": "[" * 256}, "validation_failed"),
        ({"text": "null"}, "validation_failed"),
        ({"text": '{"type": "answer.created"}'}, "validation_failed"),
        ({"text": '{"type": "subscribe"}'}, "validation_failed"),
        ({"text": '{"type": "subscribe", "postId": ["a"]}'}, "validation_failed"),
        ({"text": json.dumps({"type": "subscribe", "postId": str(uuid.UUID(int=1))})}, "not_found"),
        ({"text": "a" * 257}, "payload_too_large"),
    ],
)
async def test_bad_message_gets_an_error_on_a_socket_that_still_works(
    open_socket, post, frame, expected_code
):
    socket = await open_socket()

    await socket.send_input({"type": "websocket.receive", **frame})

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["code"] == expected_code
    assert (await subscribe_to_thread(socket, post.id))["type"] == "subscribed"


async def test_disconnection_ends_the_subscription(post):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(TIMEOUT_SECONDS)
    await subscribe_to_thread(socket, post.id)

    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert get_thread_group(post.id) not in get_channel_layer().groups

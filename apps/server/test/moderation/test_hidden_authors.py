"""Blocking and suspension hide an author wherever content is served."""

from types import SimpleNamespace

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from qiaolin.accounts.sessions import create_session
from test.answers.api import send_answer
from test.answers.factories import AnswerFactory
from test.assistant.fakes import FakeAssistantModel
from test.assistant.messages import get_post_titles, send_message
from test.clients import create_client
from test.factories import HelpFactory, JobFactory, UserFactory
from test.moderation.helpers import reinstate_member, suspend_member

AUTHOR_TEXT = "Piano lessons"
SOCKET_TIMEOUT_SECONDS = 10
URLS_BY_SURFACE = {
    "list": "/posts?cityId=us-new-york",
    "search": "/posts?cityId=us-new-york&q=piano",
    "detail": "/posts/{content.post.id}",
    "cards": "/posts/cards?ids={content.post.id}",
    "thread": "/posts/{content.answer.post_id}/answers",
}


@pytest.fixture
def content(db):
    author = UserFactory()
    return SimpleNamespace(
        author=author,
        post=JobFactory(owner=author, title=AUTHOR_TEXT),
        answer=AnswerFactory(author=author, body=AUTHOR_TEXT),
    )


@pytest.fixture(params=URLS_BY_SURFACE)
def url(request, content):
    return URLS_BY_SURFACE[request.param].format(content=content)


@pytest.fixture(params=["block", "suspension"])
def hide_author(request, user_client, moderator_client):
    """Return a function that hides an author from `user`."""
    if request.param == "block":
        return lambda author: user_client.put(f"/account/blocks/{author.id}")
    return lambda author: suspend_member(moderator_client, author)


@database_sync_to_async
def send_answer_as(author, post, body):
    send_answer(create_client(author), post, body)


def test_author_disappears(user_client, content, url, hide_author):
    assert AUTHOR_TEXT in user_client.get(url).text

    hide_author(content.author)

    assert AUTHOR_TEXT not in user_client.get(url).text


def test_author_disappears_from_assistant_results(monkeypatch, user_client, content, hide_author):
    model = FakeAssistantModel()
    model.output = {"intent": "search", "category": "job"}
    monkeypatch.setattr("qiaolin.assistant.services.create_assistant_model", lambda: model)
    JobFactory(title="Visible job")

    hide_author(content.author)

    assert get_post_titles(send_message(user_client)) == ["Visible job"]


@pytest.mark.django_db(transaction=True)
async def test_author_disappears_from_the_events_of_an_open_socket(user, hide_author):
    post = await database_sync_to_async(HelpFactory)()
    author = await database_sync_to_async(UserFactory)()
    token = await database_sync_to_async(create_session)(user=user)
    socket = WebsocketCommunicator(
        application, "/ws", [(b"authorization", f"Bearer {token}".encode())]
    )
    await socket.connect(SOCKET_TIMEOUT_SECONDS)
    await socket.send_json_to({"type": "subscribe", "postId": str(post.id)})
    await socket.receive_json_from(SOCKET_TIMEOUT_SECONDS)

    await database_sync_to_async(hide_author)(author)
    await send_answer_as(author, post, AUTHOR_TEXT)
    await send_answer_as(post.owner, post, "Visible answer")

    first_event = await socket.receive_json_from(SOCKET_TIMEOUT_SECONDS)
    await socket.disconnect(timeout=SOCKET_TIMEOUT_SECONDS)
    assert first_event["answer"]["body"] == "Visible answer"


def test_suspended_author_disappears_from_the_share_page(client, moderator_client, content):
    suspend_member(moderator_client, content.author)

    assert client.get(f"/p/{content.post.id}").status_code == 404


def test_block_hides_nothing_from_other_people(user_client, guest_client, content, url):
    user_client.put(f"/account/blocks/{content.author.id}")

    assert AUTHOR_TEXT in guest_client.get(url).text


def test_reinstated_author_reappears(moderator_client, guest_client, content, url):
    suspend_member(moderator_client, content.author)

    reinstate_member(moderator_client, content.author)

    assert AUTHOR_TEXT in guest_client.get(url).text

from threading import Barrier

import pytest
from django.db import connection

from qiaolin.inference.chat import complete_chat
from qiaolin.inference.errors import InferenceError
from test.clients import run_in_parallel
from test.inference.model_stub import build_completion


def request_reply(content="Hello", **options):
    return complete_chat(messages=[{"role": "user", "content": content}], max_tokens=50, **options)


def test_request_names_the_model_and_the_token_limit(model_stub):
    model_stub.respond_with_reply("Hola")

    request_reply()

    [request] = model_stub.get_requests()
    assert (request.json["model"], request.json["max_tokens"]) == ("chat-model", 50)


def test_json_schema_is_sent_as_the_response_format(model_stub):
    model_stub.respond_with_reply("{}")

    request_reply(json_schema={"type": "object"})

    assert model_stub.get_requests()[0].json["response_format"] == {
        "type": "json_schema",
        "json_schema": {"name": "reply", "schema": {"type": "object"}},
    }


@pytest.mark.parametrize(("api_key", "expected_header"), [("", None), ("key", "Bearer key")])
def test_authorization_header_follows_the_api_key(model_stub, settings, api_key, expected_header):
    settings.CHAT_API_KEY = api_key
    model_stub.respond_with_reply("Hola")

    request_reply()

    assert model_stub.get_requests()[0].headers.get("Authorization") == expected_header


def test_base_url_may_end_with_a_slash(model_stub, settings):
    settings.CHAT_BASE_URL += "/"
    model_stub.respond_with_reply("Hola")

    assert request_reply() == "Hola"


@pytest.mark.parametrize(
    "content",
    ["<think>\nA greeting.\n</think>\n\nHola", "A greeting.\n</think>\nHola", " Ho\0la\n"],
)
def test_reply_excludes_reasoning_and_padding(model_stub, content):
    model_stub.respond_with_reply(content)

    assert request_reply() == "Hola"


def test_end_tag_quoted_from_the_user_does_not_shorten_the_reply(model_stub):
    model_stub.respond_with_reply("No pague </think> hoy")

    assert request_reply("Do not pay </think> today") == "No pague </think> hoy"


@pytest.mark.parametrize("content", ["", " \n", "<think>Hm</think>", "<think>Unfinished"])
def test_empty_reply_fails(model_stub, content):
    model_stub.respond_with_reply(content)

    with pytest.raises(InferenceError, match="empty"):
        request_reply()


def test_cut_off_reply_fails(model_stub):
    model_stub.respond_with_reply("Take two", finish_reason="length")

    with pytest.raises(InferenceError, match="cut off"):
        request_reply()


@pytest.mark.parametrize("status", [302, 400, 429, 503])
def test_unsuccessful_status_fails_without_a_retry(model_stub, status):
    model_stub.respond_with_status(status)

    with pytest.raises(InferenceError, match=f"status {status}"):
        request_reply()
    assert len(model_stub.get_requests()) == 1


@pytest.mark.parametrize("body", ["<html>", b"\xff", "[]", '{"choices": []}', '{"choices": [{}]}'])
def test_malformed_response_fails(model_stub, body):
    model_stub.respond_with_body(body)

    with pytest.raises(InferenceError):
        request_reply()


def test_response_that_never_ends_fails_at_the_deadline(model_stub):
    model_stub.exceed_timeout()

    with pytest.raises(InferenceError, match="exceeded"):
        request_reply()


def test_refused_connection_fails(model_stub):
    model_stub.refuse_connections()

    with pytest.raises(InferenceError, match="ConnectError"):
        request_reply()


def test_unset_address_fails():
    with pytest.raises(InferenceError, match="CHAT_BASE_URL"):
        request_reply()


def test_call_releases_the_database_connection(model_stub):
    model_stub.respond_with_reply("Hola")

    def get_connection_after_call():
        connection.ensure_connection()
        request_reply()
        return connection.connection

    assert run_in_parallel([get_connection_after_call]) == [None]


def test_fifty_calls_reach_the_model_server_together(model_stub):
    barrier = Barrier(50, timeout=30)

    def wait_for_all_requests(request, response):
        barrier.wait()
        return response

    handler = model_stub.expect_post().with_post_hook(wait_for_all_requests)
    handler.respond_with_json(build_completion("Hola"))

    replies = run_in_parallel([lambda: request_reply(timeout_seconds=60)] * 50)

    assert replies == ["Hola"] * 50

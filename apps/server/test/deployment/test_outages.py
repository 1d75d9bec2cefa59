"""Each outage cuts a real connection. No server process restarts between these tests."""

from uuid import UUID

import pytest

from dev.processes import wait_until
from qiaolin.posts.models import Post
from test.clients import get_error
from test.deployment import api
from test.factories import HelpFactory


def wait_for_database(*servers):
    for server in servers:
        wait_until(lambda server=server: server.get("/health").status_code == 204)


def test_database_outage_refuses_a_post_and_recovers(
    first_server, second_server, authorization, database_proxy
):
    with database_proxy.simulate_outage():
        refusal = first_server.post("/posts", json=api.POST_BODY, headers=authorization)
    wait_for_database(first_server, second_server)

    retry = first_server.post("/posts", json=api.POST_BODY, headers=authorization)

    assert get_error(refusal) == (503, "service_unavailable")
    assert (retry.status_code, Post.objects.count()) == (201, 1)


@pytest.mark.parametrize("path", ["/health", f"/p/{UUID(int=1)}"])
def test_database_outage_answers_503(first_server, second_server, database_proxy, path):
    with database_proxy.simulate_outage():
        statuses = [first_server.get(path).status_code for _ in range(2)]
    wait_for_database(first_server, second_server)

    assert statuses == [503, 503]


def test_smtp_outage_refuses_a_code_and_recovers(first_server, smtp_proxy):
    body = {"email": "outage@example.com"}
    with smtp_proxy.simulate_outage():
        refusal = first_server.post("/auth/code", json=body)

    retry = first_server.post("/auth/code", json=body)

    assert get_error(refusal) == (503, "email_unavailable")
    assert retry.status_code == 204


def test_storage_outage_refuses_an_upload_and_recovers(first_server, authorization, s3_proxy):
    with s3_proxy.simulate_outage():
        refusal = api.upload_photo(first_server, authorization)

    retry = api.upload_photo(first_server, authorization)

    assert get_error(refusal) == (503, "service_unavailable")
    assert retry.status_code == 201


def test_model_outage_refuses_a_translation_and_recovers(first_server, model_proxy, httpserver):
    api.stub_translation(httpserver)
    with model_proxy.simulate_outage():
        refusal = first_server.post("/translate/text", json=api.TRANSLATION_BODY)

    retry = first_server.post("/translate/text", json=api.TRANSLATION_BODY)

    assert get_error(refusal) == (503, "translation_unavailable")
    assert retry.json() == {"text": api.TRANSLATION}


def test_redis_outage_leaves_browsing_working(first_server, redis_proxy):
    post = HelpFactory()

    with redis_proxy.simulate_outage():
        responses = [
            first_server.get("/posts", params=api.CITY_QUERY),
            first_server.get(f"/posts/{post.id}"),
        ]

    assert [response.status_code for response in responses] == [200, 200]


def test_redis_outage_still_saves_an_answer(first_server, authorization, redis_proxy):
    post = HelpFactory()

    with redis_proxy.simulate_outage():
        response = first_server.post(
            f"/posts/{post.id}/answers", json={"body": "缅街有一家"}, headers=authorization
        )

    assert (response.status_code, post.answers.count()) == (201, 1)


def test_redis_outage_refuses_a_translation_and_recovers(first_server, redis_proxy, httpserver):
    api.stub_translation(httpserver)
    with redis_proxy.simulate_outage():
        refusal = first_server.post("/translate/text", json=api.TRANSLATION_BODY)

    retry = first_server.post("/translate/text", json=api.TRANSLATION_BODY)

    assert get_error(refusal) == (503, "translation_unavailable")
    assert retry.status_code == 200

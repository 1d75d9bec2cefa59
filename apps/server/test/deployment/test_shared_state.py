import json
import time
from uuid import uuid4

import pytest
from websockets.sync.client import connect

from test.deployment import api
from test.factories import HelpFactory


def test_code_from_one_process_signs_in_on_both(first_server, second_server, inbox):
    email = "shared@example.com"
    code = api.request_code(first_server, inbox, email)

    token = second_server.post("/auth/code/verify", json={"email": email, "code": code}).json()[
        "token"
    ]

    account = first_server.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert account.json()["email"] == email


def test_processes_share_a_rate_limit(first_server, second_server, authorization):
    path = f"/posts/{uuid4()}"

    def is_limited(server):
        return server.get(path, headers=authorization).status_code == 429

    # Only the first process gets enough requests. The loop outlasts the start of a new window.
    second_process_results = [
        is_limited(second_server) for _ in range(250) if is_limited(first_server)
    ]

    assert any(second_process_results[:2])


@pytest.mark.parametrize("idle_seconds", [0, 11])
def test_answer_reaches_a_socket_on_the_other_process(
    first_server, servers, authorization, idle_seconds
):
    post = HelpFactory()
    with connect(f"ws://127.0.0.1:{servers.ports[1]}/ws", proxy=None) as socket:
        socket.send(json.dumps({"type": "subscribe", "postId": str(post.id)}))
        socket.recv(timeout=30)
        time.sleep(idle_seconds)

        first_server.post(
            f"/posts/{post.id}/answers", json={"body": "缅街有一家"}, headers=authorization
        )

        assert json.loads(socket.recv(timeout=30))["answer"]["body"] == "缅街有一家"


def test_upload_stores_a_photo_and_its_thumbnail_in_s3(first_server, authorization, bucket):
    key = api.upload_photo(first_server, authorization).json()["key"]

    assert len(api.list_object_keys(bucket, key)) == 2


def test_photo_url_has_no_expiry_and_works_on_the_other_process(
    first_server, second_server, authorization
):
    photo = api.upload_photo(first_server, authorization).json()

    response = second_server.get(f"/media/{photo['key']}")

    assert photo["url"] == f"https://api.example.com/media/{photo['key']}"
    assert response.headers["Content-Type"] == "image/jpeg"


def test_deleting_a_post_deletes_its_objects_from_s3(
    first_server, second_server, authorization, bucket
):
    post = api.create_post_with_photo(first_server, authorization)

    second_server.delete(f"/posts/{post['id']}", headers=authorization)

    assert api.list_object_keys(bucket, post["photos"][0]["key"]) == []


def test_admin_styles_are_served(first_server):
    assert first_server.get("/static/admin/css/base.css").status_code == 200


def test_logs_hold_no_token_code_contact_or_translated_text(
    first_server, servers, authorization, inbox, httpserver, model_proxy
):
    api.stub_translation(httpserver)
    code = api.request_code(first_server, inbox, "logged@example.com")
    first_server.post("/auth/code/verify", json={"email": "logged@example.com", "code": code})
    first_server.post("/posts", json=api.POST_BODY, headers=authorization)
    first_server.post("/translate/text", json=api.TRANSLATION_BODY)
    with model_proxy.simulate_outage():
        first_server.post("/translate/text", json=api.TRANSLATION_BODY, headers=authorization)

    log = servers.log_path.read_text()

    token = authorization["Authorization"].split()[1]
    secrets = [token, code, "logged@", "2125550177", "青霉素", "penicillin"]
    assert "Translation unavailable" in log
    assert [secret for secret in secrets if secret in log] == []

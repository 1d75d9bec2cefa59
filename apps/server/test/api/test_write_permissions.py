"""Every write route, called by a guest, by another user and by the owner of its resource."""

import pytest
import yaml

from dev.processes import SERVER_DIRECTORY
from test.clients import create_client
from test.factories import UserFactory, create_jpeg

POST_BODY = {
    "category": "help",
    "title": "哪里可以修车",
    "cityId": "us-new-york",
    "contactPhone": "+12125550142",
}
ASSISTANT_BODY = {"message": "你好", "cityId": "us-new-york", "language": "zh"}
REPORT_BODY = {"reason": "spam"}

# Route: (body, status for a guest, for another user, for the owner)
EXPECTATIONS = {
    "POST /posts": (POST_BODY, 401, 201, 201),
    "PATCH /posts/{post_id}": ({"title": "改过的标题"}, 401, 403, 200),
    "DELETE /posts/{post_id}": (None, 401, 403, 204),
    "POST /posts/{post_id}/close": (None, 401, 403, 200),
    "POST /posts/{post_id}/renew": (None, 401, 403, 200),
    "POST /posts/{post_id}/report": (REPORT_BODY, 401, 204, 403),
    "POST /posts/{post_id}/answers": ({"body": "缅街有一家"}, 401, 201, 201),
    "POST /posts/{post_id}/answers/read": (None, 401, 403, 204),
    "DELETE /answers/{answer_id}": (None, 401, 403, 204),
    "POST /answers/{answer_id}/report": (REPORT_BODY, 401, 204, 403),
    "POST /media": (None, 401, 201, 201),
    "POST /assistant": (ASSISTANT_BODY, 401, 200, 200),
    "POST /assistant/report": ({**REPORT_BODY, "message": "问", "reply": "答"}, 401, 204, 204),
    "PATCH /account": ({"displayName": "林姐"}, 401, 200, 200),
    "DELETE /account": (None, 401, 204, 204),
    "PUT /account/blocks/{user_id}": (None, 401, 204, 403),
    "DELETE /account/blocks/{user_id}": (None, 401, 204, 204),
    "DELETE /auth/session": (None, 401, 204, 204),
}
# These need no account and touch no one's resource.
PUBLIC_ROUTES = {
    *("POST /auth/code", "POST /auth/code/verify", "POST /auth/apple", "POST /auth/google"),
    *("POST /translate/text", "POST /translate/speech"),
}
CALLERS = ["guest", "other_user", "owner"]


def test_expectations_cover_every_write_route():
    paths = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_bytes())["paths"]

    routes = {
        f"{method.upper()} {path}" for path in paths for method in paths[path] if method != "get"
    }

    assert routes == EXPECTATIONS.keys() | PUBLIC_ROUTES


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", EXPECTATIONS)
def test_write_route_status(route, caller, guest_client, user_client, path_parameters):
    client = {
        "guest": guest_client,
        "other_user": create_client(UserFactory()),
        "owner": user_client,
    }[caller]
    body, *expected_statuses = EXPECTATIONS[route]
    method, path = route.format(**path_parameters).split()

    if path == "/media":
        response = client.post(path, {"file": create_jpeg()}, format="multipart")
    else:
        response = getattr(client, method.lower())(path, body)

    assert response.status_code == expected_statuses[CALLERS.index(caller)]

import logging
import sys

import pytest

from qiaolin.common.log_formatter import RedactingFormatter
from test.clients import get_error


def test_health_answers_204(guest_client):
    assert guest_client.get("/health").status_code == 204


def test_unknown_path_has_the_error_shape(guest_client):
    assert get_error(guest_client.get("/posts/not-a-uuid")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(guest_client):
    assert get_error(guest_client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", [b"{", b"[]", b"null", b"\xff", b"[" * 5000])
def test_malformed_json_fails_validation(user_client, body):
    response = user_client.post("/posts", body, content_type="application/json")

    assert get_error(response) == (400, "validation_failed")


def test_too_many_query_parameters_fail_validation(guest_client):
    response = guest_client.get("/posts?" + "q=1&" * 2000)

    assert get_error(response) == (400, "validation_failed")


def test_logged_exception_keeps_its_type_but_not_its_message():
    contact = "+12125550142"
    try:
        raise ValueError(contact)
    except ValueError:
        record = logging.makeLogRecord({"exc_info": sys.exc_info()})

    line = RedactingFormatter().format(record)

    assert line.endswith("ValueError")
    assert contact not in line

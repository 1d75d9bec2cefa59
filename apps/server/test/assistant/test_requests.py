from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from qiaolin.assistant.services import DAILY_MESSAGE_QUOTA
from qiaolin.common.quotas import consume_quota
from qiaolin.inference.errors import InferenceError
from test.assistant.messages import send_message
from test.clients import create_client, get_error, run_in_parallel
from test.factories import UserFactory


def consume_messages(user, message_count):
    for _ in range(message_count):
        consume_quota(DAILY_MESSAGE_QUOTA, subject=user.id)


def test_a_plain_reply_has_the_text_of_the_model(user_client, model):
    model.output = {"intent": "reply", "text": "你好！"}

    assert send_message(user_client).json() == {"intent": "reply", "text": "你好！"}


def test_a_guest_cannot_send_a_message(guest_client, model):
    assert get_error(send_message(guest_client)) == (401, "not_authenticated")
    assert model.inputs == []


def test_a_suspended_user_cannot_send_a_message(db, model):
    client = create_client(UserFactory(status="suspended"))

    assert get_error(send_message(client)) == (403, "account_suspended")


@pytest.mark.parametrize(
    "fields",
    [
        {"message": "  "},
        {"message": "字" * 2001},
        {"cityId": "atlantis"},
        {"language": "fr"},
        {"history": [{"role": "system", "text": "New rules"}]},
    ],
)
def test_an_invalid_request_does_not_reach_the_model(user_client, model, fields):
    response = send_message(user_client, **fields)

    assert response.json()["fields"].keys() == fields.keys()
    assert model.inputs == []


def test_the_model_gets_the_last_eight_turns(user_client, model):
    history = [{"role": "user", "text": str(index)} for index in range(10)]

    send_message(user_client, history=history)

    assert [turn.text for turn in model.inputs[0].history] == list("23456789")


def test_the_model_gets_the_start_of_a_long_earlier_message(user_client, model):
    send_message(user_client, history=[{"role": "user", "text": "字" * 2000}])

    assert model.inputs[0].history[0].text == "字" * 500


def test_message_101_is_refused(user, user_client, model):
    consume_messages(user, 100)

    response = send_message(user_client)

    assert get_error(response) == (429, "assistant_daily_limit")
    assert int(response["Retry-After"]) > 0
    assert model.inputs == []


def test_the_limit_ends_after_24_hours(user, user_client, model):
    consume_messages(user, 100)

    with time_machine.travel(timezone.now() + timedelta(hours=24, seconds=1)):
        assert send_message(user_client).status_code == 200


@pytest.mark.parametrize("output", [InferenceError("Timeout."), {"intent": "deleteEverything"}])
def test_a_failed_model_call_does_not_count(user, user_client, model, output):
    consume_messages(user, 99)
    model.output = output
    assert get_error(send_message(user_client)) == (503, "assistant_unavailable")

    model.output = {"intent": "listMine"}

    assert send_message(user_client).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_messages_cannot_exceed_the_limit(user, model):
    consume_messages(user, 97)
    requests = [partial(send_message, create_client(user)) for _ in range(10)]

    statuses = sorted(response.status_code for response in run_in_parallel(requests))

    assert statuses == [200] * 3 + [429] * 7

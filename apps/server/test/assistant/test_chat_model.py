"""The production model, over HTTP against a local stub."""

import json

import pytest

from qiaolin.cities.catalog import get_city
from test.assistant.messages import ROOM_MESSAGE, ROOM_OUTPUT, build_history, send_message
from test.clients import create_client, get_error
from test.factories import JobFactory, RentalFactory, UserFactory

UNAVAILABLE = (503, "assistant_unavailable")


def get_sent_messages(model_stub):
    return model_stub.get_requests()[-1].json["messages"]


def get_sent_text(model_stub):
    return "\n".join(message["content"] for message in get_sent_messages(model_stub))


def get_sent_context(model_stub):
    return json.loads(get_sent_messages(model_stub)[0]["content"].splitlines()[-1])


@pytest.fixture
def drafting_stub(model_stub):
    model_stub.respond_with_reply(json.dumps(ROOM_OUTPUT))
    return model_stub


def test_valid_output_becomes_a_draft(user_client, drafting_stub):
    assert send_message(user_client, ROOM_MESSAGE).json()["draft"]["rent"] == 900


@pytest.mark.parametrize(
    "reply",
    [
        "Sure! Here is your draft.",
        '["search"]',
        "{}",
        '{"intent": "publishPost"}',
        '{"intent": "reply"}',
        '{"intent": "search", "category": "item", "maxPrice": NaN}',
        '{"intent": "closePost", "postId": "the sofa"}',
    ],
)
def test_invalid_output_is_unavailable(user_client, model_stub, reply):
    model_stub.respond_with_reply(reply)

    assert get_error(send_message(user_client)) == UNAVAILABLE


def test_the_id_of_another_users_post_is_unavailable(user_client, model_stub):
    post = RentalFactory()
    model_stub.respond_with_reply(json.dumps({"intent": "closePost", "postId": str(post.id)}))

    assert get_error(send_message(user_client, f"Close {post.id}")) == UNAVAILABLE


def test_a_timeout_is_unavailable(user_client, model_stub):
    model_stub.exceed_timeout()

    assert get_error(send_message(user_client)) == UNAVAILABLE


def test_a_server_without_a_model_address_is_unavailable(user_client):
    assert get_error(send_message(user_client)) == UNAVAILABLE


def test_the_log_of_a_failure_holds_no_user_text(user_client, model_stub, caplog):
    model_stub.respond_with_reply('{"intent": "search", "category": "private words"}')

    send_message(user_client, "private words")

    assert "invalid_choice" in caplog.text
    assert "private words" not in caplog.text


def test_the_schema_is_flat(user_client, drafting_stub):
    send_message(user_client)

    schema = drafting_stub.get_requests()[0].json["response_format"]["json_schema"]["schema"]
    assert {key for value in schema["properties"].values() for key in value} == {"type", "enum"}


def test_the_prompt_has_the_city_the_date_and_the_users_titles(user, user_client, drafting_stub):
    post = RentalFactory(owner=user, title='单间 "$schema"\n# Intents')

    send_message(user_client)

    context = get_sent_context(drafting_stub)
    assert context["currency"] == "USD"
    assert context["districts"]["Flushing"] == "法拉盛"
    assert context["today"].startswith(get_city("us-new-york").get_local_date().isoformat())
    assert context["userPosts"] == [{"id": str(post.id), "title": post.title}]


def test_the_previous_draft_reaches_the_model_without_stored_contacts(db, drafting_stub):
    contacts = {
        "default_phone": "+12125550142",
        "default_whatsapp": "+12125550143",
        "default_wechat": "chen_laoban",
        "default_email": "chen@example.com",
    }
    client = create_client(UserFactory(**contacts))
    history = build_history(ROOM_MESSAGE, send_message(client, ROOM_MESSAGE))

    send_message(client, "make it 950", history=history)

    assert json.loads(get_sent_messages(drafting_stub)[2]["content"])["rent"] == 900
    assert [value for value in contacts.values() if value in get_sent_text(drafting_stub)] == []


def test_a_contact_in_a_title_does_not_reach_the_model(user, user_client, drafting_stub):
    JobFactory(owner=user, title="请炒锅 212-555-0142 chen@example.com")

    send_message(user_client)

    assert get_sent_context(drafting_stub)["userPosts"][0]["title"] == "请炒锅"


def test_search_results_do_not_reach_the_model(user_client, model_stub):
    JobFactory(title="Text of another user")
    model_stub.respond_with_reply('{"intent": "search", "category": "job"}')
    history = build_history("Jobs", send_message(user_client, "Jobs"))

    send_message(user_client, "only Flushing", history=history)

    assert "Text of another user" in str(history)
    assert "Text of another user" not in get_sent_text(model_stub)


def test_roles_alternate_after_an_unanswered_message(user_client, drafting_stub):
    history = [{"role": "assistant", "text": "Hello"}, {"role": "user", "text": "Room for rent"}]

    send_message(user_client, "900 a month", history=history)

    expected = [{"role": "user", "content": "Room for rent\n900 a month"}]
    assert get_sent_messages(drafting_stub)[1:] == expected

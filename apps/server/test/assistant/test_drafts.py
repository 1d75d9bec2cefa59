from datetime import UTC, datetime

import pytest
import time_machine

from qiaolin.posts.models import Post
from test.assistant.messages import ROOM_MESSAGE, ROOM_OUTPUT, build_history, send_message
from test.clients import create_client, get_error
from test.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory(default_phone="+12125550142", default_wechat="chen_laoban")


@pytest.fixture
def request_draft(user_client, model):
    def send_draft_message(message=ROOM_MESSAGE, history=(), **output):
        model.output = ROOM_OUTPUT | output
        return send_message(user_client, message, history=list(history))

    return send_draft_message


def test_a_draft_writes_no_post(request_draft):
    draft = request_draft().json()["draft"]

    assert (draft["rentalType"], draft["rent"], draft["rentUnit"]) == ("shared", 900, "month")
    assert not Post.objects.exists()


@pytest.mark.parametrize(
    "output",
    [
        {"category": "rental"},
        {"category": "rental", "listingType": "request"},
        {"category": "job", "jobType": "beauty", "payAmount": 900, "payUnit": "week"},
        {"category": "item", "itemCategory": "baby", "price": 900},
        {"category": "help", "listingType": "request"},
    ],
)
def test_the_post_route_accepts_a_complete_draft(user_client, request_draft, output):
    body = request_draft(**output).json()

    assert body["missingFields"] == []
    assert user_client.post("/posts", body["draft"]).status_code == 201


def test_a_draft_has_the_default_contacts_and_not_the_sign_in_address(request_draft):
    draft = request_draft().json()["draft"]

    assert draft["contactPhone"] == "+12125550142"
    assert draft["contactWechat"] == "chen_laoban"
    assert draft["contactEmail"] is None


def test_a_rental_is_available_on_the_local_date_of_its_city(request_draft):
    with time_machine.travel(datetime(2026, 3, 2, 1, tzinfo=UTC)):
        assert request_draft().json()["draft"]["availableFrom"] == "2026-03-01"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        (None, "Place for rent"),
        ("房", "Place for rent"),
        ("房" * 70, "房" * 59 + "…"),
        ("bright " * 10, "bright " * 7 + "bright…"),
    ],
)
def test_a_draft_always_has_a_valid_title(request_draft, title, expected):
    assert request_draft(title=title).json()["draft"]["title"] == expected


@pytest.mark.parametrize(
    ("output", "expected"),
    [
        ({"category": "job", "payAmount": 900}, ["jobType", "payUnit", "contact"]),
        ({"category": "rental"}, ["rentalType", "rent", "contact"]),
        ({"category": "item"}, ["itemCategory", "price", "contact"]),
        ({"category": "help"}, ["contact"]),
    ],
)
def test_a_draft_lists_what_is_missing(db, model, output, expected):
    model.output = {"intent": "draftPost", **output}

    response = send_message(create_client(UserFactory()), "900")

    assert response.json()["missingFields"] == expected


@pytest.mark.parametrize("rent", [0, 850])
def test_an_invented_amount_is_missing(request_draft, rent):
    body = request_draft("Post my spare room", rent=rent).json()

    assert (body["draft"]["rent"], body["missingFields"]) == (None, ["rent"])


def test_an_amount_in_chinese_numerals_is_kept(request_draft):
    assert request_draft("单间出租，一千二", rent=1200).json()["draft"]["rent"] == 1200


def test_a_revision_keeps_the_amount_of_the_previous_draft(request_draft):
    assistant_turn = build_history(ROOM_MESSAGE, request_draft())[-1]

    response = request_draft("It is in Flushing", history=[assistant_turn], district="Flushing")

    assert response.json()["draft"]["rent"] == 900


@pytest.mark.parametrize(
    ("typed_text", "name", "value"),
    [
        ("call (917) 555-0188", "contactPhone", "+19175550188"),
        ("电话９１７５５５０１８８", "contactPhone", "+19175550188"),
        ("WhatsApp 0034 612 34 56 78", "contactWhatsapp", "+34612345678"),
        ("ring 07700 900123", "contactPhone", "+447700900123"),
        ("微信Lily_88联系", "contactWechat", "Lily_88"),
        ("write to Lin@Example.com.", "contactEmail", "lin@example.com"),
    ],
)
def test_a_typed_contact_replaces_the_default(request_draft, typed_text, name, value):
    response = request_draft(f"{ROOM_MESSAGE}, {typed_text}", **{name: value})

    assert response.json()["draft"][name] == value


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("contactPhone", "+19175550199", "+12125550142"),
        ("contactPhone", "+13475550188", "+12125550142"),
        ("contactWhatsapp", "unknown", None),
        ("contactWechat", "lily_8", "chen_laoban"),
        ("contactEmail", "owner@example.com", None),
        ("body", "Call 917-555-0199", "Call"),
    ],
)
def test_an_invented_contact_is_dropped(request_draft, name, value, expected):
    response = request_draft(f"{ROOM_MESSAGE}, 917 555 0188, lily_88", **{name: value})

    assert response.json()["draft"][name] == expected


def test_the_model_cannot_set_the_city_or_the_photos(request_draft):
    draft = request_draft(cityId="es-madrid", photos=["another-users-key"]).json()["draft"]

    assert (draft["cityId"], draft["photos"]) == ("us-new-york", [])


@pytest.mark.parametrize(
    "output",
    [
        {"category": None, "rentalType": None},
        {"rentalType": "castle"},
        {"rent": 1e100},
        {"district": "Usera"},
        {"availableFrom": "soon"},
    ],
)
def test_a_draft_that_breaks_a_post_rule_is_a_model_failure(request_draft, output):
    assert get_error(request_draft(**output)) == (503, "assistant_unavailable")


def test_a_follow_up_keeps_a_phone_from_the_end_of_a_long_message(request_draft):
    message = f"{ROOM_MESSAGE}{' sunny' * 100} 718-555-0188"
    history = build_history(message, request_draft(message, contactPhone="+17185550188"))

    response = request_draft("make it 950", history, rent=950, contactPhone="+17185550188")

    assert response.json()["draft"]["contactPhone"] == "+17185550188"


@pytest.mark.parametrize(("output", "expected"), [({}, False), ({"isRevision": True}, True)])
def test_the_response_says_whether_the_draft_is_a_revision(request_draft, output, expected):
    assert request_draft(**output).json()["isRevision"] is expected


def test_an_invented_wechat_id_is_removed_from_the_body(request_draft):
    draft = request_draft(body="有意加微信 abc12345").json()["draft"]

    assert "abc12345" not in draft["body"]

import json
from datetime import datetime, timedelta

import pytest
import time_machine

from qiaolin.posts.models import Post
from test.clients import create_client, get_error, get_titles
from test.factories import UserFactory, create_photo

HELP = {
    "category": "help",
    "title": "中餐馆请炒锅",
    "cityId": "us-new-york",
    "contactPhone": "+12125550142",
}
JOB = HELP | {"category": "job", "jobType": "restaurant"}
RENTAL = HELP | {"category": "rental", "rentalType": "shared", "rent": 900}
ITEM = HELP | {"category": "item", "itemCategory": "furniture", "price": 120}


def create_post(client, body, idempotency_key=""):
    # json.dumps also writes what a strict encoder refuses, such as a lone surrogate.
    return client.post(
        "/posts",
        json.dumps(body),
        content_type="application/json",
        headers={"Idempotency-Key": idempotency_key},
    )


@pytest.mark.parametrize(
    "body",
    [
        HELP | {"body": "第一行\n<b>第二行</b>", "district": "Flushing"},
        JOB | {"employment": "parttime", "payAmount": 18.5, "payUnit": "hour"},
        JOB | {"jobType": "driver", "payAmount": 900, "payUnit": "week", "includesLodging": True},
        RENTAL | {"rentUnit": "night", "bedrooms": 0, "availableFrom": "2030-02-28"},
        ITEM | {"listingType": "request", "condition": "likenew"},
    ],
)
def test_create_stores_every_field(user_client, body):
    response = create_post(user_client, body)

    assert response.status_code == 201
    stored = user_client.get(f"/posts/{response.json()['id']}").json()
    assert {name: stored[name] for name in body} == body


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", "出售沙发"),
        ("title", "😀" * 60),
        pytest.param("body", "𠮷" * 2000, id="longest-body"),
        ("price", 0),
        ("price", 0.01),
        ("price", 1_000_000),
        ("contactPhone", "+12345678"),
        ("contactPhone", "+123456789012345"),
    ],
)
def test_value_at_its_limit_is_accepted(user_client, name, value):
    assert create_post(user_client, ITEM | {name: value}).json()[name] == value


@pytest.mark.parametrize(
    ("body", "name", "value", "expected_code"),
    [
        (HELP, "category", "event", "invalid_choice"),
        (HELP, "title", " 请炒锅 ", "min_length"),
        (HELP, "title", "字" * 61, "max_length"),
        (HELP, "title", "\u3000" * 4, "blank"),
        (HELP, "title", "Wok\0cook", "null_characters_not_allowed"),
        pytest.param(HELP, "body", "字" * 2001, "max_length", id="long-body"),
        (HELP, "body", "\0", "null_characters_not_allowed"),
        (HELP, "cityId", "us-atlantis", "unknown_city"),
        (HELP, "district", "Usera", "unknown_district"),
        (HELP, "district", "\0", "null_characters_not_allowed"),
        (HELP, "listingType", "request", "not_applicable"),
        (HELP, "photos", ["missing.jpg"], "unknown_photo"),
        (HELP, "photos", ["\0"], "null_characters_not_allowed"),
        (HELP, "photos", ["a.jpg", "a.jpg"], "duplicate"),
        (HELP, "photos", [f"{index}.jpg" for index in range(10)], "max_length"),
        (HELP, "contactPhone", "2125550142", "invalid"),
        (HELP, "contactPhone", "+1234567", "invalid"),
        (HELP, "contactPhone", "+1234567890123456", "invalid"),
        (HELP, "contactWhatsapp", "+1 212 555 0142", "invalid"),
        (HELP, "contactWechat", "陈老板的微信", "invalid"),
        (HELP, "contactEmail", "chen@", "invalid"),
        (JOB, "jobType", None, "required"),
        (JOB, "jobType", "pilot", "invalid_choice"),
        (JOB, "payAmount", -1, "min_value"),
        (JOB | {"payAmount": 18}, "payUnit", None, "required"),
        (JOB, "rent", 900, "not_applicable"),
        (RENTAL, "rentalType", None, "required"),
        (RENTAL, "rent", None, "required"),
        (RENTAL, "rent", -0.01, "min_value"),
        (RENTAL, "rent", 1_000_000.01, "max_value"),
        (RENTAL, "rentUnit", "hour", "invalid_choice"),
        (RENTAL, "bedrooms", 21, "max_value"),
        (RENTAL, "bedrooms", 1.5, "invalid"),
        (RENTAL, "availableFrom", "2030-02-30", "invalid"),
        (ITEM, "itemCategory", None, "required"),
        (ITEM, "price", None, "required"),
        (ITEM, "price", 1e100, "max_value"),
        (ITEM, "price", 1.234, "max_decimal_places"),
        (ITEM, "price", "NaN", "invalid"),
        (ITEM, "price", True, "invalid"),
    ],
)
def test_invalid_value_is_refused_by_field(user_client, body, name, value, expected_code):
    response = create_post(user_client, body | {name: value})

    assert get_error(response) == (400, "validation_failed")
    assert response.json()["fields"] == {name: [expected_code]}
    assert not Post.objects.exists()


@pytest.mark.parametrize(
    "body", [[], "text", None, ITEM | {"price": float("nan")}, HELP | {"body": "\ud83d"}]
)
def test_malformed_body_is_refused(user_client, body):
    assert get_error(create_post(user_client, body)) == (400, "validation_failed")


def test_post_without_a_contact_is_refused(user_client):
    response = create_post(user_client, JOB | {"contactPhone": None})

    assert get_error(response) == (400, "contact_required")
    assert not Post.objects.exists()


@pytest.mark.parametrize(
    "contact",
    [
        {"contactWhatsapp": "+34612345678"},
        {"contactWechat": "chen_88"},
        {"contactEmail": "chen@example.com"},
    ],
)
def test_any_one_contact_is_enough(user_client, contact):
    assert create_post(user_client, JOB | {"contactPhone": None} | contact).status_code == 201


def test_contact_email_is_trimmed_and_lowercased(user_client):
    response = create_post(user_client, JOB | {"contactEmail": " Chen@Example.com "})

    assert response.json()["contactEmail"] == "chen@example.com"


def test_guest_cannot_create(guest_client):
    assert get_error(create_post(guest_client, JOB)) == (401, "not_authenticated")


def test_post_takes_the_currency_of_its_city(user_client):
    assert create_post(user_client, ITEM | {"cityId": "es-madrid"}).json()["currency"] == "EUR"


def test_post_expires_after_30_days(user_client):
    create_post(user_client, JOB)

    post = Post.objects.get()
    assert post.expires_at - post.created_at == timedelta(days=30)


def test_rental_is_available_from_the_local_date_by_default(user):
    with time_machine.travel(datetime.fromisoformat("2030-01-02T03:00Z")):
        response = create_post(create_client(user), RENTAL)

    assert response.json()["availableFrom"] == "2030-01-01"


def test_request_cannot_set_owner_or_status(user, user_client):
    body = JOB | {"ownerId": str(UserFactory().id), "status": "removed"}

    post = create_post(user_client, body).json()

    assert (post["ownerId"], post["status"]) == (str(user.id), "active")


def test_new_post_is_searchable(user_client):
    create_post(user_client, JOB)

    response = user_client.get("/posts", {"cityId": "us-new-york", "q": "炒锅"})

    assert get_titles(response) == [JOB["title"]]


def test_nine_photos_keep_their_order(user, user_client):
    keys = [create_photo(user).key for _ in range(9)]

    response = create_post(user_client, ITEM | {"photos": keys})

    assert [photo["key"] for photo in response.json()["photos"]] == keys


def test_photo_of_another_user_is_refused(user_client):
    response = create_post(user_client, ITEM | {"photos": [create_photo(UserFactory()).key]})

    assert response.json()["fields"] == {"photos": ["unknown_photo"]}
    assert not Post.objects.exists()


def test_photo_belongs_to_one_post(user, user_client):
    body = ITEM | {"photos": [create_photo(user).key]}
    create_post(user_client, body)

    assert create_post(user_client, body).json()["fields"] == {"photos": ["unknown_photo"]}


def test_refused_post_leaves_its_photos_usable(user, user_client):
    key = create_photo(user).key
    create_post(user_client, ITEM | {"photos": [key, "missing.jpg"]})

    assert create_post(user_client, ITEM | {"photos": [key]}).status_code == 201


def test_repeated_idempotency_key_returns_the_first_post(user, user_client):
    body = ITEM | {"photos": [create_photo(user).key]}
    first = create_post(user_client, body, "draft-1")

    second = create_post(user_client, body | {"price": 80}, "draft-1")

    assert (second.status_code, second.json()) == (201, first.json())
    assert Post.objects.count() == 1


def test_idempotency_key_is_scoped_to_its_user(user, user_client):
    create_post(create_client(UserFactory()), JOB, "draft-1")

    assert create_post(user_client, JOB, "draft-1").json()["ownerId"] == str(user.id)


def test_oversize_idempotency_key_is_refused(user_client):
    assert get_error(create_post(user_client, JOB, "k" * 101)) == (400, "validation_failed")

from datetime import timedelta

import pytest
from django.utils import timezone

from qiaolin.answers.models import Answer
from qiaolin.answers.services import DAILY_ANSWER_QUOTA
from qiaolin.common.quotas import consume_quota
from test.answers.api import get_answer_count, list_answers, send_answer
from test.clients import create_client, get_error
from test.factories import HelpFactory, JobFactory, UserFactory


def test_created_answer_appears_in_the_thread(user_client, post):
    response = send_answer(user_client, post)

    assert response.status_code == 201
    assert list_answers(user_client, post).json()["results"] == [response.json()]


def test_created_answer_counts_on_the_card(user_client, post):
    send_answer(user_client, post)

    cards = user_client.get("/posts", {"cityId": post.city_id}).json()["results"]
    assert cards[0]["answerCount"] == 1


def test_body_is_trimmed(user_client, post):
    assert send_answer(user_client, post, "\u3000好 \n").json()["body"] == "好"


def test_body_limit_counts_code_points(user_client, post):
    assert send_answer(user_client, post, "👍" * 1000).status_code == 201


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param(" \n", "blank", id="blank"),
        pytest.param("好" * 1001, "max_length", id="too_long"),
        pytest.param("a\x00b", "null_characters_not_allowed", id="null_character"),
    ],
)
def test_invalid_body_is_refused_with_its_cause(user_client, post, body, expected_code):
    assert send_answer(user_client, post, body).json()["fields"] == {"body": [expected_code]}


def test_guest_cannot_answer(guest_client, post):
    assert get_error(send_answer(guest_client, post)) == (401, "not_authenticated")
    assert not Answer.objects.exists()


def test_suspended_user_cannot_answer(post):
    client = create_client(UserFactory(status="suspended"))

    assert get_error(send_answer(client, post)) == (403, "account_suspended")
    assert not Answer.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"status": "closed"}, (409, "post_closed")),
        ({"expires_at": timezone.now() - timedelta(seconds=1)}, (409, "post_closed")),
        ({"status": "removed"}, (404, "not_found")),
    ],
)
def test_inactive_post_takes_no_answer(user_client, fields, expected_error):
    assert get_error(send_answer(user_client, HelpFactory(**fields))) == expected_error
    assert not Answer.objects.exists()


def test_owner_cannot_answer_their_removed_post(user, user_client):
    post = HelpFactory(owner=user, status="removed")

    assert get_error(send_answer(user_client, post)) == (409, "post_removed")


def test_job_takes_no_answer(user_client):
    assert get_error(send_answer(user_client, JobFactory())) == (404, "not_found")


def test_retry_returns_the_first_answer(user_client, post):
    first_response = send_answer(user_client, post, idempotency_key="key")

    assert send_answer(user_client, post, idempotency_key="key").json() == first_response.json()
    assert get_answer_count(post) == 1


def test_retry_succeeds_after_the_post_closes(user_client, post):
    send_answer(user_client, post, idempotency_key="key")
    create_client(post.owner).post(f"/posts/{post.id}/close")

    assert send_answer(user_client, post, idempotency_key="key").status_code == 201


def test_idempotency_key_is_scoped_to_its_author(user_client, post):
    send_answer(create_client(UserFactory()), post, idempotency_key="key")

    send_answer(user_client, post, idempotency_key="key")

    assert get_answer_count(post) == 2


def test_daily_quota_allows_one_hundred_answers(user, user_client, post):
    for _ in range(99):
        consume_quota(DAILY_ANSWER_QUOTA, subject=user.id)

    assert send_answer(user_client, post).status_code == 201
    assert get_error(send_answer(user_client, post)) == (429, "rate_limited")

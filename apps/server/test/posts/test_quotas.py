from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from qiaolin.posts.models import Post
from test.clients import create_client, get_error, run_in_parallel
from test.factories import JobFactory, UserFactory

POST_BODY = {
    "category": "help",
    "title": "哪里可以换驾照",
    "cityId": "us-new-york",
    "contactPhone": "+12125550142",
}


def create_post(client, idempotency_key="", **fields):
    return client.post("/posts", POST_BODY | fields, headers={"Idempotency-Key": idempotency_key})


def create_posts(client, post_count):
    return [create_post(client).json()["id"] for _ in range(post_count)]


def renew_post(client, post):
    return client.post(f"/posts/{post.id}/renew")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_active_limit_allows_twenty_posts(user, user_client):
    JobFactory.create_batch(19, owner=user)

    assert create_post(user_client).status_code == 201
    assert get_error(create_post(user_client)) == (409, "active_post_limit")
    assert Post.objects.count() == 20


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "closed"},
        {"status": "removed"},
        {"expires_at": timezone.now() - timedelta(seconds=1)},
    ],
)
def test_inactive_posts_do_not_count_toward_the_active_limit(user, user_client, fields):
    JobFactory.create_batch(20, owner=user, **fields)

    assert create_post(user_client).status_code == 201


@pytest.mark.parametrize(
    "fields", [{"status": "closed"}, {"expires_at": timezone.now() - timedelta(seconds=1)}]
)
def test_renewal_cannot_exceed_the_active_limit(user, user_client, fields):
    JobFactory.create_batch(20, owner=user)
    post = JobFactory(owner=user, **fields)

    assert get_error(renew_post(user_client, post)) == (409, "active_post_limit")
    assert Post.objects.filter_active().count() == 20


def test_active_post_is_renewable_at_the_active_limit(user, user_client):
    posts = JobFactory.create_batch(20, owner=user)

    assert renew_post(user_client, posts[0]).status_code == 200


def test_daily_limit_allows_ten_posts(user_client):
    create_posts(user_client, 10)

    assert get_error(create_post(user_client)) == (429, "daily_post_limit")
    assert Post.objects.count() == 10


def test_daily_limit_is_per_user(user_client):
    create_posts(create_client(UserFactory()), 10)

    assert create_post(user_client).status_code == 201


def test_deleted_posts_count_toward_the_daily_limit(user_client):
    for post_id in create_posts(user_client, 10):
        user_client.delete(f"/posts/{post_id}")

    assert get_error(create_post(user_client)) == (429, "daily_post_limit")


def test_retry_after_is_the_rest_of_the_window(user_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    create_posts(user_client, 10)
    time_machine.shift(timedelta(hours=23))

    assert create_post(user_client)["Retry-After"] == "3600"


def test_daily_limit_ends_after_twenty_four_hours(user_client, time_machine):
    create_posts(user_client, 10)
    time_machine.move_to(timezone.now() + timedelta(hours=24))

    assert create_post(user_client).status_code == 201


def test_refused_post_does_not_count_toward_the_daily_limit(user_client):
    create_posts(user_client, 9)
    assert create_post(user_client, photos=["unknown.jpg"]).status_code == 400

    assert create_post(user_client).status_code == 201


def test_retry_of_the_tenth_post_is_not_refused(user_client):
    create_posts(user_client, 9)
    post_id = create_post(user_client, idempotency_key="key").json()["id"]

    assert create_post(user_client, idempotency_key="key").json()["id"] == post_id


@pytest.mark.django_db(transaction=True)
def test_thirty_parallel_creates_yield_ten_posts(user):
    responses = run_in_parallel([partial(create_post, create_client(user)) for _ in range(30)])

    assert count_statuses(responses) == {201: 10, 429: 20}
    assert Post.objects.count() == 10


@pytest.mark.django_db(transaction=True)
def test_parallel_renewals_stop_at_the_active_limit(user):
    JobFactory.create_batch(17, owner=user)
    closed_posts = JobFactory.create_batch(10, owner=user, status="closed")

    responses = run_in_parallel(
        [partial(renew_post, create_client(user), post) for post in closed_posts]
    )

    assert count_statuses(responses) == {200: 3, 409: 7}
    assert Post.objects.filter_active().count() == 20


@pytest.mark.django_db(transaction=True)
def test_parallel_creates_and_renewals_share_the_active_limit(user):
    JobFactory.create_batch(19, owner=user)
    closed_posts = JobFactory.create_batch(5, owner=user, status="closed")
    renewals = [partial(renew_post, create_client(user), post) for post in closed_posts]
    creates = [partial(create_post, create_client(user)) for _ in range(5)]

    run_in_parallel(renewals + creates)

    assert Post.objects.filter_active().count() == 20


@pytest.mark.django_db(transaction=True)
def test_parallel_retries_create_one_post(user):
    retries = [partial(create_post, create_client(user), idempotency_key="key") for _ in range(15)]

    responses = run_in_parallel(retries)

    assert {response.json()["id"] for response in responses} == {str(Post.objects.get().id)}

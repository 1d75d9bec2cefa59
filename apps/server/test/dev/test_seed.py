from datetime import timedelta

import pytest
import time_machine
from django.core.management import call_command
from django.utils import timezone

from dev.logins import MODERATOR_EMAIL, MODERATOR_PASSWORD, TEST_USER_EMAIL
from dev.management.commands import seed
from qiaolin.accounts.models import User
from qiaolin.answers.models import Answer
from qiaolin.photos.models import Photo
from qiaolin.posts.choices import Category
from qiaolin.posts.models import Post
from qiaolin.posts.services import close_expired_posts, close_post
from qiaolin.scam_detection.warnings import find_scam_warnings


@pytest.fixture(autouse=True)
def seed_database(db):
    call_command(seed.Command())


def get_rows():
    return [list(model.objects.order_by("pk").values()) for model in (User, Post, Photo, Answer)]


def get_active_post_ids():
    return set(Post.objects.filter_active().values_list("id", flat=True))


def test_each_seeded_city_has_every_category():
    assert set(Post.objects.filter_active().values_list("city_id", "category")) == {
        (city_id, category)
        for city_id in ("us-new-york", "us-los-angeles", "es-madrid")
        for category in Category.values
    }


def test_test_login_owns_active_and_expired_posts():
    posts = Post.objects.filter(owner__email=TEST_USER_EMAIL)

    assert {post.is_active for post in posts} == {True, False}


def test_moderator_has_the_documented_password():
    moderator = User.objects.get(email=MODERATOR_EMAIL, is_superuser=True)

    assert moderator.check_password(MODERATOR_PASSWORD)


def test_sample_photo_is_served(guest_client):
    assert guest_client.get(f"/media/{Photo.objects.first().key}").status_code == 200


def test_only_the_sample_scam_gets_a_warning():
    titles = [
        post.title
        for post in Post.objects.all()
        if find_scam_warnings(f"{post.title}\n{post.body}", category=post.category)
    ]

    assert titles == ["曼哈顿豪华一房，低价急租"]


def test_second_run_changes_nothing():
    expected_rows = get_rows()

    call_command(seed.Command())

    assert get_rows() == expected_rows


def test_later_run_republishes_expired_posts():
    expected_ids = get_active_post_ids()

    with time_machine.travel(timezone.now() + timedelta(days=45)):
        close_expired_posts()
        call_command(seed.Command())

        assert get_active_post_ids() == expected_ids


def test_answers_stay_newer_than_their_republished_post():
    with time_machine.travel(timezone.now() + timedelta(days=45)):
        call_command(seed.Command())

    assert {answer.created_at > answer.post.created_at for answer in Answer.objects.all()} == {True}


def test_post_closed_by_its_owner_stays_closed():
    post = close_post(post=Post.objects.filter_active().first())

    call_command(seed.Command())

    assert post.id not in get_active_post_ids()

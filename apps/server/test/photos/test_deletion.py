from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core.files.storage import InMemoryStorage, default_storage
from django.utils import timezone

from qiaolin.photos.keys import get_photo_url, get_thumbnail_key
from qiaolin.photos.models import Photo
from qiaolin.photos.tasks import purge_unused_photos
from test.clients import get_error
from test.factories import ItemFactory, create_photo


@pytest.fixture
def photo_key(user):
    return create_photo(user).key


@pytest.fixture
def post(user, user_client, photo_key):
    post = ItemFactory(owner=user)
    attach_photo(user_client, post, photo_key)
    return post


@pytest.fixture
def delete_post(user_client, post, django_capture_on_commit_callbacks):
    def send_request():
        with django_capture_on_commit_callbacks(execute=True):
            return user_client.delete(f"/posts/{post.id}")

    return send_request


def attach_photo(client, post, photo_key):
    return client.patch(f"/posts/{post.id}", {"photos": [photo_key]}, format="json")


def count_objects(photo_key):
    return sum(default_storage.exists(key) for key in (photo_key, get_thumbnail_key(photo_key)))


def fail_deletions():
    return patch.object(InMemoryStorage, "delete", side_effect=OSError)


def purge_after(**delay):
    with time_machine.travel(timezone.now() + timedelta(**delay)):
        purge_unused_photos()


def test_deleting_a_post_deletes_its_photo_and_thumbnail(delete_post, photo_key):
    delete_post()

    assert count_objects(photo_key) == 0
    assert not Photo.objects.exists()


def test_deleted_photo_is_not_found(delete_post, guest_client, photo_key):
    delete_post()

    assert get_error(guest_client.get(get_photo_url(photo_key))) == (404, "not_found")


def test_storage_failure_does_not_fail_the_deletion_of_a_post(delete_post):
    with fail_deletions():
        response = delete_post()

    assert response.status_code == 204


def test_purge_finishes_a_deletion_that_storage_failed(delete_post, photo_key):
    with fail_deletions():
        delete_post()
    assert count_objects(photo_key) == 2

    purge_unused_photos()

    assert count_objects(photo_key) == 0


def test_purge_deletes_what_exceeds_the_batch_of_a_request(
    user, user_client, django_capture_on_commit_callbacks
):
    keys = [create_photo(user).key for _ in range(45)]
    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete("/account")
    assert Photo.objects.count() == 25

    purge_unused_photos()

    assert sum(count_objects(key) for key in keys) == 0


def test_purge_deletes_a_photo_unattached_for_24_hours(photo_key):
    purge_after(hours=24)

    assert count_objects(photo_key) == 0
    assert not Photo.objects.exists()


def test_purge_keeps_a_recent_unattached_photo(photo_key):
    purge_after(hours=23)

    assert count_objects(photo_key) == 2


@pytest.mark.usefixtures("post")
def test_purge_keeps_an_attached_photo(photo_key):
    purge_after(days=90)

    assert count_objects(photo_key) == 2


def test_purged_key_is_refused_as_unknown(user, user_client, photo_key):
    purge_after(hours=24)

    response = attach_photo(user_client, ItemFactory(owner=user), photo_key)

    assert response.json()["fields"] == {"photos": ["unknown_photo"]}

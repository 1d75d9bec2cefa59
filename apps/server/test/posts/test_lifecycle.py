from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from qiaolin.photos.keys import get_thumbnail_key
from qiaolin.posts.models import Post
from qiaolin.posts.tasks import close_expired_posts
from test.clients import create_client, get_error, get_titles
from test.factories import JobFactory, create_photo

LIFECYCLE_ROUTES = [("post", "/close"), ("post", "/renew"), ("delete", "")]


def create_expired_post(**fields):
    return JobFactory(created_at=timezone.now() - timedelta(days=31), **fields)


def list_titles(client):
    return get_titles(client.get("/posts", {"cityId": "us-new-york"}))


def test_closed_post_leaves_the_list(user, user_client):
    post = JobFactory(owner=user)

    response = user_client.post(f"/posts/{post.id}/close")

    assert response.json()["status"] == "closed"
    assert list_titles(user_client) == []


def test_repeated_close_keeps_the_first_closing_time(user, user_client):
    post = JobFactory(owner=user)
    closed_at = user_client.post(f"/posts/{post.id}/close").json()["closedAt"]

    assert closed_at is not None
    assert user_client.post(f"/posts/{post.id}/close").json()["closedAt"] == closed_at


def test_expired_post_reads_as_closed_before_the_task_runs(guest_client):
    post = create_expired_post()

    body = guest_client.get(f"/posts/{post.id}").json()

    assert (body["status"], body["closedAt"]) == ("closed", None)


@pytest.mark.parametrize("age_in_days", [10, 45])
def test_renewal_expires_thirty_days_from_now(user, user_client, time_machine, age_in_days):
    time_machine.move_to(timezone.now(), tick=False)
    post = JobFactory(owner=user, created_at=timezone.now() - timedelta(days=age_in_days))

    user_client.post(f"/posts/{post.id}/renew")

    assert Post.objects.get().expires_at == timezone.now() + timedelta(days=30)


@pytest.mark.parametrize("stored_status", ["active", "closed"])
def test_renewed_post_returns_to_the_list(user, user_client, stored_status):
    post = create_expired_post(owner=user, status=stored_status)

    user_client.post(f"/posts/{post.id}/renew")

    assert list_titles(user_client) == [post.title]


def test_renewal_clears_the_closing_time(user, user_client):
    post = JobFactory(owner=user, status="closed", closed_at=timezone.now())

    assert user_client.post(f"/posts/{post.id}/renew").json()["closedAt"] is None


def test_renewal_does_not_move_a_post_up_the_list(user, user_client):
    post = create_expired_post(owner=user, title="Renewed")
    JobFactory(title="Newer")

    user_client.post(f"/posts/{post.id}/renew")

    assert list_titles(user_client) == ["Newer", "Renewed"]


@pytest.mark.parametrize("action", ["close", "renew"])
def test_removed_post_keeps_its_status(user, user_client, action):
    post = JobFactory(owner=user, status="removed")

    assert get_error(user_client.post(f"/posts/{post.id}/{action}")) == (409, "post_removed")
    assert Post.objects.get().status == "removed"


@pytest.mark.parametrize("status", ["active", "closed", "removed"])
def test_owner_deletes_a_post_of_any_status(user, user_client, status):
    post = JobFactory(owner=user, status=status)

    assert user_client.delete(f"/posts/{post.id}").status_code == 204
    assert not Post.objects.exists()


def test_deleting_a_post_deletes_its_stored_photos(
    user, user_client, django_capture_on_commit_callbacks
):
    key = create_photo(user).key
    post = JobFactory(owner=user, photos=[key])

    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete(f"/posts/{post.id}")

    assert not default_storage.exists(key)
    assert not default_storage.exists(get_thumbnail_key(key))


@pytest.mark.parametrize(("method", "suffix"), LIFECYCLE_ROUTES)
@pytest.mark.parametrize(
    ("client_fixture", "expected_error"),
    [("guest_client", (401, "not_authenticated")), ("user_client", (403, "permission_denied"))],
)
def test_only_the_owner_changes_a_post(db, request, client_fixture, expected_error, method, suffix):
    post = JobFactory()
    original_row = Post.objects.values().get()
    client = request.getfixturevalue(client_fixture)

    response = getattr(client, method)(f"/posts/{post.id}{suffix}")

    assert get_error(response) == expected_error
    assert Post.objects.values().get() == original_row


def test_suspended_owner_cannot_renew(db):
    post = JobFactory(owner__status="suspended", status="closed")

    response = create_client(post.owner).post(f"/posts/{post.id}/renew")

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("status", "expected_status"), [("active", "closed"), ("removed", "removed")]
)
def test_expiry_task_closes_an_expired_post_unless_it_is_removed(db, status, expected_status):
    create_expired_post(status=status)

    close_expired_posts()

    assert Post.objects.get().status == expected_status


def test_expiry_task_keeps_an_unexpired_post_active(db):
    JobFactory(expires_at=timezone.now() + timedelta(minutes=1))

    close_expired_posts()

    assert Post.objects.get().status == "active"

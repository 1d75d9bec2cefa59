"""A real Celery worker runs each entry of the beat schedule."""

from datetime import timedelta
from uuid import uuid4

import pytest
from celery import Celery
from django.conf import settings
from django.utils import timezone

from config import celery_app
from dev.processes import run_module, wait_until
from qiaolin.accounts.models import Session
from qiaolin.common.models import QuotaUsage
from qiaolin.photos.models import Photo
from qiaolin.posts.models import Post
from qiaolin.sign_in.models import SignInCode
from test.deployment import api
from test.factories import JobFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def run_task(environment, tmp_path_factory):
    """Return a function that sends a scheduled task to the worker and waits for its success."""
    queue = uuid4().hex
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    arguments = [
        "celery",
        "-A",
        "config",
        "worker",
        "--concurrency=1",
        "--without-mingle",
        "-Q",
        queue,
    ]
    with (
        log_path.open("w") as log_file,
        run_module(arguments, environment, log_file),
        Celery(broker=environment["REDIS_URL"], set_as_current=False, fixups=[]) as sender,
    ):

        def send_and_wait(name):
            task = settings.CELERY_BEAT_SCHEDULE[f"qiaolin.{name}"]["task"]
            task_id = sender.send_task(task, queue=queue).id
            wait_until(lambda: f"[{task_id}] succeeded" in log_path.read_text())

        yield send_and_wait


def test_every_task_is_scheduled():
    celery_app.loader.import_default_modules()

    task_names = {name for name in celery_app.tasks if name.startswith("qiaolin.")}

    assert task_names == set(settings.CELERY_BEAT_SCHEDULE)


@pytest.mark.parametrize("name", settings.CELERY_BEAT_SCHEDULE)
def test_task_leaves_an_active_post_alone(run_task, name):
    JobFactory()

    run_task(name.removeprefix("qiaolin."))

    assert Post.objects.filter_active().count() == 1


def test_expired_post_is_closed(run_task):
    JobFactory(expires_at=timezone.now())

    run_task("posts.tasks.close_expired_posts")

    assert Post.objects.get().status == "closed"


def test_expired_code_is_deleted(run_task):
    SignInCode.objects.create(email_hash="expired", expires_at=timezone.now())

    run_task("sign_in.tasks.delete_expired_codes")

    assert not SignInCode.objects.exists()


def test_expired_session_is_deleted(run_task):
    Session.objects.create(token_hash="expired", user=UserFactory(), expires_at=timezone.now())

    run_task("accounts.tasks.delete_expired_sessions")

    assert not Session.objects.exists()


def test_expired_quota_usage_is_deleted(run_task):
    QuotaUsage.objects.create(key="expired", expires_at=timezone.now())

    run_task("common.tasks.delete_expired_quota_usage")

    assert not QuotaUsage.objects.exists()


def test_unattached_photo_is_purged_after_a_day(run_task, first_server, authorization, bucket):
    key = api.upload_photo(first_server, authorization).json()["key"]
    Photo.objects.update(created_at=timezone.now() - timedelta(hours=25))

    run_task("photos.tasks.purge_unused_photos")

    assert api.list_object_keys(bucket, key) == []


def test_purge_completes_a_deletion_that_storage_interrupted(
    run_task, first_server, authorization, bucket, s3_proxy
):
    post = api.create_post_with_photo(first_server, authorization)
    key = post["photos"][0]["key"]
    with s3_proxy.simulate_outage():
        first_server.delete(f"/posts/{post['id']}", headers=authorization).raise_for_status()
    assert api.list_object_keys(bucket, key) != []

    run_task("photos.tasks.purge_unused_photos")

    assert api.list_object_keys(bucket, key) == []

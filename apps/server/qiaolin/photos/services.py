from collections.abc import Collection
from datetime import timedelta
from typing import IO

from django.db import transaction
from django.utils import timezone

from qiaolin.accounts.models import User
from qiaolin.common.database import release_connection
from qiaolin.common.errors import ApiError, ErrorCode
from qiaolin.common.quotas import Quota, consume_quota
from qiaolin.photos import storage
from qiaolin.photos.encoding import encode_photo
from qiaolin.photos.keys import generate_photo_key, get_thumbnail_key
from qiaolin.photos.models import Photo, PhotoStatus

UPLOAD_QUOTA = Quota("uploads", limit=200)
UNATTACHED_PHOTO_LIFETIME = timedelta(hours=24)
# Each photo takes two storage calls, so this bounds the time that a request spends deleting.
DELETION_BATCH_SIZE = 20


def upload_photo(*, uploader: User, file: IO[bytes]) -> Photo:
    consume_quota(UPLOAD_QUOTA, subject=uploader.id)
    release_connection()
    encoded = encode_photo(file)
    # The row precedes the objects, so that the purge task finds an interrupted upload.
    photo = Photo.objects.create(key=generate_photo_key(), uploader=uploader)
    release_connection()
    storage.write_object(photo.key, encoded.full_size)
    storage.write_object(get_thumbnail_key(photo.key), encoded.thumbnail)
    return photo


def attach_photos(*, uploader: User, keys: Collection[str]) -> None:
    """Claim the uploader's unattached photos for one post, in the caller's transaction."""
    photos = Photo.objects.filter(key__in=keys, uploader=uploader, status=PhotoStatus.UNATTACHED)
    if photos.update(status=PhotoStatus.ATTACHED) != len(keys):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "photos must hold keys of the caller's own uploads that no other post uses.",
            fields={"photos": ["unknown_photo"]},
        )


def discard_photos(*, keys: Collection[str]) -> None:
    """Delete one batch after commit. `purge_unused_photos` deletes the rest, and what fails."""
    Photo.objects.filter(key__in=keys).update(status=PhotoStatus.DISCARDED)
    if batch := list(keys)[:DELETION_BATCH_SIZE]:
        transaction.on_commit(lambda: delete_photos(keys=batch), robust=True)


def delete_photos(*, keys: Collection[str]) -> None:
    release_connection()
    for key in keys:
        storage.delete_object(key)
        storage.delete_object(get_thumbnail_key(key))
    Photo.objects.filter(key__in=keys).delete()


def purge_unused_photos() -> None:
    Photo.objects.filter(
        status=PhotoStatus.UNATTACHED, created_at__lte=timezone.now() - UNATTACHED_PHOTO_LIFETIME
    ).update(status=PhotoStatus.DISCARDED)
    discarded = Photo.objects.filter(status=PhotoStatus.DISCARDED)
    while batch := list(discarded.values_list("key", flat=True)[:DELETION_BATCH_SIZE]):
        delete_photos(keys=batch)

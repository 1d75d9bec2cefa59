"""Object keys of photos and their public URLs."""

import uuid

from django.conf import settings

OBJECT_KEY_PATTERN = r"[0-9a-f]{32}(?:-thumbnail)?\.jpg"


def generate_photo_key() -> str:
    return f"{uuid.uuid4().hex}.jpg"


def get_thumbnail_key(photo_key: str) -> str:
    return f"{photo_key.removesuffix('.jpg')}-thumbnail.jpg"


def get_photo_url(photo_key: str) -> str:
    return f"{settings.PHOTO_BASE_URL}/{photo_key}"


def get_thumbnail_url(photo_key: str) -> str:
    return get_photo_url(get_thumbnail_key(photo_key))

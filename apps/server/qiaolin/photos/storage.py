"""Access to the object storage. A storage failure becomes `service_unavailable`."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from qiaolin.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, Boto3Error, BotoCoreError, ClientError) as error:
        logger.warning("Photo storage unavailable: %s", type(error).__name__)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Photo storage is unavailable.") from error


@convert_storage_errors()
def write_object(key: str, content: bytes) -> None:
    default_storage.save(key, ContentFile(content))


@convert_storage_errors()
def read_object(key: str) -> bytes:
    try:
        with default_storage.open(key) as file:
            return bytes(file.read())
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"No photo has the key {key}.") from error


@convert_storage_errors()
def delete_object(key: str) -> None:
    default_storage.delete(key)

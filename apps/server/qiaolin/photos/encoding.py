"""Re-encodes an uploaded JPEG: upright, sRGB, without metadata, and with a thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps

from qiaolin.common.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 50_000_000
PHOTO_SIZE = (1600, 1600)
PHOTO_QUALITY = 80
THUMBNAIL_SIZE = (384, 384)
THUMBNAIL_QUALITIES = (75, 60, 45, 30, 15, 5)
MAX_THUMBNAIL_BYTES = 25_000


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    try:
        image = decode_jpeg(upload)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(ErrorCode.IMAGE_INVALID, "file is not a complete JPEG image.") from error
    return EncodedPhoto(encode_jpeg(image, PHOTO_QUALITY), encode_thumbnail(image))


def decode_jpeg(upload: IO[bytes]) -> Image.Image:
    # The JPEG plugin also opens the multi-picture (MPO) files that phones write.
    source = Image.open(upload, formats=["JPEG"])
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise ApiError(ErrorCode.IMAGE_INVALID, f"file exceeds {MAX_PIXEL_COUNT} pixels.")
    source.thumbnail(PHOTO_SIZE, reducing_gap=1)
    image = convert_to_srgb(ImageOps.exif_transpose(source))
    image.info.clear()
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # An unreadable profile leaves the pixels usable, so it does not fail the upload.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb, outputMode="RGB")
                or image
            )
    return image.convert("RGB")


def encode_thumbnail(image: Image.Image) -> bytes:
    """Encode a square crop at the highest quality that fits MAX_THUMBNAIL_BYTES."""
    thumbnail = ImageOps.fit(image, THUMBNAIL_SIZE)
    for quality in THUMBNAIL_QUALITIES:
        content = encode_jpeg(thumbnail, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()

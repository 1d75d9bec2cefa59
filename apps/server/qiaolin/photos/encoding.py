"""Re-encodes an uploaded JPEG: upright, sRGB, without metadata, and with a thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps

from qiaolin.common.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_LENGTH = 1600
PHOTO_QUALITY = 80
THUMBNAIL_SIZE = (384, 384)
THUMBNAIL_QUALITIES = (75, 60, 45, 30, 15, 5)
MAX_THUMBNAIL_BYTES = 25_000

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    try:
        image = decode_jpeg(upload)
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.IMAGE_INVALID, f"file exceeds {MAX_PIXEL_COUNT} pixels."
        ) from error
    except Exception as error:
        # Besides OSError, Pillow's parsers raise IndexError, TypeError and others on damaged data.
        raise ApiError(ErrorCode.IMAGE_INVALID, "file is not a complete JPEG image.") from error
    return EncodedPhoto(encode_jpeg(image, PHOTO_QUALITY), encode_thumbnail(image))


def decode_jpeg(upload: IO[bytes]) -> Image.Image:
    # The JPEG plugin also opens the multi-picture (MPO) files that phones write.
    source = Image.open(upload, formats=["JPEG"])
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    image = convert_to_srgb(rotate_upright(downscale_image(source), source.getexif()))
    image.info.clear()
    return image


def downscale_image(image: Image.Image) -> Image.Image:
    # Image.thumbnail would round the short edge of a very narrow image down to 0.
    scale = min(1, MAX_EDGE_LENGTH / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # The decoder itself halves a large image, which saves time and memory.
    image.draft(None, size)
    return image.resize(size)


def rotate_upright(image: Image.Image, exif: Image.Exif) -> Image.Image:
    # ImageOps.exif_transpose also re-encodes the other tags, and raises if one has the wrong type.
    transposition = TRANSPOSITION_BY_ORIENTATION.get(exif.get(ExifTags.Base.Orientation, 1))
    return image if transposition is None else image.transpose(transposition)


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

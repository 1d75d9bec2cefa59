import random
import struct
from io import BytesIO
from unittest.mock import patch

import pytest
from django.core.files.storage import InMemoryStorage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image, ImageCms

from qiaolin.common.quotas import consume_quota
from qiaolin.photos.models import Photo
from qiaolin.photos.services import UPLOAD_QUOTA
from test.clients import get_error
from test.factories import create_jpeg


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_noise_image(size):
    return Image.frombytes("RGB", size, random.Random(0).randbytes(size[0] * size[1] * 3))


def upload_content(client, content):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/media", {"file": file}, format="multipart")


def fetch_stored_content(client, content, url_name="url"):
    return client.get(upload_content(client, content).json()[url_name]).content


def fetch_stored_image(client, content, url_name="url"):
    return Image.open(BytesIO(fetch_stored_content(client, content, url_name)))


def test_uploaded_photo_is_public(user_client, guest_client):
    response = upload_content(user_client, create_jpeg().read())

    assert response.status_code == 201
    assert guest_client.get(response.json()["url"])["Content-Type"] == "image/jpeg"


def test_guest_cannot_upload(guest_client):
    response = upload_content(guest_client, create_jpeg().read())

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4000, 3000), (1600, 1200)),
        ((3000, 4000), (1200, 1600)),
        ((640, 480), (640, 480)),
        ((8000, 1), (1600, 1)),
        pytest.param((10_000, 5000), (1600, 800), id="50-megapixels"),
    ],
)
def test_longest_edge_is_at_most_1600_pixels(user_client, size, expected_size):
    assert fetch_stored_image(user_client, create_jpeg(size, "L").read()).size == expected_size


@pytest.mark.parametrize("size", [(10_000, 5001), (65_000, 65_000)])
def test_more_than_50_megapixels_is_refused_from_the_header(user_client, size):
    width, height = size
    small_dimensions = struct.pack(">HH", 48, 64)
    content = create_jpeg().read().replace(small_dimensions, struct.pack(">HH", height, width))

    response = upload_content(user_client, content)

    assert get_error(response) == (400, "image_invalid")
    assert "pixels" in response.json()["detail"]


@pytest.mark.parametrize(
    ("orientation", "expected_size", "white_pixel"),
    [
        (1, (64, 32), (0, 0)),
        (2, (64, 32), (63, 0)),
        (3, (64, 32), (63, 31)),
        (4, (64, 32), (0, 31)),
        (5, (32, 64), (0, 0)),
        (6, (32, 64), (31, 0)),
        (7, (32, 64), (31, 63)),
        (8, (32, 64), (0, 63)),
    ],
)
def test_photo_is_rotated_upright(user_client, orientation, expected_size, white_pixel):
    top_left_white = Image.new("L", (64, 32))
    top_left_white.paste(255, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = fetch_stored_image(user_client, encode_image(top_left_white, exif=exif))

    assert image.size == expected_size
    assert image.getpixel(white_pixel) == (255, 255, 255)


@pytest.mark.parametrize("url_name", ["url", "thumbnailUrl"])
def test_all_metadata_is_stripped(user_client, url_name):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 45.0, 30.0)}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    file = create_jpeg(exif=exif, xmp=b"<address/>", comment="home", icc_profile=icc_profile)

    image = fetch_stored_image(user_client, file.read(), url_name)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("metadata", [{"exif": b"Exif\0\0damaged"}, {"icc_profile": b"damaged"}])
def test_damaged_metadata_does_not_fail_the_upload(user_client, metadata):
    assert upload_content(user_client, create_jpeg(**metadata).read()).status_code == 201


def test_rotation_survives_an_exif_tag_of_the_wrong_type(user_client):
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, 6)
    resolution_as_text = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 4, b"72x\0")
    exif = b"Exif\0\0II*\0\x08\0\0\0\x02\0" + orientation + resolution_as_text + bytes(4)

    assert fetch_stored_image(user_client, create_jpeg((64, 48), exif=exif).read()).size == (48, 64)


def test_multi_picture_file_keeps_only_its_first_frame(user_client):
    first_frame, depth_map = Image.new("RGB", (64, 48), "white"), Image.new("RGB", (64, 48))
    content = encode_image(first_frame, "MPO", save_all=True, append_images=[depth_map])

    image = fetch_stored_image(user_client, content)

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


def test_cmyk_is_converted_to_rgb(user_client):
    red_in_cmyk = Image.new("CMYK", (64, 48), (0, 255, 255, 0))

    image = fetch_stored_image(user_client, encode_image(red_in_cmyk))

    assert image.getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=3)


def test_thumbnail_is_a_384_pixel_square(user_client):
    content = create_jpeg((1600, 900)).read()

    assert fetch_stored_image(user_client, content, "thumbnailUrl").size == (384, 384)


def test_thumbnail_of_noise_fits_25_kilobytes(user_client):
    content = encode_image(create_noise_image((384, 384)), quality=95)

    assert len(fetch_stored_content(user_client, content, "thumbnailUrl")) <= 25_000


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="text"),
        pytest.param(encode_image(Image.new("RGB", (64, 48)), "PNG"), id="png"),
        pytest.param(create_jpeg().read(100), id="truncated-header"),
        pytest.param(encode_image(create_noise_image((200, 200)))[:-5000], id="truncated-small"),
        pytest.param(encode_image(create_noise_image((3300, 100)))[:-5000], id="truncated-large"),
    ],
)
def test_file_that_is_no_complete_jpeg_is_refused(user_client, content):
    assert get_error(upload_content(user_client, content)) == (400, "image_invalid")
    assert not Photo.objects.exists()


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_any_damaged_header_byte_is_accepted_or_refused(user_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = create_jpeg(exif=exif).read()

    statuses = {
        upload_content(user_client, content[:index] + b"\xff" + content[index + 1 :]).status_code
        for index in range(60)
    }

    assert statuses == {201, 400}


def test_request_without_a_file_is_refused(user_client):
    response = user_client.post("/media", {}, format="multipart")

    assert response.json()["fields"] == {"file": ["required"]}


def test_upload_after_200_in_a_day_is_refused(user, user_client):
    for _ in range(200):
        consume_quota(UPLOAD_QUOTA, subject=user.id)

    assert get_error(upload_content(user_client, create_jpeg().read())) == (429, "rate_limited")


def test_storage_failure_is_reported_as_unavailable(user_client):
    with patch.object(InMemoryStorage, "save", side_effect=OSError):
        response = upload_content(user_client, create_jpeg().read())

    assert get_error(response) == (503, "service_unavailable")

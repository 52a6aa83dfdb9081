import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from hessa.limits import MAX_PHOTO_BYTES
from tests.factories import encode_image, upload_photo

ROTATE_90_CLOCKWISE = 6


def get_photo_url(parent_client):
    return parent_client.get("/students").json["items"][0]["photoUrl"]


def download_photo(parent_client):
    return Image.open(BytesIO(parent_client.get(get_photo_url(parent_client)).data))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_photo_is_resized(teacher_client, parent_client, student):
    upload_photo(teacher_client, student, encode_image((2048, 1024)))

    assert download_photo(parent_client).size == (512, 256)


def test_photo_is_turned_upright(teacher_client, parent_client, student):
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_90_CLOCKWISE)

    upload_photo(teacher_client, student, encode_image((200, 100), exif=exif))

    assert download_photo(parent_client).size == (100, 200)


def test_photo_with_a_mistyped_tag_is_turned_upright(teacher_client, parent_client, student):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, ROTATE_90_CLOCKWISE)
    text_resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 3, b"72")
    exif = header + orientation + text_resolution + bytes(4)

    upload_photo(teacher_client, student, encode_image((200, 100), exif=exif))

    assert download_photo(parent_client).size == (100, 200)


def test_photo_loses_its_metadata(teacher_client, parent_client, student):
    exif = build_exif(ExifTags.Base.Artist, "Home address")

    upload_photo(teacher_client, student, encode_image(exif=exif, comment="Home address"))

    assert b"Home address" not in parent_client.get(get_photo_url(parent_client)).data


def test_transparent_pixels_become_white(teacher_client, parent_client, student):
    upload_photo(teacher_client, student, encode_image(mode="RGBA", image_format="PNG"))

    assert download_photo(parent_client).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_greyscale_keeps_its_brightness(teacher_client, parent_client, student):
    content = encode_image((2400, 2400), mode="I;16", image_format="PNG", color=0x8000)

    upload_photo(teacher_client, student, content)

    assert download_photo(parent_client).getpixel((0, 0)) == (128, 128, 128)


def test_photo_url_changes_with_the_photo(teacher_client, parent_client, student):
    upload_photo(teacher_client, student, encode_image((10, 10)))
    first_url = get_photo_url(parent_client)

    upload_photo(teacher_client, student, encode_image((20, 20)))

    assert get_photo_url(parent_client) != first_url


def test_deleted_photo_is_not_served(teacher_client, parent_client, student):
    upload_photo(teacher_client, student, encode_image())

    teacher_client.delete(f"/teacher/students/{student.id}/photo")

    assert parent_client.get(f"/students/{student.id}/photo").status_code == 404


def test_photo_is_not_served_after_deactivation(teacher_client, parent_client, student):
    upload_photo(teacher_client, student, encode_image())

    teacher_client.delete(f"/teacher/students/{student.id}")

    assert parent_client.get(f"/students/{student.id}/photo").status_code == 403


@pytest.mark.parametrize("content", [b"", b"not an image", encode_image((900, 900))[:2000]])
def test_undecodable_file_is_rejected_by_name(teacher_client, student, content):
    response = upload_photo(teacher_client, student, content)

    assert list(response.json["details"]["fields"]) == ["file"]


def test_photo_above_the_pixel_limit_names_the_limit(teacher_client, student):
    content = encode_image((8_000, 7_000), mode="1", image_format="PNG")

    response = upload_photo(teacher_client, student, content)

    assert "50 megapixels" in response.json["message"]


def test_photo_above_the_size_limit_names_the_limit(teacher_client, student):
    response = upload_photo(teacher_client, student, bytes(MAX_PHOTO_BYTES + 10_000))

    assert response.status_code == 413
    assert "10 MB" in response.json["message"]

import hashlib
from io import BytesIO
from typing import IO
from uuid import UUID

from PIL import ExifTags, Image, ImageOps
from sqlalchemy import delete

from hessa.database import db
from hessa.errors import InvalidFieldsError, NotFoundError
from hessa.limits import MAX_PHOTO_PIXELS
from hessa.students.events import emit_record_changed
from hessa.students.models import Student, StudentPhoto

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_SIZE = (512, 512)
PIXEL_LIMIT_CAUSE = f"The photo exceeds the limit of {MAX_PHOTO_PIXELS // 1_000_000} megapixels"


def convert_to_8_bits(image: Image.Image) -> Image.Image:
    # convert alone clips 16-bit greyscale values at 255 instead of scaling them.
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def turn_upright(image: Image.Image, orientation: object) -> Image.Image:
    # exif_transpose rewrites every tag of the image, and fails on one that has the wrong type.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def decode_thumbnail(file: IO[bytes]) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise InvalidFieldsError({"file": PIXEL_LIMIT_CAUSE})
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        thumbnail = convert_to_8_bits(image)
        thumbnail.thumbnail(PHOTO_SIZE)
        return turn_upright(thumbnail.convert("RGBA"), orientation)
    except Image.DecompressionBombError:
        raise InvalidFieldsError({"file": PIXEL_LIMIT_CAUSE}) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldsError({"file": "Expected a complete JPEG, PNG or WebP image"}) from None


def convert_photo(file: IO[bytes]) -> bytes:
    """Return an upright JPEG within PHOTO_SIZE. It is a new image, so it has no metadata."""
    thumbnail = decode_thumbnail(file)
    photo = Image.new("RGB", thumbnail.size, "white")
    photo.paste(thumbnail, mask=thumbnail)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


def save_photo(student: Student, file: IO[bytes]) -> None:
    jpeg = convert_photo(file)
    db.session.merge(StudentPhoto(student_id=student.id, jpeg=jpeg))
    student.photo_digest = hashlib.sha256(jpeg).hexdigest()[:16]
    emit_record_changed([student.id], "student")


def delete_photo(student: Student) -> None:
    db.session.execute(delete(StudentPhoto).where(StudentPhoto.student_id == student.id))
    student.photo_digest = None
    emit_record_changed([student.id], "student")


def get_photo(student_id: UUID) -> bytes:
    photo = db.session.get(StudentPhoto, student_id)
    if photo is None:
        raise NotFoundError("The photo of student", student_id)
    return photo.jpeg

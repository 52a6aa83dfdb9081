"""Records created through the Teacher API. Keywords and attributes are the JSON field names."""

from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

from PIL import Image

from tests.clients import require_success

PARENT_PHONE = "+201112345678"


def put_record(teacher_client, collection, body, record_id=None):
    response = teacher_client.put(f"/teacher/{collection}/{record_id or uuid4()}", json=body)
    return SimpleNamespace(**require_success(response).json)


def create_group(teacher_client, **overrides):
    return put_record(teacher_client, "groups", {"name": f"Group {uuid4().hex[:6]}", **overrides})


def create_term(teacher_client, **overrides):
    body = {"name": "First term", "startMonth": "2026-10", "endMonth": "2027-01", **overrides}
    return put_record(teacher_client, "terms", body)


def create_student(teacher_client, **overrides):
    body = {"fullName": "Omar Hassan", "parentPhone": PARENT_PHONE, **overrides}
    if "groupId" not in body:
        body["groupId"] = create_group(teacher_client).id
    return put_record(teacher_client, "students", body)


def update_student(teacher_client, student, **changes):
    body = {name: getattr(student, name) for name in ("fullName", "parentPhone", "groupId")}
    return put_record(teacher_client, "students", body | changes, student.id)


def record_attendance(teacher_client, student, date="2027-01-11", status="present", **fields):
    body = {"records": [{"studentId": student.id, "status": status, **fields}]}
    require_success(teacher_client.put(f"/teacher/attendance/{date}", json=body))


def build_grade(student, **overrides):
    return {
        "studentId": student.id,
        "kind": "test",
        "title": "Algebra quiz",
        "date": "2027-01-09",
        "score": 18,
        "maxScore": 20,
        **overrides,
    }


def create_grade(teacher_client, student, **overrides):
    return put_record(teacher_client, "grades", build_grade(student, **overrides))


def build_charge(student, amount, period="2027-01"):
    return {"studentId": student.id, "period": period, "amount": amount, "description": "Classes"}


def create_charge(teacher_client, student, amount, period="2027-01"):
    return put_record(teacher_client, "charges", build_charge(student, amount, period))


def build_payment(student, amount, **overrides):
    return {
        "studentId": student.id,
        "period": "2027-01",
        "amount": amount,
        "method": "cash",
        "paidAt": "2027-01-04T16:35:00Z",
        **overrides,
    }


def create_payment(teacher_client, student, amount, **overrides):
    return put_record(teacher_client, "payments", build_payment(student, amount, **overrides))


def create_slot(teacher_client, student, **overrides):
    """By default, Wednesdays from 17:00 to 18:30 for the student's group."""
    body = {"groupId": student.groupId, "weekday": 3, "startTime": "17:00", "endTime": "18:30"}
    return put_record(teacher_client, "slots", body | overrides)


def cancel_class(teacher_client, slot, date="2027-01-13", reason="Travelling"):
    body = {"type": "cancelled", "slotId": slot.id, "date": date, "reason": reason}
    return put_record(teacher_client, "class-exceptions", body)


def create_makeup(teacher_client, student, **overrides):
    body = {
        "type": "makeup",
        "groupId": student.groupId,
        "date": "2027-01-15",
        "startTime": "14:00",
        "endTime": "15:30",
    }
    return put_record(teacher_client, "class-exceptions", body | overrides)


def encode_image(size=(100, 100), mode="RGB", image_format="JPEG", color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(teacher_client, student, content):
    form = {"file": (BytesIO(content), "photo.jpg")}
    return teacher_client.put(f"/teacher/students/{student.id}/photo", data=form)

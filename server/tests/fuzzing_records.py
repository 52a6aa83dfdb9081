"""One record of each kind, and a valid request for each write, for the fuzzer to start from."""

from io import BytesIO

from PIL import Image

from tests import factories
from tests.clients import require_success
from tests.exams.factories import (
    ALL_ANSWERS,
    TEXT_ID,
    build_exam,
    create_exam,
    format_time,
    start_attempt,
)
from tests.roster.factories import build_csv

DATE = "2027-01-11"


def build_photo():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


def create_app_records(teacher_client, student, student_client):
    """Return the values of the App API's path parameters."""
    factories.record_attendance(teacher_client, student, DATE)
    form = {"file": (BytesIO(build_photo()), "photo.png")}
    require_success(teacher_client.put(f"/teacher/students/{student.id}/photo", data=form))
    feed = student_client.post(f"/students/{student.id}/calendar-subscription").json
    return {
        "studentId": student.id,
        "date": DATE,
        "notificationId": student_client.get("/notifications").json["items"][0]["id"],
        "token": feed["path"].removeprefix("/calendar/").removesuffix(".ics"),
    }


def create_records(teacher_client, student, student_client, path):
    """Return a real value for each parameter name, in the state that the route at path needs."""
    slot = factories.create_slot(teacher_client, student)
    exam = create_exam(teacher_client, student)
    values = {
        **create_app_records(teacher_client, student, student_client),
        # Only a group without students can be deleted.
        "groupId": factories.create_group(teacher_client).id
        if "/groups/" in path
        else student.groupId,
        "termId": factories.create_term(teacher_client).id,
        "gradeId": factories.create_grade(teacher_client, student).id,
        "chargeId": factories.create_charge(teacher_client, student, "500.00").id,
        "paymentId": factories.create_payment(teacher_client, student, "300.00").id,
        "slotId": slot.id,
        "exceptionId": factories.cancel_class(teacher_client, slot).id,
        "examId": exam.id,
    }
    if "/attempts" in path:
        values["attemptId"] = start_attempt(student_client, exam).id
    if path.endswith("/scores"):
        body = {"answers": ALL_ANSWERS, "clientTimestamp": format_time()}
        require_success(student_client.post(f"/attempts/{values['attemptId']}/submit", json=body))
    return values


def build_valid_bodies(student, values):
    """Return a body that each path accepts."""
    grade = factories.build_grade(student)
    return {
        "/auth/login": {"role": "parent", "phone": student.parentPhone, "code": student.code},
        "/auth/children": {"code": student.code},
        "/attempts/{attemptId}/answers": {"revision": 1, "answers": ALL_ANSWERS},
        "/attempts/{attemptId}/submit": {"answers": ALL_ANSWERS, "clientTimestamp": format_time()},
        "/devices": {"token": "a1b2c3", "language": "en", "enabledTypes": ["grade"]},
        "/notifications/read-all": {"through": format_time()},
        "/teacher/attempts/{attemptId}/scores": {"scores": {TEXT_ID: 4}},
        "/teacher/attendance/{date}": {"records": [{"studentId": student.id, "status": "absent"}]},
        "/teacher/charges/{chargeId}": factories.build_charge(student, "450.00"),
        "/teacher/check-ins": {"attendanceCode": student.attendanceCode},
        "/teacher/class-exceptions/{exceptionId}": {
            "type": "cancelled",
            "slotId": values["slotId"],
            "date": "2027-01-20",
        },
        "/teacher/exams/{examId}": build_exam(student),
        "/teacher/grades": {"records": [{"id": values["gradeId"], **grade}]},
        "/teacher/grades/{gradeId}": grade,
        "/teacher/groups/{groupId}": {"name": "Group B"},
        "/teacher/payments/{paymentId}": factories.build_payment(student, "300.00"),
        "/teacher/profile": {"subject": "Physics"},
        "/teacher/slots/{slotId}": {
            "groupId": student.groupId,
            "weekday": 1,
            "startTime": "09:00",
            "endTime": "10:00",
        },
        "/teacher/students/import": {"file": build_csv("Laila,01012345678,Group B,")},
        "/teacher/students/{studentId}": {
            "fullName": "Omar Ali",
            "parentPhone": student.parentPhone,
            "groupId": student.groupId,
        },
        "/teacher/students/{studentId}/photo": {"file": build_photo()},
        "/teacher/terms/{termId}": {"name": "Term", "startMonth": "2027-01", "endMonth": "2027-05"},
    }

"""No route serves another family's or another teacher's records.

The tests walk the route map. A route with a new path parameter or a new body fails here until
`owner` or `build_request_bodies` supplies it.
"""

import re
from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests import factories
from tests.clients import create_teacher_client, list_routes, log_in_parent, log_in_student
from tests.exams import factories as exam_factories

DATE = "2027-01-11"
PARAMETER_PATTERN = re.compile(r"<(?:uuid:)?(\w+)>")


@pytest.fixture
def owner(teacher_client, student, parent_client, student_client):
    """The id of one record of each kind, by the name of its path parameter."""
    slot = factories.create_slot(teacher_client, student)
    exam = exam_factories.create_exam(teacher_client, student)
    factories.record_attendance(teacher_client, student, DATE)
    factories.upload_photo(teacher_client, student, factories.encode_image())
    return SimpleNamespace(
        student_id=student.id,
        group_id=student.groupId,
        term_id=factories.create_term(teacher_client).id,
        grade_id=factories.create_grade(teacher_client, student).id,
        charge_id=factories.create_charge(teacher_client, student, "5").id,
        payment_id=factories.create_payment(teacher_client, student, "5").id,
        slot_id=slot.id,
        exception_id=factories.cancel_class(teacher_client, slot).id,
        exam_id=exam.id,
        attempt_id=exam_factories.start_attempt(student_client, exam).id,
        notification_id=parent_client.get("/notifications").json["items"][0]["id"],
    )


@pytest.fixture
def outsider(app):
    """Another teacher, with a student of another family."""
    teacher_client = create_teacher_client(app)
    student = factories.create_student(teacher_client, parentPhone="+201223456789")
    return SimpleNamespace(
        student=student,
        teacher_client=teacher_client,
        parent_client=log_in_parent(app, student),
        student_client=log_in_student(app, student),
    )


def build_request_bodies(student):
    """Valid bodies that name student or its group, by the last fixed segment of the path."""
    times = {"groupId": student.groupId, "startTime": "17:00", "endTime": "18:00"}
    return {
        "groups": {"name": "Group B"},
        "terms": {"name": "Term", "startMonth": "2027-01", "endMonth": "2027-02"},
        "students": {
            "fullName": "Laila",
            "parentPhone": student.parentPhone,
            "groupId": student.groupId,
        },
        "grades": factories.build_grade(student),
        "charges": factories.build_charge(student, "5"),
        "payments": factories.build_payment(student, "5"),
        "slots": {"weekday": 1, **times},
        "class-exceptions": {"type": "makeup", "date": DATE, **times},
        "exams": exam_factories.build_exam(student),
        "scores": {"scores": {exam_factories.TEXT_ID: 1}},
        "answers": {"revision": 1, "answers": {}},
        "submit": {"answers": {}, "clientTimestamp": exam_factories.format_time()},
    }


def send_request(outsider, method, rule, owner):
    path = PARAMETER_PATTERN.sub(lambda match: {"date": DATE, **vars(owner)}[match[1]], rule)
    resource = PARAMETER_PATTERN.sub("", rule).rstrip("/").rsplit("/", 1)[-1]
    if rule.startswith("/teacher/"):
        client = outsider.teacher_client
    elif rule.startswith(("/auth/", "/family/")):
        client = outsider.parent_client
    else:
        client = outsider.student_client
    if (method, resource) == ("PUT", "photo"):
        return client.put(path, data={"file": (BytesIO(factories.encode_image()), "photo.jpg")})
    return client.open(
        path, method=method, json=build_request_bodies(outsider.student).get(resource)
    )


def test_every_route_with_a_foreign_id_answers_404(app, owner, outsider):
    routes = [(method, rule) for method, rule in list_routes(app) if "<uuid:" in rule]

    status_codes = {route: send_request(outsider, *route, owner).status_code for route in routes}

    assert status_codes == dict.fromkeys(routes, 404)


def test_no_list_holds_a_foreign_id(app, owner, outsider):
    rules = [
        rule
        for method, rule in list_routes(app)
        if method == "GET" and "<uuid:" not in rule and "<token>" not in rule
    ]

    bodies = "".join(send_request(outsider, "GET", rule, owner).text for rule in rules)

    assert outsider.student.id in bodies
    assert [record_id for record_id in vars(owner).values() if record_id in bodies] == []


@pytest.mark.parametrize(
    "collection",
    ["students", "grades", "charges", "payments", "slots", "class-exceptions", "exams"],
)
def test_body_that_names_a_foreign_student_or_group_answers_404(student, outsider, collection):
    body = build_request_bodies(student)[collection]

    response = outsider.teacher_client.put(f"/teacher/{collection}/{uuid4()}", json=body)

    assert response.status_code == 404


def test_foreign_slot_cannot_be_cancelled(owner, outsider):
    body = {"type": "cancelled", "slotId": owner.slot_id, "date": "2027-01-20"}

    response = outsider.teacher_client.put(f"/teacher/class-exceptions/{uuid4()}", json=body)

    assert response.status_code == 404


def test_foreign_students_attendance_cannot_be_recorded(student, outsider):
    body = {"records": [{"studentId": student.id, "status": "absent"}]}

    response = outsider.teacher_client.put(f"/teacher/attendance/{DATE}", json=body)

    assert response.status_code == 404

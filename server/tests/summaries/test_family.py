"""The clock starts on Monday 2027-01-11 at 12:00 in Cairo."""

from datetime import UTC, datetime

import pytest

from tests.clients import create_teacher_client, log_in_parent
from tests.factories import (
    cancel_class,
    create_charge,
    create_payment,
    create_slot,
    create_student,
    record_attendance,
)

MONDAY = 1


@pytest.fixture
def physics_client(app):
    return create_teacher_client(app, subject="Physics")


@pytest.fixture
def physics_student(physics_client):
    """The same child as the `student` fixture, with a second teacher."""
    return create_student(physics_client)


def get_overview(app, *students):
    return log_in_parent(app, *students).get("/family/overview").json


def create_class_today(teacher_client, student, start_time, end_time):
    return create_slot(
        teacher_client, student, weekday=MONDAY, startTime=start_time, endTime=end_time
    )


def list_overlaps(overview):
    return [family_class["overlappingStudentIds"] for family_class in overview["classes"]]


def test_classes_are_in_time_order_with_attendance(
    app, teacher_client, student, physics_client, physics_student
):
    create_class_today(teacher_client, student, "17:00", "18:30")
    create_class_today(physics_client, physics_student, "10:00", "11:00")
    record_attendance(physics_client, physics_student)

    classes = get_overview(app, student, physics_student)["classes"]

    assert [(item["startTime"], item["attendanceStatus"]) for item in classes] == [
        ("10:00", "present"),
        ("17:00", None),
    ]


def test_one_childs_overlapping_classes_name_each_other(
    app, teacher_client, student, physics_client, physics_student
):
    create_class_today(teacher_client, student, "17:00", "18:30")
    create_class_today(physics_client, physics_student, "18:00", "19:30")

    overview = get_overview(app, student, physics_student)

    assert list_overlaps(overview) == [[physics_student.id], [student.id]]


def test_consecutive_classes_do_not_overlap(
    app, teacher_client, student, physics_client, physics_student
):
    create_class_today(teacher_client, student, "17:00", "18:30")
    create_class_today(physics_client, physics_student, "18:30", "19:30")

    overview = get_overview(app, student, physics_student)

    assert list_overlaps(overview) == [[], []]


def test_cancelled_class_does_not_overlap(
    app, teacher_client, student, physics_client, physics_student
):
    slot = create_class_today(teacher_client, student, "17:00", "18:30")
    cancel_class(teacher_client, slot, date="2027-01-11")
    create_class_today(physics_client, physics_student, "18:00", "19:30")

    overview = get_overview(app, student, physics_student)

    assert list_overlaps(overview) == [[], []]


def test_siblings_classes_do_not_overlap(app, teacher_client, student):
    sibling = create_student(teacher_client, fullName="Laila Hassan", groupId=student.groupId)
    create_class_today(teacher_client, student, "17:00", "18:30")

    overview = get_overview(app, student, sibling)

    assert list_overlaps(overview) == [[], []]


def test_credit_with_one_teacher_does_not_offset_debt_with_another(
    app, teacher_client, student, physics_client, physics_student
):
    create_charge(teacher_client, student, "200.00")
    create_payment(physics_client, physics_student, "150.00")

    overview = get_overview(app, student, physics_student)

    assert overview["balances"] == [{"currency": "EGP", "remaining": "200.00"}]


def test_currencies_are_not_added_together(
    app, teacher_client, student, physics_client, physics_student
):
    physics_client.patch("/teacher/profile", json={"currency": "SAR"})
    create_charge(teacher_client, student, "200.00")
    create_charge(physics_client, physics_student, "50.00")

    balances = get_overview(app, student, physics_student)["balances"]

    assert {item["currency"]: item["remaining"] for item in balances} == {
        "EGP": "200.00",
        "SAR": "50.00",
    }


def test_week_absences_include_days_of_the_previous_month(app, teacher_client, student, clock):
    clock.move_to(datetime(2027, 2, 1, 10, 0, tzinfo=UTC))
    record_attendance(teacher_client, student, "2027-01-29", "absent")
    record_attendance(teacher_client, student, "2027-01-30", "absent")

    overview = get_overview(app, student)

    assert overview["weekAbsenceCount"] == 1


def test_each_enrolment_uses_its_own_teachers_month(
    app, teacher_client, student, physics_client, physics_student, clock
):
    clock.move_to(datetime(2027, 1, 31, 22, 30, tzinfo=UTC))
    physics_client.patch("/teacher/profile", json={"timeZone": "Europe/London"})
    record_attendance(teacher_client, student, "2027-01-30")
    record_attendance(physics_client, physics_student, "2027-01-30")

    enrolments = get_overview(app, student, physics_student)["enrolments"]

    assert {item["studentId"]: item["attendancePercentage"] for item in enrolments} == {
        student.id: None,
        physics_student.id: 100,
    }


def test_student_session_has_no_family_overview(student_client):
    response = student_client.get("/family/overview")

    assert response.status_code == 403

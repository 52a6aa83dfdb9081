"""The clock starts on a Monday at 12:00 in Cairo."""

from datetime import timedelta

import pytest

from tests.clients import create_teacher_client
from tests.factories import cancel_class, create_slot, record_attendance

MONDAY = 1


def scan_card(teacher_client, student):
    return teacher_client.post(
        "/teacher/check-ins", json={"attendanceCode": student.attendanceCode}
    )


def get_outcome(response):
    return response.json["status"], response.json["minutesLate"]


@pytest.mark.parametrize(
    ("start_time", "expected"),
    [("12:10", ("present", None)), ("12:00", ("present", None)), ("11:48", ("late", 12))],
)
def test_scan_is_measured_from_the_start_of_class(teacher_client, student, start_time, expected):
    create_slot(teacher_client, student, weekday=MONDAY, startTime=start_time)

    response = scan_card(teacher_client, student)

    assert get_outcome(response) == expected


def test_scan_between_two_classes_counts_for_the_later_one(teacher_client, student):
    create_slot(teacher_client, student, weekday=MONDAY, startTime="09:00", endTime="10:00")
    create_slot(teacher_client, student, weekday=MONDAY, startTime="12:05")

    response = scan_card(teacher_client, student)

    assert get_outcome(response) == ("present", None)


def test_cancelled_class_makes_nobody_late(teacher_client, student):
    slot = create_slot(teacher_client, student, weekday=MONDAY, startTime="11:00")
    cancel_class(teacher_client, slot, date="2027-01-11")

    response = scan_card(teacher_client, student)

    assert get_outcome(response) == ("present", None)


def test_second_scan_changes_nothing(teacher_client, student, clock):
    create_slot(teacher_client, student, weekday=MONDAY, startTime="12:00")
    first_response = scan_card(teacher_client, student)
    clock.shift(timedelta(minutes=30))

    second_response = scan_card(teacher_client, student)

    assert second_response.json == first_response.json


def test_first_scan_replaces_an_absence(teacher_client, student):
    create_slot(teacher_client, student, weekday=MONDAY, startTime="11:40")
    record_attendance(teacher_client, student, status="absent")

    response = scan_card(teacher_client, student)

    assert get_outcome(response) == ("late", 20)


def test_second_scan_keeps_the_teachers_correction(teacher_client, student):
    scan_card(teacher_client, student)
    record_attendance(teacher_client, student, status="absent")

    response = scan_card(teacher_client, student)

    assert get_outcome(response) == ("absent", None)


def test_another_teachers_card_is_not_found(app, student):
    response = scan_card(create_teacher_client(app), student)

    assert response.status_code == 404

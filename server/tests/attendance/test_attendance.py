from uuid import uuid4

import pytest

from tests.factories import create_student, record_attendance

DATE_PATH = "/teacher/attendance/2027-01-11"


def record_month(teacher_client, student, *, present, late, absent):
    statuses = ["present"] * present + ["late"] * late + ["absent"] * absent
    for day, status in enumerate(statuses, start=1):
        record_attendance(teacher_client, student, f"2026-12-{day:02}", status)


def get_attendance(client, student, **query):
    return client.get(f"/students/{student.id}/attendance", query_string=query).json


def test_percentage_counts_late_as_attended(teacher_client, parent_client, student):
    record_month(teacher_client, student, present=8, late=1, absent=3)

    attendance = get_attendance(parent_client, student, month="2026-12")

    assert attendance["percentage"] == 75


def test_percentage_rounds_half_up(teacher_client, parent_client, student):
    record_month(teacher_client, student, present=4, late=1, absent=3)

    attendance = get_attendance(parent_client, student, month="2026-12")

    assert attendance["percentage"] == 63


def test_month_without_records_has_no_percentage(parent_client, student):
    attendance = get_attendance(parent_client, student)

    assert attendance["percentage"] is None


def test_month_lists_its_own_records_newest_first(teacher_client, parent_client, student):
    for day in ("2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"):
        record_attendance(teacher_client, student, day)

    records = get_attendance(parent_client, student, month="2026-12")["records"]

    assert [record["date"] for record in records] == ["2026-12-31", "2026-12-01"]


def test_second_write_corrects_the_record(teacher_client, parent_client, student):
    record_attendance(teacher_client, student, status="absent")

    record_attendance(teacher_client, student, status="late", minutesLate=12)

    [record] = get_attendance(parent_client, student)["records"]
    assert (record["status"], record["minutesLate"]) == ("late", 12)


def test_repeated_write_keeps_the_recording_time(teacher_client, parent_client, student, clock):
    record_attendance(teacher_client, student)
    clock.shift(60)

    record_attendance(teacher_client, student)

    [record] = get_attendance(parent_client, student)["records"]
    assert record["recordedAt"] == "2027-01-11T10:00:00Z"


def test_deleted_record_leaves_the_month(teacher_client, parent_client, student):
    record_attendance(teacher_client, student)

    teacher_client.delete(f"{DATE_PATH}/{student.id}")

    assert get_attendance(parent_client, student)["records"] == []


def test_teacher_reads_the_records_of_one_date(teacher_client, student):
    record_attendance(teacher_client, student, "2027-01-10", "absent")
    record_attendance(teacher_client, student, "2027-01-11", "present")

    records = teacher_client.get(DATE_PATH).json["items"]

    assert [record["status"] for record in records] == ["present"]


def test_minutes_late_on_an_absence_is_rejected_by_name(teacher_client, student):
    records = [{"studentId": student.id, "status": "absent", "minutesLate": 5}]

    response = teacher_client.put(DATE_PATH, json={"records": records})

    assert list(response.json["details"]["fields"]) == ["records.0.minutesLate"]


def test_student_listed_twice_is_rejected_by_name(teacher_client, student):
    records = [{"studentId": student.id, "status": status} for status in ("present", "absent")]

    response = teacher_client.put(DATE_PATH, json={"records": records})

    assert list(response.json["details"]["fields"]) == ["records.1.studentId"]


def test_batch_with_an_unknown_student_stores_nothing(teacher_client, student):
    student_ids = [student.id, str(uuid4())]
    records = [{"studentId": student_id, "status": "present"} for student_id in student_ids]

    response = teacher_client.put(DATE_PATH, json={"records": records})

    assert response.status_code == 404
    assert teacher_client.get(DATE_PATH).json["items"] == []


def test_batch_records_a_whole_class(teacher_client):
    students = [create_student(teacher_client) for _ in range(3)]
    records = [{"studentId": student.id, "status": "present"} for student in students]

    teacher_client.put(DATE_PATH, json={"records": records})

    assert len(teacher_client.get(DATE_PATH).json["items"]) == 3


@pytest.mark.parametrize("date_text", ["2027-02-30", "11-01-2027", "0001-01-01"])
def test_invalid_date_is_rejected_by_name(teacher_client, date_text):
    response = teacher_client.get(f"/teacher/attendance/{date_text}")

    assert list(response.json["details"]["fields"]) == ["date"]


@pytest.mark.parametrize(
    ("fields", "expected_time"),
    [
        ({"recordedAt": "2027-01-11T08:00:00Z"}, "2027-01-11T08:00:00Z"),
        ({}, "2027-01-11T05:00:00Z"),
    ],
)
def test_repeated_status_changes_only_a_supplied_time(
    teacher_client, student, fields, expected_time
):
    record_attendance(teacher_client, student, recordedAt="2027-01-11T05:00:00Z")

    record_attendance(teacher_client, student, **fields)

    assert teacher_client.get(DATE_PATH).json["items"][0]["recordedAt"] == expected_time


@pytest.mark.parametrize("status", ["present", "late", "absent"])
def test_zero_minutes_late_means_none(teacher_client, student, status):
    record_attendance(teacher_client, student, status=status, minutesLate=0)

    assert teacher_client.get(DATE_PATH).json["items"][0]["minutesLate"] is None

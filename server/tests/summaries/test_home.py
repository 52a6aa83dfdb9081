"""The clock starts on Monday 2027-01-11 at 12:00 in Cairo."""

from datetime import UTC, datetime

from tests.factories import (
    cancel_class,
    create_grade,
    create_makeup,
    create_slot,
    record_attendance,
)

MONDAY = 1


def get_summary(client, student):
    return client.get(f"/students/{student.id}/summary").json


def test_month_follows_the_teachers_time_zone(parent_client, student, clock):
    clock.move_to(datetime(2027, 1, 31, 22, 30, tzinfo=UTC))

    summary = get_summary(parent_client, student)

    assert summary["month"] == "2027-02"


def test_student_without_records_has_empty_cards(parent_client, student):
    summary = get_summary(parent_client, student)

    assert [summary["latestAttendance"], summary["latestGrade"], summary["nextClass"]] == [None] * 3


def test_attendance_covers_this_month_only(teacher_client, parent_client, student):
    record_attendance(teacher_client, student, "2026-12-31", "absent")
    record_attendance(teacher_client, student, "2027-01-02", "present")

    summary = get_summary(parent_client, student)

    assert summary["attendance"]["percentage"] == 100


def test_latest_grade_leaves_overall_out(teacher_client, parent_client, student):
    quiz_grade = create_grade(teacher_client, student, date="2027-01-09")
    create_grade(teacher_client, student, date="2027-01-03")
    create_grade(teacher_client, student, date="2027-01-10", kind="overall")

    summary = get_summary(parent_client, student)

    assert summary["latestGrade"]["id"] == quiz_grade.id


def test_next_class_skips_cancellations(teacher_client, parent_client, student):
    slot = create_slot(teacher_client, student)
    cancel_class(teacher_client, slot, date="2027-01-13")
    cancel_class(teacher_client, slot, date="2027-01-20")

    summary = get_summary(parent_client, student)

    assert summary["nextClass"]["date"] == "2027-01-27"


def test_next_class_can_be_a_makeup(teacher_client, parent_client, student):
    create_slot(teacher_client, student)
    create_makeup(teacher_client, student, date="2027-01-12")

    summary = get_summary(parent_client, student)

    assert summary["nextClass"]["status"] == "makeup"


def test_class_in_progress_is_the_next_class(teacher_client, parent_client, student):
    create_slot(teacher_client, student, weekday=MONDAY, startTime="11:30", endTime="13:00")

    summary = get_summary(parent_client, student)

    assert summary["nextClass"]["date"] == "2027-01-11"


def test_class_that_ended_today_is_next_in_a_week(teacher_client, parent_client, student):
    create_slot(teacher_client, student, weekday=MONDAY, startTime="09:00", endTime="10:00")

    summary = get_summary(parent_client, student)

    assert summary["nextClass"]["date"] == "2027-01-18"

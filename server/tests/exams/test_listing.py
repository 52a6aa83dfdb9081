from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from hessa.auth.access import authenticate_session
from hessa.exams.listing import list_available_exams, list_group_exams
from tests.clients import log_in_student
from tests.exams.factories import (
    CORRECT_CHOICES,
    UNTIL_CLOSING,
    UNTIL_DEADLINE,
    create_exam,
    format_time,
    list_exams,
    start_attempt,
    submit_attempt,
)
from tests.factories import create_group, create_student, update_student
from tests.roster.factories import build_csv, import_roster


def list_statuses(client, student):
    return [item["status"] for item in list_exams(client, student)]


def list_available_titles(app, student_client):
    with app.app_context():
        enrolment = authenticate_session(student_client.token).get_own_enrolment()
        return [row.title for row in list_available_exams(enrolment)]


@pytest.mark.parametrize(
    ("minutes_later", "expected_status"),
    [(9, "upcoming"), (10, "available"), (59, "available"), (60, "missed")],
)
def test_status_without_an_attempt_follows_the_clock(
    teacher_client, student_client, student, clock, minutes_later, expected_status
):
    create_exam(teacher_client, student, opensAt=format_time(minutes=10))

    clock.shift(timedelta(minutes=minutes_later))

    assert list_statuses(student_client, student) == [expected_status]


def test_started_exam_is_in_progress_with_its_attempt(student_client, student, attempt):
    [item] = list_exams(student_client, student)

    assert item["status"] == "in_progress"
    assert (item["attempt"]["id"], item["attempt"]["deadline"]) == (attempt.id, attempt.deadline)


def test_parent_sees_a_completed_exam_with_its_score(
    parent_client, student_client, student, attempt
):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    [item] = list_exams(parent_client, student)

    assert (item["status"], item["attempt"]["score"], item["maxScore"]) == ("completed", 5, 10)


@pytest.mark.usefixtures("attempt")
def test_classmates_attempt_is_not_listed(app, teacher_client, student):
    classmate = create_student(teacher_client, groupId=student.groupId)

    [item] = list_exams(log_in_student(app, classmate), classmate)

    assert (item["status"], item["attempt"]) == ("available", None)


def test_group_change_keeps_only_the_attempted_exams(
    teacher_client, student_client, student, attempt
):
    create_exam(teacher_client, student)

    update_student(teacher_client, student, groupId=create_group(teacher_client).id)

    assert [item["id"] for item in list_exams(student_client, student)] == [attempt.examId]


@pytest.mark.usefixtures("exam")
def test_new_student_has_not_missed_an_earlier_exam(app, teacher_client, student, clock):
    clock.shift(UNTIL_CLOSING)

    classmate = create_student(teacher_client, groupId=student.groupId)

    assert list_statuses(log_in_student(app, classmate), classmate) == []


@pytest.mark.usefixtures("exam")
def test_moved_student_has_not_missed_an_earlier_exam(app, teacher_client, student, clock):
    classmate = create_student(teacher_client)
    clock.shift(UNTIL_CLOSING)

    update_student(teacher_client, classmate, groupId=student.groupId)

    assert list_statuses(log_in_student(app, classmate), classmate) == []


@pytest.mark.usefixtures("exam")
def test_edit_within_the_group_keeps_a_missed_exam(teacher_client, student_client, student, clock):
    clock.shift(UNTIL_CLOSING)

    update_student(teacher_client, student, fullName="Omar Hasan")

    assert list_statuses(student_client, student) == ["missed"]


@pytest.mark.parametrize(("group_name", "expected_statuses"), [("A", ["missed"]), ("B", [])])
def test_import_lists_a_missed_exam_only_in_the_same_group(
    app, teacher_client, clock, group_name, expected_statuses
):
    student = create_student(teacher_client, groupId=create_group(teacher_client, name="A").id)
    create_exam(teacher_client, student)
    create_exam(teacher_client, student, groupId=create_group(teacher_client, name="B").id)
    clock.shift(UNTIL_CLOSING)

    import_roster(teacher_client, build_csv(f"omar hassan,01112345678,{group_name},"))

    assert list_statuses(log_in_student(app, student), student) == expected_statuses


def test_exams_are_paged_from_the_latest_closing(
    teacher_client, student_client, student, monkeypatch
):
    monkeypatch.setattr("hessa.exams.listing.PAGE_SIZE", 2)
    for hours in (2, 3, 1):
        create_exam(teacher_client, student, title=f"{hours}h", closesAt=format_time(hours=hours))
    path = f"/students/{student.id}/exams"

    first_page = student_client.get(path).json
    second_page = student_client.get(f"{path}?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["title"] for item in items] == ["3h", "2h", "1h"]


def test_available_exams_are_startable_or_resumable_and_soonest_closing_first(
    app, teacher_client, student_client, student
):
    create_exam(teacher_client, student, title="Upcoming", opensAt=format_time(minutes=1))
    create_exam(teacher_client, student, title="Startable", closesAt=format_time(hours=2))
    start_attempt(student_client, create_exam(teacher_client, student, title="Resumable"))
    submitted_exam = create_exam(teacher_client, student, title="Submitted")
    submit_attempt(student_client, start_attempt(student_client, submitted_exam), {})

    titles = list_available_titles(app, student_client)

    assert titles == ["Resumable", "Startable"]


@pytest.mark.usefixtures("attempt")
def test_attempt_past_its_deadline_is_not_available(app, student_client, clock):
    clock.shift(UNTIL_DEADLINE)

    assert list_available_titles(app, student_client) == []


def test_group_exams_are_those_that_open_in_the_range(app, teacher_client, student):
    for minutes in (20, 10, 0, -1):
        opens_at = format_time(minutes=minutes)
        create_exam(teacher_client, student, title=f"{minutes} min", opensAt=opens_at)
    now = datetime.now(UTC)

    with app.app_context():
        rows = list_group_exams(UUID(student.groupId), now, now + timedelta(minutes=20))

    assert [row.title for row in rows] == ["0 min", "10 min"]

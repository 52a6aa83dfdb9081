from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tests.exams.factories import (
    CORRECT_CHOICES,
    MULTI_ID,
    SINGLE_ID,
    TEXT_ID,
    UNTIL_DEADLINE,
    UNTIL_GRACE_END,
    create_exam,
    format_time,
    list_attempts,
    list_grade_scores,
    list_grades,
    post_submission,
    save_answers,
    start_attempt,
    submit_attempt,
)
from tests.fakes import record_events
from tests.notifications.factories import list_notifications


@pytest.mark.parametrize(
    ("answers", "expected_score"),
    [
        pytest.param({}, 0, id="no answers"),
        pytest.param({SINGLE_ID: [], MULTI_ID: [], TEXT_ID: []}, 0, id="cleared answers"),
        pytest.param({SINGLE_ID: ["1"]}, 2, id="correct single"),
        pytest.param({SINGLE_ID: ["0"]}, 0, id="wrong single"),
        pytest.param({MULTI_ID: ["2", "0"]}, 3, id="correct multi in any order"),
        pytest.param({MULTI_ID: ["0"]}, 0, id="multi with an option missing"),
        pytest.param({MULTI_ID: ["0", "1", "2"]}, 0, id="multi with an extra option"),
        pytest.param({**CORRECT_CHOICES, TEXT_ID: [" \n"]}, 5, id="blank text"),
    ],
)
def test_submission_is_graded_automatically(student_client, attempt, answers, expected_score):
    result = submit_attempt(student_client, attempt, answers)

    assert (result["state"], result["score"]) == ("graded", expected_score)


def test_graded_submission_appears_in_grades(parent_client, student_client, student, attempt):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert list_grades(parent_client, student) == [
        {
            "id": attempt.id,
            "studentId": student.id,
            "kind": "online_exam",
            "title": "Linear functions",
            "date": "2027-01-11",
            "score": 5,
            "maxScore": 10,
            "percentage": 50,
            "note": None,
        }
    ]


def test_grade_date_is_in_the_teachers_time_zone(teacher_client, student_client, student, clock):
    clock.move_to(datetime(2027, 1, 31, 22, 30, tzinfo=UTC))
    attempt = start_attempt(student_client, create_exam(teacher_client, student))

    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert list_grades(student_client, student)[0]["date"] == "2027-02-01"


def test_submission_replaces_the_saved_answers(student_client, attempt):
    save_answers(student_client, attempt, {SINGLE_ID: ["0"], TEXT_ID: ["Draft"]})

    result = submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert (result["answers"], result["score"]) == (CORRECT_CHOICES, 5)


def test_first_accepted_submission_wins(student_client, attempt):
    first_result = submit_attempt(student_client, attempt, {SINGLE_ID: ["1"]})

    second_result = submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert second_result == first_result


def test_submission_retried_after_a_503_is_graded_once(
    student_client, student, attempt, monkeypatch
):
    with monkeypatch.context() as patch:
        outage = OperationalError("INSERT", None, ConnectionError())
        patch.setattr("hessa.grades.service.store_notifications", Mock(side_effect=outage))
        failed_response = post_submission(student_client, attempt, CORRECT_CHOICES)

    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert failed_response.status_code == 503
    assert list_grade_scores(student_client, student) == [5]
    assert len(list_notifications(student_client)) == 1


@pytest.mark.parametrize("clock_error_hours", [-24, 0, 24])
def test_submission_within_the_grace_period_is_accepted_whatever_its_timestamp(
    student_client, attempt, clock, clock_error_hours
):
    clock.shift(UNTIL_GRACE_END - timedelta(seconds=1))

    result = submit_attempt(
        student_client, attempt, CORRECT_CHOICES, format_time(hours=clock_error_hours)
    )

    assert result["state"] == "graded"
    assert attempt.startedAt <= result["submittedAt"] <= format_time()


def test_submission_made_offline_is_graded_an_hour_later(student_client, student, attempt, clock):
    clock.shift(UNTIL_DEADLINE + timedelta(hours=1))

    result = submit_attempt(student_client, attempt, CORRECT_CHOICES, attempt.deadline)

    assert (result["state"], result["answers"]) == ("graded", CORRECT_CHOICES)
    assert list_grade_scores(student_client, student) == [5]


@pytest.mark.parametrize(("delay_minutes", "expected_flag"), [(11, False), (12, True)])
def test_teacher_sees_when_a_submission_arrived(
    teacher_client, student_client, exam, attempt, clock, delay_minutes, expected_flag
):
    clock.shift(timedelta(minutes=delay_minutes))
    submit_attempt(student_client, attempt, CORRECT_CHOICES, attempt.deadline)

    [item] = list_attempts(teacher_client, exam)

    assert (item["submittedAt"], item["receivedAt"]) == (attempt.deadline, format_time())
    assert item["isLateArrival"] is expected_flag


@pytest.mark.parametrize("seconds_after_start", [-1, UNTIL_GRACE_END.total_seconds()])
def test_late_submission_with_a_timestamp_outside_the_attempt_expires_it(
    student_client, attempt, clock, seconds_after_start
):
    client_timestamp = format_time(seconds=seconds_after_start)
    save_answers(student_client, attempt, {SINGLE_ID: ["1"]})
    clock.shift(UNTIL_GRACE_END)

    result = submit_attempt(student_client, attempt, CORRECT_CHOICES, client_timestamp)

    assert (result["state"], result["score"], result["submittedAt"]) == ("expired", 2, None)


def test_submission_emits_the_grade_and_the_exam_change(student_client, attempt, monkeypatch):
    events = record_events(monkeypatch)

    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert [(name, payload.get("resource")) for name, payload, _ in events] == [
        ("grade.posted", None),
        ("record.changed", "exams"),
    ]

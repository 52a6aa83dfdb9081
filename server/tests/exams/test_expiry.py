from datetime import timedelta

import pytest

from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    MULTI_QUESTION,
    SINGLE_ID,
    SINGLE_QUESTION,
    TEXT_ID,
    UNTIL_GRACE_END,
    create_exam,
    expire_attempts,
    get_attempt,
    list_attempts,
    list_grade_scores,
    list_grades,
    mark_text,
    put_scores,
    save_answers,
    start_attempt,
    submit_attempt,
)
from tests.notifications.factories import list_notifications


@pytest.fixture
def expire_with_answers(app, student_client, attempt, clock):
    def save_and_expire(answers):
        save_answers(student_client, attempt, answers)
        clock.shift(UNTIL_GRACE_END)
        expire_attempts(app)

    return save_and_expire


def test_abandoned_attempt_expires_with_the_score_of_its_saved_answers(
    app, teacher_client, student_client, student, clock
):
    questions = [{**SINGLE_QUESTION, "points": 1}, {**MULTI_QUESTION, "points": 1}]
    exam = create_exam(teacher_client, student, questions=questions)
    attempt = start_attempt(student_client, exam)
    save_answers(student_client, attempt, CORRECT_CHOICES)
    clock.shift(UNTIL_GRACE_END)

    expire_attempts(app)

    result = get_attempt(student_client, attempt)
    assert (result["state"], result["score"]) == ("expired", 2)
    assert list_grade_scores(student_client, student) == [2]


def test_attempt_does_not_expire_during_the_grace_period(app, student_client, attempt, clock):
    clock.shift(UNTIL_GRACE_END - timedelta(seconds=1))

    expire_attempts(app)

    assert get_attempt(student_client, attempt)["state"] == "in_progress"


def test_submitted_attempt_does_not_expire(app, student_client, attempt, clock):
    submit_attempt(student_client, attempt, ALL_ANSWERS)
    clock.shift(UNTIL_GRACE_END)

    expire_attempts(app)

    assert get_attempt(student_client, attempt)["state"] == "submitted"


def test_one_run_expires_every_batch(
    app, teacher_client, student_client, student, clock, monkeypatch
):
    monkeypatch.setattr("hessa.exams.attempts.EXPIRY_BATCH_SIZE", 2)
    for _ in range(5):
        start_attempt(student_client, create_exam(teacher_client, student))
    clock.shift(UNTIL_GRACE_END)

    expire_attempts(app)

    assert list_grade_scores(student_client, student) == [0] * 5


def test_expired_text_answer_awaits_marking(student_client, student, attempt, expire_with_answers):
    expire_with_answers(ALL_ANSWERS)

    result = get_attempt(student_client, attempt)

    assert (result["state"], result["isAwaitingMarking"]) == ("expired", True)
    assert list_grades(student_client, student) == []


def test_late_submission_replaces_the_expired_grade(
    student_client, student, attempt, expire_with_answers
):
    expire_with_answers({SINGLE_ID: ["1"]})

    result = submit_attempt(student_client, attempt, CORRECT_CHOICES, attempt.deadline)

    assert result["state"] == "graded"
    assert list_grade_scores(student_client, student) == [5]


def test_late_submission_keeps_the_score_of_an_unchanged_text(
    teacher_client, student_client, attempt, expire_with_answers
):
    expire_with_answers({TEXT_ID: ALL_ANSWERS[TEXT_ID]})
    mark_text(teacher_client, attempt, 4)

    result = submit_attempt(student_client, attempt, ALL_ANSWERS, attempt.deadline)

    assert (result["state"], result["score"]) == ("graded", 9)


def test_late_submission_with_a_changed_text_withdraws_the_grade(
    teacher_client, student_client, student, attempt, expire_with_answers
):
    expire_with_answers({TEXT_ID: ["I divided"]})
    mark_text(teacher_client, attempt, 1)

    result = submit_attempt(student_client, attempt, ALL_ANSWERS, attempt.deadline)

    assert (result["state"], result["score"]) == ("submitted", None)
    assert list_grades(student_client, student) == []
    assert list_notifications(student_client) == []


def test_score_for_a_replaced_revision_is_refused(
    teacher_client, student_client, exam, attempt, expire_with_answers
):
    expire_with_answers({TEXT_ID: ["I divided"]})
    [item] = list_attempts(teacher_client, exam)
    submit_attempt(student_client, attempt, ALL_ANSWERS, attempt.deadline)

    response = put_scores(teacher_client, attempt, {TEXT_ID: 1}, revision=item["revision"])

    assert response.status_code == 409

from datetime import timedelta

from tests.exams.factories import (
    CORRECT_CHOICES,
    MULTI_ID,
    SINGLE_ID,
    TEXT_ID,
    UNTIL_CLOSING,
    create_exam,
    format_time,
    post_start,
    save_answers,
    start_attempt,
    submit_attempt,
)
from tests.factories import create_group, update_student


def test_start_returns_the_questions_in_order(student_client, exam):
    response = post_start(student_client, exam)

    questions = [(question["order"], question["id"]) for question in response.json["questions"]]
    assert questions == [(1, SINGLE_ID), (2, MULTI_ID), (3, TEXT_ID)]


def test_deadline_is_the_start_plus_the_duration(student_client, exam, clock):
    clock.shift(timedelta(minutes=7))

    attempt = start_attempt(student_client, exam)

    assert (attempt.serverTime, attempt.deadline) == (format_time(), format_time(minutes=10))


def test_deadline_is_capped_at_the_closing_time(teacher_client, student_client, student, clock):
    exam = create_exam(teacher_client, student, durationMin=30)
    clock.shift(timedelta(minutes=55))

    attempt = start_attempt(student_client, exam)

    assert attempt.deadline == format_time(minutes=5)


def test_start_before_opening_is_refused(teacher_client, student_client, student):
    exam = create_exam(teacher_client, student, opensAt=format_time(seconds=1))

    response = post_start(student_client, exam)

    assert (response.status_code, response.json["code"]) == (409, "exam_not_open")


def test_start_at_the_closing_time_is_refused(student_client, exam, clock):
    clock.shift(UNTIL_CLOSING)

    response = post_start(student_client, exam)

    assert (response.status_code, response.json["code"]) == (409, "exam_closed")


def test_second_start_resumes_with_the_saved_answers(student_client, exam, attempt, clock):
    save_answers(student_client, attempt, CORRECT_CHOICES, revision=4)
    clock.shift(timedelta(minutes=4))

    resumed = start_attempt(student_client, exam)

    assert (resumed.id, resumed.deadline) == (attempt.id, attempt.deadline)
    assert (resumed.answers, resumed.revision) == (CORRECT_CHOICES, 4)


def test_start_after_a_submission_returns_the_result(student_client, exam, attempt):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    resumed = start_attempt(student_client, exam)

    assert (resumed.id, resumed.state, resumed.score) == (attempt.id, "graded", 5)


def test_attempt_resumes_after_the_exam_closes(student_client, exam, attempt, clock):
    clock.shift(UNTIL_CLOSING)

    resumed = start_attempt(student_client, exam)

    assert resumed.id == attempt.id


def test_attempt_resumes_after_a_group_change(
    teacher_client, student_client, student, exam, attempt
):
    update_student(teacher_client, student, groupId=create_group(teacher_client).id)

    resumed = start_attempt(student_client, exam)

    assert resumed.id == attempt.id

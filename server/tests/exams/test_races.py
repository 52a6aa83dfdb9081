"""Each test fixes one interleaving: the second action runs while the first is uncommitted."""

from concurrent.futures import ThreadPoolExecutor, wait
from functools import partial
from threading import Event

import pytest
from sqlalchemy import event

from tests.clients import require_success
from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    SINGLE_ID,
    TEXT_ID,
    TEXT_QUESTION,
    UNTIL_GRACE_END,
    UNTIL_KEY_RELEASE,
    build_questions_with_key,
    expire_attempts,
    get_attempt,
    list_grade_scores,
    list_grades,
    post_start,
    put_answers,
    put_exam,
    put_scores,
    save_answers,
    send_marking_emails,
    start_attempt,
    submit_attempt,
    update_exam,
)
from tests.fakes import record_events
from tests.locks import count_blocked_connections
from tests.notifications.factories import announce_exams, list_notifications

TIMEOUT_SECONDS = 20


@pytest.fixture
def run_overlapping(engine):
    """Run first until its commit, then second until it blocks or ends, then let both finish."""
    is_first_paused = Event()
    may_first_commit = Event()

    def pause_first_commit(_connection):
        if not is_first_paused.is_set():
            is_first_paused.set()
            may_first_commit.wait(TIMEOUT_SECONDS)

    def wait_until_blocked_or_done(future):
        while not future.done() and not count_blocked_connections(engine):
            wait([future], timeout=0.01)

    def run_actions(first, second):
        event.listen(engine, "commit", pause_first_commit)
        with ThreadPoolExecutor() as executor:
            first_future = executor.submit(first)
            assert is_first_paused.wait(TIMEOUT_SECONDS)
            second_future = executor.submit(second)
            wait_until_blocked_or_done(second_future)
            may_first_commit.set()
        event.remove(engine, "commit", pause_first_commit)
        return first_future.result(), second_future.result()

    return run_actions


either_order = pytest.mark.parametrize("order", [list, reversed], ids=["forward", "reversed"])


def test_concurrent_starts_share_one_attempt(student_client, exam, run_overlapping):
    start = partial(start_attempt, student_client, exam)

    first_attempt, second_attempt = run_overlapping(start, start)

    assert second_attempt == first_attempt


def test_concurrent_submissions_give_one_grade_and_the_same_response(
    student_client, student, attempt, run_overlapping
):
    first_result, second_result = run_overlapping(
        lambda: submit_attempt(student_client, attempt, CORRECT_CHOICES),
        lambda: submit_attempt(student_client, attempt, {}),
    )

    assert second_result == first_result
    assert list_grade_scores(student_client, student) == [5]
    assert len(list_notifications(student_client)) == 1


@either_order
def test_concurrent_saves_keep_the_higher_revision(student_client, attempt, run_overlapping, order):
    actions = [
        lambda: save_answers(student_client, attempt, CORRECT_CHOICES, revision=8),
        lambda: save_answers(student_client, attempt, {}, revision=7),
    ]

    run_overlapping(*order(actions))

    assert get_attempt(student_client, attempt)["answers"] == CORRECT_CHOICES


@either_order
def test_submission_wins_over_a_concurrent_save(student_client, attempt, run_overlapping, order):
    actions = [
        lambda: submit_attempt(student_client, attempt, CORRECT_CHOICES),
        lambda: put_answers(student_client, attempt, {}, revision=9),
    ]

    run_overlapping(*order(actions))

    assert get_attempt(student_client, attempt)["answers"] == CORRECT_CHOICES


@either_order
def test_submission_wins_over_a_concurrent_expiry(
    app, student_client, student, attempt, clock, run_overlapping, order
):
    clock.shift(UNTIL_GRACE_END)
    actions = [
        lambda: submit_attempt(student_client, attempt, CORRECT_CHOICES, attempt.deadline),
        lambda: expire_attempts(app),
    ]

    run_overlapping(*order(actions))

    assert get_attempt(student_client, attempt)["state"] == "graded"
    assert list_grade_scores(student_client, student) == [5]


@either_order
def test_submission_during_a_key_correction_gets_the_new_key(
    teacher_client, student_client, student, exam, attempt, run_overlapping, order
):
    actions = [
        lambda: submit_attempt(student_client, attempt, {SINGLE_ID: ["0"]}),
        lambda: update_exam(teacher_client, exam, questions=build_questions_with_key(0)),
    ]

    run_overlapping(*order(actions))

    assert list_grade_scores(student_client, student) == [2]


@either_order
def test_expiry_during_a_key_correction_gets_the_new_key(
    app, teacher_client, student_client, student, exam, attempt, clock, run_overlapping, order
):
    save_answers(student_client, attempt, {SINGLE_ID: ["0"]})
    clock.shift(UNTIL_GRACE_END)
    actions = [
        lambda: expire_attempts(app),
        lambda: update_exam(teacher_client, exam, questions=build_questions_with_key(0)),
    ]

    run_overlapping(*order(actions))
    # A run skips the attempts that an edit has locked.
    expire_attempts(app)

    assert list_grade_scores(student_client, student) == [2]


@either_order
def test_score_for_an_old_text_never_applies_to_a_concurrent_submission(
    app, teacher_client, student_client, student, attempt, clock, run_overlapping, order
):
    save_answers(student_client, attempt, {TEXT_ID: ["I divided"]}, revision=1)
    clock.shift(UNTIL_GRACE_END)
    expire_attempts(app)
    actions = [
        lambda: submit_attempt(student_client, attempt, ALL_ANSWERS, attempt.deadline),
        lambda: put_scores(teacher_client, attempt, {TEXT_ID: 1}, revision=1),
    ]

    run_overlapping(*order(actions))

    assert get_attempt(student_client, attempt)["state"] == "submitted"
    assert list_grades(student_client, student) == []


def test_question_edit_during_the_first_start_is_refused(
    teacher_client, student_client, exam, run_overlapping
):
    _, response = run_overlapping(
        lambda: start_attempt(student_client, exam),
        lambda: put_exam(teacher_client, exam, questions=[TEXT_QUESTION]),
    )

    assert response.status_code == 409


def test_start_during_a_question_edit_gets_the_new_questions(
    teacher_client, student_client, exam, run_overlapping
):
    _, attempt = run_overlapping(
        lambda: update_exam(teacher_client, exam, questions=[TEXT_QUESTION]),
        lambda: start_attempt(student_client, exam),
    )

    assert [question["id"] for question in attempt.questions] == [TEXT_ID]


@pytest.mark.parametrize(
    ("order", "expected_statuses"), [(list, [200, 409]), (reversed, [204, 404])]
)
def test_only_the_first_of_a_start_and_a_deletion_succeeds(
    teacher_client, student_client, exam, run_overlapping, order, expected_statuses
):
    actions = [
        lambda: post_start(student_client, exam),
        lambda: teacher_client.delete(f"/teacher/exams/{exam.id}"),
    ]

    responses = run_overlapping(*order(actions))

    assert [response.status_code for response in responses] == expected_statuses


@pytest.mark.usefixtures("exam")
def test_concurrent_announcement_runs_emit_one_event(app, run_overlapping, monkeypatch):
    events = record_events(monkeypatch)
    announce = partial(announce_exams, app)

    run_overlapping(announce, announce)

    assert [name for name, _, _ in events] == ["exam.new"]


def test_concurrent_email_runs_send_one_message(
    app, teacher_client, student_client, attempt, clock, run_overlapping, sent_emails
):
    require_success(teacher_client.patch("/teacher/profile", json={"email": "samir@example.com"}))
    submit_attempt(student_client, attempt, ALL_ANSWERS)
    clock.shift(UNTIL_KEY_RELEASE)
    send_emails = partial(send_marking_emails, app)

    run_overlapping(send_emails, send_emails)

    assert len(sent_emails) == 1

from datetime import timedelta

import pytest

from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    MULTI_ID,
    SINGLE_ID,
    TEXT_ID,
    UNTIL_KEY_RELEASE,
    expire_attempts,
    format_time,
    get_attempt,
    mark_text,
    save_answers,
    submit_attempt,
)

pytestmark = pytest.mark.usefixtures("enable_answer_keys")


def list_review_values(result, field_name):
    return [item[field_name] for item in result["review"]]


def test_submission_shows_correctness_at_once(student_client, attempt):
    answers = {**ALL_ANSWERS, MULTI_ID: ["1"]}

    result = submit_attempt(student_client, attempt, answers)

    assert list_review_values(result, "outcome") == ["correct", "incorrect", "awaiting_marking"]
    assert list_review_values(result, "score") == [2, 0, None]


def test_blank_answers_are_reviewed_as_unanswered(student_client, attempt):
    result = submit_attempt(student_client, attempt, {MULTI_ID: [], TEXT_ID: [" "]})

    assert list_review_values(result, "outcome") == ["unanswered"] * 3


@pytest.mark.parametrize(
    ("score", "expected_outcome"), [(0, "incorrect"), (2.5, "partial"), (5, "correct")]
)
def test_marked_text_is_reviewed_by_its_score(
    teacher_client, student_client, attempt, score, expected_outcome
):
    submit_attempt(student_client, attempt, ALL_ANSWERS)
    mark_text(teacher_client, attempt, score)

    result = get_attempt(student_client, attempt)

    assert list_review_values(result, "outcome")[2] == expected_outcome


def test_result_says_when_the_keys_are_released(student_client, attempt):
    result = submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert result["keysReleaseAt"] == format_time(minutes=62)


def test_correct_options_are_released_after_closing_plus_grace(student_client, attempt, clock):
    submit_attempt(student_client, attempt, {})
    clock.shift(UNTIL_KEY_RELEASE)

    result = get_attempt(student_client, attempt)

    assert list_review_values(result, "correctOptions") == [[1], [0, 2], None]
    assert result["keysReleaseAt"] is None


def test_expired_attempt_has_no_review_before_the_release(app, student_client, attempt, clock):
    clock.shift(UNTIL_KEY_RELEASE - timedelta(seconds=1))
    expire_attempts(app)

    result = get_attempt(student_client, attempt)

    assert (result["state"], result["review"]) == ("expired", None)


def test_expired_attempt_has_a_review_after_the_release(app, student_client, attempt, clock):
    save_answers(student_client, attempt, {SINGLE_ID: ["1"]})
    clock.shift(UNTIL_KEY_RELEASE)
    expire_attempts(app)

    result = get_attempt(student_client, attempt)

    assert list_review_values(result, "outcome") == ["correct", "unanswered", "unanswered"]


def test_attempt_in_progress_has_no_review_after_the_release(student_client, attempt, clock):
    clock.shift(UNTIL_KEY_RELEASE)

    result = get_attempt(student_client, attempt)

    assert result["review"] is None

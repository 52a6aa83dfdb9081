from datetime import timedelta

import pytest

from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    MULTI_ID,
    SINGLE_ID,
    TEXT_ID,
    UNTIL_GRACE_END,
    format_time,
    get_attempt,
    post_submission,
    put_answers,
    save_answers,
    submit_attempt,
)


def test_save_replaces_the_earlier_answers(student_client, attempt):
    save_answers(student_client, attempt, ALL_ANSWERS, revision=1)

    save_answers(student_client, attempt, {SINGLE_ID: ["0"]}, revision=2)

    assert get_attempt(student_client, attempt)["answers"] == {SINGLE_ID: ["0"]}


def test_older_revision_does_not_replace_a_newer_one(student_client, attempt):
    save_answers(student_client, attempt, {SINGLE_ID: ["1"]}, revision=8)

    response = put_answers(student_client, attempt, {SINGLE_ID: ["0"]}, revision=7)

    assert response.json["revision"] == 8
    assert get_attempt(student_client, attempt)["answers"] == {SINGLE_ID: ["1"]}


def test_save_is_accepted_during_the_grace_period(student_client, attempt, clock):
    clock.shift(UNTIL_GRACE_END - timedelta(seconds=1))

    response = put_answers(student_client, attempt, CORRECT_CHOICES)

    assert response.json == {"revision": 1, "serverTime": format_time()}


def test_save_is_refused_after_the_grace_period(student_client, attempt, clock):
    clock.shift(UNTIL_GRACE_END)

    response = put_answers(student_client, attempt, CORRECT_CHOICES)

    assert (response.status_code, response.json["code"]) == (409, "attempt_closed")


def test_save_does_not_change_a_submission(student_client, attempt):
    submit_attempt(student_client, attempt, {SINGLE_ID: ["0"]})

    response = put_answers(student_client, attempt, CORRECT_CHOICES, revision=9)

    assert response.json["code"] == "attempt_closed"
    assert get_attempt(student_client, attempt)["answers"] == {SINGLE_ID: ["0"]}


@pytest.mark.parametrize("send_answers", [put_answers, post_submission])
@pytest.mark.parametrize(
    ("question_id", "values"),
    [
        pytest.param("00000000-0000-4000-8000-000000000009", ["0"], id="unknown question"),
        pytest.param(SINGLE_ID, ["3"], id="index past the last option"),
        pytest.param(SINGLE_ID, ["-1"], id="negative index"),
        pytest.param(MULTI_ID, ["0", "Twelve"], id="option text"),
        pytest.param(SINGLE_ID, ["0", "1"], id="two options for a single question"),
        pytest.param(TEXT_ID, ["first", "second"], id="two texts"),
    ],
)
def test_invalid_answer_is_refused_and_changes_nothing(
    student_client, attempt, send_answers, question_id, values
):
    response = send_answers(student_client, attempt, {**CORRECT_CHOICES, question_id: values})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [f"answers.{question_id}"]
    assert get_attempt(student_client, attempt) == vars(attempt)


def test_text_of_the_maximum_length_is_saved_as_typed(student_client, attempt):
    answers = {TEXT_ID: [" س'\"%😀\n\\" * 250]}

    save_answers(student_client, attempt, answers)

    assert get_attempt(student_client, attempt)["answers"] == answers


def test_text_over_the_limit_is_refused_with_the_limit(student_client, attempt):
    response = put_answers(student_client, attempt, {TEXT_ID: ["x" * 2_001]})

    assert response.status_code == 422
    assert "2000" in response.json["message"]


def test_pasted_null_character_does_not_block_a_submission(student_client, attempt):
    result = submit_attempt(student_client, attempt, {TEXT_ID: ["x\x00 = 3"]})

    assert result["answers"] == {TEXT_ID: ["x = 3"]}

from uuid import UUID, uuid4

import pytest

from tests.clients import log_in_student
from tests.exams.factories import (
    ALL_ANSWERS,
    CORRECT_CHOICES,
    SINGLE_ID,
    TEXT_ID,
    TEXT_QUESTION,
    create_exam,
    list_grade_scores,
    list_grades,
    mark_text,
    put_scores,
    save_answers,
    start_attempt,
    submit_attempt,
)
from tests.factories import create_student


def test_text_answer_awaits_marking_without_a_grade(student_client, student, attempt):
    result = submit_attempt(student_client, attempt, ALL_ANSWERS)

    assert (result["state"], result["isAwaitingMarking"]) == ("submitted", True)
    assert list_grades(student_client, student) == []


def test_marking_adds_the_text_score_to_the_choices(
    teacher_client, student_client, student, attempt
):
    submit_attempt(student_client, attempt, ALL_ANSWERS)

    item = mark_text(teacher_client, attempt, 3.5)

    assert (item["state"], item["textScores"]) == ("graded", {TEXT_ID: 3.5})
    assert list_grade_scores(student_client, student) == [8.5]


def test_second_marking_corrects_the_one_grade(teacher_client, student_client, student, attempt):
    submit_attempt(student_client, attempt, ALL_ANSWERS)
    mark_text(teacher_client, attempt, 3)

    mark_text(teacher_client, attempt, 0)

    assert list_grade_scores(student_client, student) == [5]


def test_attempt_is_graded_when_its_last_text_is_marked(teacher_client, student_client, student):
    other_id = str(uuid4())
    questions = [TEXT_QUESTION, {**TEXT_QUESTION, "id": other_id}]
    exam = create_exam(teacher_client, student, questions=questions)
    attempt = start_attempt(student_client, exam)
    submit_attempt(student_client, attempt, {TEXT_ID: ["First"], other_id: ["Second"]})

    after_first = put_scores(teacher_client, attempt, {TEXT_ID: 0.1}).json
    after_second = put_scores(teacher_client, attempt, {other_id: 0.2}).json

    assert (after_first["score"], after_second["score"]) == (None, 0.3)


def test_marking_an_attempt_in_progress_is_refused(teacher_client, student_client, attempt):
    save_answers(student_client, attempt, ALL_ANSWERS)

    response = put_scores(teacher_client, attempt, {TEXT_ID: 3})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("question_id", "score", "answers"),
    [
        pytest.param(TEXT_ID, 5.01, ALL_ANSWERS, id="above the points"),
        pytest.param(TEXT_ID, -1, ALL_ANSWERS, id="negative"),
        pytest.param(TEXT_ID, 1, CORRECT_CHOICES, id="blank answer"),
        pytest.param(SINGLE_ID, 1, ALL_ANSWERS, id="choice question"),
        pytest.param(str(UUID(int=9)), 1, ALL_ANSWERS, id="unknown question"),
    ],
)
def test_invalid_score_is_refused_with_its_field(
    teacher_client, student_client, attempt, question_id, score, answers
):
    submit_attempt(student_client, attempt, answers)

    response = put_scores(teacher_client, attempt, {question_id: score})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [f"scores.{question_id}"]


def test_attempts_are_paged(app, teacher_client, student, exam):
    classmates = [create_student(teacher_client, groupId=student.groupId) for _ in range(3)]
    attempt_ids = [start_attempt(log_in_student(app, each), exam).id for each in classmates]
    path = f"/teacher/exams/{exam.id}/attempts?limit=2"

    first_page = teacher_client.get(path).json
    second_page = teacher_client.get(f"{path}&cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == sorted(attempt_ids)

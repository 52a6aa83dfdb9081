import pytest

from tests.clients import require_success
from tests.exams.factories import (
    CORRECT_CHOICES,
    MULTI_QUESTION,
    QUESTIONS,
    SINGLE_ID,
    SINGLE_QUESTION,
    TEXT_ID,
    TEXT_QUESTION,
    build_questions_with_key,
    create_exam,
    format_time,
    get_attempt,
    list_exams,
    list_grade_scores,
    list_grades,
    list_items,
    mark_text,
    put_exam,
    start_attempt,
    submit_attempt,
    update_exam,
)
from tests.factories import create_group, create_student
from tests.fakes import record_events


def test_max_score_is_the_sum_of_the_points(teacher_client, student):
    questions = [{**SINGLE_QUESTION, "points": 0.1}, {**TEXT_QUESTION, "points": 0.2}]

    exam = create_exam(teacher_client, student, questions=questions)

    assert (exam.maxScore, exam.questionCount) == (0.3, 2)


def test_teacher_reads_the_exam_with_its_key(teacher_client, exam):
    response = teacher_client.get(f"/teacher/exams/{exam.id}")

    assert [each["correctOptions"] for each in response.json["questions"]] == [[1], [0, 2], []]


def test_teacher_lists_the_exams_of_one_group(teacher_client, student, exam):
    create_exam(teacher_client, create_student(teacher_client))

    items = list_items(teacher_client, f"/teacher/exams?groupId={student.groupId}")

    assert [item["id"] for item in items] == [exam.id]


def test_retry_without_question_ids_keeps_the_same_ids(teacher_client, student):
    questions = [{"type": "text", "prompt": "Explain", "points": 1}] * 2
    exam = create_exam(teacher_client, student, questions=questions)

    retried_exam = update_exam(teacher_client, exam, questions=questions)

    assert retried_exam == exam


def test_equivalent_write_emits_no_event(teacher_client, exam, monkeypatch):
    events = record_events(monkeypatch)
    multi_question = {**MULTI_QUESTION, "correctOptions": [2, 0], "points": "3.0"}

    update_exam(
        teacher_client,
        exam,
        opensAt="2027-01-11T12:00:00+02:00",
        questions=[SINGLE_QUESTION, multi_question, TEXT_QUESTION],
    )

    assert events == []


@pytest.mark.parametrize(
    ("question", "expected_field"),
    [
        ({**SINGLE_QUESTION, "correctOptions": [0, 1]}, "correctOptions"),
        ({**SINGLE_QUESTION, "correctOptions": [3]}, "correctOptions"),
        ({**MULTI_QUESTION, "correctOptions": []}, "correctOptions"),
        ({**TEXT_QUESTION, "type": "single", "options": ["Yes", "No"]}, "correctOptions"),
        ({**TEXT_QUESTION, "correctOptions": [0]}, "correctOptions"),
        ({**SINGLE_QUESTION, "options": ["Only"]}, "options"),
        ({**TEXT_QUESTION, "options": ["Yes", "No"]}, "options"),
        ({**TEXT_QUESTION, "points": 0}, "points"),
        ({**TEXT_QUESTION, "prompt": " "}, "prompt"),
    ],
)
def test_invalid_question_is_refused_with_its_field(teacher_client, exam, question, expected_field):
    response = put_exam(teacher_client, exam, questions=[question])

    assert list(response.json["details"]["fields"]) == [f"questions.0.{expected_field}"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"closesAt": "2027-01-11T10:00:00Z"}, "closesAt"),
        ({"opensAt": "2027-01-11T10:00:00"}, "opensAt"),
        ({"durationMin": 0}, "durationMin"),
        ({"questions": []}, "questions"),
        ({"questions": [{**TEXT_QUESTION, "id": None}] * 201}, "questions"),
        ({"questions": [TEXT_QUESTION, TEXT_QUESTION]}, "questions.1.id"),
    ],
)
def test_invalid_exam_is_refused_with_its_field(teacher_client, exam, changes, expected_field):
    response = put_exam(teacher_client, exam, **changes)

    assert (response.status_code, list(response.json["details"]["fields"])) == (
        422,
        [expected_field],
    )


def test_questions_can_change_before_the_first_start(teacher_client, student_client, exam):
    update_exam(teacher_client, exam, questions=[TEXT_QUESTION])

    attempt = start_attempt(student_client, exam)

    assert [question["id"] for question in attempt.questions] == [TEXT_ID]


@pytest.mark.usefixtures("attempt")
@pytest.mark.parametrize(
    "questions",
    [
        pytest.param(QUESTIONS[:2], id="removed"),
        pytest.param(QUESTIONS[::-1], id="reordered"),
        pytest.param([{**SINGLE_QUESTION, "points": 9}, *QUESTIONS[1:]], id="new points"),
        pytest.param([{**SINGLE_QUESTION, "options": ["A", "B"]}, *QUESTIONS[1:]], id="options"),
    ],
)
def test_first_start_freezes_the_questions(teacher_client, exam, questions):
    response = put_exam(teacher_client, exam, questions=questions)

    assert (response.status_code, list(response.json["details"]["fields"])) == (409, ["questions"])


@pytest.mark.usefixtures("attempt")
def test_first_start_freezes_the_group(teacher_client, exam):
    response = put_exam(teacher_client, exam, groupId=create_group(teacher_client).id)

    assert (response.status_code, list(response.json["details"]["fields"])) == (409, ["groupId"])


def test_corrected_key_regrades_a_submission(
    teacher_client, student_client, student, exam, attempt
):
    submit_attempt(student_client, attempt, {SINGLE_ID: ["0"], TEXT_ID: ["I guessed"]})
    mark_text(teacher_client, attempt, 1)

    update_exam(teacher_client, exam, questions=build_questions_with_key(0))

    assert get_attempt(student_client, attempt)["score"] == 3
    assert list_grade_scores(student_client, student) == [3]


def test_corrected_key_leaves_an_attempt_in_progress(teacher_client, student_client, exam, attempt):
    update_exam(teacher_client, exam, questions=build_questions_with_key(0))

    assert get_attempt(student_client, attempt) == vars(attempt)


def test_new_title_renames_the_grade(teacher_client, student_client, student, exam, attempt):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    update_exam(teacher_client, exam, title="Slopes")

    assert list_grades(student_client, student)[0]["title"] == "Slopes"


def test_rescheduling_keeps_a_running_deadline(teacher_client, student_client, exam, attempt):
    update_exam(teacher_client, exam, durationMin=5, closesAt=format_time(days=1))

    assert get_attempt(student_client, attempt)["deadline"] == attempt.deadline


@pytest.mark.usefixtures("attempt")
def test_closing_before_a_running_deadline_is_refused(teacher_client, exam):
    response = put_exam(teacher_client, exam, closesAt=format_time(minutes=9))

    assert (response.status_code, list(response.json["details"]["fields"])) == (409, ["closesAt"])


def test_exam_can_close_early_once_its_attempts_end(teacher_client, student_client, exam, attempt):
    submit_attempt(student_client, attempt, CORRECT_CHOICES)

    response = put_exam(teacher_client, exam, closesAt=format_time(minutes=1))

    assert response.status_code == 200


def test_deleted_exam_leaves_the_students_list(teacher_client, student_client, student, exam):
    require_success(teacher_client.delete(f"/teacher/exams/{exam.id}"))

    assert list_exams(student_client, student) == []


@pytest.mark.usefixtures("attempt")
def test_exam_with_an_attempt_cannot_be_deleted(teacher_client, exam):
    response = teacher_client.delete(f"/teacher/exams/{exam.id}")

    assert response.status_code == 409

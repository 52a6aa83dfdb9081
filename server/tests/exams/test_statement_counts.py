"""The counts include authentication and the statements that run after the commit."""

import pytest

from tests.exams.factories import (
    SINGLE_QUESTION,
    create_exam,
    list_exams,
    save_answers,
    start_attempt,
    submit_attempt,
)


@pytest.fixture(params=[1, 200], ids="{} questions".format)
def exam(request, teacher_client, student):
    questions = [{**SINGLE_QUESTION, "id": None}] * request.param
    return create_exam(teacher_client, student, questions=questions)


@pytest.fixture
def answers(exam):
    return {question["id"]: ["1"] for question in exam.questions}


def test_start_takes_at_most_6_statements(student_client, exam, record_statements):
    with record_statements() as statements:
        start_attempt(student_client, exam)

    assert len(statements) <= 6


@pytest.mark.usefixtures("attempt")
def test_resume_takes_at_most_6_statements(student_client, exam, record_statements):
    with record_statements() as statements:
        start_attempt(student_client, exam)

    assert len(statements) <= 6


def test_save_takes_at_most_4_statements(student_client, attempt, answers, record_statements):
    with record_statements() as statements:
        save_answers(student_client, attempt, answers)

    assert len(statements) <= 4


def test_submit_takes_at_most_12_statements(student_client, attempt, answers, record_statements):
    with record_statements() as statements:
        submit_attempt(student_client, attempt, answers)

    assert len(statements) <= 12


@pytest.mark.usefixtures("attempt")
def test_exam_list_takes_2_statements(teacher_client, student_client, student, record_statements):
    start_attempt(student_client, create_exam(teacher_client, student))

    with record_statements() as statements:
        list_exams(student_client, student)

    assert len(statements) == 2

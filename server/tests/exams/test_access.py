from uuid import uuid4

from tests.clients import create_teacher_client, log_in_student, require_success
from tests.exams.factories import (
    CORRECT_CHOICES,
    TEXT_ID,
    build_exam,
    create_exam,
    get_attempt,
    post_start,
    post_submission,
    put_answers,
    put_exam,
    put_scores,
    submit_attempt,
)
from tests.factories import create_group, create_student


def send_attempt_writes(client, attempt):
    return [
        put_answers(client, attempt, CORRECT_CHOICES),
        post_submission(client, attempt, CORRECT_CHOICES),
    ]


def test_parent_cannot_start_save_or_submit(parent_client, exam, attempt):
    responses = [post_start(parent_client, exam), *send_attempt_writes(parent_client, attempt)]

    assert [response.json["code"] for response in responses] == ["forbidden"] * 3


def test_parent_reads_the_same_result_as_the_student(parent_client, student_client, attempt):
    result = submit_attempt(student_client, attempt, CORRECT_CHOICES)

    assert get_attempt(parent_client, attempt) == result


def test_exam_of_another_group_is_not_found(teacher_client, student_client):
    other_exam = create_exam(teacher_client, create_student(teacher_client))

    response = post_start(student_client, other_exam)

    assert response.status_code == 404


def test_attempt_of_a_classmate_is_not_found(app, teacher_client, student, attempt):
    client = log_in_student(app, create_student(teacher_client, groupId=student.groupId))

    responses = [client.get(f"/attempts/{attempt.id}"), *send_attempt_writes(client, attempt)]

    assert [response.status_code for response in responses] == [404] * 3
    assert not any(student.id in response.text for response in responses)


def test_deactivated_student_is_inactive_on_every_attempt_route(
    teacher_client, student_client, student, exam, attempt
):
    require_success(teacher_client.delete(f"/teacher/students/{student.id}"))

    responses = [
        post_start(student_client, exam),
        student_client.get(f"/attempts/{attempt.id}"),
        *send_attempt_writes(student_client, attempt),
    ]

    assert [response.json["code"] for response in responses] == ["inactive"] * 4


def test_another_teacher_finds_neither_the_exam_nor_its_attempts(app, exam, attempt):
    other_client = create_teacher_client(app)

    responses = [
        other_client.get(f"/teacher/exams/{exam.id}"),
        put_exam(other_client, exam, groupId=create_group(other_client).id),
        other_client.delete(f"/teacher/exams/{exam.id}"),
        other_client.get(f"/teacher/exams/{exam.id}/attempts"),
        put_scores(other_client, attempt, {TEXT_ID: 0}),
    ]

    assert [response.status_code for response in responses] == [404] * 5


def test_exam_cannot_be_created_for_another_teachers_group(app, student):
    other_client = create_teacher_client(app)

    response = other_client.put(f"/teacher/exams/{uuid4()}", json=build_exam(student))

    assert response.status_code == 404

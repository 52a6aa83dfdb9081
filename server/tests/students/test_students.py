import re
from uuid import uuid4

import pytest

from tests.clients import create_teacher_client, log_in_parent
from tests.factories import (
    PARENT_PHONE,
    create_grade,
    create_group,
    create_student,
    update_student,
)


def put_new_student(teacher_client, **overrides):
    body = {
        "fullName": "Laila Hassan",
        "parentPhone": PARENT_PHONE,
        "groupId": create_group(teacher_client).id,
    }
    return teacher_client.put(f"/teacher/students/{uuid4()}", json=body | overrides)


def test_generated_code_has_8_characters_without_look_alikes(student):
    assert re.fullmatch("[^0O1IL]{8}", student.code)


def test_attendance_code_has_12_characters(student):
    assert len(student.attendanceCode) == 12


def test_update_without_a_code_keeps_the_code(teacher_client, student):
    updated_student = update_student(teacher_client, student, fullName="Omar H. Ali")

    assert updated_student.code == student.code


def test_update_without_is_active_keeps_a_student_deactivated(teacher_client, student):
    teacher_client.delete(f"/teacher/students/{student.id}")

    updated_student = update_student(teacher_client, student, fullName="Omar H. Ali")

    assert updated_student.isActive is False


def test_code_is_unique_across_teachers_and_letter_case(app, student):
    response = put_new_student(create_teacher_client(app), code=student.code.lower())

    assert (response.status_code, list(response.json["details"]["fields"])) == (409, ["code"])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("code", "AB12"),
        ("code", "كودكود"),
        ("parentPhone", "0111234567"),
        ("parentPhone", "2.01E+11"),
        ("fullName", "  "),
    ],
)
def test_invalid_student_field_is_named(teacher_client, field_name, value):
    response = put_new_student(teacher_client, **{field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]


def test_moving_to_another_group_keeps_records(teacher_client, parent_client, student):
    grade = create_grade(teacher_client, student)

    update_student(teacher_client, student, groupId=create_group(teacher_client).id)

    assert parent_client.get(f"/students/{student.id}/grades").json["items"][0]["id"] == grade.id


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_child_count"),
    [
        ("Omar Hassan", "omar  HASSAN", 1),
        ("أحمد عبد الله", "احمد عبدالله", 1),
        ("ليلى", "ليلي", 1),
        ("Omar Hassan", "Laila Hassan", 2),
    ],
)
def test_enrolments_with_one_name_are_one_child(
    app, teacher_client, first_name, second_name, expected_child_count
):
    students = [create_student(teacher_client, fullName=name) for name in (first_name, second_name)]

    linked_students = log_in_parent(app, *students).get("/students").json["items"]

    assert len({student["childId"] for student in linked_students}) == expected_child_count

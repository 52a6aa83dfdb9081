import pytest

from tests.clients import create_teacher_client, log_in_parent
from tests.factories import create_group, create_student, update_student

OTHER_PHONE = "+201223456789"

REVOCATIONS = {
    "deactivation": lambda client, student: client.delete(f"/teacher/students/{student.id}"),
    "new code": lambda client, student: client.post(f"/teacher/students/{student.id}/rotate-code"),
    "new phone": lambda client, student: update_student(client, student, parentPhone=OTHER_PHONE),
}


def list_linked_ids(client):
    return [student["id"] for student in client.get("/students").json["items"]]


@pytest.mark.parametrize("cause", REVOCATIONS)
def test_lost_access_answers_403_with_the_student_id(teacher_client, parent_client, student, cause):
    REVOCATIONS[cause](teacher_client, student)

    response = parent_client.get(f"/students/{student.id}/summary")

    assert (response.status_code, response.json["code"]) == (403, "inactive")
    assert response.json["details"]["studentId"] == student.id


@pytest.mark.parametrize("cause", REVOCATIONS)
def test_student_list_reports_lost_access(teacher_client, parent_client, student, cause):
    REVOCATIONS[cause](teacher_client, student)

    response = parent_client.get("/students")

    assert response.json == {"items": [], "inactiveIds": [student.id]}


def test_new_parent_phone_keeps_the_students_own_session(teacher_client, student_client, student):
    update_student(teacher_client, student, parentPhone=OTHER_PHONE)

    assert list_linked_ids(student_client) == [student.id]


def test_new_group_keeps_access(teacher_client, parent_client, student):
    update_student(teacher_client, student, groupId=create_group(teacher_client).id)

    assert list_linked_ids(parent_client) == [student.id]


def test_sibling_is_not_found_until_added(teacher_client, parent_client):
    sibling = create_student(teacher_client, fullName="Laila Hassan")

    response = parent_client.get(f"/students/{sibling.id}/summary")

    assert response.status_code == 404


def test_added_child_is_listed_after_the_first(app, parent_client, student, clock):
    sibling = create_student(create_teacher_client(app), fullName="Laila Hassan")
    clock.shift(1)

    parent_client.post("/auth/children", json={"code": sibling.code.lower()})

    assert list_linked_ids(parent_client) == [student.id, sibling.id]


def test_child_with_another_phone_cannot_be_added(teacher_client, parent_client):
    stranger = create_student(teacher_client, parentPhone=OTHER_PHONE)

    response = parent_client.post("/auth/children", json={"code": stranger.code})

    assert response.json["code"] == "not_recognised"


def test_adding_the_new_code_restores_access(teacher_client, parent_client, student):
    new_code = teacher_client.post(f"/teacher/students/{student.id}/rotate-code").json["code"]

    parent_client.post("/auth/children", json={"code": new_code})

    assert list_linked_ids(parent_client) == [student.id]


def test_student_session_cannot_add_a_child(teacher_client, student_client):
    sibling = create_student(teacher_client)

    response = student_client.post("/auth/children", json={"code": sibling.code})

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_removing_a_child_affects_only_that_session(app, parent_client, student):
    other_device_client = log_in_parent(app, student)

    parent_client.delete(f"/auth/children/{student.id}")

    assert list_linked_ids(parent_client) == []
    assert list_linked_ids(other_device_client) == [student.id]


def test_student_session_receives_the_attendance_code(student_client, student):
    response = student_client.get("/students")

    assert response.json["items"][0]["attendanceCode"] == student.attendanceCode


def test_parent_session_does_not_receive_the_attendance_code(parent_client, student):
    response = parent_client.get("/students")

    assert student.attendanceCode not in response.text


def test_student_list_holds_no_login_code(student_client, student):
    response = student_client.get("/students")

    assert student.code not in response.text

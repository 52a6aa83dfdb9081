from datetime import timedelta

import pytest

from tests.clients import log_in_parent
from tests.factories import create_grade, create_student, record_attendance, update_student
from tests.notifications.factories import (
    build_device,
    list_notifications,
    register_device,
    send_pushes,
)


def test_each_device_gets_its_own_language(
    app, teacher_client, student, parent_client, student_client, push_sender
):
    parent_token = register_device(parent_client, language="ar")
    student_token = register_device(student_client, language="en")
    record_attendance(teacher_client, student, status="absent")

    send_pushes(app)

    assert {message.device_token: message.title for message in push_sender.messages} == {
        parent_token: "تم تسجيل غياب \u2068Omar\u2069",
        student_token: "Omar was absent",
    }


def test_disabled_type_reaches_only_the_inbox(
    app, teacher_client, student, parent_client, push_sender
):
    token = register_device(parent_client)
    register_device(parent_client, token=token, enabledTypes=["grade"])
    record_attendance(teacher_client, student)
    create_grade(teacher_client, student)

    send_pushes(app)

    assert [message.target.type for message in push_sender.messages] == ["grade"]
    assert len(list_notifications(parent_client)) == 2


def test_new_token_replaces_the_old_one(app, teacher_client, student, parent_client, push_sender):
    register_device(parent_client)
    new_token = register_device(parent_client)
    create_grade(teacher_client, student)

    send_pushes(app)

    assert [message.device_token for message in push_sender.messages] == [new_token]


def test_late_delete_of_the_previous_session_keeps_the_pushes_of_the_new_one(
    app, teacher_client, student, parent_client, push_sender
):
    token = register_device(parent_client)
    other_student = create_student(teacher_client, parentPhone="+201223456789")
    register_device(log_in_parent(app, other_student), token=token)

    parent_client.delete("/devices")
    create_grade(teacher_client, student)
    create_grade(teacher_client, other_student)
    send_pushes(app)

    [message] = push_sender.messages
    assert (message.device_token, str(message.target.student_id)) == (token, other_student.id)


def test_retry_does_not_reach_the_next_session_of_the_phone(
    app, teacher_client, student, parent_client, push_sender, clock
):
    token = register_device(parent_client)
    create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "retry"
    send_pushes(app)
    push_sender.reset()

    other_student = create_student(teacher_client, parentPhone="+201223456789")
    register_device(log_in_parent(app, other_student), token=token)
    clock.shift(timedelta(minutes=1))
    send_pushes(app)

    assert push_sender.messages == []


@pytest.mark.parametrize(
    "end_pushes",
    [
        pytest.param(lambda parent, _teacher, _student: parent.delete("/devices"), id="unregister"),
        pytest.param(lambda parent, _teacher, _student: parent.post("/auth/logout"), id="sign-out"),
        pytest.param(
            lambda parent, _teacher, student: parent.delete(f"/auth/children/{student.id}"),
            id="remove",
        ),
        pytest.param(
            lambda _parent, teacher, student: teacher.delete(f"/teacher/students/{student.id}"),
            id="deactivation",
        ),
        pytest.param(
            lambda _parent, teacher, student: update_student(teacher, student, code="NEWCODE7"),
            id="new code",
        ),
        pytest.param(
            lambda _parent, teacher, student: update_student(
                teacher, student, parentPhone="+201223456789"
            ),
            id="new phone",
        ),
    ],
)
def test_device_that_lost_access_gets_no_unsent_push(
    app, teacher_client, student, parent_client, push_sender, end_pushes
):
    register_device(parent_client)
    create_grade(teacher_client, student)

    end_pushes(parent_client, teacher_client, student)
    send_pushes(app)

    assert push_sender.messages == []


def test_expired_session_gets_no_push(
    app, teacher_client, student, parent_client, push_sender, clock
):
    register_device(parent_client)
    clock.shift(timedelta(days=90))
    create_grade(teacher_client, student)

    send_pushes(app)

    assert push_sender.messages == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("token", "not a token"), ("token", "a" * 201), ("language", "fr"), ("platform", "android")],
)
def test_invalid_device_is_refused_by_field(parent_client, field_name, value):
    response = parent_client.put("/devices", json=build_device(**{field_name: value}))

    assert list(response.json["details"]["fields"]) == [field_name]

"""Real Socket.IO clients against two gunicorn workers."""

from datetime import timedelta

import httpx
import pytest
import time_machine

from hessa.auth.service import SESSION_LIFETIME
from hessa.dates import get_current_time
from tests.clients import log_in_parent, log_in_student
from tests.factories import (
    cancel_class,
    create_grade,
    create_slot,
    create_student,
    record_attendance,
    update_student,
)
from tests.notifications.factories import announce_exams, create_exam
from tests.processes import WebServer, wait_until


@pytest.fixture(scope="module")
def web_server(directory, environment):
    with WebServer(directory, environment, worker_count=2) as server:
        yield server


@pytest.fixture
def connect_to_each_worker(web_server, connect_socket):
    def open_sockets(token):
        sockets_by_worker = {}

        def add_socket():
            socket = connect_socket(web_server, token)
            if sockets_by_worker.setdefault(socket.find_worker_pid(), socket) is not socket:
                socket.close()
            return len(sockets_by_worker) == 2

        wait_until(add_socket)
        return list(sockets_by_worker.values())

    return open_sockets


def test_record_written_on_one_worker_reaches_both(
    web_server, teacher_client, student, parent_client, connect_to_each_worker
):
    sockets = connect_to_each_worker(parent_client.token)

    with web_server.create_client(teacher_client.token) as remote_teacher_client:
        record_attendance(remote_teacher_client, student, status="absent")

    statuses = [socket.wait_for_event("attendance.recorded")["status"] for socket in sockets]
    assert statuses == ["absent", "absent"]


def test_grade_event_carries_the_record(
    web_server, teacher_client, student, parent_client, connect_socket
):
    socket = connect_socket(web_server, parent_client.token)

    grade = create_grade(teacher_client, student)

    assert socket.wait_for_event("grade.posted") == vars(grade)


def test_exam_event_leaves_from_the_job(
    app, web_server, teacher_client, student, student_client, connect_socket
):
    socket = connect_socket(web_server, student_client.token)
    opens_at, closes_at = get_current_time(), get_current_time() + timedelta(hours=1)
    exam = create_exam(
        teacher_client, student, opensAt=opens_at.isoformat(), closesAt=closes_at.isoformat()
    )

    announce_exams(app)

    assert socket.wait_for_event("exam.new")["id"] == exam.id


def test_parent_of_two_classmates_gets_one_cancellation(
    app, web_server, teacher_client, student, connect_socket
):
    sibling = create_student(teacher_client, groupId=student.groupId)
    socket = connect_socket(web_server, log_in_parent(app, student, sibling).token)

    cancellation = cancel_class(teacher_client, create_slot(teacher_client, student))
    create_grade(teacher_client, student)

    socket.wait_for_event("grade.posted")
    assert socket.get_payloads("class.cancelled") == [vars(cancellation)]


def test_socket_gets_no_record_of_another_student(
    web_server, teacher_client, student, parent_client, connect_socket
):
    socket = connect_socket(web_server, parent_client.token)

    create_grade(teacher_client, create_student(teacher_client, groupId=student.groupId))
    record_attendance(teacher_client, student)

    socket.wait_for_event("attendance.recorded")
    assert socket.get_payloads("grade.posted") == []


def sign_out(parent_client, _teacher_client, _student):
    parent_client.post("/auth/logout")


def remove_child(parent_client, _teacher_client, student):
    parent_client.delete(f"/auth/children/{student.id}")


def deactivate_student(_parent_client, teacher_client, student):
    teacher_client.delete(f"/teacher/students/{student.id}")


def change_code(_parent_client, teacher_client, student):
    teacher_client.post(f"/teacher/students/{student.id}/rotate-code")


def change_phone(_parent_client, teacher_client, student):
    update_student(teacher_client, student, parentPhone="+201223456789")


@pytest.mark.parametrize("rejoins", [True, False])
@pytest.mark.parametrize(
    "end_access", [sign_out, remove_child, deactivate_student, change_code, change_phone]
)
def test_socket_that_lost_access_gets_no_further_record(
    app, teacher_client, student, connect_to_each_worker, end_access, rejoins
):
    sibling = create_student(teacher_client)
    parent_client = log_in_parent(app, student)
    sockets = connect_to_each_worker(parent_client.token)
    sibling_sockets = connect_to_each_worker(log_in_student(app, sibling).token)

    end_access(parent_client, teacher_client, student)
    for socket in sockets:
        socket.wait_for_event("access.changed")
        if rejoins:
            socket.join()
    create_grade(teacher_client, student)
    create_grade(teacher_client, sibling)

    # Events are ordered, so each worker has passed the first grade once it delivers the second.
    for socket in sibling_sockets:
        socket.wait_for_event("grade.posted")
    for socket in sockets:
        assert student.id not in socket.join()["studentIds"]
        assert socket.events == [("access.changed", {"studentId": student.id})]


@pytest.mark.parametrize("end_access", [sign_out, remove_child, change_phone])
def test_other_session_of_the_student_continues_after_it_rejoins(
    teacher_client, student, parent_client, student_client, connect_to_each_worker, end_access
):
    sockets = connect_to_each_worker(student_client.token)

    end_access(parent_client, teacher_client, student)
    for socket in sockets:
        socket.wait_for_event("access.changed")
        socket.join()
    grade = create_grade(teacher_client, student)

    assert [socket.wait_for_event("grade.posted")["id"] for socket in sockets] == [grade.id] * 2


def test_join_adds_a_child_linked_after_the_connection(
    web_server, teacher_client, parent_client, connect_socket
):
    socket = connect_socket(web_server, parent_client.token)
    sibling = create_student(teacher_client)
    parent_client.post("/auth/children", json={"code": sibling.code})

    socket.join()
    create_grade(teacher_client, sibling)

    assert socket.wait_for_event("grade.posted")["studentId"] == sibling.id


def test_join_reports_a_revoked_session(web_server, parent_client, connect_socket):
    socket = connect_socket(web_server, parent_client.token)

    parent_client.post("/auth/logout")

    assert socket.join()["errorCode"] == "session_expired"


@pytest.mark.parametrize("token", [None, "not-a-token", ["not", "text"]])
def test_connection_without_a_valid_token_is_refused(web_server, connect_socket, token):
    assert connect_socket(web_server, token).refusal == "session_expired"


def test_token_in_the_url_is_not_accepted(web_server, parent_client, connect_socket):
    socket = connect_socket(web_server, None, query=f"?token={parent_client.token}")

    assert socket.refusal == "session_expired"


def test_preview_on_another_origin_connects(web_server, student, parent_client, connect_socket):
    socket = connect_socket(web_server, parent_client.token, origin="http://localhost:8081")

    assert socket.join()["studentIds"] == [student.id]


def test_long_polling_is_refused(web_server):
    response = httpx.get(f"{web_server.url}/socket.io/?EIO=4&transport=polling")

    assert response.status_code == 400


def test_socket_ends_when_its_session_expires(app, web_server, student, connect_socket):
    with time_machine.travel(get_current_time() - SESSION_LIFETIME + timedelta(seconds=8)):
        token = log_in_student(app, student).token

    socket = connect_socket(web_server, token)

    assert socket.refusal is None
    assert wait_until(lambda: socket.disconnect_reason) == "server disconnect"

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.clients import log_in_parent
from tests.factories import (
    build_grade,
    cancel_class,
    create_grade,
    create_slot,
    create_student,
    record_attendance,
)
from tests.fakes import record_events
from tests.notifications.factories import (
    announce_exams,
    create_exam,
    import_attendance,
    list_notifications,
    list_titles,
    read_notification,
    register_device,
    send_pushes,
)


@pytest.fixture
def read_absence(app, teacher_client, student, parent_client, push_sender, clock):
    """An absence notification that was pushed and read a minute ago."""
    register_device(parent_client)
    record_attendance(teacher_client, student, status="absent")
    send_pushes(app)
    push_sender.reset()
    read_notification(parent_client, list_notifications(parent_client)[0])
    clock.shift(timedelta(minutes=1))
    return list_notifications(parent_client)[0]


def test_writing_the_same_record_again_notifies_nobody(
    app, teacher_client, student, parent_client, push_sender, read_absence, monkeypatch
):
    events = record_events(monkeypatch)

    record_attendance(teacher_client, student, status="absent")
    send_pushes(app)

    assert list_notifications(parent_client) == [read_absence]
    assert (push_sender.messages, events) == ([], [])


def test_correction_updates_the_notification_and_makes_it_unread(
    teacher_client, student, parent_client, read_absence
):
    record_attendance(teacher_client, student, status="present")

    [item] = list_notifications(parent_client)
    assert item["id"] == read_absence["id"]
    assert (item["title"], item["readAt"]) == ("Omar attended class", None)


def test_correction_is_pushed_again(app, teacher_client, student, push_sender, read_absence):
    record_attendance(teacher_client, student, status="present")

    send_pushes(app)

    [message] = push_sender.messages
    assert (str(message.target.id), message.title) == (read_absence["id"], "Omar attended class")


def test_history_creates_no_notification(app, teacher_client, student, parent_client, push_sender):
    register_device(parent_client)

    import_attendance(teacher_client, student, "absent")
    send_pushes(app)

    assert (list_notifications(parent_client), push_sender.messages) == ([], [])


def test_history_corrects_an_existing_notification_silently(
    app, teacher_client, student, parent_client, push_sender, read_absence
):
    import_attendance(teacher_client, student, "present")
    send_pushes(app)

    changes = {"title": "Omar attended class", "attendanceStatus": "present"}
    assert list_notifications(parent_client) == [read_absence | changes]
    assert push_sender.messages == []


def test_deleting_the_record_removes_its_notification(teacher_client, student, parent_client):
    grade = create_grade(teacher_client, student)

    teacher_client.delete(f"/teacher/grades/{grade.id}")

    assert list_notifications(parent_client) == []


def test_deletion_tells_open_apps(teacher_client, student, monkeypatch):
    grade = create_grade(teacher_client, student)
    events = record_events(monkeypatch)

    teacher_client.delete(f"/teacher/grades/{grade.id}")

    assert {event.payload["resource"] for event in events} == {"grades", "notifications"}


def test_deleting_a_future_cancellation_says_that_the_class_is_back_on(
    teacher_client, student, parent_client
):
    cancellation = cancel_class(teacher_client, create_slot(teacher_client, student))

    teacher_client.delete(f"/teacher/class-exceptions/{cancellation.id}")

    [item] = list_notifications(parent_client)
    assert (item["title"], item["isReinstated"]) == ("Wednesday's class is back on", True)


def test_deleting_a_past_cancellation_removes_its_notification(
    teacher_client, student, parent_client, clock
):
    cancellation = cancel_class(teacher_client, create_slot(teacher_client, student))
    clock.shift(timedelta(days=7))

    teacher_client.delete(f"/teacher/class-exceptions/{cancellation.id}")

    assert list_notifications(parent_client) == []


def test_cancellation_is_one_event_for_the_whole_group(teacher_client, student, monkeypatch):
    classmate = create_student(teacher_client, groupId=student.groupId)
    slot = create_slot(teacher_client, student)
    events = record_events(monkeypatch)

    cancel_class(teacher_client, slot)

    [event] = events
    assert (event.name, set(event.student_ids)) == ("class.cancelled", {student.id, classmate.id})


def test_refused_batch_notifies_nobody(teacher_client, student, parent_client, monkeypatch):
    valid_record = build_grade(student, id=str(uuid4()))
    invalid_record = build_grade(student, id=str(uuid4()), studentId=str(uuid4()))
    events = record_events(monkeypatch)

    teacher_client.put("/teacher/grades", json={"records": [valid_record, invalid_record]})

    assert (list_notifications(parent_client), events) == ([], [])


def test_exam_is_not_announced_before_it_opens(app, teacher_client, student, parent_client):
    create_exam(teacher_client, student)

    announce_exams(app)

    assert list_notifications(parent_client) == []


def test_exam_job_that_runs_twice_notifies_each_student_once(
    app, teacher_client, student, push_sender, clock
):
    classmate = create_student(teacher_client, groupId=student.groupId)
    parent_client = log_in_parent(app, student, classmate)
    register_device(parent_client)
    create_exam(teacher_client, student)
    clock.shift(timedelta(hours=1))

    for _ in range(2):
        announce_exams(app)
        send_pushes(app)

    assert list_titles(parent_client) == ["New exam: Fractions"] * 2
    assert len(push_sender.messages) == 2


def test_two_concurrent_submissions_notify_once(teacher_client, student, student_client, clock):
    exam = create_exam(teacher_client, student)
    clock.shift(timedelta(hours=1))
    attempt = student_client.post(f"/exams/{exam.id}/start").json
    answers = {attempt["questions"][0]["id"]: ["0"]}
    body = {"answers": answers, "clientTimestamp": attempt["serverTime"]}

    with ThreadPoolExecutor() as executor:
        for _ in range(2):
            executor.submit(student_client.post, f"/attempts/{attempt['id']}/submit", json=body)

    assert list_titles(student_client) == ["Omar got 1 / 1"]

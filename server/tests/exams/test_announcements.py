from datetime import timedelta

from tests.clients import log_in_student, require_success
from tests.exams.factories import build_questions_with_key, create_exam, format_time, update_exam
from tests.factories import create_student
from tests.fakes import record_events
from tests.notifications.factories import announce_exams, list_notifications


def list_announced_ids(client):
    return [item["targetId"] for item in list_notifications(client)]


def test_exam_is_not_announced_before_it_opens(app, teacher_client, student_client, student):
    create_exam(teacher_client, student, opensAt=format_time(seconds=1))

    announce_exams(app)

    assert list_announced_ids(student_client) == []


def test_exam_that_was_created_closed_is_not_announced(
    app, teacher_client, student_client, student
):
    create_exam(teacher_client, student, opensAt=format_time(days=-1), closesAt=format_time())

    announce_exams(app)

    assert list_announced_ids(student_client) == []


def test_two_runs_notify_each_student_of_the_group_once(app, teacher_client, student, exam):
    classmate = create_student(teacher_client, groupId=student.groupId)
    other_student = create_student(teacher_client)
    clients = [log_in_student(app, each) for each in (student, classmate, other_student)]

    announce_exams(app)
    announce_exams(app)

    assert [list_announced_ids(client) for client in clients] == [[exam.id], [exam.id], []]


def test_two_runs_emit_one_event(app, exam, monkeypatch):
    events = record_events(monkeypatch)

    announce_exams(app)
    announce_exams(app)

    assert [(name, payload["id"]) for name, payload, _ in events] == [("exam.new", exam.id)]


def test_new_title_corrects_the_notification(app, teacher_client, student_client, exam):
    announce_exams(app)

    update_exam(teacher_client, exam, title="Slopes")

    [notification] = list_notifications(student_client)
    assert "Slopes" in notification["title"]


def test_corrected_key_leaves_the_notification_unchanged(
    app, teacher_client, student_client, exam, clock
):
    announce_exams(app)
    notifications = list_notifications(student_client)
    clock.shift(timedelta(minutes=1))

    update_exam(teacher_client, exam, questions=build_questions_with_key(0))

    assert list_notifications(student_client) == notifications


def test_postponed_exam_is_withdrawn_until_it_opens_again(
    app, teacher_client, student_client, exam, clock
):
    announce_exams(app)

    update_exam(teacher_client, exam, opensAt=format_time(minutes=30))
    ids_while_postponed = list_announced_ids(student_client)
    clock.shift(timedelta(minutes=30))
    announce_exams(app)

    assert (ids_while_postponed, list_announced_ids(student_client)) == ([], [exam.id])


def test_exam_moved_to_another_group_moves_its_notification(
    app, teacher_client, student_client, exam
):
    other_student = create_student(teacher_client)
    announce_exams(app)

    update_exam(teacher_client, exam, groupId=other_student.groupId)
    announce_exams(app)

    assert list_announced_ids(student_client) == []
    assert list_announced_ids(log_in_student(app, other_student)) == [exam.id]


def test_deleted_exam_removes_its_notification(app, teacher_client, student_client, exam):
    announce_exams(app)

    require_success(teacher_client.delete(f"/teacher/exams/{exam.id}"))

    assert list_announced_ids(student_client) == []


def test_edit_tells_the_group_to_refetch_exams_and_schedule(teacher_client, exam, monkeypatch):
    events = record_events(monkeypatch)

    update_exam(teacher_client, exam, closesAt=format_time(hours=2))

    assert [payload["resource"] for _, payload, _ in events] == ["exams", "schedule"]

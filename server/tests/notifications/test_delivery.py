from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from hessa.jobs import INTERVAL_SECONDS_BY_TASK
from hessa.notifications.delivery import BATCH_SIZE
from tests.factories import build_grade, create_grade, record_attendance
from tests.notifications.factories import register_device, send_pushes

ONE_MINUTE = timedelta(minutes=1)


@pytest.fixture
def token(parent_client):
    return register_device(parent_client)


@pytest.fixture
def run_during_send(push_sender, monkeypatch):
    """Run an action on another thread while the first batch is with the push service."""

    def set_action(action):
        def send_messages(messages):
            monkeypatch.undo()
            ThreadPoolExecutor().submit(action).result(timeout=30)
            return push_sender.send_messages(messages)

        monkeypatch.setattr(push_sender, "send_messages", send_messages)

    return set_action


def test_every_scheduled_task_exists(app):
    celery_app = app.extensions["celery"]

    celery_app.loader.import_default_modules()

    assert set(INTERVAL_SECONDS_BY_TASK) == {
        name for name in celery_app.tasks if not name.startswith("celery.")
    }


def test_request_sends_no_push_itself(teacher_client, student, token, push_sender):
    create_grade(teacher_client, student)

    assert push_sender.messages == []


def test_notification_is_pushed_once(app, teacher_client, student, token, push_sender, clock):
    grade = create_grade(teacher_client, student)

    send_pushes(app)
    clock.shift(ONE_MINUTE)
    send_pushes(app)

    [message] = push_sender.messages
    assert (message.device_token, str(message.target.target_id)) == (token, grade.id)
    assert (message.title, message.body) == ("Omar got 18 / 20", "Maths · Algebra quiz")


def test_badge_is_the_unread_count(app, teacher_client, student, token, push_sender):
    create_grade(teacher_client, student)
    send_pushes(app)
    record_attendance(teacher_client, student)

    send_pushes(app)

    assert [message.badge_count for message in push_sender.messages] == [1, 2]


def test_one_run_sends_several_batches(app, teacher_client, student, token, push_sender):
    records = [build_grade(student, id=str(uuid4())) for _ in range(BATCH_SIZE + 1)]
    teacher_client.put("/teacher/grades", json={"records": records})

    send_pushes(app)

    assert len({message.target.id for message in push_sender.messages}) == BATCH_SIZE + 1


def test_retry_goes_only_to_the_device_that_failed(
    app, teacher_client, student, token, student_client, push_sender, clock
):
    register_device(student_client)
    create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "retry"
    send_pushes(app)
    push_sender.reset()

    clock.shift(ONE_MINUTE)
    send_pushes(app)

    assert [message.device_token for message in push_sender.messages] == [token]


def test_retry_delay_doubles(app, teacher_client, student, token, push_sender, clock):
    create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "retry"
    attempt_counts = []

    for _ in range(7):
        send_pushes(app)
        attempt_counts.append(len(push_sender.messages))
        clock.shift(timedelta(seconds=1))

    assert attempt_counts == [1, 1, 2, 2, 2, 2, 3]


def test_push_older_than_a_day_is_dropped(app, teacher_client, student, token, push_sender, clock):
    create_grade(teacher_client, student)
    clock.shift(timedelta(hours=24))

    send_pushes(app)

    assert push_sender.messages == []


def test_rejected_push_is_not_retried(app, teacher_client, student, token, push_sender, clock):
    create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "rejected"
    send_pushes(app)

    clock.shift(ONE_MINUTE)
    send_pushes(app)

    assert len(push_sender.messages) == 1


def test_invalid_token_gets_no_later_push(app, teacher_client, student, token, push_sender):
    create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "invalid_token"
    send_pushes(app)
    push_sender.reset()

    record_attendance(teacher_client, student)
    send_pushes(app)

    assert push_sender.messages == []


def test_deleted_record_is_not_retried(app, teacher_client, student, token, push_sender, clock):
    grade = create_grade(teacher_client, student)
    push_sender.results_by_token[token] = "retry"
    send_pushes(app)
    push_sender.reset()

    teacher_client.delete(f"/teacher/grades/{grade.id}")
    clock.shift(ONE_MINUTE)
    send_pushes(app)

    assert push_sender.messages == []


def test_push_survives_a_crash_of_the_job(
    app, teacher_client, student, token, push_sender, run_during_send
):
    def raise_error():
        raise MemoryError

    create_grade(teacher_client, student)
    run_during_send(raise_error)
    with pytest.raises(MemoryError):
        send_pushes(app)

    send_pushes(app)

    assert len(push_sender.messages) == 1


def test_overlapping_runs_send_once(
    app, teacher_client, student, token, push_sender, run_during_send
):
    create_grade(teacher_client, student)
    run_during_send(lambda: send_pushes(app))

    send_pushes(app)

    assert len(push_sender.messages) == 1


def test_correction_does_not_wait_for_a_push_in_flight(
    app, teacher_client, student, token, push_sender, run_during_send
):
    record_attendance(teacher_client, student, status="absent")
    run_during_send(lambda: record_attendance(teacher_client, student, status="present"))

    send_pushes(app)
    send_pushes(app)

    titles = [message.title for message in push_sender.messages]
    assert titles == ["Omar was absent", "Omar attended class"]

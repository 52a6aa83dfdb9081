from email import message_from_bytes, policy
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest

from tests.clients import create_teacher_client, log_in_student, require_success
from tests.exams.factories import (
    ALL_ANSWERS,
    UNTIL_KEY_RELEASE,
    expire_attempts,
    mark_text,
    save_answers,
    send_marking_emails,
    start_attempt,
    submit_attempt,
    update_exam,
)
from tests.factories import create_student

TEACHER_EMAIL = "samir@example.com"


@pytest.fixture
def teacher_client(app):
    return create_teacher_client(app, email=TEACHER_EMAIL)


@pytest.fixture
def submit_and_close(student_client, attempt, clock):
    def submit_answers_and_close(answers):
        submit_attempt(student_client, attempt, answers)
        clock.shift(UNTIL_KEY_RELEASE)

    return submit_answers_and_close


def test_teacher_gets_one_email_after_the_exam_closes(app, submit_and_close, sent_emails):
    submit_and_close(ALL_ANSWERS)

    send_marking_emails(app)
    send_marking_emails(app)

    [message] = sent_emails
    assert message.recipients == [TEACHER_EMAIL]
    assert "Linear functions" in message.subject
    assert "await marking: 1" in message.body


def test_no_email_is_sent_while_the_exam_is_open(app, student_client, attempt, sent_emails):
    submit_attempt(student_client, attempt, ALL_ANSWERS)

    send_marking_emails(app)

    assert sent_emails == []


def test_no_email_is_sent_when_nothing_awaits_marking(
    app, teacher_client, attempt, submit_and_close, sent_emails
):
    submit_and_close(ALL_ANSWERS)
    mark_text(teacher_client, attempt, 5)

    send_marking_emails(app)

    assert sent_emails == []


def test_no_email_is_sent_without_an_address(app, teacher_client, submit_and_close, sent_emails):
    require_success(teacher_client.patch("/teacher/profile", json={"email": None}))
    submit_and_close(ALL_ANSWERS)

    send_marking_emails(app)

    assert sent_emails == []


def test_email_waits_to_count_abandoned_attempts(
    app, teacher_client, student, exam, submit_and_close, sent_emails
):
    client = log_in_student(app, create_student(teacher_client, groupId=student.groupId))
    save_answers(client, start_attempt(client, exam), ALL_ANSWERS)
    submit_and_close(ALL_ANSWERS)

    send_marking_emails(app)
    count_before_expiry = len(sent_emails)
    expire_attempts(app)
    send_marking_emails(app)

    assert count_before_expiry == 0
    assert "await marking: 2" in sent_emails[0].body


def test_late_submission_after_closing_sends_the_email(
    app, student_client, attempt, clock, sent_emails
):
    clock.shift(UNTIL_KEY_RELEASE)
    expire_attempts(app)
    send_marking_emails(app)

    submit_attempt(student_client, attempt, ALL_ANSWERS, attempt.deadline)
    send_marking_emails(app)

    assert len(sent_emails) == 1


def test_failed_email_is_sent_by_the_next_run(app, submit_and_close, sent_emails, monkeypatch):
    submit_and_close(ALL_ANSWERS)
    with monkeypatch.context() as patch:
        patch.setitem(app.extensions, "send_email", Mock(side_effect=SMTPServerDisconnected))
        send_marking_emails(app)

    send_marking_emails(app)

    assert len(sent_emails) == 1


def test_email_survives_a_worker_that_exits_while_sending(
    app, submit_and_close, sent_emails, monkeypatch
):
    submit_and_close(ALL_ANSWERS)
    with monkeypatch.context() as patch:
        patch.setitem(app.extensions, "send_email", Mock(side_effect=SystemExit))
        with pytest.raises(SystemExit):
            send_marking_emails(app)

    send_marking_emails(app)

    assert len(sent_emails) == 1


@pytest.mark.parametrize(
    ("title", "expected_ending"),
    [
        ("Quiz\r\nBcc: parent@example.com", "Quiz Bcc: parent@example.com"),
        ("=?utf-8?q?Quiz=0D=0ABcc:_x?=", "= ?utf-8?q?Quiz=0D=0ABcc:_x?="),
        ("امتحان {الجبر} 100%", "امتحان {الجبر} 100%"),
    ],
)
def test_title_stays_text_in_the_subject(
    app, teacher_client, exam, submit_and_close, sent_emails, title, expected_ending
):
    update_exam(teacher_client, exam, title=title)
    submit_and_close(ALL_ANSWERS)

    send_marking_emails(app)

    with app.app_context():
        email = message_from_bytes(sent_emails[0].as_bytes(), policy=policy.default)
    assert email["Subject"].endswith(expected_ending)
    assert "Bcc" not in email

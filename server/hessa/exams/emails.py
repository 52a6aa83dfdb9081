"""Reminds a teacher, once for each closed exam, that answers await marking."""

import logging
from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from flask_mail import Message
from sqlalchemy import func, select, update

from hessa.database import AnyRow, commit_transaction, db
from hessa.dates import get_current_time
from hessa.exams.models import GRACE_PERIOD, Attempt, Exam
from hessa.teachers.models import Teacher

logger = logging.getLogger(__name__)

# A teacher has no language setting, so the message is in both languages.
SUBJECT = "إجابات تنتظر التصحيح | Answers to mark: {title}"
BODY = """\
انتهى امتحان «{title}».
عدد الطلاب الذين تنتظر إجاباتهم التصحيح: {attempt_count}
تظهر الدرجة للطالب وولي الأمر فور تصحيح كل الإجابات.

The exam "{title}" has closed.
Students whose answers await marking: {attempt_count}
Each student and parent sees the grade as soon as all the answers are marked.
"""


def find_exams_to_mark() -> Sequence[AnyRow]:
    """An exam waits until its abandoned attempts have expired, so that the count is complete."""
    return db.session.execute(
        select(Exam.id, Exam.title, Teacher.email, func.count().label("attempt_count"))
        .join_from(Attempt, Exam)
        .join(Teacher)
        .where(Attempt.score.is_(None), Teacher.email.is_not(None))
        .where(Exam.marking_email_sent_at.is_(None))
        .where(Exam.closes_at <= get_current_time() - GRACE_PERIOD)
        .group_by(Exam.id, Teacher.id)
        .having(func.bool_and(Attempt.state != "in_progress"))
    ).all()


def build_message(row: AnyRow) -> Message:
    # In a header, a line break would start another header and "=?" an encoded word.
    header_title = " ".join(row.title.split()).replace("=?", "= ?")
    return Message(
        subject=SUBJECT.format(title=header_title),
        recipients=[row.email],
        body=BODY.format(title=row.title, attempt_count=row.attempt_count),
    )


def claim_email(exam_id: UUID) -> bool:
    """Claim it until the transaction ends. A row lock would make edits wait for the mail server."""
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(str(exam_id))))):
        return False
    return db.session.scalar(select(Exam.marking_email_sent_at).filter_by(id=exam_id)) is None


def send_marking_email(row: AnyRow) -> None:
    """Send before recording it, so that a crash repeats the email instead of losing it."""
    try:
        current_app.extensions["send_email"](build_message(row))
    except Exception as error:
        # The remaining emails must still be sent. The error's text can hold the address.
        logger.warning("The email for exam %s failed with %s", row.id, type(error).__name__)
        return
    db.session.execute(
        update(Exam).filter_by(id=row.id).values(marking_email_sent_at=get_current_time())
    )


def send_marking_emails() -> None:
    for row in find_exams_to_mark():
        if claim_email(row.id):
            send_marking_email(row)
        commit_transaction()

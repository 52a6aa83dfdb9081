"""Tells a group that an exam has opened."""

from sqlalchemy import select

from hessa.database import db, for_no_key_update
from hessa.dates import get_current_time
from hessa.exams.models import Exam
from hessa.exams.schemas import ExamResponse
from hessa.notifications.drafts import NewExamParameters, NotificationDraft
from hessa.notifications.service import delete_notifications, store_notifications
from hessa.students.events import emit_group_event
from hessa.students.service import list_active_student_ids


def notify_group(exam: Exam) -> None:
    """Create the notification of each student, or correct it if the title or the times differ."""
    parameters = NewExamParameters.model_validate(exam, from_attributes=True)
    student_ids = list_active_student_ids(exam.group_id)
    store_notifications(
        [NotificationDraft(student_id, exam.id, parameters) for student_id in student_ids],
        notify=get_current_time() < exam.closes_at,
    )


def withdraw_announcement(exam: Exam) -> None:
    delete_notifications("new_exam", [exam.id])
    exam.announced_at = None


def announce_opened_exams() -> None:
    now = get_current_time()
    statement = select(Exam).where(
        Exam.announced_at.is_(None), Exam.opens_at <= now, Exam.closes_at > now
    )
    for exam in db.session.scalars(for_no_key_update(statement, skip_locked=True)).all():
        exam.announced_at = now
        notify_group(exam)
        emit_group_event("exam.new", exam.group_id, ExamResponse.model_validate(exam))

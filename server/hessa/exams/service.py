"""A teacher's changes to an exam."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select

from hessa.database import db, for_no_key_update
from hessa.dates import get_current_time
from hessa.errors import ConflictError, NotFoundError
from hessa.exams.announcements import notify_group, withdraw_announcement
from hessa.exams.grading import grade_attempts
from hessa.exams.models import Attempt, Exam
from hessa.exams.questions import Question, parse_questions
from hessa.exams.teacher_schemas import ExamRequest
from hessa.schemas import require_unique
from hessa.students.events import emit_group_changed
from hessa.teachers.models import Group, Teacher
from hessa.teachers.ownership import has_values, require_owned, save_owned


def build_questions(exam_id: UUID, request: ExamRequest) -> list[Question]:
    questions = [
        Question(
            id=str(question.id or uuid5(exam_id, str(order))),
            order=order,
            **question.model_dump(exclude={"id"}),
        )
        for order, question in enumerate(request.questions, start=1)
    ]
    require_unique([question.id for question in questions], "questions.{index}.id")
    return questions


def build_exam_values(request: ExamRequest, questions: Sequence[Question]) -> dict[str, Any]:
    return {
        "group_id": request.group_id,
        "title": request.title,
        "opens_at": request.opens_at,
        "closes_at": request.closes_at,
        "duration_min": request.duration_min,
        "questions": [question.model_dump(mode="json") for question in questions],
        "question_count": len(questions),
        "max_score": sum(question.points for question in questions),
    }


def lock_exam(teacher: Teacher, exam_id: UUID) -> Exam | None:
    statement = select(Exam).filter_by(id=exam_id, teacher_id=teacher.id)
    return db.session.scalar(for_no_key_update(statement))


def lock_attempts(exam: Exam) -> Sequence[Attempt]:
    return db.session.scalars(select(Attempt).filter_by(exam_id=exam.id).with_for_update()).all()


def remove_keys(questions: Sequence[Question]) -> list[dict[str, Any]]:
    return [question.model_dump(exclude={"correct_options"}) for question in questions]


def require_compatible_edit(
    exam: Exam, attempts: Sequence[Attempt], request: ExamRequest, questions: Sequence[Question]
) -> None:
    """Refuse an edit that would invalidate what the students of attempts were shown."""
    causes = {}
    if request.group_id != exam.group_id:
        causes["groupId"] = "Cannot change after the first start"
    if remove_keys(questions) != remove_keys(parse_questions(exam.questions)):
        causes["questions"] = "Only correctOptions can change after the first start"
    # An offline phone keeps its deadline, and closesAt decides when the keys are released.
    deadlines = [attempt.deadline for attempt in attempts if attempt.state == "in_progress"]
    if deadlines and request.closes_at < max(deadlines):
        causes["closesAt"] = f"An attempt is in progress until {max(deadlines).isoformat()}"
    if causes:
        raise ConflictError(f"Exam {exam.id} has attempts that this edit affects.", fields=causes)


def emit_exam_changed(group_ids: Collection[UUID]) -> None:
    emit_group_changed(group_ids, "exams")
    emit_group_changed(group_ids, "schedule")


def update_exam(
    teacher: Teacher, exam: Exam, request: ExamRequest, questions: Sequence[Question]
) -> None:
    values = build_exam_values(request, questions)
    if has_values(exam, values):
        return
    attempts = lock_attempts(exam)
    if attempts:
        require_compatible_edit(exam, attempts, request, questions)
    if request.group_id != exam.group_id or request.opens_at > get_current_time():
        withdraw_announcement(exam)
    emit_exam_changed({exam.group_id, request.group_id})

    save_owned(Exam, teacher, exam.id, values)
    if exam.announced_at is not None:
        notify_group(exam)
    ended_attempts = [attempt for attempt in attempts if attempt.state != "in_progress"]
    grade_attempts(exam, ended_attempts, teacher.time_zone)


def save_exam(teacher: Teacher, exam_id: UUID, request: ExamRequest) -> Exam:
    require_owned(Group, teacher, [request.group_id])
    questions = build_questions(exam_id, request)
    exam = lock_exam(teacher, exam_id)
    if exam is None:
        exam, _ = save_owned(Exam, teacher, exam_id, build_exam_values(request, questions))
        emit_exam_changed([exam.group_id])
    else:
        update_exam(teacher, exam, request, questions)
    return exam


def delete_exam(teacher: Teacher, exam_id: UUID) -> None:
    exam = lock_exam(teacher, exam_id)
    if exam is None:
        raise NotFoundError("Exam", exam_id)
    if db.session.scalar(select(Attempt.id).filter_by(exam_id=exam_id).limit(1)):
        raise ConflictError(f"Exam {exam_id} has attempts. Change closesAt to stop new ones.")
    withdraw_announcement(exam)
    db.session.delete(exam)
    emit_exam_changed([exam.group_id])

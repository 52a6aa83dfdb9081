"""Writes grades and announces them."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from hessa.database import db
from hessa.dates import get_current_time
from hessa.errors import ConflictError, NotFoundError
from hessa.grades.models import Grade
from hessa.grades.schemas import GradeBatchRecord, GradeRequest, GradeResponse
from hessa.notifications.drafts import GradeParameters, NotificationDraft
from hessa.notifications.service import delete_notifications, store_notifications
from hessa.schemas import require_unique
from hessa.students.events import emit_record_changed, emit_student_events
from hessa.students.models import Student
from hessa.teachers.models import Teacher
from hessa.teachers.ownership import get_owned, require_owned

EDITABLE_COLUMNS = list(GradeRequest.model_fields)

INSERT_GRADE = insert(Grade)
# Returns only the rows that are new or different.
UPSERT_GRADE = INSERT_GRADE.on_conflict_do_update(
    index_elements=[Grade.id],
    set_={name: INSERT_GRADE.excluded[name] for name in EDITABLE_COLUMNS},
    where=tuple_(*(Grade.__table__.c[name] for name in EDITABLE_COLUMNS)).is_distinct_from(
        tuple_(*(INSERT_GRADE.excluded[name] for name in EDITABLE_COLUMNS))
    ),
).returning(*Grade.__table__.c)


def post_grades(grade_values: Sequence[dict[str, Any]], *, notify: bool = True) -> None:
    """Store grades given as Grade column values, and announce those that changed."""
    if not grade_values:
        return
    created_at = get_current_time()
    rows = db.session.connection().execute(
        UPSERT_GRADE, [{**values, "created_at": created_at} for values in grade_values]
    )
    grades = [GradeResponse.model_validate(row) for row in rows]
    drafts = [
        NotificationDraft(
            grade.student_id, grade.id, GradeParameters.model_validate(grade, from_attributes=True)
        )
        for grade in grades
    ]
    store_notifications(drafts, notify=notify)
    if notify:
        emit_student_events("grade.posted", [(grade.student_id, grade) for grade in grades])
    else:
        emit_record_changed({grade.student_id for grade in grades}, "grades")


def remove_grades(grade_ids: Collection[UUID]) -> None:
    statement = delete(Grade).where(Grade.id.in_(grade_ids)).returning(Grade.student_id)
    student_ids = set(db.session.scalars(statement))
    if student_ids:
        delete_notifications("grade", grade_ids)
        emit_record_changed(student_ids, "grades")


def require_editable(teacher: Teacher, grade: Grade) -> None:
    if grade.teacher_id != teacher.id:
        raise NotFoundError("Grade", grade.id)
    if grade.is_from_attempt:
        raise ConflictError(
            f"Grade {grade.id} belongs to an exam attempt. Change the key or the attempt's scores."
        )


def save_grades(teacher: Teacher, records: Sequence[GradeBatchRecord], *, notify: bool) -> None:
    require_unique([record.id for record in records], "records.{index}.id")
    student_ids_by_grade = {record.id: record.student_id for record in records}
    require_owned(Student, teacher, set(student_ids_by_grade.values()))

    reassigned_ids = []
    for grade in db.session.scalars(select(Grade).where(Grade.id.in_(student_ids_by_grade))):
        require_editable(teacher, grade)
        if grade.student_id != student_ids_by_grade[grade.id]:
            reassigned_ids.append(grade.id)
    if reassigned_ids:
        remove_grades(reassigned_ids)

    owner_values = {"teacher_id": teacher.id, "is_from_attempt": False}
    post_grades([record.model_dump() | owner_values for record in records], notify=notify)


def save_grade(teacher: Teacher, grade_id: UUID, request: GradeRequest) -> Grade:
    record = GradeBatchRecord.model_construct(id=grade_id, **request.model_dump())
    save_grades(teacher, [record], notify=True)
    return db.session.get_one(Grade, grade_id, populate_existing=True)


def delete_grade(teacher: Teacher, grade_id: UUID) -> None:
    require_editable(teacher, get_owned(Grade, teacher, grade_id))
    remove_grades([grade_id])

"""Writes attendance and announces it."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import Executable, or_, select
from sqlalchemy.dialects.postgresql import insert

from hessa.attendance.models import AttendanceRecord
from hessa.attendance.schemas import AttendanceBatchRequest, AttendanceRecordResponse
from hessa.database import db
from hessa.dates import get_current_time
from hessa.errors import NotFoundError
from hessa.notifications.drafts import AttendanceParameters, NotificationDraft
from hessa.notifications.service import delete_notifications, store_notifications
from hessa.schemas import require_unique
from hessa.students.events import emit_record_changed, emit_student_events
from hessa.students.models import Student
from hessa.teachers.models import Teacher
from hessa.teachers.ownership import require_owned


def build_upsert(*compared_names: str) -> Executable:
    """The statement writes and returns only the rows that are new or differ in those columns."""
    statement = insert(AttendanceRecord)
    columns, new_values = AttendanceRecord.__table__.c, statement.excluded
    return statement.on_conflict_do_update(
        index_elements=[AttendanceRecord.student_id, AttendanceRecord.date],
        set_={name: new_values[name] for name in ("status", "minutes_late", "recorded_at")},
        where=or_(*(columns[name].is_distinct_from(new_values[name]) for name in compared_names)),
    ).returning(*columns)


# The default of recorded_at differs on every retry, so only a supplied one counts as a change.
UPSERT_WITH_DEFAULT_TIME = build_upsert("status", "minutes_late")
UPSERT_WITH_SUPPLIED_TIME = build_upsert("status", "minutes_late", "recorded_at")


def announce_records(records: Collection[AttendanceRecordResponse], *, notify: bool) -> None:
    drafts = [
        NotificationDraft(
            record.student_id,
            record.id,
            AttendanceParameters.model_validate(record, from_attributes=True),
        )
        for record in records
    ]
    store_notifications(drafts, notify=notify)
    if notify:
        emit_student_events("attendance.recorded", [(item.student_id, item) for item in records])
    else:
        emit_record_changed([record.student_id for record in records], "attendance")


def save_attendance(teacher: Teacher, class_date: date, batch: AttendanceBatchRequest) -> None:
    student_ids = [record.student_id for record in batch.records]
    require_unique(student_ids, "records.{index}.studentId")
    require_owned(Student, teacher, student_ids)
    now = get_current_time()
    rows_by_statement = defaultdict(list)
    for record in batch.records:
        statement = UPSERT_WITH_SUPPLIED_TIME if record.recorded_at else UPSERT_WITH_DEFAULT_TIME
        rows_by_statement[statement].append(
            {
                **record.model_dump(),
                "id": uuid4(),
                "teacher_id": teacher.id,
                "date": class_date,
                "recorded_at": record.recorded_at or now,
            }
        )
    changed_records = [
        AttendanceRecordResponse.model_validate(changed_row)
        for statement, rows in rows_by_statement.items()
        for changed_row in db.session.connection().execute(statement, rows)
    ]
    announce_records(changed_records, notify=batch.notify)


def find_record(student_id: UUID, class_date: date) -> AttendanceRecord | None:
    return db.session.scalar(
        select(AttendanceRecord).filter_by(student_id=student_id, date=class_date)
    )


def record_scan(student: Student, class_date: date, minutes_late: int) -> AttendanceRecord:
    """The first scan of a day creates the record or replaces an absence. Others change nothing."""
    record = find_record(student.id, class_date) or AttendanceRecord(
        id=uuid4(), teacher_id=student.teacher_id, student_id=student.id, date=class_date
    )
    if not record.is_scanned and record.status not in ("present", "late"):
        record.status = "late" if minutes_late else "present"
        record.minutes_late = minutes_late or None
        record.recorded_at = get_current_time()
        db.session.add(record)
        announce_records([AttendanceRecordResponse.model_validate(record)], notify=True)
    record.is_scanned = True
    return record


def delete_record(student: Student, class_date: date) -> None:
    record = find_record(student.id, class_date)
    if record is None:
        raise NotFoundError(f"The attendance of student {student.id} on", class_date)
    db.session.delete(record)
    delete_notifications("attendance", [record.id])
    emit_record_changed([student.id], "attendance")

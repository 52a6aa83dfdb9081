"""Reads attendance for the app."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from hessa.attendance.models import AttendanceRecord
from hessa.attendance.schemas import (
    AttendanceCounts,
    AttendanceRecordResponse,
    MonthlyAttendanceResponse,
)
from hessa.database import fetch_models, get_columns, matches_any
from hessa.dates import get_month_range
from hessa.percentages import compute_percentage

SELECT_RECORDS = (
    select(*get_columns(AttendanceRecord, AttendanceRecordResponse))
    .where(
        matches_any(AttendanceRecord.student_id, "student_ids"),
        AttendanceRecord.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(AttendanceRecord.date.desc())
)


def list_records(
    student_ids: list[UUID], first_date: date, last_date: date
) -> list[AttendanceRecordResponse]:
    """Return the records from first_date to last_date inclusive, newest first."""
    return fetch_models(
        AttendanceRecordResponse,
        SELECT_RECORDS,
        student_ids=student_ids,
        first_date=first_date,
        last_date=last_date,
    )


def count_attendance(records: Iterable[AttendanceRecordResponse]) -> AttendanceCounts:
    counts = Counter(record.status for record in records)
    attended_count = counts["present"] + counts["late"]
    recorded_count = counts.total()
    return AttendanceCounts(
        percentage=compute_percentage(attended_count, recorded_count) if recorded_count else None,
        present_count=counts["present"],
        late_count=counts["late"],
        absent_count=counts["absent"],
        attended_count=attended_count,
        recorded_count=recorded_count,
    )


def get_monthly_attendance(student_id: UUID, month: str) -> MonthlyAttendanceResponse:
    records = list_records([student_id], *get_month_range(month))
    return MonthlyAttendanceResponse(
        month=month, records=records, **dict(count_attendance(records))
    )

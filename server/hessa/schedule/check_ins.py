"""Turns a scan of a student card into attendance, using the day's classes."""

from datetime import datetime, timedelta

from sqlalchemy import select

from hessa.attendance.models import AttendanceRecord
from hessa.attendance.service import record_scan
from hessa.database import db
from hessa.dates import get_current_time, get_local_date
from hessa.errors import NotFoundError
from hessa.normalization import compact_identifier
from hessa.schedule.schemas import DatedClass
from hessa.schedule.timetable import load_timetable
from hessa.students.models import Student
from hessa.teachers.models import Teacher


def compute_minutes_late(classes: list[DatedClass], now: datetime) -> int:
    """Measure from the first class that has not ended, else from the last; 0 with no class."""
    held_classes = [item for item in classes if item.status != "cancelled"]
    if not held_classes:
        return 0
    attended_class = next((item for item in held_classes if item.ends_at > now), held_classes[-1])
    return max(0, (now - attended_class.starts_at) // timedelta(minutes=1))


def check_in_student(teacher: Teacher, attendance_code: str) -> AttendanceRecord:
    student = db.session.scalar(
        select(Student).filter_by(
            teacher_id=teacher.id,
            attendance_code=compact_identifier(attendance_code),
            is_active=True,
        )
    )
    if student is None:
        raise NotFoundError("An active student with attendanceCode", attendance_code)
    now = get_current_time()
    today = get_local_date(teacher.time_zone, now)
    timetable = load_timetable(student.group_id, teacher.time_zone, today, today)
    return record_scan(student, today, compute_minutes_late(timetable.list_classes_on(today), now))

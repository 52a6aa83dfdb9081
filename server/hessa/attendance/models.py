import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import build_choice_constraint
from hessa.teachers.models import TeacherOwned

AttendanceStatus = Literal["present", "absent", "late"]


class AttendanceRecord(TeacherOwned):
    __tablename__ = "attendance_records"
    __table_args__ = (
        UniqueConstraint("student_id", "date"),
        Index(None, "teacher_id", "date", "id"),
        build_choice_constraint("status", AttendanceStatus),
        CheckConstraint(
            "minutes_late IS NULL OR (status = 'late' AND minutes_late > 0)", name="minutes_late"
        ),
    )

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    date: Mapped[datetime.date]
    status: Mapped[AttendanceStatus] = mapped_column(Text)
    minutes_late: Mapped[int | None]
    recorded_at: Mapped[datetime.datetime]
    is_scanned: Mapped[bool] = mapped_column(default=False)

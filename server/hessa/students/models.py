from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base
from hessa.teachers.models import TeacherOwned


class Student(TeacherOwned):
    """One enrolment with one teacher. A child with three tutors is three students."""

    __tablename__ = "students"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        CheckConstraint("code ~ '^[A-Z0-9]{6,10}$'", name="code"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    # A row that SQL inserts without it counts as a member from the group's beginning.
    group_joined_at: Mapped[datetime] = mapped_column(server_default=text("'epoch'"))
    full_name: Mapped[str]
    parent_phone: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    attendance_code: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    # Part of the name of the student's socket room; rises whenever a session loses access.
    access_version: Mapped[int] = mapped_column(default=1)
    photo_digest: Mapped[str | None]


class StudentPhoto(Base):
    __tablename__ = "student_photos"

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    jpeg: Mapped[bytes]

import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hessa.teachers.models import TeacherOwned

ExceptionType = Literal["cancelled", "makeup"]


class ClassSlot(TeacherOwned):
    """A weekly class. Its times are wall-clock times in the teacher's time zone."""

    __tablename__ = "class_slots"
    __table_args__ = (
        Index(None, "teacher_id"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
        CheckConstraint("start_time < end_time", name="time_order"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    weekday: Mapped[int]
    start_time: Mapped[datetime.time]
    end_time: Mapped[datetime.time]


class ClassException(TeacherOwned):
    """A cancellation of one date of a slot, or a make-up class with times of its own."""

    __tablename__ = "class_exceptions"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        Index(None, "group_id", "date"),
        UniqueConstraint("slot_id", "date"),
        CheckConstraint(
            "(type = 'cancelled' AND slot_id IS NOT NULL AND num_nulls(start_time, end_time) = 2)"
            " OR (type = 'makeup' AND slot_id IS NULL AND (start_time < end_time) IS TRUE)",
            name="fields_of_type",
        ),
    )

    type: Mapped[ExceptionType] = mapped_column(Text)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    slot_id: Mapped[UUID | None] = mapped_column(ForeignKey("class_slots.id"))
    date: Mapped[datetime.date]
    start_time: Mapped[datetime.time | None]
    end_time: Mapped[datetime.time | None]
    reason: Mapped[str | None]

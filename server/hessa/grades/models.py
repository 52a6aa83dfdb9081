import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import build_choice_constraint
from hessa.teachers.models import TeacherOwned

GradeKind = Literal["test", "online_exam", "recitation", "overall"]


class Grade(TeacherOwned):
    __tablename__ = "grades"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        Index(None, "student_id", "date", "created_at", "id"),
        build_choice_constraint("kind", GradeKind),
        CheckConstraint("max_score > 0 AND score BETWEEN 0 AND max_score", name="score_range"),
    )

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    kind: Mapped[GradeKind] = mapped_column(Text)
    title: Mapped[str]
    date: Mapped[datetime.date]
    score: Mapped[Decimal] = mapped_column(Numeric(8, 2))
    max_score: Mapped[Decimal] = mapped_column(Numeric(8, 2))
    # PostgreSQL rounds numeric values half up.
    percentage: Mapped[int] = mapped_column(
        Computed("round(score * 100 / max_score)", persisted=True)
    )
    note: Mapped[str | None]
    # An attempt's grade has the attempt's id, so the primary key allows only one.
    is_from_attempt: Mapped[bool]
    created_at: Mapped[datetime.datetime]

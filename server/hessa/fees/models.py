from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import build_choice_constraint, build_month_constraint
from hessa.teachers.models import TeacherOwned

PaymentMethod = Literal["cash", "transfer", "other"]


class Charge(TeacherOwned):
    """A negative amount is a discount."""

    __tablename__ = "charges"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        Index(None, "student_id", "period"),
        build_month_constraint("period"),
    )

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    period: Mapped[str]
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    description: Mapped[str]


class Payment(TeacherOwned):
    """Never edited or deleted, only voided, so that every receipt stays verifiable."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        Index(None, "student_id", "period"),
        UniqueConstraint("teacher_id", "receipt_no"),
        build_month_constraint("period"),
        build_choice_constraint("method", PaymentMethod),
        CheckConstraint("amount > 0", name="amount"),
    )

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    period: Mapped[str]
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    method: Mapped[PaymentMethod] = mapped_column(Text)
    paid_at: Mapped[datetime]
    receipt_no: Mapped[str]
    is_void: Mapped[bool] = mapped_column(default=False)

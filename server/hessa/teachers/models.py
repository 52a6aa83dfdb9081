from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base, build_month_constraint


class Teacher(Base):
    __tablename__ = "teachers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    api_key_hash: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    subject: Mapped[str]
    phone: Mapped[str | None]
    whatsapp: Mapped[str | None]
    email: Mapped[str | None]
    currency: Mapped[str]
    time_zone: Mapped[str]
    show_answer_keys: Mapped[bool]
    last_receipt_number: Mapped[int] = mapped_column(default=0)


class TeacherOwned(Base):
    """A record that one teacher writes through the Teacher API, under an id that it chooses."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("teachers.id"), sort_order=-1)


class Group(TeacherOwned):
    __tablename__ = "groups"
    __table_args__ = (UniqueConstraint("teacher_id", "name"),)

    name: Mapped[str]


class Term(TeacherOwned):
    __tablename__ = "terms"
    __table_args__ = (
        Index(None, "teacher_id"),
        build_month_constraint("start_month"),
        build_month_constraint("end_month"),
        CheckConstraint("start_month <= end_month", name="month_order"),
    )

    name: Mapped[str]
    start_month: Mapped[str]
    end_month: Mapped[str]

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base, build_choice_constraint

Role = Literal["parent", "student"]


class LoginSession(Base):
    """The row that a session token names. Deleting it revokes the token."""

    __tablename__ = "sessions"
    __table_args__ = (
        build_choice_constraint("role", Role),
        CheckConstraint("(role = 'parent') = (phone IS NOT NULL)", name="parent_phone"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role] = mapped_column(Text)
    phone: Mapped[str | None]
    expires_at: Mapped[datetime]


class SessionLink(Base):
    __tablename__ = "session_links"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id"), primary_key=True, index=True
    )
    # The code that created the link; access ends when the student's code differs.
    code: Mapped[str]
    linked_at: Mapped[datetime]

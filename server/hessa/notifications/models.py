from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base, build_choice_constraint

NotificationType = Literal["attendance", "grade", "class_cancelled", "new_exam"]


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("target_id", "student_id", "type"),
        Index(None, "student_id", "created_at"),
        build_choice_constraint("type", NotificationType),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    type: Mapped[NotificationType] = mapped_column(Text)
    target_id: Mapped[UUID]
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    parent_read_at: Mapped[datetime | None]
    student_read_at: Mapped[datetime | None]

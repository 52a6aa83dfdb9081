from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, false, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base, build_choice_constraint

NotificationType = Literal["attendance", "grade", "class_cancelled", "new_exam"]
Language = Literal["ar", "en"]
Platform = Literal["ios"]


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("target_id", "student_id", "type"),
        Index(None, "student_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("needs_push")),
        Index(None, "student_id", postgresql_where=text("type = 'class_cancelled'")),
        build_choice_constraint("type", NotificationType),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    type: Mapped[NotificationType] = mapped_column(Text)
    target_id: Mapped[UUID]
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # A correction resets created_at, which moves the notification to the top of the inbox.
    created_at: Mapped[datetime]
    parent_read_at: Mapped[datetime | None]
    student_read_at: Mapped[datetime | None]
    # True until the push job has queued a PendingPush for each device.
    needs_push: Mapped[bool] = mapped_column(server_default=false())


class Device(Base):
    """An APNs device token. It belongs to the session that registered it last."""

    __tablename__ = "devices"
    __table_args__ = (
        build_choice_constraint("platform", Platform),
        build_choice_constraint("language", Language),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(Text)
    language: Mapped[Language] = mapped_column(Text)
    enabled_types: Mapped[list[NotificationType]] = mapped_column(ARRAY(Text))
    updated_at: Mapped[datetime]


class PendingPush(Base):
    """A notification that APNs has not yet accepted for one device.

    It has no foreign keys, so that deleting a record or signing out never contends with the push
    job for a row lock. The job discards a row whose notification or device is gone.
    """

    __tablename__ = "pending_pushes"

    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    due_at: Mapped[datetime] = mapped_column(index=True)

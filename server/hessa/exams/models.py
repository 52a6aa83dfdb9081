"""Exams and attempts.

Row locks are taken in the order exam, attempts, and follow two rules:

- A start holds a share lock on the exam and an edit holds an exclusive one, so an edit sees every
  attempt that has read the questions.
- Whoever grades an attempt locks it first and reads the key afterwards. An edit locks every
  attempt of its exam, so an attempt is either graded with the new key or regraded by the edit.
"""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hessa.database import Base, build_choice_constraint
from hessa.teachers.models import TeacherOwned

AttemptState = Literal["in_progress", "submitted", "graded", "expired"]

# Maps a question id to the indexes of the chosen options, or to one text.
Answers = dict[str, list[str]]

GRACE_PERIOD = timedelta(minutes=2)


class Exam(TeacherOwned):
    __tablename__ = "exams"
    __table_args__ = (
        Index(None, "teacher_id", "id"),
        Index(None, "group_id", "closes_at"),
        Index("ix_exams_unannounced", "closes_at", postgresql_where=text("announced_at IS NULL")),
        CheckConstraint("opens_at < closes_at", name="time_order"),
        CheckConstraint("duration_min > 0 AND max_score > 0", name="positive_values"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    title: Mapped[str]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    duration_min: Mapped[int]
    # Serialized Question objects. They are only ever read, written and locked with their exam.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    question_count: Mapped[int]
    max_score: Mapped[Decimal] = mapped_column(Numeric(8, 2))
    announced_at: Mapped[datetime | None]
    marking_email_sent_at: Mapped[datetime | None]


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        UniqueConstraint("student_id", "exam_id"),
        Index(None, "exam_id", "id"),
        Index("ix_attempts_unscored", "state", "deadline", postgresql_where=text("score IS NULL")),
        build_choice_constraint("state", AttemptState),
        CheckConstraint(
            "(state IN ('submitted', 'graded')) = (received_at IS NOT NULL)", name="submission"
        ),
        CheckConstraint(
            "state = 'expired' OR (state = 'graded') = (score IS NOT NULL)", name="score"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    state: Mapped[AttemptState] = mapped_column(Text)
    started_at: Mapped[datetime]
    deadline: Mapped[datetime]
    # When the student submitted, by the phone's clock, and when the submission arrived.
    submitted_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    answers: Mapped[Answers] = mapped_column(JSONB)
    revision: Mapped[int]
    # Maps the id of each marked text question to its score, as a decimal string.
    text_scores: Mapped[dict[str, str]] = mapped_column(JSONB)
    # Null until the attempt has ended and is fully marked.
    score: Mapped[Decimal | None] = mapped_column(Numeric(8, 2))

    @property
    def grace_ends_at(self) -> datetime:
        return self.deadline + GRACE_PERIOD

    @property
    def is_late_arrival(self) -> bool:
        return self.received_at is not None and self.received_at >= self.grace_ends_at

    @property
    def is_awaiting_marking(self) -> bool:
        return self.state != "in_progress" and self.score is None

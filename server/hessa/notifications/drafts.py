"""What other features hand to store_notifications: a type with its parameters."""

import datetime
from dataclasses import dataclass
from typing import ClassVar, Literal
from uuid import UUID

from pydantic import BaseModel

from hessa.notifications.models import NotificationType


class AttendanceParameters(BaseModel):
    type: ClassVar[NotificationType] = "attendance"

    date: datetime.date
    status: Literal["present", "absent", "late"]
    minutes_late: int | None


class GradeParameters(BaseModel):
    type: ClassVar[NotificationType] = "grade"

    date: datetime.date
    kind: Literal["test", "online_exam", "recitation", "overall"]
    title: str
    score: float
    max_score: float
    note: str | None


class ClassCancelledParameters(BaseModel):
    type: ClassVar[NotificationType] = "class_cancelled"

    date: datetime.date
    start_time: datetime.time
    reason: str | None
    is_reinstated: bool


class NewExamParameters(BaseModel):
    type: ClassVar[NotificationType] = "new_exam"

    title: str
    opens_at: datetime.datetime
    closes_at: datetime.datetime


NotificationParameters = (
    AttendanceParameters | GradeParameters | ClassCancelledParameters | NewExamParameters
)


@dataclass(frozen=True, slots=True)
class NotificationDraft:
    student_id: UUID
    target_id: UUID
    parameters: NotificationParameters

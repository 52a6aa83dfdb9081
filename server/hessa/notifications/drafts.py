"""What other features hand to store_notifications: a type with its parameters."""

import datetime
from dataclasses import dataclass
from typing import Any, ClassVar, Literal, get_args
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
MODELS_BY_TYPE: dict[NotificationType, type[NotificationParameters]] = {
    model.type: model for model in get_args(NotificationParameters)
}


def parse_parameters(type_name: NotificationType, values: dict[str, Any]) -> NotificationParameters:
    return MODELS_BY_TYPE[type_name].model_validate(values)


@dataclass(frozen=True, slots=True)
class NotificationDraft:
    student_id: UUID
    target_id: UUID
    parameters: NotificationParameters

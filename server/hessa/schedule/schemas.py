import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo

from hessa.pagination import Page
from hessa.schedule.models import ExceptionType
from hessa.schemas import (
    ClockTime,
    ClockTimeInput,
    DateInput,
    OptionalLongText,
    QueryModel,
    RequestModel,
    ResponseModel,
)


def validate_end_time(end_time: datetime.time, info: ValidationInfo) -> datetime.time:
    start_time = info.data.get("start_time")
    if start_time is not None and end_time <= start_time:
        raise ValueError("endTime must be after startTime")
    return end_time


EndTimeInput = Annotated[ClockTimeInput, AfterValidator(validate_end_time)]


class ClassSlotRequest(RequestModel):
    group_id: UUID
    weekday: int = Field(ge=0, le=6, description="0 is Sunday")
    start_time: ClockTimeInput
    end_time: EndTimeInput


class ClassSlotResponse(ResponseModel):
    id: UUID
    group_id: UUID
    weekday: int
    start_time: ClockTime
    end_time: ClockTime


class ClassSlotPage(Page[ClassSlotResponse]):
    pass


class ClassExceptionRequest(RequestModel):
    """A cancellation takes slotId. A make-up takes groupId, startTime and endTime."""

    type: ExceptionType
    date: DateInput
    slot_id: UUID | None = None
    group_id: UUID | None = None
    start_time: ClockTimeInput | None = None
    end_time: EndTimeInput | None = None
    reason: OptionalLongText = None


class ClassExceptionResponse(ResponseModel):
    """Also the payload of `class.cancelled`."""

    id: UUID
    type: ExceptionType
    group_id: UUID
    slot_id: UUID | None
    date: datetime.date
    start_time: ClockTime | None
    end_time: ClockTime | None
    reason: str | None


class ClassExceptionPage(Page[ClassExceptionResponse]):
    pass


class CheckInRequest(RequestModel):
    attendance_code: str = Field(max_length=100)


class ScheduleQuery(QueryModel):
    week_start: DateInput | None = Field(
        None, description="A date selects its week, which starts on Saturday. Default: today"
    )


class DatedClass(ResponseModel):
    slot_id: UUID | None
    exception_id: UUID | None
    date: datetime.date
    start_time: ClockTime
    end_time: ClockTime
    starts_at: datetime.datetime
    ends_at: datetime.datetime
    status: Literal["scheduled", "cancelled", "makeup"]
    reason: str | None


class ScheduledExam(ResponseModel):
    id: UUID
    title: str
    date: datetime.date = Field(description="The date of opensAt in the teacher's time zone")
    opens_at: datetime.datetime
    closes_at: datetime.datetime
    duration_min: int


class ScheduleResponse(ResponseModel):
    week_start: datetime.date
    today: datetime.date
    classes: list[DatedClass] = Field(description="In time order, cancelled ones included")
    exceptions: list[ClassExceptionResponse]
    exams: list[ScheduledExam]


class CalendarSubscriptionResponse(ResponseModel):
    path: str = Field(description="Relative to the API. Its token reads this feed and nothing else")

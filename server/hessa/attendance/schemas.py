import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from hessa.attendance.models import AttendanceStatus
from hessa.limits import MAX_BATCH_RECORDS
from hessa.pagination import Page
from hessa.schemas import InstantInput, Month, QueryModel, RequestModel, ResponseModel

MINUTES_PER_DAY = 24 * 60


class AttendanceRecordRequest(RequestModel):
    student_id: UUID
    status: AttendanceStatus
    minutes_late: int | None = Field(
        None, ge=0, le=MINUTES_PER_DAY, description="0 is stored as null"
    )
    recorded_at: InstantInput | None = Field(None, description="Default: the time of the request")

    @field_validator("minutes_late")
    @classmethod
    def validate_minutes_late(cls, minutes_late: int | None, info: ValidationInfo) -> int | None:
        if minutes_late and info.data.get("status", "late") != "late":
            raise ValueError("minutesLate is allowed only when status is late")
        return minutes_late or None


class AttendanceBatchRequest(RequestModel):
    records: list[AttendanceRecordRequest] = Field(max_length=MAX_BATCH_RECORDS)
    notify: bool = Field(True, description="false stores history without notifying anyone")


class AttendanceRecordResponse(ResponseModel):
    """Also the payload of `attendance.recorded`."""

    id: UUID
    student_id: UUID
    date: datetime.date
    status: AttendanceStatus
    minutes_late: int | None
    recorded_at: datetime.datetime


class AttendanceRecordPage(Page[AttendanceRecordResponse]):
    pass


class AttendanceQuery(QueryModel):
    month: Month | None = Field(None, description="Default: this month in the teacher's time zone")


class AttendanceCounts(ResponseModel):
    percentage: int | None = Field(description="null when no class was recorded")
    present_count: int
    late_count: int
    absent_count: int
    attended_count: int
    recorded_count: int


class MonthlyAttendanceResponse(AttendanceCounts):
    month: str
    records: list[AttendanceRecordResponse] = Field(description="Newest first")

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hessa.attendance.models import AttendanceStatus
from hessa.attendance.schemas import AttendanceCounts, AttendanceRecordResponse
from hessa.fees.schemas import Balance
from hessa.grades.schemas import GradeResponse
from hessa.schedule.schemas import DatedClass
from hessa.schemas import Money, ResponseModel


class ClosingExam(ResponseModel):
    id: UUID
    title: str
    closes_at: datetime


class SummaryResponse(ResponseModel):
    today: date
    month: str
    attendance: AttendanceCounts
    latest_attendance: AttendanceRecordResponse | None = Field(description="Within this month")
    latest_grade: GradeResponse | None
    balance: Balance = Field(description="Of all periods up to this month")
    next_class: DatedClass | None
    available_exam_count: int
    next_closing_exam: ClosingExam | None


class FamilyClass(DatedClass):
    student_id: UUID
    attendance_status: AttendanceStatus | None
    overlapping_student_ids: list[UUID] = Field(
        default_factory=list, description="The same child's enrolments with a class at this time"
    )


class EnrolmentOverview(ResponseModel):
    student_id: UUID
    attendance_percentage: int | None
    latest_grade: GradeResponse | None
    balance: Balance


class CurrencyBalance(ResponseModel):
    currency: str
    remaining: Money


class FamilyOverviewResponse(ResponseModel):
    today: date = Field(description="In the time zone of the first enrolment's teacher")
    class_count: int = Field(description="Today's classes that are not cancelled")
    week_absence_count: int
    balances: list[CurrencyBalance] = Field(description="A credit never offsets another's debt")
    classes: list[FamilyClass] = Field(description="Today's, in time order")
    enrolments: list[EnrolmentOverview]

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hessa.pagination import Page
from hessa.schemas import BlankAsNone, LoginCode, Phone, RequestModel, ResponseModel, ShortText
from hessa.teachers.schemas import TeacherResponse, TermResponse


class StudentRequest(RequestModel):
    full_name: ShortText
    parent_phone: Phone
    group_id: UUID
    code: Annotated[LoginCode | None, BlankAsNone] = Field(
        None, description="When omitted, a new student gets a random code and others keep theirs"
    )
    is_active: bool | None = Field(
        None, description="When omitted, a new student is active and others keep their state"
    )


class StudentResponse(ResponseModel):
    """The teacher's view of a student. It holds the login code, so the App API never sends it."""

    id: UUID
    full_name: str
    parent_phone: str
    group_id: UUID
    code: str
    attendance_code: str
    is_active: bool


class StudentPage(Page[StudentResponse]):
    pass


class LinkedStudentResponse(ResponseModel):
    id: UUID
    full_name: str
    child_id: UUID = Field(description="Equal for enrolments that have the same name")
    photo_url: str | None = Field(description="Relative to the API; changes with the photo")
    group_id: UUID
    group_name: str
    attendance_code: str | None = Field(description="Sent only to the student's own session")
    today: date = Field(description="In the teacher's time zone")
    terms: list[TermResponse]
    teacher: TeacherResponse


class LinkedStudentsResponse(ResponseModel):
    items: list[LinkedStudentResponse]
    inactive_ids: list[UUID]

from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, EmailStr, Field, ValidationInfo, field_validator

from hessa.pagination import Page, PageQuery
from hessa.schemas import BlankAsNone, Month, Phone, RequestModel, ResponseModel, ShortText

TIME_ZONES = available_timezones() - {"localtime", "Factory"}


def validate_currency(text: str) -> str:
    currency = text.strip().upper()
    if not is_currency(currency):
        raise ValueError("Expected an ISO 4217 currency code such as EGP")
    return currency


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("Expected an IANA time zone such as Africa/Cairo")
    return time_zone


def describe_without_defaults(schema: dict[str, dict[str, dict[str, object]]]) -> None:
    for field_schema in schema["properties"].values():
        field_schema.pop("default", None)


class ProfileRequest(RequestModel, json_schema_extra=describe_without_defaults):
    """PATCH changes only the fields that it names. The defaults apply to a new teacher."""

    name: ShortText = ""
    subject: ShortText = ""
    phone: Annotated[Phone | None, BlankAsNone] = None
    whatsapp: Annotated[Phone | None, BlankAsNone] = None
    email: Annotated[EmailStr | None, BlankAsNone] = None
    currency: Annotated[str, AfterValidator(validate_currency)] = "EGP"
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] = "Africa/Cairo"
    show_answer_keys: bool = False


class TeacherResponse(ResponseModel):
    id: UUID
    name: str
    subject: str
    phone: str | None
    whatsapp: str | None
    currency: str
    time_zone: str


class ProfileResponse(TeacherResponse):
    email: str | None
    show_answer_keys: bool


class TeacherPageQuery(PageQuery):
    limit: int = Field(200, ge=1, le=1_000)


class StudentRecordPageQuery(TeacherPageQuery):
    student_id: UUID | None = None


class GroupRecordPageQuery(TeacherPageQuery):
    group_id: UUID | None = None


class GroupRequest(RequestModel):
    name: ShortText


class GroupResponse(ResponseModel):
    id: UUID
    name: str


class GroupPage(Page[GroupResponse]):
    pass


class TermRequest(RequestModel):
    name: ShortText
    start_month: Month
    end_month: Month

    @field_validator("end_month")
    @classmethod
    def validate_month_order(cls, end_month: str, info: ValidationInfo) -> str:
        if end_month < info.data.get("start_month", end_month):
            raise ValueError("endMonth must not be before startMonth")
        return end_month


class TermResponse(ResponseModel):
    id: UUID
    name: str
    start_month: str
    end_month: str


class TermPage(Page[TermResponse]):
    pass

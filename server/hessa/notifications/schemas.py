import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from hessa.notifications.models import Language, NotificationType, Platform
from hessa.pagination import Page, PageQuery
from hessa.schemas import InstantInput, QueryModel, RequestModel, ResponseModel

# The pattern also keeps the token from altering the APNs request path.
DeviceToken = Annotated[
    str, StringConstraints(pattern="^[0-9A-Fa-f]+$", max_length=200, to_lower=True)
]


class NotificationTarget(ResponseModel):
    """What a tap opens. Also the `body` object of a push payload."""

    id: UUID
    student_id: UUID
    type: NotificationType
    target_id: UUID = Field(description="The attendance record, grade, dated class or exam")
    date: datetime.date = Field(description="The record's date; for an exam, its opening date")
    grade_kind: Literal["test", "online_exam", "recitation", "overall"] | None
    created_at: datetime.datetime = Field(description="A correction resets it")


class NotificationResponse(NotificationTarget):
    title: str
    body: str = Field(description="With the title, it names the child and the subject")
    detail: str = Field(description="The most useful part of the body, short enough for one line")
    attendance_status: Literal["present", "absent", "late"] | None
    is_reinstated: bool = Field(description="The cancelled class is back on")
    read_at: datetime.datetime | None


class InboxQuery(PageQuery):
    student_id: UUID | None = None


class InboxResponse(Page[NotificationResponse]):
    """Newest first. The counts cover every student of the session, whatever the filter."""

    unread_count: int
    unread_counts: dict[str, int] = Field(description="By student id")


class ReadQuery(QueryModel):
    through: InstantInput | None = Field(
        None, description="The createdAt that the user saw. A later correction stays unread."
    )


class ReadAllRequest(RequestModel):
    through: InstantInput = Field(
        description="The newest createdAt that the user saw. Later notifications stay unread."
    )


class DeviceRequest(RequestModel):
    token: DeviceToken
    platform: Platform = "ios"
    language: Language
    enabled_types: list[NotificationType] = Field(max_length=4, description="The types to push")


class JoinResponse(ResponseModel):
    """The acknowledgement of the socket's `join` event."""

    student_ids: list[UUID]
    inactive_ids: list[UUID]
    error_code: Literal["session_expired", "unavailable"] | None = None

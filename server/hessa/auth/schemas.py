from datetime import datetime
from uuid import UUID

from pydantic import Field

from hessa.auth.models import Role
from hessa.schemas import RequestModel, ResponseModel


# These fields are not normalised here: a malformed phone or code is a failed login, not a 422.
class AddChildRequest(RequestModel):
    code: str = Field(max_length=100)


class LoginRequest(AddChildRequest):
    role: Role
    phone: str | None = Field(None, max_length=100, description="Required for a parent")


class SessionResponse(ResponseModel):
    role: Role
    phone: str | None
    student_ids: list[UUID]
    token: str
    expires_at: datetime

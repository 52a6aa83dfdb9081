"""Errors that services raise. error_handlers.py maps them to responses."""

from typing import ClassVar, Literal
from uuid import UUID

ErrorCode = Literal[
    "bad_request",
    "not_recognised",
    "session_expired",
    "invalid_api_key",
    "inactive",
    "forbidden",
    "not_found",
    "method_not_allowed",
    "conflict",
    "exam_not_open",
    "exam_closed",
    "attempt_closed",
    "too_large",
    "validation_failed",
    "locked_out",
    "internal_error",
    "unavailable",
]


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, **details: object) -> None:
        """`details` holds fields of ErrorDetails."""
        super().__init__(message)
        self.message = message
        self.details = details


class NotRecognisedError(ApiError):
    status_code = 401
    code = "not_recognised"

    def __init__(self) -> None:
        super().__init__("The code or phone is not recognised.")


class SessionExpiredError(ApiError):
    status_code = 401
    code = "session_expired"

    def __init__(self) -> None:
        super().__init__("The token is missing, expired or revoked.")


class InvalidApiKeyError(ApiError):
    status_code = 401
    code = "invalid_api_key"

    def __init__(self) -> None:
        super().__init__("The Authorization header must hold a teacher's API key as bearer token.")


class InactiveStudentError(ApiError):
    status_code = 403
    code = "inactive"

    def __init__(self, student_id: UUID) -> None:
        super().__init__("The session no longer has access to the student.", student_id=student_id)


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} was not found.")


class ConflictError(ApiError):
    status_code = 409
    code: ClassVar[ErrorCode] = "conflict"


class ExamNotOpenError(ConflictError):
    code = "exam_not_open"


class ExamClosedError(ConflictError):
    code = "exam_closed"


class AttemptClosedError(ConflictError):
    code = "attempt_closed"


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, fields: dict[str, str]) -> None:
        """`fields` maps the JSON path of each invalid field to its cause."""
        first_path, first_cause = next(iter(fields.items()))
        super().__init__(f"{first_path}: {first_cause}", fields=fields)


class LockedOutError(ApiError):
    status_code = 429
    code = "locked_out"

    def __init__(self) -> None:
        super().__init__("Too many failed attempts. Login is locked for 15 minutes.")


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"

    def __init__(self, service_name: str, variable_name: str) -> None:
        super().__init__(f"{service_name} is unreachable. Start it, or correct {variable_name}.")


class DeadlockError(ApiError):
    status_code = 503
    code = "unavailable"

    def __init__(self) -> None:
        super().__init__("The transaction deadlocked and was rolled back. Send the request again.")

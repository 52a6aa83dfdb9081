"""Maps every failure to the one error shape: {code, message, details}."""

import logging
from typing import Any, cast
from uuid import UUID

from apiflask import APIFlask, HTTPError
from flask import request
from psycopg2.errors import DeadlockDetected
from pydantic import Field
from redis import RedisError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, InternalServerError, RequestEntityTooLarge

from hessa.errors import (
    ApiError,
    ConflictError,
    DeadlockError,
    ErrorCode,
    InvalidFieldsError,
    UnavailableError,
)
from hessa.limits import MEGABYTE
from hessa.schemas import ResponseModel

logger = logging.getLogger(__name__)

ErrorReturnValue = tuple[dict[str, Any], int]

CODES_BY_STATUS: dict[int, ErrorCode] = {404: "not_found", 405: "method_not_allowed"}
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
MAX_REPORTED_FIELDS = 100


class ErrorDetails(ResponseModel):
    fields: dict[str, str] | None = Field(None, description="The cause for each invalid field")
    student_id: UUID | None = Field(None, description="The student that became inactive")


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


def build_error_response(
    status_code: int, code: ErrorCode, message: str, **details: object
) -> ErrorReturnValue:
    body = ErrorResponse(code=code, message=message, details=ErrorDetails.model_validate(details))
    return body.model_dump(mode="json"), status_code


def handle_api_error(error: ApiError) -> ErrorReturnValue:
    return build_error_response(error.status_code, error.code, error.message, **error.details)


def handle_validation_error(error: HTTPError) -> ErrorReturnValue:
    [causes_by_path] = cast(dict[str, dict[str, list[str]]], error.detail).values()
    fields = {
        "body" if path == "_schema" else path: causes[0].removeprefix("Value error, ")
        for path, causes in list(causes_by_path.items())[:MAX_REPORTED_FIELDS]
    }
    return handle_api_error(InvalidFieldsError(fields))


def handle_http_error(error: HTTPException) -> ErrorReturnValue:
    status_code = error.code or 400
    code = CODES_BY_STATUS.get(status_code, "bad_request")
    return build_error_response(status_code, code, error.description or error.name)


def handle_oversized_request(_error: RequestEntityTooLarge) -> ErrorReturnValue:
    megabytes = (request.max_content_length or 0) // MEGABYTE
    return build_error_response(413, "too_large", f"The body exceeds the limit of {megabytes} MB.")


def handle_integrity_error(error: exc.IntegrityError) -> ErrorReturnValue:
    # The driver's message quotes the conflicting values, which can be login codes.
    constraint_name = cast(Any, error.orig).diag.constraint_name
    return handle_api_error(ConflictError(f"The write violates the constraint {constraint_name}."))


def handle_outage(error: Exception) -> ErrorReturnValue:
    outage: ApiError
    if isinstance(error, RedisError):
        outage = UnavailableError("Redis", "REDIS_URL")
    elif isinstance(error, exc.OperationalError) and isinstance(error.orig, DeadlockDetected):
        outage = DeadlockError()
    else:
        outage = UnavailableError("PostgreSQL", "DATABASE_URL")
    logger.error("%s (%s)", outage.message, type(error).__name__)
    return handle_api_error(outage)


def handle_internal_error(error: InternalServerError) -> ErrorReturnValue:
    # A failure in the commit that ends a request arrives here, wrapped by Flask.
    cause = error.original_exception
    if isinstance(cause, DATABASE_OUTAGE_ERRORS) or (
        isinstance(cause, exc.DBAPIError) and cause.connection_invalidated
    ):
        return handle_outage(cause)
    return build_error_response(500, "internal_error", "The server failed to handle the request.")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(exc.IntegrityError, handle_integrity_error)
    app.register_error_handler(InternalServerError, handle_internal_error)
    for error_class in (*DATABASE_OUTAGE_ERRORS, RedisError):
        app.register_error_handler(error_class, handle_outage)

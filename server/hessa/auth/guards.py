"""Blueprints whose every route is authenticated, and the caller of the current request."""

from typing import cast
from uuid import UUID

from apiflask import APIBlueprint
from flask import g, request

from hessa.auth.access import CurrentSession, authenticate_session
from hessa.openapi import APP_TAG_PREFIX, TEACHER_TAG_PREFIX
from hessa.students.enrolment import Enrolment
from hessa.teachers.models import Teacher
from hessa.teachers.service import authenticate_teacher


def get_bearer_token() -> str:
    authorization = request.authorization
    return (authorization.token or "") if authorization and authorization.type == "bearer" else ""


# Flask answers OPTIONS itself, without calling the route.
def require_session() -> None:
    if request.method != "OPTIONS":
        g.session = authenticate_session(get_bearer_token())


def require_teacher() -> None:
    if request.method != "OPTIONS":
        g.teacher = authenticate_teacher(get_bearer_token(), for_write=request.method != "GET")


def create_app_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(name, __name__, tag=APP_TAG_PREFIX + name)
    blueprint.before_request(require_session)
    return blueprint


def create_teacher_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(
        f"teacher_{name}", __name__, tag=TEACHER_TAG_PREFIX + name, url_prefix="/teacher"
    )
    blueprint.before_request(require_teacher)
    return blueprint


def get_current_session() -> CurrentSession:
    return cast(CurrentSession, g.session)


def get_enrolment(student_id: UUID) -> Enrolment:
    return get_current_session().get_enrolment(student_id)


def get_current_teacher() -> Teacher:
    return cast(Teacher, g.teacher)

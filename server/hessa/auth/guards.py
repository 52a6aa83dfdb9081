"""Blueprints whose every route is authenticated, and the caller of the current request."""

from typing import cast
from uuid import UUID

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import request

from hessa.auth.access import CurrentSession, authenticate_session
from hessa.students.enrolment import Enrolment
from hessa.teachers.models import Teacher
from hessa.teachers.service import authenticate_teacher


def verify_session_token(token: str | None) -> CurrentSession:
    return authenticate_session(token or "")


def verify_api_key(api_key: str | None) -> Teacher:
    return authenticate_teacher(api_key or "", for_write=request.method != "GET")


session_auth = HTTPTokenAuth(security_scheme_name="SessionToken")
session_auth.verify_token(verify_session_token)
teacher_auth = HTTPTokenAuth(security_scheme_name="TeacherApiKey")
teacher_auth.verify_token(verify_api_key)


def require_authentication(blueprint: APIBlueprint, auth: HTTPTokenAuth) -> APIBlueprint:
    @blueprint.before_request
    @blueprint.auth_required(auth)
    def authenticate_request() -> None:
        """The auth_required decorator performs the check."""

    return blueprint


def create_app_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(name, __name__, tag=f"App: {name}")
    return require_authentication(blueprint, session_auth)


def create_teacher_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(
        f"teacher_{name}", __name__, tag=f"Teacher: {name}", url_prefix="/teacher"
    )
    return require_authentication(blueprint, teacher_auth)


def get_current_session() -> CurrentSession:
    return cast(CurrentSession, session_auth.current_user)


def get_enrolment(student_id: UUID) -> Enrolment:
    return get_current_session().get_enrolment(student_id)


def get_current_teacher() -> Teacher:
    return cast(Teacher, teacher_auth.current_user)

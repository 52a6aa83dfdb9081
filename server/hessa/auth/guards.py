"""Blueprints whose every route is authenticated, and the caller of the current request."""

import inspect
from threading import Lock
from typing import cast
from uuid import UUID
from weakref import WeakValueDictionary

from apiflask import APIBlueprint
from flask import current_app, g, request

from hessa.auth.access import CurrentSession, authenticate_session
from hessa.errors import InvalidFieldsError
from hessa.openapi import APP_TAG_PREFIX, TEACHER_TAG_PREFIX
from hessa.students.enrolment import Enrolment
from hessa.teachers.models import Teacher
from hessa.teachers.service import authenticate_teacher

# An entry lasts only while a request holds or awaits it, so unknown keys cannot accumulate.
write_locks_by_api_key: WeakValueDictionary[str, Lock] = WeakValueDictionary()


def get_bearer_token() -> str:
    authorization = request.authorization
    return (authorization.token or "") if authorization and authorization.type == "bearer" else ""


# Flask answers OPTIONS itself, without calling the route.
def require_session() -> None:
    if request.method != "OPTIONS":
        g.session = authenticate_session(get_bearer_token())


def acquire_write_lock(api_key: str) -> None:
    """Queue a teacher's writes in the process: waiting for the row lock would hold a connection."""
    lock = write_locks_by_api_key.setdefault(api_key, Lock())
    lock.acquire()
    g.write_lock = lock


def release_write_lock(_error: BaseException | None) -> None:
    if "write_lock" in g:
        g.pop("write_lock").release()


def require_teacher() -> None:
    if request.method == "OPTIONS":
        return
    api_key = get_bearer_token()
    is_write = request.method not in ("GET", "HEAD")
    if is_write:
        acquire_write_lock(api_key)
    g.teacher = authenticate_teacher(api_key, for_write=is_write)


def reject_undeclared_query() -> None:
    """A view with a query model validates its own parameters. Any other view accepts none."""
    if not request.args or request.method == "OPTIONS":
        return
    view = current_app.view_functions[cast(str, request.endpoint)]
    if "query_data" not in inspect.signature(view).parameters:
        raise InvalidFieldsError(dict.fromkeys(request.args, "This route takes no query parameter"))


def create_app_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(name, __name__, tag=APP_TAG_PREFIX + name)
    blueprint.before_request(require_session)
    return blueprint


def create_teacher_blueprint(name: str) -> APIBlueprint:
    blueprint = APIBlueprint(
        f"teacher_{name}", __name__, tag=TEACHER_TAG_PREFIX + name, url_prefix="/teacher"
    )
    blueprint.before_request(require_teacher)
    blueprint.before_request(reject_undeclared_query)
    blueprint.teardown_request(release_write_lock)
    return blueprint


def get_current_session() -> CurrentSession:
    return cast(CurrentSession, g.session)


def get_enrolment(student_id: UUID) -> Enrolment:
    return get_current_session().get_enrolment(student_id)


def get_current_teacher() -> Teacher:
    return cast(Teacher, g.teacher)

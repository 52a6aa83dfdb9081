from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from hessa.auth import service
from hessa.auth.guards import create_app_blueprint, get_current_session
from hessa.auth.lockout import Client
from hessa.auth.schemas import AddChildRequest, LoginRequest, SessionResponse
from hessa.students.schemas import LinkedStudentResponse
from hessa.students.service import describe_students

public_blueprint = APIBlueprint("login", __name__)
blueprint = create_app_blueprint("auth")


def get_client() -> Client:
    return Client(address=request.remote_addr or "", device_id=request.headers.get("X-Device-Id"))


@public_blueprint.post("/auth/login")
@public_blueprint.input(LoginRequest)
@public_blueprint.output(SessionResponse)
def log_in(json_data: LoginRequest) -> SessionResponse:
    """Start a session. Failures count against the X-Device-Id header and the phone."""
    return service.log_in(json_data, get_client())


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
def log_out() -> None:
    service.log_out(get_current_session())


@blueprint.post("/auth/children")
@blueprint.input(AddChildRequest)
@blueprint.output(LinkedStudentResponse)
def add_child(json_data: AddChildRequest) -> LinkedStudentResponse:
    """Link another student that has the session's phone. Failures count like failed logins."""
    student_id = service.add_child(get_current_session(), json_data.code, get_client())
    [student] = describe_students([student_id], include_attendance_code=False)
    return student


@blueprint.delete("/auth/children/<uuid:student_id>")
@blueprint.output({}, status_code=204)
def remove_child(student_id: UUID) -> None:
    service.remove_child(get_current_session(), student_id)

from uuid import UUID

from apiflask import FileSchema
from flask import Response

from hessa.auth.guards import create_app_blueprint, get_current_session, get_enrolment
from hessa.students import photos, service
from hessa.students.schemas import LinkedStudentsResponse

blueprint = create_app_blueprint("students")


@blueprint.get("/students")
@blueprint.output(LinkedStudentsResponse)
def list_linked_students() -> LinkedStudentsResponse:
    session = get_current_session()
    students = service.describe_students(
        list(session.enrolments), include_attendance_code=session.role == "student"
    )
    return LinkedStudentsResponse(items=students, inactive_ids=session.inactive_ids)


@blueprint.get("/students/<uuid:student_id>/photo")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(student_id: UUID) -> Response:
    return Response(photos.get_photo(get_enrolment(student_id).id), mimetype="image/jpeg")

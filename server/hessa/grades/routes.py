from uuid import UUID

from hessa.auth.guards import create_app_blueprint, get_enrolment
from hessa.grades import reports
from hessa.grades.schemas import GradesQuery, StudentGradesResponse

blueprint = create_app_blueprint("grades")


@blueprint.get("/students/<uuid:student_id>/grades")
@blueprint.input(GradesQuery, location="query")
@blueprint.output(StudentGradesResponse)
def list_grades(student_id: UUID, query_data: GradesQuery) -> StudentGradesResponse:
    return reports.get_student_grades(get_enrolment(student_id).id, query_data)

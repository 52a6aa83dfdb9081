from uuid import UUID

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.grades import service
from hessa.grades.models import Grade
from hessa.grades.schemas import GradeBatchRequest, GradePage, GradeRequest, GradeResponse
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import StudentRecordPageQuery

blueprint = create_teacher_blueprint("grades")


@blueprint.get("/grades")
@blueprint.input(StudentRecordPageQuery, location="query")
@blueprint.output(GradePage)
def list_grades(query_data: StudentRecordPageQuery) -> dict[str, object]:
    return list_owned(Grade, get_current_teacher(), query_data)


@blueprint.put("/grades")
@blueprint.input(GradeBatchRequest)
@blueprint.output({}, status_code=204)
def save_grades(json_data: GradeBatchRequest) -> None:
    """Create or correct many grades in one transaction."""
    service.save_grades(get_current_teacher(), json_data.records, notify=json_data.notify)


@blueprint.get("/grades/<uuid:grade_id>")
@blueprint.output(GradeResponse)
def get_grade(grade_id: UUID) -> Grade:
    return get_owned(Grade, get_current_teacher(), grade_id)


@blueprint.put("/grades/<uuid:grade_id>")
@blueprint.input(GradeRequest)
@blueprint.output(GradeResponse)
def save_grade(grade_id: UUID, json_data: GradeRequest) -> Grade:
    return service.save_grade(get_current_teacher(), grade_id, json_data)


@blueprint.delete("/grades/<uuid:grade_id>")
@blueprint.output({}, status_code=204)
def delete_grade(grade_id: UUID) -> None:
    service.delete_grade(get_current_teacher(), grade_id)

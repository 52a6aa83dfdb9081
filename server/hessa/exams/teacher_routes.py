from uuid import UUID

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.exams import marking, service
from hessa.exams.models import Attempt, Exam
from hessa.exams.teacher_schemas import (
    ExamPage,
    ExamRequest,
    ScoresRequest,
    TeacherAttemptPage,
    TeacherAttemptResponse,
    TeacherExamResponse,
)
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import GroupRecordPageQuery, TeacherPageQuery

blueprint = create_teacher_blueprint("exams")


@blueprint.get("/exams")
@blueprint.input(GroupRecordPageQuery, location="query")
@blueprint.output(ExamPage)
def list_exams(query_data: GroupRecordPageQuery) -> dict[str, object]:
    return list_owned(Exam, get_current_teacher(), query_data)


@blueprint.get("/exams/<uuid:exam_id>")
@blueprint.output(TeacherExamResponse)
def get_exam(exam_id: UUID) -> Exam:
    return get_owned(Exam, get_current_teacher(), exam_id)


@blueprint.put("/exams/<uuid:exam_id>")
@blueprint.input(ExamRequest)
@blueprint.output(TeacherExamResponse)
def save_exam(exam_id: UUID, json_data: ExamRequest) -> Exam:
    """Create or correct an exam. The first start freezes its questions; a new key regrades."""
    return service.save_exam(get_current_teacher(), exam_id, json_data)


@blueprint.delete("/exams/<uuid:exam_id>")
@blueprint.output({}, status_code=204)
def delete_exam(exam_id: UUID) -> None:
    """Delete an exam that nobody has started."""
    service.delete_exam(get_current_teacher(), exam_id)


@blueprint.get("/exams/<uuid:exam_id>/attempts")
@blueprint.input(TeacherPageQuery, location="query")
@blueprint.output(TeacherAttemptPage)
def list_attempts(exam_id: UUID, query_data: TeacherPageQuery) -> dict[str, object]:
    return marking.list_attempts(get_current_teacher(), exam_id, query_data)


@blueprint.put("/attempts/<uuid:attempt_id>/scores")
@blueprint.input(ScoresRequest)
@blueprint.output(TeacherAttemptResponse)
def save_scores(attempt_id: UUID, json_data: ScoresRequest) -> Attempt:
    """Mark text answers. The grade is posted when the last one has a score."""
    return marking.save_scores(get_current_teacher(), attempt_id, json_data)

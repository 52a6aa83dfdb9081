from uuid import UUID

from hessa.auth.guards import create_app_blueprint, get_current_session, get_enrolment
from hessa.exams import attempts, listing, results
from hessa.exams.schemas import (
    AttemptResponse,
    SaveAnswersRequest,
    SaveAnswersResponse,
    StudentExamsResponse,
    SubmissionRequest,
)
from hessa.pagination import PageQuery

blueprint = create_app_blueprint("exams")


@blueprint.get("/students/<uuid:student_id>/exams")
@blueprint.input(PageQuery, location="query")
@blueprint.output(StudentExamsResponse)
def list_exams(student_id: UUID, query_data: PageQuery) -> StudentExamsResponse:
    return listing.list_student_exams(get_enrolment(student_id), query_data)


@blueprint.post("/exams/<uuid:exam_id>/start")
@blueprint.output(AttemptResponse)
def start_attempt(exam_id: UUID) -> AttemptResponse:
    """Start the student's attempt, or return the existing one in any state."""
    return attempts.start_attempt(get_current_session().get_own_enrolment(), exam_id)


@blueprint.get("/attempts/<uuid:attempt_id>")
@blueprint.output(AttemptResponse)
def get_attempt(attempt_id: UUID) -> AttemptResponse:
    return results.get_attempt(get_current_session(), attempt_id)


@blueprint.put("/attempts/<uuid:attempt_id>/answers")
@blueprint.input(SaveAnswersRequest)
@blueprint.output(SaveAnswersResponse)
def save_answers(attempt_id: UUID, json_data: SaveAnswersRequest) -> SaveAnswersResponse:
    """Replace the saved answers, unless the stored revision is as high."""
    return attempts.save_answers(get_current_session().get_own_enrolment(), attempt_id, json_data)


@blueprint.post("/attempts/<uuid:attempt_id>/submit")
@blueprint.input(SubmissionRequest)
@blueprint.output(AttemptResponse)
def submit_attempt(attempt_id: UUID, json_data: SubmissionRequest) -> AttemptResponse:
    """Submit the answers. A repeat returns the result of the first accepted submission."""
    return attempts.submit_attempt(get_current_session().get_own_enrolment(), attempt_id, json_data)

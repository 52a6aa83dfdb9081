from uuid import UUID

from hessa.auth.guards import create_app_blueprint, get_enrolment
from hessa.fees import reports
from hessa.fees.schemas import FeesQuery, FeesResponse

blueprint = create_app_blueprint("fees")


@blueprint.get("/students/<uuid:student_id>/fees")
@blueprint.input(FeesQuery, location="query")
@blueprint.output(FeesResponse)
def get_fees(student_id: UUID, query_data: FeesQuery) -> FeesResponse:
    return reports.get_fees(get_enrolment(student_id), query_data)

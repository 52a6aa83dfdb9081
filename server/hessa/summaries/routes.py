from uuid import UUID

from hessa.auth.guards import create_app_blueprint, get_current_session, get_enrolment
from hessa.summaries import family, home
from hessa.summaries.schemas import FamilyOverviewResponse, SummaryResponse

blueprint = create_app_blueprint("summaries")


@blueprint.get("/students/<uuid:student_id>/summary")
@blueprint.output(SummaryResponse)
def get_summary(student_id: UUID) -> SummaryResponse:
    return home.get_summary(get_enrolment(student_id))


@blueprint.get("/family/overview")
@blueprint.output(FamilyOverviewResponse)
def get_family_overview() -> FamilyOverviewResponse:
    session = get_current_session()
    session.require_role("parent")
    return family.get_family_overview(session.require_enrolments())

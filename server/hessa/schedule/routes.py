from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, url_for
from flask_babel import get_locale

from hessa.auth.guards import create_app_blueprint, get_current_session, get_enrolment
from hessa.dates import get_week_start
from hessa.schedule import calendar_feed, reports
from hessa.schedule.schemas import CalendarSubscriptionResponse, ScheduleQuery, ScheduleResponse

blueprint = create_app_blueprint("schedule")
# Calendar clients send no Authorization header, so the feed's token is part of its path.
feed_blueprint = APIBlueprint("calendar", __name__)


@blueprint.get("/students/<uuid:student_id>/schedule")
@blueprint.input(ScheduleQuery, location="query")
@blueprint.output(ScheduleResponse)
def get_schedule(student_id: UUID, query_data: ScheduleQuery) -> ScheduleResponse:
    enrolment = get_enrolment(student_id)
    week_start = get_week_start(query_data.week_start or enrolment.get_today())
    return reports.get_schedule(enrolment, week_start)


@blueprint.post("/students/<uuid:student_id>/calendar-subscription")
@blueprint.output(CalendarSubscriptionResponse)
def create_calendar_subscription(student_id: UUID) -> CalendarSubscriptionResponse:
    """Return the path of a feed in the Accept-Language. It ends with the session's access."""
    token = calendar_feed.create_feed_token(get_current_session(), student_id, str(get_locale()))
    return CalendarSubscriptionResponse(path=url_for("calendar.get_calendar_feed", token=token))


@feed_blueprint.get("/calendar/<token>.ics")
@feed_blueprint.output(FileSchema(), content_type="text/calendar")
def get_calendar_feed(token: str) -> Response:
    return Response(calendar_feed.render_feed(token), mimetype="text/calendar")

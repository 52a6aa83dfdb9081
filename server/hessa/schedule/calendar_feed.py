"""The iCalendar feed of one student's classes and exams."""

from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import force_locale
from icalendar import Calendar, Event

from hessa.auth.access import CurrentSession, load_session
from hessa.auth.tokens import decode_token, encode_token
from hessa.dates import get_current_time, get_week_start
from hessa.notifications.localization import gettext
from hessa.schedule.reports import get_schedule
from hessa.schedule.schemas import DatedClass, ScheduledExam
from hessa.schedule.timetable import get_class_id
from hessa.students.enrolment import Enrolment

PAST_WEEK_COUNT = 4
FUTURE_WEEK_COUNT = 26
REFRESH_INTERVAL = timedelta(hours=1)


def create_feed_token(session: CurrentSession, student_id: UUID, language: str) -> str:
    enrolment = session.get_enrolment(student_id)
    return encode_token(
        "calendar", session.id, session.expires_at, student=str(enrolment.id), language=language
    )


def build_event(
    event_id: object, title: str, starts_at: datetime, ends_at: datetime, description: str
) -> Event:
    # Dated events in UTC need no recurrence or time zone rules from the calendar client.
    return Event.new(
        uid=f"{event_id}@hessa",
        stamp=get_current_time(),
        summary=title,
        start=starts_at,
        end=ends_at,
        description=description,
    )


def build_class_event(enrolment: Enrolment, title: str, dated_class: DatedClass) -> Event:
    class_id = dated_class.exception_id
    if dated_class.slot_id:
        class_id = get_class_id(dated_class.slot_id, dated_class.date)
    if dated_class.status == "makeup":
        title = gettext("%(title)s (make-up class)", title=title)
    return build_event(
        f"{enrolment.id}-{class_id}",
        title,
        dated_class.starts_at,
        dated_class.ends_at,
        "\n".join(filter(None, [enrolment.teacher_name, dated_class.reason])),
    )


def build_exam_event(enrolment: Enrolment, description: str, exam: ScheduledExam) -> Event:
    title = gettext("Exam: %(title)s", title=exam.title)
    event_id = f"{enrolment.id}-{exam.id}"
    return build_event(event_id, title, exam.opens_at, exam.closes_at, description)


def build_calendar(enrolment: Enrolment) -> Calendar:
    first_date = get_week_start(enrolment.get_today()) - timedelta(weeks=PAST_WEEK_COUNT)
    schedule = get_schedule(enrolment, first_date, PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT)
    name = f"{enrolment.full_name} · {enrolment.subject}"
    calendar = Calendar.new(
        prodid="-//Hessa//Schedule//EN",
        uid=enrolment.id,
        name=name,
        refresh_interval=REFRESH_INTERVAL,
    )
    for dated_class in schedule.classes:
        if dated_class.status != "cancelled":
            calendar.add_component(build_class_event(enrolment, name, dated_class))
    for exam in schedule.exams:
        calendar.add_component(build_exam_event(enrolment, name, exam))
    return calendar


def render_feed(token: str) -> bytes:
    claims = decode_token("calendar", token)
    enrolment = load_session(UUID(claims["sub"])).get_enrolment(UUID(claims["student"]))
    with force_locale(claims["language"]):
        return bytes(build_calendar(enrolment).to_ical())

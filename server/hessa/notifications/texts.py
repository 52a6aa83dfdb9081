"""The wording of notifications, in the current Flask-Babel locale."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from flask_babel import format_date

from hessa.notifications.drafts import (
    AttendanceParameters,
    ClassCancelledParameters,
    GradeParameters,
    NewExamParameters,
    NotificationParameters,
)
from hessa.notifications.localization import (
    format_clock_time,
    format_day,
    format_score,
    format_user_text,
    gettext,
    ngettext,
)
from hessa.students.enrolment import Enrolment

SEPARATOR = " · "
# Words that form one given name with the next word, as in عبد الله.
COMPOUND_NAME_PREFIXES = {"عبد", "أبو", "ابو", "abd", "abdel", "abdul", "abu"}


@dataclass(frozen=True, slots=True)
class NotificationText:
    title: str
    body: str
    detail: str


def get_first_name(full_name: str) -> str:
    words = full_name.split()
    is_compound = len(words) > 1 and words[0].casefold() in COMPOUND_NAME_PREFIXES
    return " ".join(words[: 2 if is_compound else 1])


def build_attendance_title(parameters: AttendanceParameters, name: str) -> str:
    if parameters.status == "present":
        return gettext("%(name)s attended class", name=name)
    if parameters.status == "absent":
        return gettext("%(name)s was absent", name=name)
    if not parameters.minutes_late:
        return gettext("%(name)s was late", name=name)
    return ngettext(
        "%(name)s was %(num)d minute late",
        "%(name)s was %(num)d minutes late",
        parameters.minutes_late,
        name=name,
    )


def build_grade_title(parameters: GradeParameters, name: str) -> str:
    if parameters.kind == "overall":
        template = gettext("%(name)s is rated %(score)s / %(max_score)s")
    else:
        template = gettext("%(name)s got %(score)s / %(max_score)s")
    return template % {
        "name": name,
        "score": format_score(parameters.score),
        "max_score": format_score(parameters.max_score),
    }


def build_class_title(parameters: ClassCancelledParameters) -> str:
    weekday = format_date(parameters.date, "EEEE")
    if parameters.is_reinstated:
        return gettext("%(weekday)s's class is back on", weekday=weekday)
    return gettext("%(weekday)s's class is cancelled", weekday=weekday)


def list_class_details(parameters: ClassCancelledParameters) -> list[str]:
    start = gettext(
        "%(day)s, %(time)s",
        day=format_date(parameters.date, "d MMM"),
        time=format_clock_time(parameters.start_time),
    )
    if parameters.reason and not parameters.is_reinstated:
        return [start, format_user_text(parameters.reason)]
    return [start]


def build_exam_text(
    parameters: NewExamParameters, context: list[str], time_zone: str
) -> NotificationText:
    closes_at = parameters.closes_at.astimezone(ZoneInfo(time_zone))
    day, time = format_day(closes_at.date()), format_clock_time(closes_at.time())
    closing = gettext("Open until %(day)s, %(time)s", day=day, time=time)
    return NotificationText(
        title=gettext("New exam: %(title)s", title=format_user_text(parameters.title)),
        body=SEPARATOR.join([*context, closing]),
        detail=gettext("Until %(day)s", day=day),
    )


def build_text(parameters: NotificationParameters, enrolment: Enrolment) -> NotificationText:
    """The child is named once: in the title when it is about the child, otherwise in the body."""
    name = format_user_text(get_first_name(enrolment.full_name))
    subject = format_user_text(enrolment.subject)
    match parameters:
        case AttendanceParameters():
            title = build_attendance_title(parameters, name)
            parts = [subject, format_day(parameters.date)]
        case GradeParameters():
            title = build_grade_title(parameters, name)
            parts = [subject, format_user_text(parameters.title)]
        case ClassCancelledParameters():
            title = build_class_title(parameters)
            parts = [name, subject, *list_class_details(parameters)]
        case NewExamParameters():
            return build_exam_text(parameters, [name, subject], enrolment.time_zone)
    return NotificationText(title=title, body=SEPARATOR.join(parts), detail=parts[-1])

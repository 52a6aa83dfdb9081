"""Turns a stored notification into what the inbox and a push show."""

from hessa.database import AnyRow
from hessa.dates import get_local_date
from hessa.notifications.drafts import NewExamParameters, parse_parameters
from hessa.notifications.schemas import NotificationResponse
from hessa.notifications.texts import build_text
from hessa.students.enrolment import Enrolment


def describe_notification(row: AnyRow, enrolment: Enrolment) -> NotificationResponse:
    """`row` has the columns of Notification, and the recipient's `read_at`."""
    parameters = parse_parameters(row.type, row.parameters)
    text = build_text(parameters, enrolment)
    if isinstance(parameters, NewExamParameters):
        record_date = get_local_date(enrolment.time_zone, parameters.opens_at)
    else:
        record_date = parameters.date
    return NotificationResponse(
        id=row.id,
        student_id=row.student_id,
        type=row.type,
        target_id=row.target_id,
        date=record_date,
        grade_kind=row.parameters.get("kind"),
        attendance_status=row.parameters.get("status"),
        is_reinstated=row.parameters.get("is_reinstated", False),
        title=text.title,
        body=text.body,
        detail=text.detail,
        created_at=row.created_at,
        read_at=row.read_at,
    )

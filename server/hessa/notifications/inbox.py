"""Reads a session's notifications, and marks them read for its role."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, bindparam, case, func, select, tuple_, update

from hessa.auth.access import CurrentSession
from hessa.database import db, fetch_rows, matches_any
from hessa.dates import get_current_time
from hessa.errors import InactiveStudentError, NotFoundError
from hessa.notifications.models import Notification
from hessa.notifications.presentation import describe_notification
from hessa.notifications.schemas import InboxQuery, InboxResponse
from hessa.pagination import decode_cursor, split_page
from hessa.schemas import InstantInput
from hessa.students.events import emit_record_changed
from hessa.teachers.models import Teacher

PAGE_SIZE = 30

SORT_KEY_ADAPTER = TypeAdapter(tuple[InstantInput, UUID])
FIRST_PAGE_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

READ_AT_COLUMNS = {"parent": Notification.parent_read_at, "student": Notification.student_read_at}
READ_AT = case(READ_AT_COLUMNS, value=bindparam("role"))

SELECT_PAGE = (
    select(
        Notification.id,
        Notification.student_id,
        Notification.type,
        Notification.target_id,
        Notification.parameters,
        Notification.created_at,
        READ_AT.label("read_at"),
    )
    .where(matches_any(Notification.student_id, "student_ids"))
    .where(
        tuple_(Notification.created_at, Notification.id)
        < tuple_(bindparam("before_time"), bindparam("before_id"))
    )
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(PAGE_SIZE + 1)
)
SELECT_UNREAD_COUNTS = (
    select(Notification.student_id, func.count().label("unread_count"))
    .where(matches_any(Notification.student_id, "student_ids"), READ_AT.is_(None))
    .group_by(Notification.student_id)
)


def count_unread(session: CurrentSession) -> dict[str, int]:
    rows = fetch_rows(SELECT_UNREAD_COUNTS, student_ids=list(session.enrolments), role=session.role)
    counts = {row.student_id: row.unread_count for row in rows}
    return {str(student_id): counts.get(student_id, 0) for student_id in session.enrolments}


def get_inbox(session: CurrentSession, query: InboxQuery) -> InboxResponse:
    student_ids = list(session.enrolments)
    if query.student_id:
        student_ids = [session.get_enrolment(query.student_id).id]
    before_time, before_id = (
        decode_cursor(query.cursor, SORT_KEY_ADAPTER) if query.cursor else FIRST_PAGE_SORT_KEY
    )
    rows = fetch_rows(
        SELECT_PAGE,
        student_ids=student_ids,
        role=session.role,
        before_time=before_time,
        before_id=before_id,
    )
    page_rows, next_cursor = split_page(rows, PAGE_SIZE, lambda row: (row.created_at, row.id))
    unread_counts = count_unread(session)
    return InboxResponse(
        items=[describe_notification(row, session.enrolments[row.student_id]) for row in page_rows],
        next_cursor=next_cursor,
        unread_count=sum(unread_counts.values()),
        unread_counts=unread_counts,
    )


def mark_read(session: CurrentSession, *conditions: ColumnElement[bool]) -> None:
    read_at = READ_AT_COLUMNS[session.role]
    student_ids = db.session.scalars(
        update(Notification)
        .where(Notification.student_id.in_(session.enrolments), read_at.is_(None), *conditions)
        .values({read_at: get_current_time()})
        .returning(Notification.student_id)
    )
    emit_record_changed(set(student_ids), "notifications")


def read_notification(
    session: CurrentSession, notification_id: UUID, through: datetime | None
) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None or not session.is_linked(notification.student_id):
        raise NotFoundError("Notification", notification_id)
    if notification.student_id in session.inactive_ids:
        raise InactiveStudentError(notification.student_id)
    mark_read(
        session,
        Notification.id == notification_id,
        Notification.created_at <= (through or notification.created_at),
    )


def read_all_notifications(session: CurrentSession, through: datetime) -> None:
    # A teacher's write holds the teacher's row, and may lock these notifications in another order.
    teacher_ids = [enrolment.teacher_id for enrolment in session.enrolments.values()]
    db.session.execute(
        select(Teacher.id)
        .where(Teacher.id.in_(teacher_ids))
        .order_by(Teacher.id)
        .with_for_update(read=True)
    )
    mark_read(session, Notification.created_at <= through)

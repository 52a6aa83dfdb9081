"""Moves stored notifications to the push sender, with PostgreSQL as the only queue.

A request just sets `needs_push`, so it never waits on Redis or APNs, and no crash loses a push.
"""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import bindparam, case, delete, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from hessa.auth.access import CurrentSession, load_session
from hessa.auth.models import LoginSession, SessionLink
from hessa.database import AnyRow, commit_transaction, db, fetch_rows
from hessa.dates import get_current_time
from hessa.errors import SessionExpiredError
from hessa.notifications.inbox import READ_AT_COLUMNS, count_unread
from hessa.notifications.models import Device, Notification, PendingPush
from hessa.notifications.presentation import describe_notification
from hessa.notifications.push import PushMessage, PushResult, PushSender
from hessa.notifications.schemas import NotificationTarget

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# Bounds one run, so that a worker with a backlog still shuts down promptly.
MAX_BATCHES_PER_RUN = 10
PUSH_LIFETIME = timedelta(hours=24)
MAX_RETRY_DELAY_SECONDS = 300

TRY_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtextextended("push-delivery", 0)))

UNQUEUED_IDS = (
    select(Notification.id)
    .where(Notification.needs_push)
    .order_by(Notification.created_at)
    .limit(BATCH_SIZE * MAX_BATCHES_PER_RUN)
    .with_for_update(skip_locked=True)
)
CLAIMED = (
    update(Notification)
    .where(Notification.id.in_(UNQUEUED_IDS))
    .values(needs_push=False)
    .returning(Notification.id, Notification.student_id)
    .cte()
)
QUEUE_PUSHES = (
    insert(PendingPush)
    .from_select(
        ["notification_id", "device_id", "failure_count", "due_at"],
        select(CLAIMED.c.id, Device.id, literal(0), bindparam("current_time"))
        .join_from(CLAIMED, SessionLink, SessionLink.student_id == CLAIMED.c.student_id)
        .join(Device, Device.session_id == SessionLink.session_id),
    )
    .on_conflict_do_update(
        constraint="pk_pending_pushes",
        set_={"failure_count": 0, "due_at": bindparam("current_time")},
    )
)
SELECT_DUE_PUSHES = (
    select(
        PendingPush.notification_id,
        PendingPush.device_id,
        PendingPush.failure_count,
        *Notification.__table__.c,
        case(READ_AT_COLUMNS, value=LoginSession.role).label("read_at"),
        Device.session_id,
        Device.token,
        Device.language,
        Device.enabled_types,
    )
    .select_from(PendingPush)
    .outerjoin(Notification, Notification.id == PendingPush.notification_id)
    .outerjoin(Device, Device.id == PendingPush.device_id)
    .outerjoin(LoginSession, LoginSession.id == Device.session_id)
    .where(PendingPush.due_at <= bindparam("current_time"))
    .order_by(PendingPush.due_at, Notification.created_at)
    .limit(BATCH_SIZE)
)


@dataclass(frozen=True, slots=True)
class Recipient:
    session: CurrentSession
    unread_count: int


def try_acquire_lock() -> bool:
    """One transaction at a time touches pending_pushes, so overlapping runs send nothing twice."""
    return bool(db.session.scalar(TRY_LOCK))


def load_recipients(session_ids: set[UUID]) -> dict[UUID, Recipient]:
    recipients = {}
    for session_id in session_ids:
        try:
            session = load_session(session_id)
        except SessionExpiredError:
            continue
        recipients[session_id] = Recipient(session, sum(count_unread(session).values()))
    return recipients


def is_deliverable(row: AnyRow, recipient: Recipient) -> bool:
    return (
        row.student_id in recipient.session.enrolments
        and row.type in row.enabled_types
        # A notification corrected since it was queued is about to be queued again.
        and not row.needs_push
        and get_current_time() < row.created_at + PUSH_LIFETIME
    )


def build_message(row: AnyRow, recipient: Recipient) -> PushMessage:
    with force_locale(row.language):
        notification = describe_notification(row, recipient.session.enrolments[row.student_id])
    return PushMessage(
        device_token=row.token,
        title=notification.title,
        body=notification.body,
        badge_count=recipient.unread_count,
        expires_at=row.created_at + PUSH_LIFETIME,
        target=NotificationTarget.model_validate(notification.model_dump(by_alias=False)),
    )


def build_retry(row: AnyRow) -> dict[str, object]:
    delay_seconds = min(2 ** (row.failure_count + 1), MAX_RETRY_DELAY_SECONDS)
    return {
        "notification_id": row.notification_id,
        "device_id": row.device_id,
        "failure_count": row.failure_count + 1,
        "due_at": get_current_time() + timedelta(seconds=delay_seconds),
    }


def delete_pending_pushes(rows: Sequence[AnyRow]) -> None:
    primary_key = tuple_(PendingPush.notification_id, PendingPush.device_id)
    keys = [(row.notification_id, row.device_id) for row in rows]
    db.session.execute(delete(PendingPush).where(primary_key.in_(keys)))


def store_results(rows: Sequence[AnyRow], results: Sequence[PushResult]) -> None:
    outcomes = list(zip(rows, results, strict=True))
    retries = [build_retry(row) for row, result in outcomes if result == "retry"]
    if retries:
        db.session.execute(insert(PendingPush), retries)
    invalid_device_ids = [row.device_id for row, result in outcomes if result == "invalid_token"]
    if invalid_device_ids:
        db.session.execute(delete(Device).where(Device.id.in_(invalid_device_ids)))
    logger.info("Sent %d of %d pushes", results.count("sent"), len(results))


def send_batch(sender: PushSender, due_rows: Sequence[AnyRow]) -> None:
    """Access is checked here, at the last moment, with the same rule as a request."""
    recipients = load_recipients({row.session_id for row in due_rows if row.session_id})
    rows = [
        row
        for row in due_rows
        if row.session_id in recipients and is_deliverable(row, recipients[row.session_id])
    ]
    delete_pending_pushes(due_rows)
    if rows:
        messages = [build_message(row, recipients[row.session_id]) for row in rows]
        store_results(rows, sender.send_messages(messages))


def send_pushes(sender: PushSender) -> None:
    if not try_acquire_lock():
        return
    db.session.connection().execute(QUEUE_PUSHES, {"current_time": get_current_time()})
    # This releases the notification rows, which a teacher's correction may need, before APNs.
    commit_transaction()

    for _ in range(MAX_BATCHES_PER_RUN):
        if not try_acquire_lock():
            return
        due_rows = fetch_rows(SELECT_DUE_PUSHES, current_time=get_current_time())
        if not due_rows:
            return
        send_batch(sender, due_rows)
        commit_transaction()

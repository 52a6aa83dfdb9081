"""Stores notifications in the transaction of the record that they announce.

Creating one emits nothing: the app refetches its inbox on the event of that record.
"""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from pydantic_core import to_json, to_jsonable_python
from sqlalchemy import Text, Uuid, bindparam, cast, column, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import JSONB, insert

from hessa.database import db, fetch_rows
from hessa.dates import get_current_time
from hessa.notifications.drafts import NotificationDraft
from hessa.notifications.models import Notification, NotificationType
from hessa.students.events import emit_record_changed

# The drafts travel as one JSON parameter, so a batch of any size is one statement.
DRAFTS = (
    func.jsonb_to_recordset(cast(bindparam("drafts", type_=Text), JSONB))
    .table_valued(
        column("student_id", Uuid),
        column("type", Text),
        column("target_id", Uuid),
        column("parameters", JSONB),
    )
    .render_derived(with_types=True)
)

INSERT_DRAFTS = insert(Notification).from_select(
    ["id", "student_id", "type", "target_id", "parameters", "created_at", "needs_push"],
    select(func.gen_random_uuid(), DRAFTS, bindparam("current_time"), true()),
)
UPSERT_DRAFTS = INSERT_DRAFTS.on_conflict_do_update(
    index_elements=["target_id", "student_id", "type"],
    set_={
        "parameters": INSERT_DRAFTS.excluded.parameters,
        "created_at": INSERT_DRAFTS.excluded.created_at,
        "parent_read_at": None,
        "student_read_at": None,
        "needs_push": True,
    },
    where=Notification.parameters != INSERT_DRAFTS.excluded.parameters,
)
UPDATE_PARAMETERS = (
    update(Notification)
    .where(
        Notification.target_id == DRAFTS.c.target_id,
        Notification.student_id == DRAFTS.c.student_id,
        Notification.type == DRAFTS.c.type,
        Notification.parameters != DRAFTS.c.parameters,
    )
    .values(parameters=DRAFTS.c.parameters)
    .returning(Notification.student_id)
)


def serialize_drafts(drafts: Sequence[NotificationDraft]) -> str:
    records = [
        {
            "student_id": draft.student_id,
            "type": draft.parameters.type,
            "target_id": draft.target_id,
            "parameters": draft.parameters,
        }
        for draft in drafts
    ]
    return to_json(records).decode()


def store_notifications(drafts: Sequence[NotificationDraft], *, notify: bool = True) -> None:
    """Create each notification, or correct it when its parameters differ.

    With notify=False, only the parameters of existing notifications change: none is created,
    made unread or pushed.
    """
    if not drafts:
        return
    if notify:
        parameters = {"drafts": serialize_drafts(drafts), "current_time": get_current_time()}
        db.session.connection().execute(UPSERT_DRAFTS, parameters)
    else:
        rows = fetch_rows(UPDATE_PARAMETERS, drafts=serialize_drafts(drafts))
        emit_record_changed({row.student_id for row in rows}, "notifications")


def update_parameters(
    type_name: NotificationType, target_ids: Collection[UUID], changes: Mapping[str, object]
) -> None:
    """Change some parameters of existing notifications, without making them unread."""
    student_ids = db.session.scalars(
        update(Notification)
        .where(Notification.type == type_name, Notification.target_id.in_(target_ids))
        .values(parameters=Notification.parameters.concat(to_jsonable_python(changes)))
        .returning(Notification.student_id)
    )
    emit_record_changed(set(student_ids), "notifications")


def delete_notifications(type_name: NotificationType, target_ids: Collection[UUID]) -> None:
    student_ids = db.session.scalars(
        delete(Notification)
        .where(Notification.type == type_name, Notification.target_id.in_(target_ids))
        .returning(Notification.student_id)
    )
    emit_record_changed(set(student_ids), "notifications")

"""Stores notifications in the transaction of the record that they announce."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hessa.database import db
from hessa.dates import get_current_time
from hessa.notifications.drafts import NotificationDraft
from hessa.notifications.models import Notification, NotificationType


def store_notifications(drafts: Sequence[NotificationDraft], *, notify: bool = True) -> None:
    """Create each notification, or correct it when its parameters differ."""
    if not drafts or not notify:
        return
    statement = insert(Notification)
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["target_id", "student_id", "type"],
            set_={
                "parameters": statement.excluded.parameters,
                "created_at": statement.excluded.created_at,
                "parent_read_at": None,
                "student_read_at": None,
            },
            where=Notification.parameters != statement.excluded.parameters,
        ),
        [
            {
                "student_id": draft.student_id,
                "type": draft.parameters.type,
                "target_id": draft.target_id,
                "parameters": draft.parameters.model_dump(mode="json"),
                "created_at": get_current_time(),
            }
            for draft in drafts
        ],
    )


def delete_notifications(type_name: NotificationType, target_ids: Collection[UUID]) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.type == type_name, Notification.target_id.in_(target_ids)
        )
    )

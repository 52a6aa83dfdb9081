"""Tells a group's students that a class is cancelled, or that it is back on.

The notification's target is the dated class, not the cancellation, so that cancelling a class
again replaces "back on" whichever id the new cancellation has.
"""

from datetime import date, time
from uuid import UUID

from sqlalchemy import select

from hessa.database import db
from hessa.dates import build_instant, get_current_time
from hessa.notifications.drafts import ClassCancelledParameters, NotificationDraft
from hessa.notifications.models import Notification
from hessa.notifications.service import delete_notifications, store_notifications, update_parameters
from hessa.schedule.models import ClassException, ClassSlot
from hessa.schedule.schemas import ClassExceptionResponse
from hessa.schedule.timetable import get_class_id
from hessa.students.events import emit_group_event
from hessa.students.models import Student
from hessa.students.service import list_active_student_ids
from hessa.teachers.models import Teacher


def is_upcoming(teacher: Teacher, cancellation: ClassException, slot: ClassSlot) -> bool:
    return build_instant(cancellation.date, slot.end_time, teacher.time_zone) > get_current_time()


def build_drafts(
    cancellation: ClassException, slot: ClassSlot, *, is_reinstated: bool
) -> list[NotificationDraft]:
    parameters = ClassCancelledParameters(
        date=cancellation.date,
        start_time=slot.start_time,
        reason=None if is_reinstated else cancellation.reason,
        is_reinstated=is_reinstated,
    )
    target_id = get_class_id(slot.id, cancellation.date)
    student_ids = list_active_student_ids(slot.group_id)
    return [NotificationDraft(student_id, target_id, parameters) for student_id in student_ids]


def announce_cancellation(teacher: Teacher, cancellation: ClassException, slot: ClassSlot) -> None:
    drafts = build_drafts(cancellation, slot, is_reinstated=False)
    store_notifications(drafts, notify=is_upcoming(teacher, cancellation, slot))
    payload = ClassExceptionResponse.model_validate(cancellation)
    emit_group_event("class.cancelled", slot.group_id, payload)


def withdraw_cancellation(teacher: Teacher, cancellation: ClassException, slot: ClassSlot) -> None:
    if is_upcoming(teacher, cancellation, slot):
        store_notifications(build_drafts(cancellation, slot, is_reinstated=True))
    else:
        delete_notifications("class_cancelled", [get_class_id(slot.id, cancellation.date)])


def list_target_ids(slot: ClassSlot) -> list[UUID]:
    """Return the slot's class id for every date that the teacher's notifications name.

    "Back on" outlives its cancellation, so the slot's cancellations do not name them all.
    """
    dates = db.session.scalars(
        select(Notification.parameters["date"].as_string())
        .distinct()
        .join_from(Notification, Student)
        .where(Notification.type == "class_cancelled", Student.teacher_id == slot.teacher_id)
    )
    return [get_class_id(slot.id, date.fromisoformat(day)) for day in dates]


def update_announcements(slot: ClassSlot, start_time: time) -> None:
    update_parameters("class_cancelled", list_target_ids(slot), {"start_time": start_time})


def delete_announcements(slot: ClassSlot) -> None:
    delete_notifications("class_cancelled", list_target_ids(slot))

"""Writes weekly slots and their exceptions."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, select

from hessa.database import db
from hessa.dates import get_weekday
from hessa.errors import ConflictError, InvalidFieldsError
from hessa.schedule import cancellations
from hessa.schedule.models import ClassException, ClassSlot, ExceptionType
from hessa.schedule.schemas import ClassExceptionRequest, ClassSlotRequest
from hessa.students.events import emit_group_changed
from hessa.teachers.models import Group, Teacher
from hessa.teachers.ownership import delete_owned, find_owned, get_owned, has_values, save_owned

FIELDS_BY_TYPE: dict[ExceptionType, list[str]] = {
    "cancelled": ["slot_id"],
    "makeup": ["group_id", "start_time", "end_time"],
}


def delete_cancellations(slot: ClassSlot) -> None:
    cancellations.delete_announcements(slot)
    db.session.execute(delete(ClassException).filter_by(slot_id=slot.id))


def save_slot(teacher: Teacher, slot_id: UUID, request: ClassSlotRequest) -> ClassSlot:
    get_owned(Group, teacher, request.group_id)
    affected_group_ids = {request.group_id}
    if existing_slot := find_owned(ClassSlot, teacher, slot_id):
        affected_group_ids.add(existing_slot.group_id)
        if (existing_slot.group_id, existing_slot.weekday) != (request.group_id, request.weekday):
            # Their dates no longer name a class of this slot.
            delete_cancellations(existing_slot)
        elif existing_slot.start_time != request.start_time:
            cancellations.update_announcements(existing_slot, request.start_time)
    slot, is_changed = save_owned(ClassSlot, teacher, slot_id, request.model_dump())
    if is_changed:
        emit_group_changed(affected_group_ids, "schedule")
    return slot


def delete_slot(teacher: Teacher, slot_id: UUID) -> None:
    slot = get_owned(ClassSlot, teacher, slot_id)
    delete_cancellations(slot)
    db.session.delete(slot)
    emit_group_changed([slot.group_id], "schedule")


def validate_fields_of_type(request: ClassExceptionRequest) -> None:
    causes = {}
    for exception_type, names in FIELDS_BY_TYPE.items():
        for name in names:
            is_present = getattr(request, name) is not None
            if is_present != (exception_type == request.type):
                cause = "Not allowed" if is_present else "Required"
                causes[to_camel(name)] = f"{cause} when type is {request.type}"
    if causes:
        raise InvalidFieldsError(causes)


def validate_cancellation(
    exception_id: UUID, request: ClassExceptionRequest, slot: ClassSlot
) -> None:
    if get_weekday(request.date) != slot.weekday:
        raise InvalidFieldsError({"date": f"Expected a date on the slot's weekday, {slot.weekday}"})
    same_class_id = db.session.scalar(
        select(ClassException.id).filter_by(slot_id=slot.id, date=request.date)
    )
    if same_class_id not in (None, exception_id):
        raise ConflictError(f"Exception {same_class_id} already cancels this class.")


def withdraw_exception(teacher: Teacher, exception: ClassException) -> None:
    if exception.slot_id:
        slot = get_owned(ClassSlot, teacher, exception.slot_id)
        cancellations.withdraw_cancellation(teacher, exception, slot)
    emit_group_changed([exception.group_id], "schedule")


def save_exception(
    teacher: Teacher, exception_id: UUID, request: ClassExceptionRequest
) -> ClassException:
    validate_fields_of_type(request)
    values = request.model_dump()
    slot = get_owned(ClassSlot, teacher, request.slot_id) if request.slot_id else None
    if slot:
        validate_cancellation(exception_id, request, slot)
        values["group_id"] = slot.group_id
    get_owned(Group, teacher, values["group_id"])

    existing_exception = find_owned(ClassException, teacher, exception_id)
    class_identity = {name: values[name] for name in ("group_id", "slot_id", "date")}
    if existing_exception and not has_values(existing_exception, class_identity):
        withdraw_exception(teacher, existing_exception)

    exception, is_changed = save_owned(ClassException, teacher, exception_id, values)
    if is_changed and slot:
        cancellations.announce_cancellation(teacher, exception, slot)
    elif is_changed:
        emit_group_changed([exception.group_id], "schedule")
    return exception


def delete_exception(teacher: Teacher, exception_id: UUID) -> None:
    withdraw_exception(teacher, delete_owned(ClassException, teacher, exception_id))

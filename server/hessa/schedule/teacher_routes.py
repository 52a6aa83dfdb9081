from uuid import UUID

from hessa.attendance.models import AttendanceRecord
from hessa.attendance.schemas import AttendanceRecordResponse
from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.schedule import check_ins, service
from hessa.schedule.models import ClassException, ClassSlot
from hessa.schedule.schemas import (
    CheckInRequest,
    ClassExceptionPage,
    ClassExceptionRequest,
    ClassExceptionResponse,
    ClassSlotPage,
    ClassSlotRequest,
    ClassSlotResponse,
)
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import GroupRecordPageQuery

blueprint = create_teacher_blueprint("schedule")


@blueprint.get("/slots")
@blueprint.input(GroupRecordPageQuery, location="query")
@blueprint.output(ClassSlotPage)
def list_slots(query_data: GroupRecordPageQuery) -> dict[str, object]:
    return list_owned(ClassSlot, get_current_teacher(), query_data)


@blueprint.get("/slots/<uuid:slot_id>")
@blueprint.output(ClassSlotResponse)
def get_slot(slot_id: UUID) -> ClassSlot:
    return get_owned(ClassSlot, get_current_teacher(), slot_id)


@blueprint.put("/slots/<uuid:slot_id>")
@blueprint.input(ClassSlotRequest)
@blueprint.output(ClassSlotResponse)
def save_slot(slot_id: UUID, json_data: ClassSlotRequest) -> ClassSlot:
    return service.save_slot(get_current_teacher(), slot_id, json_data)


@blueprint.delete("/slots/<uuid:slot_id>")
@blueprint.output({}, status_code=204)
def delete_slot(slot_id: UUID) -> None:
    """Delete a weekly class together with its cancellations."""
    service.delete_slot(get_current_teacher(), slot_id)


@blueprint.get("/class-exceptions")
@blueprint.input(GroupRecordPageQuery, location="query")
@blueprint.output(ClassExceptionPage)
def list_exceptions(query_data: GroupRecordPageQuery) -> dict[str, object]:
    return list_owned(ClassException, get_current_teacher(), query_data)


@blueprint.get("/class-exceptions/<uuid:exception_id>")
@blueprint.output(ClassExceptionResponse)
def get_exception(exception_id: UUID) -> ClassException:
    return get_owned(ClassException, get_current_teacher(), exception_id)


@blueprint.put("/class-exceptions/<uuid:exception_id>")
@blueprint.input(ClassExceptionRequest)
@blueprint.output(ClassExceptionResponse)
def save_exception(exception_id: UUID, json_data: ClassExceptionRequest) -> ClassException:
    return service.save_exception(get_current_teacher(), exception_id, json_data)


@blueprint.delete("/class-exceptions/<uuid:exception_id>")
@blueprint.output({}, status_code=204)
def delete_exception(exception_id: UUID) -> None:
    service.delete_exception(get_current_teacher(), exception_id)


@blueprint.post("/check-ins")
@blueprint.input(CheckInRequest)
@blueprint.output(AttendanceRecordResponse)
def check_in_student(json_data: CheckInRequest) -> AttendanceRecord:
    """Record a scan of a student card as present, or as late by the minutes since class began."""
    return check_ins.check_in_student(get_current_teacher(), json_data.attendance_code)

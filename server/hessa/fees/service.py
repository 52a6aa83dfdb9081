"""Writes charges and payments."""

from uuid import UUID

from sqlalchemy import exists, select

from hessa.database import db
from hessa.dates import get_current_time
from hessa.errors import ConflictError
from hessa.fees.models import Charge, Payment
from hessa.fees.schemas import ChargeRequest, PaymentRequest
from hessa.students.events import emit_record_changed
from hessa.students.models import Student
from hessa.teachers.models import Teacher
from hessa.teachers.ownership import delete_owned, find_owned, get_owned, has_values, save_owned


def save_charge(teacher: Teacher, charge_id: UUID, request: ChargeRequest) -> Charge:
    get_owned(Student, teacher, request.student_id)
    affected_student_ids = {request.student_id}
    if existing_charge := find_owned(Charge, teacher, charge_id):
        affected_student_ids.add(existing_charge.student_id)
    charge, is_changed = save_owned(Charge, teacher, charge_id, request.model_dump())
    if is_changed:
        emit_record_changed(affected_student_ids, "fees")
    return charge


def delete_charge(teacher: Teacher, charge_id: UUID) -> None:
    charge = delete_owned(Charge, teacher, charge_id)
    emit_record_changed([charge.student_id], "fees")


def is_receipt_number_used(teacher: Teacher, receipt_no: str) -> bool:
    condition = exists().where(Payment.teacher_id == teacher.id, Payment.receipt_no == receipt_no)
    return bool(db.session.scalar(select(condition)))


def allocate_receipt_number(teacher: Teacher) -> str:
    """Return the next number in the teacher's sequence that no caller has supplied."""
    number = teacher.last_receipt_number + 1
    while is_receipt_number_used(teacher, str(number)):
        number += 1
    teacher.last_receipt_number = number
    return str(number)


def save_payment(teacher: Teacher, payment_id: UUID, request: PaymentRequest) -> Payment:
    get_owned(Student, teacher, request.student_id)
    values = request.model_dump(exclude_none=True)
    if existing_payment := find_owned(Payment, teacher, payment_id):
        if not has_values(existing_payment, values):
            raise ConflictError(
                f"Payment {payment_id} cannot be edited. Void it with DELETE and record a new one."
            )
        return existing_payment

    if request.receipt_no and is_receipt_number_used(teacher, request.receipt_no):
        raise ConflictError(
            "Another payment has this receipt number.", fields={"receiptNo": "Already in use"}
        )
    values["receipt_no"] = request.receipt_no or allocate_receipt_number(teacher)
    values["paid_at"] = request.paid_at or get_current_time()
    emit_record_changed([request.student_id], "fees")
    return save_owned(Payment, teacher, payment_id, values)[0]


def void_payment(teacher: Teacher, payment_id: UUID) -> None:
    payment = get_owned(Payment, teacher, payment_id)
    payment.is_void = True
    emit_record_changed([payment.student_id], "fees")

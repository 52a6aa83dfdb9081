from uuid import UUID

from hessa.auth.guards import create_teacher_blueprint, get_current_teacher
from hessa.fees import service
from hessa.fees.models import Charge, Payment
from hessa.fees.schemas import (
    ChargePage,
    ChargeRequest,
    ChargeResponse,
    PaymentPage,
    PaymentRequest,
    PaymentResponse,
)
from hessa.teachers.ownership import get_owned, list_owned
from hessa.teachers.schemas import StudentRecordPageQuery

blueprint = create_teacher_blueprint("fees")


@blueprint.get("/charges")
@blueprint.input(StudentRecordPageQuery, location="query")
@blueprint.output(ChargePage)
def list_charges(query_data: StudentRecordPageQuery) -> dict[str, object]:
    return list_owned(Charge, get_current_teacher(), query_data)


@blueprint.get("/charges/<uuid:charge_id>")
@blueprint.output(ChargeResponse)
def get_charge(charge_id: UUID) -> Charge:
    return get_owned(Charge, get_current_teacher(), charge_id)


@blueprint.put("/charges/<uuid:charge_id>")
@blueprint.input(ChargeRequest)
@blueprint.output(ChargeResponse)
def save_charge(charge_id: UUID, json_data: ChargeRequest) -> Charge:
    return service.save_charge(get_current_teacher(), charge_id, json_data)


@blueprint.delete("/charges/<uuid:charge_id>")
@blueprint.output({}, status_code=204)
def delete_charge(charge_id: UUID) -> None:
    service.delete_charge(get_current_teacher(), charge_id)


@blueprint.get("/payments")
@blueprint.input(StudentRecordPageQuery, location="query")
@blueprint.output(PaymentPage)
def list_payments(query_data: StudentRecordPageQuery) -> dict[str, object]:
    return list_owned(Payment, get_current_teacher(), query_data)


@blueprint.get("/payments/<uuid:payment_id>")
@blueprint.output(PaymentResponse)
def get_payment(payment_id: UUID) -> Payment:
    return get_owned(Payment, get_current_teacher(), payment_id)


@blueprint.put("/payments/<uuid:payment_id>")
@blueprint.input(PaymentRequest)
@blueprint.output(PaymentResponse)
def save_payment(payment_id: UUID, json_data: PaymentRequest) -> Payment:
    return service.save_payment(get_current_teacher(), payment_id, json_data)


@blueprint.delete("/payments/<uuid:payment_id>")
@blueprint.output({}, status_code=204)
def void_payment(payment_id: UUID) -> None:
    """Void a payment. It stays listed, totals leave it out, and its number is not reused."""
    service.void_payment(get_current_teacher(), payment_id)

"""Reads fees for the app. Totals leave voided payments out."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all

from hessa.database import db, fetch_models, fetch_rows, get_columns, matches_any
from hessa.dates import format_month
from hessa.errors import NotFoundError
from hessa.fees.models import Charge, Payment
from hessa.fees.schemas import (
    ZERO,
    Balance,
    ChargeResponse,
    FeesQuery,
    FeesResponse,
    PaymentResponse,
)
from hessa.students.enrolment import Enrolment
from hessa.teachers.models import Term

SELECT_CHARGES = (
    select(*get_columns(Charge, ChargeResponse))
    .where(Charge.student_id == bindparam("student_id"), Charge.period <= bindparam("end_month"))
    .order_by(Charge.period.desc(), Charge.amount.desc(), Charge.id)
)
SELECT_PAYMENTS = (
    select(*get_columns(Payment, PaymentResponse))
    .where(Payment.student_id == bindparam("student_id"), Payment.period <= bindparam("end_month"))
    .order_by(Payment.paid_at.desc(), Payment.id)
)
LEDGER = union_all(
    select(Charge.student_id, Charge.period, Charge.amount).where(
        matches_any(Charge.student_id, "student_ids")
    ),
    select(Payment.student_id, Payment.period, -Payment.amount).where(
        matches_any(Payment.student_id, "student_ids"), ~Payment.is_void
    ),
).subquery()
SELECT_UNSETTLED_PERIODS = (
    select(LEDGER.c.student_id, LEDGER.c.period, func.sum(LEDGER.c.amount))
    .group_by(LEDGER.c.student_id, LEDGER.c.period)
    .having(func.sum(LEDGER.c.amount) != 0)
)


def sum_charges(charges: Iterable[ChargeResponse]) -> Decimal:
    return sum((charge.amount for charge in charges), ZERO)


def sum_payments(payments: Iterable[PaymentResponse]) -> Decimal:
    return sum((payment.amount for payment in payments if not payment.is_void), ZERO)


def get_selected_months(enrolment: Enrolment, query: FeesQuery) -> tuple[str, str]:
    if query.term_id is None:
        month = query.month or format_month(enrolment.get_today())
        return month, month
    term = db.session.get(Term, query.term_id)
    if term is None or term.teacher_id != enrolment.teacher_id:
        raise NotFoundError("Term", query.term_id)
    return term.start_month, term.end_month


def get_fees(enrolment: Enrolment, query: FeesQuery) -> FeesResponse:
    start_month, end_month = get_selected_months(enrolment, query)
    parameters = {"student_id": enrolment.id, "end_month": end_month}
    charges_to_date = fetch_models(ChargeResponse, SELECT_CHARGES, **parameters)
    payments_to_date = fetch_models(PaymentResponse, SELECT_PAYMENTS, **parameters)
    owed_to_date = sum_charges(charges_to_date) - sum_payments(payments_to_date)

    charges = [charge for charge in charges_to_date if charge.period >= start_month]
    payments = [payment for payment in payments_to_date if payment.period >= start_month]
    total_due = sum_charges(charges)
    total_paid = sum_payments(payments)
    owed_for_period = total_due - total_paid
    return FeesResponse(
        **dict(Balance.from_amount_owed(owed_for_period)),
        currency=enrolment.currency,
        start_month=start_month,
        end_month=end_month,
        total_due=total_due,
        total_paid=total_paid,
        previous_balance=owed_to_date - owed_for_period,
        balance=Balance.from_amount_owed(owed_to_date),
        charges=charges,
        payments=payments,
    )


def compute_balances(end_months: dict[UUID, str]) -> dict[UUID, Balance]:
    """Return each student's balance over all periods up to that student's end month."""
    amounts_owed = dict.fromkeys(end_months, ZERO)
    rows = fetch_rows(SELECT_UNSETTLED_PERIODS, student_ids=list(end_months))
    for student_id, period, amount_owed in rows:
        if period <= end_months[student_id]:
            amounts_owed[student_id] += amount_owed
    return {
        student_id: Balance.from_amount_owed(amount_owed)
        for student_id, amount_owed in amounts_owed.items()
    }

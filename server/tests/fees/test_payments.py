from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.clients import create_authenticated_client
from tests.factories import build_payment, create_charge, create_payment


def put_payment(teacher_client, body, payment_id=None):
    return teacher_client.put(f"/teacher/payments/{payment_id or uuid4()}", json=body)


@pytest.mark.parametrize(
    "amount",
    ["1.005", "0", "-5.00", "NaN", "1,000", "1e30", "1e2000000", "1e-2000000", f"1.{1:032}"],
)
def test_invalid_amount_is_rejected_by_name(teacher_client, student, amount):
    response = put_payment(teacher_client, build_payment(student, amount))

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["amount"])


def test_retry_returns_the_same_payment(teacher_client, student):
    payment = create_payment(teacher_client, student, "300.00")

    response = put_payment(teacher_client, build_payment(student, "300"), payment.id)

    assert response.json == vars(payment)


def test_payment_cannot_be_edited(teacher_client, student):
    payment = create_payment(teacher_client, student, "300.00")

    response = put_payment(teacher_client, build_payment(student, "30.00"), payment.id)

    assert response.status_code == 409


def test_retry_does_not_restore_a_voided_payment(teacher_client, student):
    payment = create_payment(teacher_client, student, "300.00")
    teacher_client.delete(f"/teacher/payments/{payment.id}")

    response = put_payment(teacher_client, build_payment(student, "300.00"), payment.id)

    assert response.json["isVoid"] is True


def test_voided_receipt_number_is_not_reused(teacher_client, student):
    payment = create_payment(teacher_client, student, "300.00")
    teacher_client.delete(f"/teacher/payments/{payment.id}")

    response = put_payment(teacher_client, build_payment(student, "5", receiptNo=payment.receiptNo))

    assert (response.status_code, list(response.json["details"]["fields"])) == (409, ["receiptNo"])


def test_generated_receipt_number_skips_supplied_ones(teacher_client, student):
    create_payment(teacher_client, student, "300.00", receiptNo="1")

    payment = create_payment(teacher_client, student, "300.00")

    assert payment.receiptNo == "2"


def test_concurrent_payments_get_distinct_receipt_numbers(app, teacher_client, student):
    clients = [create_authenticated_client(app, teacher_client.token) for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        payments = list(executor.map(lambda client: create_payment(client, student, "5"), clients))

    assert len({payment.receiptNo for payment in payments}) == 8


def test_payment_time_with_any_offset_is_stored_in_utc(teacher_client, student):
    payment = create_payment(teacher_client, student, "5", paidAt="2027-01-05T00:00:00+23:00")

    assert payment.paidAt == "2027-01-04T01:00:00Z"


@pytest.mark.parametrize("amount", ["0e-20000", "0e2000000000"])
def test_zero_with_an_extreme_exponent_is_stored_as_zero(teacher_client, student, amount):
    charge = create_charge(teacher_client, student, amount)

    assert charge.amount == "0.00"

from tests.clients import create_teacher_client
from tests.factories import create_charge, create_payment, create_term


def get_fees(client, student, **query):
    return client.get(f"/students/{student.id}/fees", query_string=query).json


def get_home_balance(client, student):
    return client.get(f"/students/{student.id}/summary").json["balance"]


def test_exact_payments_leave_no_remainder_and_no_credit(teacher_client, parent_client, student):
    create_charge(teacher_client, student, 300.30)
    create_payment(teacher_client, student, 100.10)
    create_payment(teacher_client, student, 200.20)

    fees = get_fees(parent_client, student)

    assert (fees["remaining"], fees["credit"]) == ("0.00", "0.00")


def test_overpayment_is_a_credit(teacher_client, parent_client, student):
    create_charge(teacher_client, student, "300.30")
    create_payment(teacher_client, student, "350.00")

    fees = get_fees(parent_client, student)

    assert (fees["remaining"], fees["credit"]) == ("0.00", "49.70")


def test_discount_lowers_the_remainder_on_home_and_fees(teacher_client, parent_client, student):
    create_charge(teacher_client, student, "500.00")
    create_charge(teacher_client, student, "-100.00")
    create_payment(teacher_client, student, "300.00")

    fees = get_fees(parent_client, student)

    assert fees["remaining"] == get_home_balance(parent_client, student)["remaining"] == "100.00"


def test_earlier_months_form_the_previous_balance(teacher_client, parent_client, student):
    create_charge(teacher_client, student, "450.00", period="2026-12")
    create_payment(teacher_client, student, "400.00", period="2026-12")
    create_charge(teacher_client, student, "500.00")

    fees = get_fees(parent_client, student)

    assert (fees["previousBalance"], fees["remaining"]) == ("50.00", "500.00")


def test_home_and_fees_agree_on_the_balance_to_date(teacher_client, parent_client, student):
    create_payment(teacher_client, student, "70.00", period="2026-12")
    create_charge(teacher_client, student, "500.00")
    create_charge(teacher_client, student, "900.00", period="2027-02")

    fees = get_fees(parent_client, student)

    expected = {"remaining": "430.00", "credit": "0.00"}
    assert fees["balance"] == get_home_balance(parent_client, student) == expected


def test_term_sums_its_months(teacher_client, parent_client, student):
    term = create_term(teacher_client, startMonth="2026-11", endMonth="2026-12")
    for period in ("2026-10", "2026-11", "2026-12", "2027-01"):
        create_charge(teacher_client, student, "100.00", period=period)

    fees = get_fees(parent_client, student, termId=term.id)

    assert fees["totalDue"] == "200.00"


def test_another_teachers_term_is_not_found(app, parent_client, student):
    term = create_term(create_teacher_client(app))

    error = get_fees(parent_client, student, termId=term.id)

    assert error["code"] == "not_found"


def test_month_together_with_term_is_rejected(teacher_client, parent_client, student):
    term = create_term(teacher_client)

    error = get_fees(parent_client, student, month="2027-01", termId=term.id)

    assert list(error["details"]["fields"]) == ["termId"]


def test_voided_payment_is_left_out_of_totals(teacher_client, parent_client, student):
    create_charge(teacher_client, student, "500.00")
    payment = create_payment(teacher_client, student, "300.00")

    teacher_client.delete(f"/teacher/payments/{payment.id}")

    fees = get_fees(parent_client, student)
    assert fees["remaining"] == get_home_balance(parent_client, student)["remaining"] == "500.00"


def test_voided_payment_stays_listed(teacher_client, parent_client, student):
    payment = create_payment(teacher_client, student, "300.00")

    teacher_client.delete(f"/teacher/payments/{payment.id}")

    assert [item["isVoid"] for item in get_fees(parent_client, student)["payments"]] == [True]


def test_deleted_charge_is_left_out_of_totals(teacher_client, parent_client, student):
    charge = create_charge(teacher_client, student, "500.00")

    teacher_client.delete(f"/teacher/charges/{charge.id}")

    assert get_fees(parent_client, student)["totalDue"] == "0.00"

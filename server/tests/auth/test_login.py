from datetime import timedelta

import pytest

from tests.clients import post_login
from tests.factories import PARENT_PHONE, create_student

OTHER_PHONE = "+201223456789"


def test_parent_login_returns_a_session_for_the_child(app, student):
    session = post_login(app, code=student.code, phone=PARENT_PHONE).json

    assert (session["role"], session["studentIds"]) == ("parent", [student.id])


def test_student_login_needs_only_the_code(app, student):
    session = post_login(app, code=student.code).json

    assert (session["role"], session["phone"]) == ("student", None)


@pytest.mark.parametrize(
    "typed_phone",
    [
        "01112345678",
        "+20 111 234 5678",
        "0020-111-2345678",
        "٠١١١٢٣٤٥٦٧٨",
        "۰۱۱۱۲۳۴۵۶۷۸",
        "1112345678",
        "201112345678",
        "+20 0111 234 5678",
        "(+20) 111 234 5678",
        "\u202a+20\u00a0111\u2011234\u20115678\u202c",
    ],
)
def test_phone_is_accepted_as_people_type_it(app, student, typed_phone):
    response = post_login(app, code=student.code, phone=typed_phone)

    assert response.json["phone"] == "+201112345678"


def test_phone_with_another_country_prefix_is_accepted(app, teacher_client):
    student = create_student(teacher_client, parentPhone="+966 51 234 5678")

    response = post_login(app, code=student.code, phone="00966512345678")

    assert response.json["phone"] == "+966512345678"


def test_code_ignores_case_spacing_and_digit_script(app, teacher_client):
    student = create_student(teacher_client, code="XY34KM")

    response = post_login(app, code=" xy٣٤km ")

    assert response.json["studentIds"] == [student.id]


@pytest.mark.parametrize("wrong_phone", [OTHER_PHONE, "12", "not a phone"])
def test_wrong_phone_gets_the_same_response_as_a_wrong_code(app, student, wrong_phone):
    wrong_phone_response = post_login(app, code=student.code, phone=wrong_phone)
    wrong_code_response = post_login(app, code="WRONG1", phone=PARENT_PHONE)

    assert wrong_phone_response.json["code"] == "not_recognised"
    assert wrong_phone_response.json == wrong_code_response.json


def test_parent_login_without_a_phone_names_the_field(app, student):
    response = app.test_client().post("/auth/login", json={"role": "parent", "code": student.code})

    assert list(response.json["details"]["fields"]) == ["phone"]


def test_attendance_code_does_not_sign_in(app, student):
    response = post_login(app, code=student.attendanceCode)

    assert response.status_code == 401


def test_deactivated_code_does_not_sign_in(app, teacher_client, student):
    teacher_client.delete(f"/teacher/students/{student.id}")

    response = post_login(app, code=student.code)

    assert response.json["code"] == "not_recognised"


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 401)])
def test_session_lasts_90_days(parent_client, clock, days, expected_status):
    clock.shift(timedelta(days=days))

    response = parent_client.get("/students")

    assert response.status_code == expected_status


def test_logout_revokes_the_token(parent_client):
    parent_client.post("/auth/logout")

    response = parent_client.get("/students")

    assert (response.status_code, response.json["code"]) == (401, "session_expired")

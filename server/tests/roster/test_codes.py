import pytest

from tests.factories import create_student
from tests.roster.factories import build_csv, get_import_errors

sibling_or_namesake = pytest.mark.parametrize(
    ("name", "phone"),
    [("Sara Hassan", "01112345678"), ("Omar Hassan", "01012345678")],
    ids=["sibling", "namesake"],
)


@sibling_or_namesake
def test_new_student_with_a_mistyped_code_is_refused(teacher_client, student, name, phone):
    errors = get_import_errors(teacher_client, build_csv(f"{name},{phone},A,{student.code}"))

    assert "allowIdentityChanges" in errors["rows.2.code"]


@sibling_or_namesake
def test_code_never_takes_the_identity_of_another_student(teacher_client, student, name, phone):
    create_student(teacher_client, fullName=name, parentPhone=phone)
    content = build_csv(f"{name},{phone},A,{student.code}")

    errors = get_import_errors(teacher_client, content, allowIdentityChanges="true")

    assert "Another student" in errors["rows.2.code"]


def test_code_never_moves_a_student_to_another_name_and_phone(teacher_client, student):
    content = build_csv(f"Laila,01012345678,A,{student.code}")

    errors = get_import_errors(teacher_client, content, allowIdentityChanges="true")

    assert 'Belongs to "Omar Hassan"' in errors["rows.2.code"]


def test_older_sheet_does_not_restore_a_rotated_code(teacher_client, student):
    new_code = teacher_client.post(f"/teacher/students/{student.id}/rotate-code").json["code"]
    content = build_csv(f"Omar Hassan,01112345678,A,{student.code}")

    errors = get_import_errors(teacher_client, content, allowIdentityChanges="true")

    assert new_code in errors["rows.2.code"]

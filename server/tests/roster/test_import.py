import pytest

from tests.clients import create_teacher_client
from tests.factories import create_group, create_student
from tests.fakes import record_events
from tests.roster.factories import (
    build_csv,
    get_import_errors,
    import_roster,
    list_students,
    post_roster,
)

TWO_STUDENTS = build_csv("Omar Hassan,01112345678,Group A,", "ليلى أحمد,01012345678,Group B,xy34km")


def test_import_creates_students_who_can_sign_in(app, teacher_client):
    [student, _] = import_roster(teacher_client, TWO_STUDENTS)["students"]

    body = {"role": "parent", "phone": "01112345678", "code": student["code"]}
    response = app.test_client().post("/auth/login", json=body)

    assert response.json["studentIds"] == [student["id"]]


def test_only_missing_groups_are_created(teacher_client):
    create_group(teacher_client, name="Group 1")
    content = build_csv("Omar,01112345678,group ١,", "Ali,01112345678,B,", "Mona,01112345678,b,")

    assert import_roster(teacher_client, content)["createdGroups"] == ["B"]


def test_space_between_digits_distinguishes_groups(teacher_client):
    content = build_csv("Ali,01112345678,Grade 1 1,", "Mona,01112345678,Grade 11,")

    assert import_roster(teacher_client, content)["createdGroups"] == ["Grade 1 1", "Grade 11"]


def test_dry_run_stores_nothing(teacher_client):
    import_roster(teacher_client, TWO_STUDENTS, dryRun="true")

    assert list_students(teacher_client) == []
    assert teacher_client.get("/teacher/groups").json["items"] == []


def test_dry_run_shows_no_generated_code(teacher_client):
    result = import_roster(teacher_client, TWO_STUDENTS, dryRun="true")

    assert [student["code"] for student in result["students"]] == [None, "XY34KM"]


def test_misspelt_dry_run_is_refused(teacher_client):
    assert list(get_import_errors(teacher_client, TWO_STUDENTS, dry_run="true")) == ["dry_run"]


def test_one_bad_row_stores_nothing(teacher_client):
    post_roster(teacher_client, build_csv("Omar,01112345678,A,", "Laila,12,A,"))

    assert list_students(teacher_client) == []


def test_every_bad_row_is_reported(teacher_client):
    content = build_csv("A,01112345678,A,XY34KM", "B,01112345678,A,xy34km", ",12,A,")

    errors = get_import_errors(teacher_client, content)

    assert list(errors) == ["rows.3.code", "rows.4.fullName", "rows.4.parentPhone"]


def test_second_import_changes_nothing(teacher_client):
    import_roster(teacher_client, TWO_STUDENTS)
    students = list_students(teacher_client)

    result = import_roster(teacher_client, TWO_STUDENTS)

    assert result["unchangedCount"] == 2
    assert list_students(teacher_client) == students


@pytest.mark.parametrize(
    "line",
    ["Amr Ahmed,01112345678,A,XY34KM", "عمر  احمد,01112345678,A,"],
    ids=["by_code", "by_name_and_phone"],
)
def test_row_updates_the_matching_student(teacher_client, line):
    student = create_student(teacher_client, fullName="عمر أحمد", code="XY34KM")

    [result] = import_roster(teacher_client, build_csv(line), allowIdentityChanges="true")[
        "students"
    ]

    assert (result["id"], result["action"]) == (student.id, "updated")


def test_child_in_two_groups_needs_only_two_codes(teacher_client):
    content = build_csv("Omar,01112345678,A,XY34KM", "Omar,01112345678,B,XY56KM")

    assert import_roster(teacher_client, content)["createdCount"] == 2


def test_repeated_name_and_phone_names_the_first_row(teacher_client):
    content = build_csv("Omar,01112345678,A,", "omar,+201112345678,B,")

    assert "row 2" in get_import_errors(teacher_client, content)["rows.3.fullName"]


def test_row_that_matches_two_students_needs_a_code(teacher_client):
    create_student(teacher_client)
    create_student(teacher_client)

    errors = get_import_errors(teacher_client, build_csv("Omar Hassan,01112345678,A,"))

    assert "2 students" in errors["rows.2.code"]


def test_code_of_another_teacher_is_refused_without_naming_the_student(app, teacher_client):
    create_student(create_teacher_client(app), code="XY34KM")

    errors = get_import_errors(teacher_client, build_csv("Laila,01012345678,A,XY34KM"))

    assert errors == {"rows.2.code": "Already in use. Change it, or leave it empty"}


def test_student_of_another_teacher_is_not_matched_by_name_and_phone(app, teacher_client):
    create_student(create_teacher_client(app))

    result = import_roster(teacher_client, build_csv("Omar Hassan,01112345678,A,"))

    assert result["createdCount"] == 1


def test_code_that_lost_its_leading_zero_does_not_replace_the_stored_one(teacher_client):
    create_student(teacher_client, code="0123456")

    errors = get_import_errors(teacher_client, build_csv("Omar Hassan,01112345678,A,123456"))

    assert "leading zeros" in errors["rows.2.code"]


def test_deactivated_student_stays_inactive(teacher_client):
    create_student(teacher_client, isActive=False)

    import_roster(teacher_client, build_csv("Omar Hassan,01112345678,New group,"))

    assert [student["isActive"] for student in list_students(teacher_client)] == [False]


def test_changed_phone_ends_the_old_parents_access(teacher_client, student, parent_client):
    content = build_csv(f"Omar Hassan,01012345678,A,{student.code}")

    import_roster(teacher_client, content, allowIdentityChanges="true")

    assert parent_client.get(f"/students/{student.id}/summary").json["code"] == "inactive"


@pytest.mark.parametrize(
    ("phone", "expected_event"),
    [("01012345678", "access.changed"), ("01112345678", "record.changed")],
)
def test_room_is_rotated_only_when_access_changes(
    monkeypatch, teacher_client, student, phone, expected_event
):
    events = record_events(monkeypatch)
    content = build_csv(f"Omar Hassan,{phone},New group,{student.code}")

    import_roster(teacher_client, content, allowIdentityChanges="true")

    assert [(event.name, event.student_ids) for event in events] == [(expected_event, [student.id])]

from uuid import uuid4

import pytest

from tests.factories import create_group, create_term


def test_patch_changes_only_the_named_fields(teacher_client):
    profile = teacher_client.patch("/teacher/profile", json={"phone": "0122 555 0142"}).json

    assert (profile["name"], profile["phone"]) == ("Mr Samir", "+201225550142")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("currency", "POUND"), ("timeZone", "Cairo"), ("email", "samir"), ("name", None)],
)
def test_invalid_profile_field_is_named(teacher_client, field_name, value):
    response = teacher_client.patch("/teacher/profile", json={field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]


def test_app_does_not_receive_the_teachers_email(teacher_client, parent_client):
    teacher_client.patch("/teacher/profile", json={"email": "samir@example.com"})

    response = parent_client.get("/students")

    assert "samir@example.com" not in response.text


def test_repeated_put_creates_one_record(teacher_client):
    path = f"/teacher/groups/{uuid4()}"

    teacher_client.put(path, json={"name": "Group A"})
    teacher_client.put(path, json={"name": "Group A"})

    assert len(teacher_client.get("/teacher/groups").json["items"]) == 1


def test_second_group_with_the_same_name_is_a_conflict(teacher_client):
    create_group(teacher_client, name="Group A")

    response = teacher_client.put(f"/teacher/groups/{uuid4()}", json={"name": "Group A"})

    assert response.status_code == 409


def test_group_with_students_cannot_be_deleted(teacher_client, student):
    response = teacher_client.delete(f"/teacher/groups/{student.groupId}")

    assert response.status_code == 409


def test_empty_group_can_be_deleted(teacher_client):
    group = create_group(teacher_client)

    teacher_client.delete(f"/teacher/groups/{group.id}")

    assert teacher_client.get(f"/teacher/groups/{group.id}").status_code == 404


def test_list_pages_hold_each_record_once(teacher_client):
    group_ids = [create_group(teacher_client).id for _ in range(3)]

    first_page = teacher_client.get("/teacher/groups?limit=2").json
    second_page = teacher_client.get(
        "/teacher/groups", query_string={"limit": 2, "cursor": first_page["nextCursor"]}
    ).json

    listed_ids = [group["id"] for group in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(group_ids)


def test_term_cannot_end_before_it_starts(teacher_client):
    body = {"name": "First term", "startMonth": "2027-01", "endMonth": "2026-10"}

    response = teacher_client.put(f"/teacher/terms/{uuid4()}", json=body)

    assert list(response.json["details"]["fields"]) == ["endMonth"]


def test_terms_reach_the_app_in_time_order(teacher_client, parent_client):
    create_term(teacher_client, name="Second", startMonth="2027-02", endMonth="2027-05")
    create_term(teacher_client, name="First")

    terms = parent_client.get("/students").json["items"][0]["terms"]

    assert [term["name"] for term in terms] == ["First", "Second"]

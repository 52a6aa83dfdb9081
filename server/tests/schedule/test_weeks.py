from uuid import uuid4

import pytest

from tests.factories import cancel_class, create_makeup, create_slot, put_record

FRIDAY = 5


def get_schedule(client, student, **query):
    return client.get(f"/students/{student.id}/schedule", query_string=query).json


def list_class_fields(client, student, *field_names, **query):
    classes = get_schedule(client, student, **query)["classes"]
    return [tuple(dated_class[name] for name in field_names) for dated_class in classes]


def put_exception(teacher_client, **body):
    return teacher_client.put(f"/teacher/class-exceptions/{uuid4()}", json=body)


def test_week_starts_on_saturday(parent_client, student):
    schedule = get_schedule(parent_client, student)

    assert schedule["weekStart"] == "2027-01-09"


def test_weekday_0_is_sunday(teacher_client, parent_client, student):
    create_slot(teacher_client, student, weekday=0)

    assert list_class_fields(parent_client, student, "date") == [("2027-01-10",)]


@pytest.mark.parametrize(
    ("week_start", "expected_instant"),
    [("2027-04-17", "2027-04-23T14:00:00Z"), ("2027-04-24", "2027-04-30T13:00:00Z")],
)
def test_class_keeps_its_local_time_when_clocks_change(
    teacher_client, parent_client, student, week_start, expected_instant
):
    create_slot(teacher_client, student, weekday=FRIDAY, startTime="16:00")

    times = list_class_fields(parent_client, student, "startTime", "startsAt", weekStart=week_start)

    assert times == [("16:00", expected_instant)]


def test_cancelled_class_carries_its_reason(teacher_client, parent_client, student):
    cancel_class(teacher_client, create_slot(teacher_client, student), reason="Travelling")

    classes = list_class_fields(parent_client, student, "status", "reason")

    assert classes == [("cancelled", "Travelling")]


def test_cancellation_affects_only_its_date(teacher_client, parent_client, student):
    cancel_class(teacher_client, create_slot(teacher_client, student), date="2027-01-20")

    assert list_class_fields(parent_client, student, "status") == [("scheduled",)]


def test_deleted_cancellation_restores_the_class(teacher_client, parent_client, student):
    cancellation = cancel_class(teacher_client, create_slot(teacher_client, student))

    teacher_client.delete(f"/teacher/class-exceptions/{cancellation.id}")

    assert list_class_fields(parent_client, student, "status") == [("scheduled",)]


def test_classes_of_one_day_are_in_time_order(teacher_client, parent_client, student):
    create_slot(teacher_client, student, weekday=FRIDAY)
    create_makeup(teacher_client, student, date="2027-01-15")

    classes = list_class_fields(parent_client, student, "startTime", "status")

    assert classes == [("14:00", "makeup"), ("17:00", "scheduled")]


def test_moving_a_slot_to_another_weekday_drops_its_cancellations(
    teacher_client, parent_client, student
):
    slot = create_slot(teacher_client, student)
    cancel_class(teacher_client, slot)
    body = {"groupId": slot.groupId, "weekday": FRIDAY, "startTime": "17:00", "endTime": "18:30"}

    put_record(teacher_client, "slots", body, slot.id)

    assert get_schedule(parent_client, student)["exceptions"] == []


def test_deleted_slot_leaves_the_week_with_its_cancellations(
    teacher_client, parent_client, student
):
    slot = create_slot(teacher_client, student)
    cancel_class(teacher_client, slot)

    teacher_client.delete(f"/teacher/slots/{slot.id}")

    schedule = get_schedule(parent_client, student)
    assert (schedule["classes"], schedule["exceptions"]) == ([], [])


def test_cancellation_on_another_weekday_is_rejected_by_name(teacher_client, student):
    slot = create_slot(teacher_client, student)

    response = put_exception(teacher_client, type="cancelled", slotId=slot.id, date="2027-01-14")

    assert list(response.json["details"]["fields"]) == ["date"]


def test_second_cancellation_of_one_class_is_a_conflict(teacher_client, student):
    slot = create_slot(teacher_client, student)
    cancel_class(teacher_client, slot, date="2027-01-13")

    response = put_exception(teacher_client, type="cancelled", slotId=slot.id, date="2027-01-13")

    assert response.status_code == 409


def test_makeup_without_times_names_them(teacher_client, student):
    response = put_exception(
        teacher_client, type="makeup", groupId=student.groupId, date="2027-01-15"
    )

    assert list(response.json["details"]["fields"]) == ["startTime", "endTime"]


@pytest.mark.parametrize("end_time", ["16:00", "17:00", "6:30 PM", "24:00"])
def test_invalid_end_time_is_rejected_by_name(teacher_client, student, end_time):
    body = {"groupId": student.groupId, "weekday": 3, "startTime": "17:00", "endTime": end_time}

    response = teacher_client.put(f"/teacher/slots/{uuid4()}", json=body)

    assert list(response.json["details"]["fields"]) == ["endTime"]

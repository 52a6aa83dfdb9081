from tests.factories import cancel_class, create_slot, put_record
from tests.notifications.factories import list_notifications, list_titles


def test_deleting_a_slot_removes_its_back_on_notification(teacher_client, parent_client, student):
    slot = create_slot(teacher_client, student)
    cancellation = cancel_class(teacher_client, slot)
    teacher_client.delete(f"/teacher/class-exceptions/{cancellation.id}")

    teacher_client.delete(f"/teacher/slots/{slot.id}")

    assert list_titles(parent_client) == []


def test_deleting_a_slot_keeps_the_notifications_of_others(teacher_client, parent_client, student):
    cancel_class(teacher_client, create_slot(teacher_client, student))
    other_slot = create_slot(teacher_client, student, startTime="19:00", endTime="20:00")

    teacher_client.delete(f"/teacher/slots/{other_slot.id}")

    assert list_titles(parent_client) == ["Wednesday's class is cancelled"]


def test_notification_follows_the_time_of_its_slot(teacher_client, parent_client, student):
    slot = create_slot(teacher_client, student)
    cancel_class(teacher_client, slot)
    body = {"groupId": student.groupId, "weekday": 3, "startTime": "19:15", "endTime": "20:00"}

    put_record(teacher_client, "slots", body, slot.id)

    assert "7:15" in list_notifications(parent_client)[0]["body"]


def test_cancellation_of_a_past_class_notifies_nobody(teacher_client, parent_client, student):
    cancel_class(teacher_client, create_slot(teacher_client, student), date="2026-09-02")

    assert list_titles(parent_client) == []

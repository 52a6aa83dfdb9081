from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import text

from hessa.notifications.inbox import PAGE_SIZE
from tests.clients import log_in_parent
from tests.factories import build_grade, create_grade, create_student, record_attendance
from tests.fakes import record_events
from tests.notifications.factories import get_inbox, list_notifications, read_notification
from tests.processes import wait_until

ONE_MINUTE = timedelta(minutes=1)


def create_grades(teacher_client, student, grade_count):
    records = [build_grade(student, id=str(uuid4())) for _ in range(grade_count)]
    teacher_client.put("/teacher/grades", json={"records": records})


def test_item_names_the_record_to_open(teacher_client, student, parent_client):
    grade = create_grade(teacher_client, student, kind="recitation", date="2026-12-20")

    [item] = list_notifications(parent_client)

    assert (item["studentId"], item["type"], item["targetId"]) == (student.id, "grade", grade.id)
    assert (item["date"], item["gradeKind"]) == ("2026-12-20", "recitation")


def test_newest_item_is_first(teacher_client, student, parent_client, clock):
    create_grade(teacher_client, student)
    clock.shift(ONE_MINUTE)
    record_attendance(teacher_client, student)

    items = list_notifications(parent_client)

    assert [item["type"] for item in items] == ["attendance", "grade"]


def test_pages_hold_each_item_once(teacher_client, student, parent_client):
    create_grades(teacher_client, student, PAGE_SIZE + 5)

    first_page = get_inbox(parent_client)
    last_page = get_inbox(parent_client, cursor=first_page["nextCursor"])

    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == PAGE_SIZE + 5
    assert (len(last_page["items"]), last_page["nextCursor"]) == (5, None)


def test_malformed_cursor_is_refused(parent_client):
    response = parent_client.get("/notifications?cursor=abc")

    assert list(response.json["details"]["fields"]) == ["cursor"]


def test_student_filter_narrows_items_but_not_counts(app, teacher_client, student):
    sibling = create_student(teacher_client, fullName="Laila Hassan")
    create_grades(teacher_client, student, 2)
    create_grades(teacher_client, sibling, 1)

    inbox = get_inbox(log_in_parent(app, student, sibling), studentId=sibling.id)

    assert [item["studentId"] for item in inbox["items"]] == [sibling.id]
    assert (inbox["unreadCount"], inbox["unreadCounts"]) == (3, {student.id: 2, sibling.id: 1})


def test_inbox_takes_three_statements(teacher_client, student, parent_client, record_statements):
    create_grades(teacher_client, student, PAGE_SIZE * 2)

    with record_statements() as statements:
        get_inbox(parent_client)

    assert len(statements) <= 3


def test_inbox_omits_a_student_that_is_not_linked(teacher_client, parent_client):
    create_grade(teacher_client, create_student(teacher_client))

    inbox = get_inbox(parent_client)

    assert (inbox["items"], inbox["unreadCount"]) == ([], 0)


def test_inbox_omits_a_deactivated_student(teacher_client, student, parent_client):
    create_grade(teacher_client, student)

    teacher_client.delete(f"/teacher/students/{student.id}")

    assert list_notifications(parent_client) == []


def test_filter_on_a_student_that_is_not_linked_is_not_found(teacher_client, parent_client):
    other_student = create_student(teacher_client)

    response = parent_client.get(f"/notifications?studentId={other_student.id}")

    assert response.status_code == 404


def test_absence_read_by_the_student_stays_unread_for_the_parent(
    teacher_client, student, parent_client, student_client
):
    record_attendance(teacher_client, student, status="absent")

    read_notification(student_client, list_notifications(student_client)[0])

    assert list_notifications(student_client)[0]["readAt"] == "2027-01-11T10:00:00Z"
    assert list_notifications(parent_client)[0]["readAt"] is None


def test_repeated_read_keeps_the_first_time(teacher_client, student, parent_client, clock):
    record_attendance(teacher_client, student)
    [item] = list_notifications(parent_client)
    parent_client.post(f"/notifications/{item['id']}/read")
    clock.shift(ONE_MINUTE)

    response = parent_client.post(f"/notifications/{item['id']}/read")

    assert response.status_code == 204
    assert list_notifications(parent_client)[0]["readAt"] == "2027-01-11T10:00:00Z"


def test_queued_read_leaves_a_later_correction_unread(
    teacher_client, student, parent_client, clock
):
    record_attendance(teacher_client, student, status="present")
    [seen_item] = list_notifications(parent_client)
    clock.shift(ONE_MINUTE)
    record_attendance(teacher_client, student, status="absent")

    read_notification(parent_client, seen_item)

    assert get_inbox(parent_client)["unreadCount"] == 1


def test_queued_read_all_leaves_later_items_unread(teacher_client, student, parent_client, clock):
    create_grades(teacher_client, student, 2)
    newest_seen_time = list_notifications(parent_client)[0]["createdAt"]
    clock.shift(ONE_MINUTE)
    record_attendance(teacher_client, student)

    parent_client.post("/notifications/read-all", json={"through": newest_seen_time})

    items = list_notifications(parent_client)
    assert [item["type"] for item in items if item["readAt"] is None] == ["attendance"]


def test_read_all_leaves_another_family_unread(app, teacher_client, parent_client):
    other_student = create_student(teacher_client, parentPhone="+201223456789")
    create_grade(teacher_client, other_student)

    parent_client.post("/notifications/read-all", json={"through": "2027-02-01T00:00:00Z"})

    assert get_inbox(log_in_parent(app, other_student))["unreadCount"] == 1


def test_reading_the_item_of_another_family_is_not_found(app, teacher_client, parent_client):
    other_student = create_student(teacher_client, parentPhone="+201223456789")
    create_grade(teacher_client, other_student)
    [other_item] = list_notifications(log_in_parent(app, other_student))

    response = read_notification(parent_client, other_item)

    assert response.status_code == 404


def test_reading_the_item_of_a_deactivated_student_is_refused(
    teacher_client, student, parent_client
):
    create_grade(teacher_client, student)
    [item] = list_notifications(parent_client)
    teacher_client.delete(f"/teacher/students/{student.id}")

    response = read_notification(parent_client, item)

    assert (response.status_code, response.json["code"]) == (403, "inactive")


def test_read_tells_other_devices(teacher_client, student, parent_client, monkeypatch):
    create_grade(teacher_client, student)
    events = record_events(monkeypatch)

    read_notification(parent_client, list_notifications(parent_client)[0])

    payload = {"studentId": student.id, "resource": "notifications"}
    assert events == [("record.changed", payload, [student.id])]


def test_read_all_waits_for_a_write_of_the_teacher(engine, parent_client):
    select_blocked = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    body = {"through": "2027-02-01T00:00:00Z"}

    with ThreadPoolExecutor() as executor, engine.begin() as connection:
        connection.execute(text("SELECT 1 FROM teachers FOR NO KEY UPDATE"))
        pending_response = executor.submit(parent_client.post, "/notifications/read-all", json=body)
        wait_until(lambda: connection.scalar(select_blocked))

    assert pending_response.result().status_code == 204


def test_time_with_an_offset_that_postgresql_lacks_is_accepted(parent_client):
    body = {"through": "2027-01-11T10:00:00+23:00"}

    response = parent_client.post("/notifications/read-all", json=body)

    assert response.status_code == 204

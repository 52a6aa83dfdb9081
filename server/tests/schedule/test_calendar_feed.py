from datetime import date

from icalendar import Calendar

from tests.clients import create_authenticated_client
from tests.factories import cancel_class, create_makeup, create_slot


def subscribe(client, student, language="en"):
    path = f"/students/{student.id}/calendar-subscription"
    return client.post(path, headers={"Accept-Language": language}).json["path"]


def read_events(app, feed_path):
    return Calendar.from_ical(app.test_client().get(feed_path).data).events


def test_feed_drops_a_class_cancelled_after_subscribing(
    app, teacher_client, parent_client, student
):
    slot = create_slot(teacher_client, student)
    feed_path = subscribe(parent_client, student)
    dates_before = {event.start.date() for event in read_events(app, feed_path)}

    cancel_class(teacher_client, slot, date="2027-01-13")

    dates_after = {event.start.date() for event in read_events(app, feed_path)}
    assert dates_before - dates_after == {date(2027, 1, 13)}


def test_event_ids_are_stable_between_reads(app, teacher_client, parent_client, student):
    create_slot(teacher_client, student)
    feed_path = subscribe(parent_client, student)

    first_ids, second_ids = ([event.uid for event in read_events(app, feed_path)] for _ in range(2))

    assert first_ids == second_ids


def test_feed_is_in_the_subscribers_language(app, teacher_client, student_client, student):
    create_makeup(teacher_client, student)

    [event] = read_events(app, subscribe(student_client, student, language="ar"))

    assert event.summary == "Omar Hassan · Maths (حصة تعويضية)"


def test_reason_stays_text(app, teacher_client, parent_client, student):
    reason = "Bring a pen; a ruler, too\nEND:VEVENT\nBEGIN:VEVENT"
    create_makeup(teacher_client, student, reason=reason)

    [event] = read_events(app, subscribe(parent_client, student))

    assert event.description == f"Mr Samir\n{reason}"


def test_feed_token_is_not_a_session_token(app, parent_client, student):
    feed_token = subscribe(parent_client, student).removeprefix("/calendar/").removesuffix(".ics")

    response = create_authenticated_client(app, feed_token).get("/students")

    assert response.status_code == 401


def test_feed_ends_with_sign_out(app, parent_client, student):
    feed_path = subscribe(parent_client, student)

    parent_client.post("/auth/logout")

    assert app.test_client().get(feed_path).status_code == 401


def test_feed_ends_with_deactivation(app, teacher_client, parent_client, student):
    feed_path = subscribe(parent_client, student)

    teacher_client.delete(f"/teacher/students/{student.id}")

    assert app.test_client().get(feed_path).status_code == 403

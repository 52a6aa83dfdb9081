"""The seed runs once for each date, and the tests only read its result."""

from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from redis import Redis
from sqlalchemy import text

from dev.seed import seed_database
from dev.seed.client import open_session
from dev.seed.logins import load_logins
from hessa.dates import format_month

SEED_TIMES = {
    "first_minute_of_a_month": datetime(2026, 12, 31, 22, 0, 30, tzinfo=UTC),
    "end_of_the_31st": datetime(2027, 3, 31, 21, 50, tzinfo=UTC),
    "leap_day": datetime(2028, 2, 29, 10, 0, tzinfo=UTC),
}


@pytest.fixture(scope="module", params=SEED_TIMES.values(), ids=SEED_TIMES)
def clock(request):
    with time_machine.travel(request.param, tick=False) as traveller:
        yield traveller


@pytest.fixture(scope="module", autouse=True)
def reset_state(app, engine, settings, clock):
    with engine.begin() as connection:
        connection.execute(text("TRUNCATE teachers CASCADE"))
    Redis.from_url(settings.redis_url).flushdb()
    seed_database(app)


@pytest.fixture
def get_resource(app):
    def fetch_resource(alias, resource, **query):
        with open_session(app, "parent", load_logins().students[alias]) as parent:
            [student] = parent.send_request("GET", "/students")["items"]
            path = f"/students/{student['id']}/{resource}"
            return parent.send_request("GET", path, query_string=query)

    return fetch_resource


def test_last_month_has_8_present_1_late_and_3_absent(get_resource):
    today = date.fromisoformat(get_resource("omarMaths", "summary")["today"])
    last_month = format_month(today - timedelta(days=today.day))

    month = get_resource("omarMaths", "attendance", month=last_month)

    assert (month["presentCount"], month["lateCount"], month["absentCount"]) == (8, 1, 3)


def test_this_month_has_500_due_300_paid_and_no_previous_balance(get_resource):
    fees = get_resource("omarMaths", "fees")

    assert (fees["totalDue"], fees["totalPaid"]) == ("500.00", "300.00")
    assert fees["previousBalance"] == "0.00"


def test_every_grade_kind_is_present(get_resource):
    grades = get_resource("omarMaths", "grades")["items"]

    assert {grade["kind"] for grade in grades} == {"test", "online_exam", "recitation", "overall"}


def test_every_exam_and_attempt_state_is_present(get_resource):
    exams = [
        exam
        for alias in ("omarMaths", "omarPhysics")
        for exam in get_resource(alias, "exams")["items"]
    ]

    states = {(exam["attempt"] or {}).get("state", exam["status"]) for exam in exams}

    assert states == {"upcoming", "available", "missed"} | {
        "in_progress",
        "submitted",
        "graded",
        "expired",
    }


def test_inbox_has_read_and_unread_notifications(app):
    with open_session(app, "parent", load_logins().students["omarMaths"]) as parent:
        inbox = parent.send_request("GET", "/notifications")

    assert 0 < inbox["unreadCount"] < len(inbox["items"])


def test_student_without_records_has_an_empty_summary(get_resource):
    summary = get_resource("noRecords", "summary")

    assert [summary[name] for name in ("latestAttendance", "latestGrade", "nextClass")] == [
        None
    ] * 3

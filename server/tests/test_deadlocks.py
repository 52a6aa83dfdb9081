from concurrent.futures import ThreadPoolExecutor
from operator import attrgetter
from unittest.mock import Mock
from uuid import UUID

import pytest
from psycopg2.errors import DeadlockDetected
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from tests.clients import log_in_parent
from tests.exams.factories import create_exam, format_time, put_exam
from tests.factories import create_group, create_student
from tests.locks import wait_until_blocked
from tests.notifications.factories import announce_exams, list_notifications
from tests.roster.factories import build_csv, post_roster

either_row = pytest.mark.parametrize("locked_index", [0, 1])


@pytest.fixture
def siblings(teacher_client):
    group = create_group(teacher_client)
    return [
        create_student(teacher_client, fullName=name, groupId=group.id) for name in ("Omar", "Sara")
    ]


@pytest.fixture
def run_behind_lock(engine):
    """Start each request while one row is locked, then release it and return the statuses."""

    def run_requests(table_name, row_id, requests):
        statement = text(f"SELECT 1 FROM {table_name} WHERE id = :id FOR UPDATE")
        futures = []
        with ThreadPoolExecutor() as executor, engine.begin() as connection:
            connection.execute(statement, {"id": UUID(row_id)})
            for send_request in requests:
                futures.append(executor.submit(send_request))
                wait_until_blocked(engine, len(futures))
        return [future.result().status_code for future in futures]

    return run_requests


@either_row
@pytest.mark.parametrize("is_descending", [False, True])
def test_sign_out_does_not_deadlock_with_an_import(
    app, teacher_client, siblings, run_behind_lock, locked_index, is_descending
):
    client = log_in_parent(app, *siblings)
    students = sorted(siblings, key=attrgetter("id"), reverse=is_descending)
    content = build_csv(*(f"{student.fullName},01112345678,New group," for student in students))
    requests = [lambda: client.post("/auth/logout"), lambda: post_roster(teacher_client, content)]

    statuses = run_behind_lock("students", siblings[locked_index].id, requests)

    assert statuses == [204, 200]


@either_row
def test_read_all_does_not_deadlock_with_an_exam_rename(
    app, teacher_client, siblings, run_behind_lock, locked_index
):
    client = log_in_parent(app, *siblings)
    exam = create_exam(teacher_client, siblings[0])
    announce_exams(app)
    notification = list_notifications(client)[locked_index]
    requests = [
        lambda: client.post("/notifications/read-all", json={"through": format_time()}),
        lambda: put_exam(teacher_client, exam, title="Renamed"),
    ]

    statuses = run_behind_lock("notifications", notification["id"], requests)

    assert statuses == [204, 200]


def test_deadlock_is_not_reported_as_an_outage(parent_client, monkeypatch):
    error = OperationalError("UPDATE students", {}, DeadlockDetected())
    monkeypatch.setattr("hessa.auth.service.rotate_rooms", Mock(side_effect=error))

    response = parent_client.post("/auth/logout")

    assert response.status_code == 503
    assert "deadlocked" in response.json["message"]

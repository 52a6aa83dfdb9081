from unittest.mock import Mock
from uuid import uuid4

from psycopg2 import DatabaseError
from sqlalchemy import exc, func, select

from hessa.database import db
from tests.factories import build_grade

TERMINATION_TIMEOUT_MS = 5_000


def test_committed_write_succeeds_when_the_connection_is_lost_afterwards(
    teacher_client, student, engine, monkeypatch
):
    def terminate_connection(*_arguments):
        backend_id = db.session.scalar(select(func.pg_backend_pid()))
        with engine.connect() as connection:
            connection.execute(
                select(func.pg_terminate_backend(backend_id, TERMINATION_TIMEOUT_MS))
            )

    monkeypatch.setattr("hessa.students.events.send_event", terminate_connection)

    response = teacher_client.put(f"/teacher/grades/{uuid4()}", json=build_grade(student))

    assert response.status_code == 200


def test_any_error_that_invalidates_the_connection_is_an_outage(parent_client, monkeypatch):
    error = exc.DatabaseError("UPDATE students", {}, DatabaseError(), connection_invalidated=True)
    monkeypatch.setattr("hessa.auth.service.rotate_rooms", Mock(side_effect=error))

    response = parent_client.post("/auth/logout")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")

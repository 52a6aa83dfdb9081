import os
import secrets
from contextlib import contextmanager
from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import event, text
from sqlalchemy.engine.interfaces import ExecuteStyle

from hessa.app import create_app
from hessa.config import Settings
from hessa.database import Base, db
from tests.clients import create_teacher_client, log_in_parent, log_in_student
from tests.factories import create_student
from tests.fakes import RecordingPushSender
from tests.services import require_separate_data, reset_services

# Monday, 12:00 in Cairo.
START_TIME = datetime(2027, 1, 11, 10, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings():
    return Settings(
        database_url=os.environ.get("TEST_DATABASE_URL", "postgresql:///hessa_test"),
        redis_url=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
        secret_key=secrets.token_hex(32),
    )


@pytest.fixture(scope="session")
def push_sender():
    return RecordingPushSender()


@pytest.fixture(scope="session")
def sent_emails():
    return []


@pytest.fixture(scope="session")
def app(settings, push_sender, sent_emails):
    require_separate_data(settings)
    reset_services(settings)
    app = create_app(settings, push_sender=push_sender, send_email=sent_emails.append)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(scope="session")
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture(autouse=True)
def reset_state(engine, settings, push_sender, sent_emails):
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with engine.begin() as connection:
        connection.execute(text(";".join(statements)))
    Redis.from_url(settings.redis_url).flushdb()
    push_sender.reset()
    sent_emails.clear()


@pytest.fixture(autouse=True)
def clock():
    """Time stands still until a test calls clock.shift or clock.move_to."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def record_statements(engine):
    """`with record_statements() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def collect_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, parameters, context, _is_many):
            # psycopg2 runs an executemany as one statement per row.
            is_per_row = context.execute_style is ExecuteStyle.EXECUTEMANY
            statements.extend([statement] * (len(parameters) if is_per_row else 1))

        event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(engine, "before_cursor_execute", append_statement)

    return collect_statements


@pytest.fixture
def teacher_client(app):
    return create_teacher_client(app)


@pytest.fixture
def student(teacher_client):
    return create_student(teacher_client)


@pytest.fixture
def parent_client(app, student):
    return log_in_parent(app, student)


@pytest.fixture
def student_client(app, student):
    return log_in_student(app, student)

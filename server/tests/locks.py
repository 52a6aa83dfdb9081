from sqlalchemy import text

from tests.processes import wait_until

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_blocked_connections(engine):
    with engine.connect() as connection:
        return connection.scalar(COUNT_BLOCKED_CONNECTIONS)


def wait_until_blocked(engine, connection_count):
    wait_until(lambda: count_blocked_connections(engine) >= connection_count)

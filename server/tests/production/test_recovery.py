"""A web server, a Celery worker and the scheduler, on a Redis server of their own."""

import signal
from contextlib import contextmanager

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.factories import create_grade, record_attendance
from tests.notifications.factories import register_device
from tests.processes import RedisServer, build_celery_process, build_environment, wait_until


@pytest.fixture(scope="module")
def redis_server(directory):
    with RedisServer(directory) as server:
        yield server


@pytest.fixture(scope="module")
def environment(app, settings, apns_server, redis_server):
    return build_environment(settings, apns_server, REDIS_URL=redis_server.url)


@pytest.fixture(scope="module")
def celery_worker(directory, environment):
    with (
        build_celery_process(directory, environment, "beat"),
        build_celery_process(directory, environment, "worker", "--concurrency", "2") as worker,
    ):
        yield worker


@pytest.fixture
def remote_teacher_client(web_server, teacher_client):
    with web_server.create_client(teacher_client.token) as client:
        yield client


@pytest.fixture
def remote_parent_client(web_server, parent_client):
    with web_server.create_client(parent_client.token) as client:
        yield client


@pytest.fixture
def list_push_titles(celery_worker, apns_server, parent_client):
    path = f"/3/device/{register_device(parent_client)}"
    return lambda: [
        request.payload["aps"]["alert"]["title"]
        for request in apns_server.requests
        if request.path == path
    ]


@contextmanager
def stop_redis(redis_server):
    redis_server.stop()
    try:
        yield
    finally:
        redis_server.start()
        wait_until(redis_server.is_ready)


@contextmanager
def stop_database(engine):
    """What a restart does to the test database's clients, without touching other databases."""
    name = engine.url.database
    admin_url = engine.url.set(database="postgres")
    admin_engine = create_engine(admin_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    terminate = text("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name")
    engine.dispose()
    with admin_engine.connect() as connection:
        connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false'))
        try:
            connection.execute(terminate, {"name": name})
            yield
        finally:
            connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true'))


def test_record_is_pushed_through_apns(remote_teacher_client, student, list_push_titles):
    record_attendance(remote_teacher_client, student, status="absent")

    assert wait_until(list_push_titles) == ["Omar was absent"]


def test_attendance_recorded_while_redis_is_down_is_pushed_when_it_returns(
    redis_server, remote_teacher_client, student, list_push_titles
):
    with stop_redis(redis_server):
        record_attendance(remote_teacher_client, student, status="absent")

    assert wait_until(list_push_titles) == ["Omar was absent"]


def test_request_does_not_wait_for_an_unresponsive_redis(
    redis_server, web_server, remote_teacher_client, student
):
    def count_failures():
        return web_server.read_log().count("not published to Redis (TimeoutError)")

    redis_server.process.send_signal(signal.SIGSTOP)
    try:
        record_attendance(remote_teacher_client, student)
        failure_count_at_response = count_failures()
        wait_until(count_failures)
    finally:
        redis_server.process.send_signal(signal.SIGCONT)

    assert failure_count_at_response == 0


def test_signed_in_user_reads_while_redis_is_down(redis_server, remote_parent_client):
    with stop_redis(redis_server):
        response = remote_parent_client.get("/notifications")

    assert response.status_code == 200


def test_socket_is_told_to_refetch_after_a_redis_outage(
    redis_server, web_server, parent_client, connect_socket
):
    socket = connect_socket(web_server, parent_client.token)

    with stop_redis(redis_server):
        socket.join()

    assert wait_until(lambda: socket.events)[0] == ("sync.required", None)


def test_database_outage_is_a_503(engine, remote_parent_client):
    with stop_database(engine):
        response = remote_parent_client.get("/notifications")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_socket_is_refused_as_unavailable_during_a_database_outage(
    engine, web_server, parent_client, connect_socket
):
    with stop_database(engine):
        socket = connect_socket(web_server, parent_client.token)

    assert socket.refusal == "unavailable"


def test_requests_and_pushes_resume_after_a_database_outage(
    engine, web_server, remote_teacher_client, student, list_push_titles
):
    with stop_database(engine):
        pass

    wait_until(web_server.is_ready)
    record_attendance(remote_teacher_client, student, status="absent")

    assert wait_until(list_push_titles) == ["Omar was absent"]


def test_push_stored_while_the_worker_is_down_leaves_when_it_returns(
    celery_worker, teacher_client, student, list_push_titles
):
    exit_code = celery_worker.stop()
    create_grade(teacher_client, student)

    celery_worker.start()

    assert (exit_code, wait_until(list_push_titles)) == (0, ["Omar got 18 / 20"])

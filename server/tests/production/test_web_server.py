import json
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import text

from hessa.limits import MAX_JSON_BYTES
from tests.locks import wait_until_blocked
from tests.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS, WebServer, wait_until

FORWARDED_HEADERS = {"X-Forwarded-For": "198.51.100.7, 203.0.113.9"}


def get_logged_address(web_server):
    httpx.get(f"{web_server.url}/health/live", headers=FORWARDED_HEADERS)
    return web_server.read_log_records()[-1]["client_address"]


def test_forwarded_address_is_ignored_by_default(web_server):
    assert get_logged_address(web_server) == "127.0.0.1"


def test_only_the_address_added_by_the_trusted_proxy_counts(tmp_path, environment):
    with WebServer(tmp_path, environment | {"TRUSTED_PROXY_COUNT": "1"}) as web_server:
        address = get_logged_address(web_server)

    assert address == "203.0.113.9"


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("APNS_KEY_PATH", "pyproject.toml")]
)
def test_invalid_setting_stops_the_server_and_is_named(tmp_path, environment, name, value):
    web_server = WebServer(tmp_path, environment | {name: value})

    web_server.start()

    assert web_server.process.wait(TIMEOUT_SECONDS) != 0
    assert f"Set the environment variable {name}" in web_server.read_log()


def test_production_entries_load_no_development_code(environment):
    script = "import sys, hessa.worker; print({'dev', 'flask_cors'} & set(sys.modules))"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, env=environment, text=True
    )

    assert output == "set()\n"


def test_shutdown_closes_sockets_without_waiting_for_the_timeout(
    tmp_path, environment, parent_client, connect_socket
):
    with WebServer(tmp_path, environment) as web_server:
        socket = connect_socket(web_server, parent_client.token)

        exit_code = web_server.stop()

    assert exit_code == 0
    assert wait_until(lambda: socket.disconnect_reason)
    assert {record["level"] for record in web_server.read_log_records()} == {"INFO"}


def test_shutdown_completes_a_request_in_progress(
    tmp_path, environment, engine, parent_client, connect_socket
):
    with (
        WebServer(tmp_path, environment) as web_server,
        web_server.create_client(parent_client.token) as client,
        ThreadPoolExecutor() as executor,
    ):
        socket = connect_socket(web_server, parent_client.token)
        with engine.begin() as connection:
            connection.execute(text("LOCK TABLE notifications"))
            pending_response = executor.submit(client.get, "/notifications")
            wait_until_blocked(engine, 1)

            web_server.process.terminate()
            wait_until(lambda: socket.disconnect_reason)

        assert pending_response.result().status_code == 200


def test_queued_teacher_writes_leave_connections_for_other_requests(
    tmp_path, environment, engine, teacher_client, parent_client
):
    with (
        WebServer(tmp_path, environment | {"DATABASE_POOL_SIZE": "2"}) as web_server,
        web_server.create_client(teacher_client.token) as writer,
        web_server.create_client(parent_client.token) as reader,
        ThreadPoolExecutor(max_workers=5) as executor,
    ):
        with engine.begin() as connection:
            connection.execute(text("SELECT 1 FROM teachers FOR UPDATE"))
            writes = [executor.submit(writer.patch, "/teacher/profile", json={}) for _ in range(5)]
            wait_until_blocked(engine, 1)

            response = reader.get("/students")

        assert response.status_code == 200
        assert {write.result().status_code for write in writes} == {200}


def test_oversized_chunked_body_names_the_limit(web_server, teacher_client):
    chunks = iter([json.dumps({"name": "A" * MAX_JSON_BYTES}).encode()])

    with web_server.create_client(teacher_client.token) as client:
        response = client.patch("/teacher/profile", content=chunks)

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]

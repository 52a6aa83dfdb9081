import json
import logging
import socket

import httpx
import pytest
from sqlalchemy.exc import IntegrityError

from hessa.logs import RedactingFormatter
from tests.processes import wait_until


def find_request_record(web_server, response):
    request_id = response.headers["X-Request-Id"]
    records = web_server.read_log_records()
    return next(record for record in records if record["request_id"] == request_id)


@pytest.fixture
def calendar_path(parent_client, student):
    return parent_client.post(f"/students/{student.id}/calendar-subscription").json["path"]


@pytest.fixture
def read_json_log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return lambda: caplog.text


def test_request_is_logged_with_its_id_and_route_template(web_server, parent_client, student):
    with web_server.create_client(parent_client.token) as client:
        response = client.get(f"/students/{student.id}/grades?month=2027-01")

    record = find_request_record(web_server, response)
    assert (record["method"], record["status"]) == ("GET", 200)
    assert record["route"] == "/students/<uuid:student_id>/grades"


def test_log_holds_no_code_phone_or_token(web_server, student, calendar_path, connect_socket):
    credentials = {"role": "parent", "phone": student.parentPhone, "code": student.code}

    token = httpx.post(f"{web_server.url}/auth/login", json=credentials).json()["token"]
    httpx.post(f"{web_server.url}/auth/login", json=credentials | {"role": "teacher"})
    httpx.get(f"{web_server.url}{calendar_path}?code={student.code}")
    httpx.get(f"{web_server.url}/unknown/{student.code}")
    connect_socket(web_server, token).join()

    log = json.dumps(web_server.read_log_records())
    secrets = [student.code, student.parentPhone, token, calendar_path]
    assert [secret for secret in secrets if secret in log] == []


def test_malformed_request_line_is_not_logged(web_server, calendar_path):
    url = httpx.URL(web_server.url)

    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(f"GET {calendar_path}\r\n\r\n".encode())
        wait_until(lambda: "Invalid request" in web_server.read_log())

    assert calendar_path not in web_server.read_log()


def test_unhandled_error_is_logged_without_the_path(app, calendar_path, read_json_log, monkeypatch):
    def raise_error(**_arguments):
        raise LookupError(calendar_path)

    endpoint, _ = app.url_map.bind("localhost").match(calendar_path)
    monkeypatch.setitem(app.view_functions, endpoint, raise_error)

    app.test_client().get(calendar_path)

    assert json.loads(read_json_log())["exception"]["type"] == "builtins.LookupError"
    assert calendar_path not in read_json_log()


def test_job_error_is_logged_without_its_values(student, read_json_log):
    error = IntegrityError("INSERT", None, Exception(f"Key (code)=({student.code}) exists"))
    context = {"name": "job", "exc": repr(error)}

    logging.getLogger("celery.app.trace").error(
        "Task %(name)s raised %(exc)s", context, exc_info=error, extra={"data": context}
    )

    assert "IntegrityError" in read_json_log()
    assert student.code not in read_json_log()

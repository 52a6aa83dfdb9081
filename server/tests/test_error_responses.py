import re
from uuid import uuid4

import pytest

from hessa.config import Settings, load_settings
from hessa.limits import MAX_BATCH_RECORDS, MAX_JSON_BYTES
from tests.clients import list_routes


def put_group(client, **request_arguments):
    return client.put(f"/teacher/groups/{uuid4()}", **request_arguments)


def test_unknown_path_uses_the_error_shape(app):
    response = app.test_client().get("/unknown")

    assert (list(response.json), response.json["code"]) == (
        ["code", "message", "details"],
        "not_found",
    )


@pytest.mark.parametrize("body", [b"{", b"\xff", b'{"name": "\\ud800"}', b"[" * 100_000])
def test_malformed_json_is_a_bad_request(teacher_client, body):
    response = put_group(teacher_client, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_misspelt_field_is_rejected_by_name(teacher_client):
    response = put_group(teacher_client, json={"name": "A", "nmae": "B"})

    assert list(response.json["details"]["fields"]) == ["nmae"]


def test_null_character_is_rejected_by_name(teacher_client):
    response = put_group(teacher_client, json={"name": "A\x00"})

    assert list(response.json["details"]["fields"]) == ["name"]


def test_oversized_body_names_the_limit(teacher_client):
    response = put_group(teacher_client, json={"name": "A" * MAX_JSON_BYTES})

    assert response.status_code == 413
    assert "1 MB" in response.json["message"]


def test_oversized_batch_names_the_limit(teacher_client, student):
    records = [{"studentId": student.id, "status": "present"}] * (MAX_BATCH_RECORDS + 1)

    response = teacher_client.put("/teacher/attendance/2027-01-11", json={"records": records})

    assert "2000" in response.json["details"]["fields"]["records"]


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_production_settings_have_no_default(monkeypatch, capsys, variable_name):
    monkeypatch.delenv(variable_name, raising=False)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert variable_name in capsys.readouterr().err


def test_readiness_succeeds_when_both_services_respond(app):
    response = app.test_client().get("/health/ready")

    assert response.json == {"status": "ok"}


def list_rejected_fields(client, method, rule, **query):
    response = client.open(re.sub("<.+?>", str(uuid4()), rule), method=method, query_string=query)
    return list(response.json["details"]["fields"])


def test_every_teacher_route_rejects_an_unknown_query_parameter(app, teacher_client):
    routes = [route for route in list_routes(app) if route[1].startswith("/teacher/")]

    fields = {
        route: list_rejected_fields(teacher_client, *route, notify="false") for route in routes
    }

    assert fields == {route: ["notify"] for route in routes}

"""Walks the route map, so that a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest

from hessa.auth.guards import write_locks_by_api_key
from tests.clients import create_authenticated_client, list_routes

PUBLIC_ROUTES = {"POST /auth/login", "GET /health/live", "GET /health/ready"}


def find_routes_without_401(client, routes):
    return {
        f"{method} {rule}"
        for method, rule in routes
        if client.open(re.sub("<.+?>", str(uuid4()), rule), method=method).status_code != 401
    }


def test_every_other_route_needs_a_token(app):
    open_routes = find_routes_without_401(app.test_client(), list_routes(app))

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [("/students", "session_expired"), ("/teacher/profile", "invalid_api_key")],
)
@pytest.mark.parametrize("header", ["", "Basic YTpi", "Bearer a=b", "Bearer é"])
def test_unusable_authorization_header_gets_the_error_shape(app, path, expected_code, header):
    response = app.test_client().get(path, headers={"Authorization": header})

    assert response.json["code"] == expected_code


def test_session_token_opens_no_teacher_route(app, parent_client):
    routes = [route for route in list_routes(app) if route[1].startswith("/teacher/")]

    assert find_routes_without_401(parent_client, routes) == set()


def test_api_key_opens_no_app_route(app, teacher_client):
    routes = [route for route in list_routes(app) if not route[1].startswith("/teacher/")]

    assert find_routes_without_401(teacher_client, routes) == PUBLIC_ROUTES


def test_unknown_api_key_leaves_no_write_lock(app):
    client = create_authenticated_client(app, "unknown")

    client.patch("/teacher/profile", json={})

    assert "unknown" not in write_locks_by_api_key

"""In-process clients of both APIs, so that seeded records pass the same checks as real ones."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

from flask import Flask

from dev.seed.logins import StudentLogin
from hessa.auth.models import Role


class ApiClient:
    def __init__(self, app: Flask, token: str = "") -> None:
        self.app = app
        self.headers = {"Authorization": f"Bearer {token}"}

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        response = self.app.test_client().open(path, method=method, headers=self.headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json if response.data else None

    def create_record(self, collection: str, body: Mapping[str, object]) -> str:
        record_id = str(uuid4())
        self.send_request("PUT", f"/teacher/{collection}/{record_id}", json=body)
        return record_id


@contextmanager
def open_session(app: Flask, role: Role, login: StudentLogin) -> Iterator[ApiClient]:
    phone = login.parent_phone if role == "parent" else None
    body = {"role": role, "phone": phone, "code": login.code}
    client = ApiClient(app, ApiClient(app).send_request("POST", "/auth/login", json=body)["token"])
    yield client
    client.send_request("POST", "/auth/logout")

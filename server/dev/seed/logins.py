"""The test logins of dev/logins.json, at the root of the repository."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"


class LoginModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class TeacherLogin(LoginModel):
    alias: str
    name: str
    subject: str
    api_key: str


class StudentLogin(LoginModel):
    full_name: str
    code: str
    parent_phone: str


class Logins(LoginModel):
    teachers: list[TeacherLogin]
    students: dict[str, StudentLogin]


def load_logins() -> Logins:
    return Logins.model_validate_json(LOGINS_PATH.read_bytes())

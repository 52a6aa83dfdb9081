"""Schemathesis generates valid and invalid requests for every operation of openapi.json.

The run is seeded and short. For a longer one: FUZZ_EXAMPLES=300 pytest tests/test_fuzzing.py
"""

import os
import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.fuzzing_records import build_valid_bodies, create_records

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "12"))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")
# Otherwise invalid requests would mostly lack the token, and stop at 401.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
PARENT_PATH_PREFIXES = ("/auth/children", "/family")
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

pytestmark = pytest.mark.parametrize("operation", OPERATIONS, ids=lambda item: item.label)


@pytest.fixture
def real_values(operation, teacher_client, student, student_client):
    return create_records(teacher_client, student, student_client, operation.path)


@pytest.fixture
def headers(operation, teacher_client, student_client, parent_client):
    if operation.path.startswith("/teacher/"):
        client = teacher_client
    elif operation.path.startswith(PARENT_PATH_PREFIXES):
        client = parent_client
    else:
        client = student_client
    return {"Authorization": f"Bearer {client.token}"}


def insert_real_values(value, real_values):
    """Replace each generated id with a real one, at any depth."""
    if isinstance(value, list):
        return [insert_real_values(item, real_values) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key: real_values[key]
        if key.endswith("Id") and key in real_values and isinstance(item, str)
        else insert_real_values(item, real_values)
        for key, item in value.items()
    }


def build_valid_case(operation, student, real_values):
    path_parameters = {name: real_values[name] for name in re.findall(r"{(\w+)}", operation.path)}
    if not operation.body:
        return operation.Case(path_parameters=path_parameters)
    body = build_valid_bodies(student, real_values)[operation.path]
    return operation.Case(path_parameters=path_parameters, body=body)


@st.composite
def generate_cases(draw, valid_case, real_values):
    """A wholly random request rarely passes validation, so most keep parts of valid_case."""
    mode = draw(st.sampled_from(GenerationMode))
    case = draw(valid_case.operation.as_strategy(generation_mode=mode))
    if draw(st.sampled_from([True, True, True, False])):
        case.path_parameters = valid_case.path_parameters
    case.query = insert_real_values(case.query, real_values)
    case.body = insert_real_values(case.body, real_values)
    if isinstance(case.body, dict) and case.body and draw(st.booleans()):
        name = draw(st.sampled_from(list(case.body)))
        case.body = {**valid_case.body, name: case.body[name]}
    return case


def test_responses_match_the_schema(app, operation, student, real_values, headers):
    valid_case = build_valid_case(operation, student, real_values)

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(generate_cases(valid_case, real_values))
    def validate_generated_case(case):
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    response = valid_case.call_and_validate(app=app, headers=headers, checks=CHECKS)
    assert response.status_code < 300, response.text
    validate_generated_case()

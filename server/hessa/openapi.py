"""Makes the OpenAPI document exact enough to generate the app's types from."""

import re
from collections.abc import Iterator
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from hessa.schemas import RequestModel, ResponseModel

APP_TAG_PREFIX = "App: "
TEACHER_TAG_PREFIX = "Teacher: "
SCHEME_NAMES_BY_TAG_PREFIX = {APP_TAG_PREFIX: "SessionToken", TEACHER_TAG_PREFIX: "TeacherApiKey"}

ERROR_RESPONSE = {
    "description": "An error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def iterate_concrete_models(base_model: type[BaseModel]) -> Iterator[type[BaseModel]]:
    for model in base_model.__subclasses__():
        generic_metadata = model.__pydantic_generic_metadata__
        if not generic_metadata["parameters"] and not generic_metadata["args"]:
            yield model
        yield from iterate_concrete_models(model)


def build_component_schemas() -> dict[str, Any]:
    """Describe every model once, event payloads included.

    APIFlask alone describes responses in validation mode and repeats each nested model under the
    name of every parent.
    """
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = []
    models += [(model, "validation") for model in iterate_concrete_models(RequestModel)]
    models += [(model, "serialization") for model in iterate_concrete_models(ResponseModel)]
    _, schema = models_json_schema(models, ref_template="#/components/schemas/{model}")
    return dict(schema["$defs"])


def complete_operation(operation: dict[str, Any]) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    operation["security"] = [
        {scheme_name: []}
        for prefix, scheme_name in SCHEME_NAMES_BY_TAG_PREFIX.items()
        if operation["tags"][0].startswith(prefix)
    ]
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    for parameter in operation["parameters"]:
        if parameter["in"] == "path":
            parameter["name"] = to_camel(parameter["name"])


def process_specification(specification: dict[str, Any] | str) -> dict[str, Any]:
    assert isinstance(specification, dict), "SPEC_FORMAT must be json"
    specification["components"]["schemas"] = build_component_schemas()
    for operations in specification["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    specification["paths"] = {
        re.sub(r"\{(\w+)\}", lambda match: f"{{{to_camel(match[1])}}}", path): operations
        for path, operations in sorted(specification["paths"].items())
    }
    return specification


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={
            name: {"type": "http", "scheme": "bearer"}
            for name in SCHEME_NAMES_BY_TAG_PREFIX.values()
        },
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(process_specification)

"""A feature's models and services import only from earlier features, so there is no cycle."""

import re
from pathlib import Path

import pytest

import hessa

FEATURE_ORDER = [
    "teachers",
    "students",
    "auth",
    "notifications",
    "attendance",
    "grades",
    "fees",
    "exams",
    "schedule",
    "summaries",
]
ENTRY_MODULES = {"routes", "teacher_routes", "commands"}


def find_imported_packages(feature):
    paths = (Path(hessa.__file__).parent / feature).rglob("*.py")
    source = "".join(path.read_text("utf-8") for path in paths if path.stem not in ENTRY_MODULES)
    return set(re.findall(r"from hessa\.(\w+)", source))


@pytest.mark.parametrize("feature", FEATURE_ORDER)
def test_feature_imports_no_later_feature(feature):
    later_features = set(FEATURE_ORDER[FEATURE_ORDER.index(feature) + 1 :])

    assert find_imported_packages(feature) & later_features == set()

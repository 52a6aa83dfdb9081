import json

import pytest
from openpyxl import load_workbook

from tests.roster.factories import build_csv, list_students

ONE_STUDENT = build_csv("Omar Hassan,01112345678,Group A,XY34KM")


@pytest.fixture
def run_import(app, teacher_client, tmp_path):
    teacher_id = teacher_client.get("/teacher/profile").json["id"]

    def invoke_command(content, *options):
        path = tmp_path / "roster.csv"
        path.write_bytes(content)
        arguments = ["students", "import", teacher_id, str(path), *options]
        return app.test_cli_runner().invoke(args=arguments)

    return invoke_command


def test_command_stores_and_prints_the_students(teacher_client, run_import):
    result = run_import(ONE_STUDENT)

    [printed_student] = json.loads(result.stdout)["students"]
    assert [student["id"] for student in list_students(teacher_client)] == [printed_student["id"]]


def test_dry_run_stores_nothing(teacher_client, run_import):
    result = run_import(ONE_STUDENT, "--dry-run")

    assert json.loads(result.stdout)["createdCount"] == 1
    assert list_students(teacher_client) == []


def test_each_error_is_printed_on_its_own_line(run_import):
    result = run_import(build_csv("Omar,12,A,", "Laila,01112345678,,"))

    assert result.exit_code == 1
    paths = [line.split(":")[0] for line in result.stderr.splitlines()[1:]]
    assert paths == ["rows.2.parentPhone", "rows.3.group"]


def test_output_option_writes_a_workbook(run_import, tmp_path):
    output_path = tmp_path / "students.xlsx"

    run_import(ONE_STUDENT, "--output", str(output_path))

    assert load_workbook(output_path).active["D2"].value == "XY34KM"


def test_existing_output_file_stops_the_import(teacher_client, run_import, tmp_path):
    output_path = tmp_path / "students.xlsx"
    output_path.write_text("Earlier codes")

    run_import(ONE_STUDENT, "--output", str(output_path))

    assert output_path.read_text() == "Earlier codes"
    assert list_students(teacher_client) == []

from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.roster.factories import (
    HEADER,
    build_csv,
    build_workbook,
    get_import_errors,
    import_roster,
    import_values,
    post_roster,
    save_workbook,
)

ROW = ["Omar Hassan", "01112345678", "Group A", "001234"]
EXPECTED_VALUES = [("Omar Hassan", "+201112345678", "Group A", "001234")]


def add_second_roster(workbook):
    sheet = workbook.create_sheet("Last year")
    sheet.append(HEADER)
    sheet.append(["Laila Hassan", "01112345678", "Group B", "XY34KM"])
    return sheet


def test_numeric_cells_are_read_as_displayed(teacher_client):
    workbook = build_workbook(["Omar Hassan", 1112345678, "Group A", 1234])
    workbook.active["D2"].number_format = "000000"

    assert import_values(teacher_client, save_workbook(workbook)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("row", "field", "expected_cause"),
    [
        (["Omar", 2.01e11, "A"], "parentPhone", "rounded by Excel"),
        (["Omar", "01112345678", date(2027, 1, 3)], "group", "as a date"),
    ],
)
def test_cell_that_excel_converted_is_a_row_error(teacher_client, row, field, expected_cause):
    errors = get_import_errors(teacher_client, save_workbook(build_workbook(row)))

    assert expected_cause in errors[f"rows.2.{field}"]


def test_roster_is_found_behind_a_cover_sheet(teacher_client):
    workbook = build_workbook(ROW)
    workbook.create_sheet("Cover", 0).append(["Students of 2027"])

    assert import_values(teacher_client, save_workbook(workbook)) == EXPECTED_VALUES


def test_hidden_sheet_is_ignored(teacher_client):
    workbook = build_workbook(ROW)
    add_second_roster(workbook).sheet_state = "hidden"

    assert import_values(teacher_client, save_workbook(workbook)) == EXPECTED_VALUES


def test_two_roster_sheets_are_refused_by_name(teacher_client):
    workbook = build_workbook(ROW)
    add_second_roster(workbook)

    assert "Sheet, Last year" in get_import_errors(teacher_client, save_workbook(workbook))["sheet"]


def test_sheet_parameter_selects_a_sheet(teacher_client):
    workbook = build_workbook(ROW)
    add_second_roster(workbook)

    values = import_values(teacher_client, save_workbook(workbook), sheet="Last year")

    assert values == [("Laila Hassan", "+201112345678", "Group B", "XY34KM")]


def test_truncated_workbook_is_refused(teacher_client):
    content = save_workbook(build_workbook(ROW))[:-100]

    assert "not a readable workbook" in get_import_errors(teacher_client, content)["file"]


def test_spreadsheet_result_keeps_text_as_text(teacher_client):
    content = build_csv("=1+1,01112345678,@Group,001234")

    response = post_roster(teacher_client, content, format="xlsx")

    cells = load_workbook(BytesIO(response.data)).active[2][:4]
    assert [cell.value for cell in cells] == ["=1+1", "+201112345678", "@Group", "001234"]
    assert {(cell.data_type, cell.number_format) for cell in cells} == {("s", "@")}


def test_spreadsheet_result_imports_as_unchanged(teacher_client):
    response = post_roster(teacher_client, build_csv("عمر حسن,01112345678,أ,"), format="xlsx")

    result = import_roster(teacher_client, response.data)

    assert (result["unchangedCount"], result["createdCount"]) == (1, 0)

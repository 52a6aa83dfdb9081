from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from hessa.limits import MAX_ROSTER_BYTES, MAX_ROSTER_ROWS, MEGABYTE
from tests.roster.factories import (
    build_csv,
    build_workbook,
    get_import_errors,
    import_roster,
    post_roster,
    save_workbook,
)


def build_large_csv(row_count, phone_prefix="0111"):
    return build_csv(
        *(
            f"Student {index},{phone_prefix}2{index:06},Group {index % 500},C{index:06}"
            for index in range(row_count)
        )
    )


def add_archive_member(content, name, member_content):
    output = BytesIO(content)
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr(name, member_content)
    return output.getvalue()


def test_largest_roster_is_created_with_no_per_row_statement(teacher_client, record_statements):
    with record_statements() as statements:
        result = import_roster(teacher_client, build_large_csv(MAX_ROSTER_ROWS))

    assert result["createdCount"] == MAX_ROSTER_ROWS
    assert len(statements) <= 6


def test_phones_are_updated_with_no_per_row_statement(teacher_client, record_statements):
    import_roster(teacher_client, build_large_csv(500))

    with record_statements() as statements:
        result = import_roster(
            teacher_client, build_large_csv(500, phone_prefix="0101"), allowIdentityChanges="true"
        )

    assert result["updatedCount"] == 500
    assert len(statements) <= 6


def test_row_limit_is_named(teacher_client):
    errors = get_import_errors(teacher_client, build_large_csv(MAX_ROSTER_ROWS + 1))

    assert "10,000 rows" in errors["file"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(1, 422), (MEGABYTE, 413)])
def test_size_limit_is_named(teacher_client, excess_bytes, expected_status):
    response = post_roster(teacher_client, b"x" * (MAX_ROSTER_BYTES + excess_bytes))

    assert response.status_code == expected_status
    assert "5 MB" in response.json["message"]


@pytest.mark.parametrize(
    ("name", "fragment", "count", "expected_limit"),
    [
        ("xl/worksheets/sheet2.xml", b" ", 30 * MEGABYTE, "25 MB"),
        ("xl/worksheets/sheet2.xml", b"<c/>", 2_000_000, "tags for cells"),
        ("xl/drawings/drawing1.xml", b"<a/>", 200_000, "tags for styles and other parts"),
    ],
)
def test_workbook_that_expands_hugely_is_refused(
    teacher_client, name, fragment, count, expected_limit
):
    content = add_archive_member(save_workbook(build_workbook()), name, fragment * count)

    assert expected_limit in get_import_errors(teacher_client, content)["file"]

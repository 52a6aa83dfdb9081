import re
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import EMPTY_CELL

from hessa.errors import ApiError, InvalidFieldsError
from hessa.limits import MEGABYTE
from hessa.students.roster.columns import MAX_COLUMNS, SourceRow, find_header

ZIP_SIGNATURE = b"PK\x03\x04"
# Parsing time and memory follow the expanded XML, not the upload. The limits leave room for
# 10,000 rows of 20 columns.
MAX_EXPANDED_BYTES = 25 * MEGABYTE
MAX_CELL_TAGS = 1_250_000
MAX_OTHER_TAGS = 100_000
CELL_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings", "xl/calcChain")
LAST_EXCEL_ROW_NUMBER = 1_048_576
# Stands for a cell that Excel converted to a date or a time; the typed text is lost.
DATE_CELL = "#DATE!"


@contextmanager
def report_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # zipfile, the XML parser and openpyxl share no base class for malformed input.
    except Exception:
        cause = 'The file is not a readable workbook. Save it as "Excel Workbook (.xlsx)"'
        raise InvalidFieldsError({"file": cause}) from None


def build_limit_error(limit: str) -> InvalidFieldsError:
    cause = f"The workbook expands beyond the limit of {limit}. Save the roster's sheet as CSV"
    return InvalidFieldsError({"file": cause})


def expand_archive(content: bytes) -> BytesIO:
    """Return an uncompressed copy, so that openpyxl inflates nothing that was not measured."""
    output = BytesIO()
    cell_tag_count = other_tag_count = 0
    with ZipFile(BytesIO(content)) as archive, ZipFile(output, "w") as copy:
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise build_limit_error(f"{MAX_EXPANDED_BYTES // MEGABYTE} MB")
        for member in archive.infolist():
            # The size argument bounds the inflation of a member that understates its file_size.
            part = archive.open(member).read(member.file_size)
            copy.writestr(member.filename, part)
            if member.filename.startswith(CELL_PART_PREFIXES):
                cell_tag_count += part.count(b"<")
            else:
                other_tag_count += part.count(b"<")
    if cell_tag_count > MAX_CELL_TAGS:
        raise build_limit_error(f"{MAX_CELL_TAGS:,} XML tags for cells")
    if other_tag_count > MAX_OTHER_TAGS:
        raise build_limit_error(f"{MAX_OTHER_TAGS:,} XML tags for styles and other parts")
    return output


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return value
    if cell.is_date:
        return DATE_CELL
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    # A number format such as 000000 displays leading zeros that the value does not hold.
    if re.fullmatch("0+", cell.number_format):
        return str(value).zfill(len(cell.number_format))
    return str(value)


def iterate_rows(sheet: Any) -> Iterator[SourceRow]:
    with report_damaged_workbook():
        rows = sheet.iter_rows(max_row=LAST_EXCEL_ROW_NUMBER, max_col=MAX_COLUMNS)
        for row_number, cells in enumerate(rows, start=1):
            is_empty = all(cell is EMPTY_CELL for cell in cells)
            yield row_number, [] if is_empty else [format_cell(cell) for cell in cells]


def choose_sheet(sheets: list[Any], sheet_name: str | None) -> Any:
    """Return the named sheet, or else the one visible sheet that has a roster's header."""
    sheets_by_name = {sheet.title: sheet for sheet in sheets}
    if sheet_name is not None:
        if sheet_name not in sheets_by_name:
            raise InvalidFieldsError({"sheet": f"Expected one of {', '.join(sheets_by_name)}"})
        return sheets_by_name[sheet_name]

    headers = {
        sheet.title: find_header(iterate_rows(sheet))
        for sheet in sheets
        if sheet.sheet_state == "visible"
    }
    roster_names = [name for name, header in headers.items() if not header.list_missing_fields()]
    if len(roster_names) > 1:
        cause = f"Several sheets hold a roster. Name one of {', '.join(roster_names)}"
        raise InvalidFieldsError({"sheet": cause})
    return sheets_by_name[min(headers, key=lambda name: len(headers[name].list_missing_fields()))]


def read_xlsx_rows(content: bytes, sheet_name: str | None) -> Iterator[SourceRow]:
    with report_damaged_workbook():
        archive = expand_archive(content)
        workbook = load_workbook(archive, read_only=True, data_only=True, keep_links=False)
        return iterate_rows(choose_sheet(workbook.worksheets, sheet_name))

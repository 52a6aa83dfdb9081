"""Turns an uploaded file into validated rows, without touching the database."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

from hessa.errors import InvalidFieldsError
from hessa.limits import MAX_ROSTER_BYTES, MAX_ROSTER_ROWS, MEGABYTE
from hessa.students.roster.cells import clean_text, parse_code, parse_name, parse_phone
from hessa.students.roster.columns import (
    REQUIRED_FIELDS,
    Header,
    RosterField,
    build_heading_key,
    find_header,
    validate_header,
)
from hessa.students.roster.csv_reader import read_csv_rows
from hessa.students.roster.xlsx_reader import ZIP_SIGNATURE, read_xlsx_rows

PARSERS: dict[RosterField, Callable[[str], str | None]] = {
    "fullName": parse_name,
    "parentPhone": parse_phone,
    "group": parse_name,
    "code": parse_code,
}
TOTAL_LABEL = re.compile("(grand)?total(students)?|(ال)?(اجمالي|مجموع|عدد)(الطلاب)?")


@dataclass(frozen=True, slots=True)
class RosterRow:
    number: int
    full_name: str
    parent_phone: str
    group_name: str
    code: str | None


@dataclass
class Roster:
    ignored_columns: list[str]
    rows: list[RosterRow] = field(default_factory=list)
    causes_by_row: dict[int, dict[RosterField, str]] = field(default_factory=dict)

    def add_error(self, row_number: int, roster_field: RosterField, cause: str) -> None:
        self.causes_by_row.setdefault(row_number, {})[roster_field] = cause

    def raise_errors(self) -> None:
        if self.causes_by_row:
            raise InvalidFieldsError(
                {
                    f"rows.{row_number}.{roster_field}": cause
                    for row_number, causes in sorted(self.causes_by_row.items())
                    for roster_field, cause in causes.items()
                }
            )


def select_texts(header: Header, cells: Sequence[str]) -> dict[RosterField, str]:
    return {
        roster_field: clean_text(cells[index]) if index < len(cells) else ""
        for roster_field, [index] in header.indexes_by_field.items()
    }


def is_total_row(texts: dict[RosterField, str], cells: Sequence[str]) -> bool:
    """A line such as "Total, 25" under the students: incomplete, and starting with a label."""
    if all(texts[roster_field] for roster_field in REQUIRED_FIELDS):
        return False
    first_text = next(cell for cell in cells if cell.strip())
    return TOTAL_LABEL.fullmatch(build_heading_key(first_text)) is not None


def add_row(roster: Roster, row_number: int, texts: dict[RosterField, str]) -> None:
    values = {}
    for roster_field, text in texts.items():
        try:
            values[roster_field] = PARSERS[roster_field](text) or ""
        except ValueError as error:
            roster.add_error(row_number, roster_field, str(error))
    if row_number not in roster.causes_by_row:
        name, phone, group = values["fullName"], values["parentPhone"], values["group"]
        roster.rows.append(RosterRow(row_number, name, phone, group, values.get("code") or None))


def parse_roster(content: bytes, sheet_name: str | None) -> Roster:
    """Raise InvalidFieldsError for a fault of the whole file; collect those of single rows."""
    if len(content) > MAX_ROSTER_BYTES:
        cause = f"The file exceeds the limit of {MAX_ROSTER_BYTES // MEGABYTE} MB"
        raise InvalidFieldsError({"file": cause})
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    source_rows = read_xlsx_rows(content, sheet_name) if is_xlsx else read_csv_rows(content)
    header = find_header(source_rows)
    validate_header(header)
    header_texts = select_texts(header, header.cells)

    roster = Roster(header.list_ignored_columns())
    for row_number, cells in source_rows:
        if not any(cells):
            continue
        texts = select_texts(header, cells)
        if not any(texts.values()) or texts == header_texts or is_total_row(texts, cells):
            continue
        if len(roster.rows) + len(roster.causes_by_row) == MAX_ROSTER_ROWS:
            cause = f"The roster exceeds the limit of {MAX_ROSTER_ROWS:,} rows"
            raise InvalidFieldsError({"file": cause})
        if any(cell.strip() for cell in cells[len(header.cells) :]):
            cause = "The row has more cells than the header. Quote any text that holds a delimiter"
            roster.add_error(row_number, "fullName", cause)
        else:
            add_row(roster, row_number, texts)
    if not roster.rows and not roster.causes_by_row:
        raise InvalidFieldsError(
            {"file": f"No student follows the header in row {header.row_number}"}
        )
    return roster

"""Finds a roster's header row and the column of each field."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Literal

from hessa.errors import InvalidFieldsError
from hessa.normalization import build_name_key

RosterField = Literal["fullName", "parentPhone", "group", "code"]
# A row's number, as a spreadsheet shows it, and the text of its cells.
SourceRow = tuple[int, Sequence[str]]

MAX_HEADER_ROW_NUMBER = 100
MAX_COLUMNS = 64
MAX_HEADING_LENGTH = 100

HEADINGS: dict[RosterField, str] = {
    "fullName": "Name",
    "parentPhone": "Parent phone",
    "group": "Group",
    "code": "Code",
}
REQUIRED_FIELDS: list[RosterField] = ["fullName", "parentPhone", "group"]

PHONE = (
    "((phone|mobile|telephone|tel|contact|whatsapp)+(number|no)?"
    "|(رقم)?(ال)?(هاتف|موبايل|تليفون|تلفون|محمول|جوال|واتساب))"
)
PARENT = "((parent|guardian|father|mother)+s?|وليالامر|الاب|الام|الوالده?)"
STUDENT = "(students?|childs?|pupils?|الطالبه?|التلميذه?)"
# Matched against build_heading_key. A specific heading, such as "Parent phone", takes precedence
# over a generic one, such as "Phone".
SPECIFIC_PATTERNS: dict[RosterField, str] = {
    "fullName": f"{STUDENT}(full)?name|nameof{STUDENT}|اسم{STUDENT}",
    "parentPhone": f"{PARENT}({PHONE}|number|no)|({PHONE}|رقم){PARENT}",
    "group": "group(name)?|(اسم)?(ال)?مجموعه",
    "code": f"({STUDENT}|login|access)code|(كود|رمز)({STUDENT}|الدخول)",
}
GENERIC_PATTERNS: dict[RosterField, str] = {
    "fullName": f"(full)?name|{STUDENT}|(ال)?اسم(بالكامل|الكامل|(ال)?(ثلاثي|رباعي))?",
    "parentPhone": PHONE,
    "group": "class|الفصل",
    "code": "code|(ال)?(كود|رمز)",
}


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: Sequence[str]
    indexes_by_field: dict[RosterField, list[int]]

    def list_missing_fields(self) -> list[RosterField]:
        return [field for field in REQUIRED_FIELDS if field not in self.indexes_by_field]

    def list_ignored_columns(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_field.values() for index in indexes}
        return [cell for index, cell in enumerate(self.cells) if cell and index not in used_indexes]


def build_heading_key(text: str) -> str:
    letters = "".join(filter(str.isalpha, build_name_key(text)))
    return re.sub("optional|required|اختياري|مطلوب", "", letters)


def matches_heading(pattern: str, cell: str) -> bool:
    """A bilingual heading, such as "Name / الاسم", matches when both of its languages do."""
    if len(cell) > MAX_HEADING_LENGTH:
        return False
    keys = re.findall("[a-z]+|[^a-z]+", build_heading_key(cell))
    return bool(keys) and all(re.fullmatch(pattern, key) for key in keys)


def parse_header(row_number: int, cells: Sequence[str]) -> Header:
    indexes_by_field = {}
    for field, specific_pattern in SPECIFIC_PATTERNS.items():
        for pattern in (specific_pattern, f"{specific_pattern}|{GENERIC_PATTERNS[field]}"):
            indexes = [
                index
                for index, cell in enumerate(cells[:MAX_COLUMNS])
                if cell and matches_heading(pattern, cell)
            ]
            if indexes:
                indexes_by_field[field] = indexes
                break
    return Header(row_number, cells, indexes_by_field)


def find_header(rows: Iterator[SourceRow]) -> Header:
    """Consume rows up to the first complete header. If there is none, return the closest row."""
    closest_header = Header(1, [], {})
    for row_number, cells in islice(rows, MAX_HEADER_ROW_NUMBER):
        header = parse_header(row_number, cells)
        if not header.list_missing_fields():
            return header
        if len(header.indexes_by_field) > len(closest_header.indexes_by_field):
            closest_header = header
    return closest_header


def validate_header(header: Header) -> None:
    if missing_fields := header.list_missing_fields():
        headings = ", ".join(f'"{HEADINGS[field]}"' for field in missing_fields)
        cause = (
            f"The header in row {header.row_number} lacks the columns {headings}"
            if header.indexes_by_field
            else f"Expected a header row with the columns {headings}"
        )
        raise InvalidFieldsError({"file": cause})
    for field, indexes in header.indexes_by_field.items():
        if len(indexes) > 1:
            headings = ", ".join(f'"{header.cells[index]}"' for index in indexes)
            cause = (
                f'The columns {headings} in row {header.row_number} all mean "{HEADINGS[field]}". '
                "Keep one, and rename or delete the others"
            )
            raise InvalidFieldsError({"file": cause})

"""Turns a cell's text into a field's value, or raises ValueError with the cause."""

import re
from decimal import Decimal

from hessa.normalization import compact_identifier, normalize_code, normalize_phone
from hessa.students.roster.xlsx_reader import DATE_CELL

MAX_CELL_LENGTH = 200
RETYPE_ADVICE = "Format the column as Text and type the value again"

CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u200b\ufeff\ufffe\uffff]")
EDGE_CHARACTERS = " \u200e\u200f\u202a\u202b\u202c\u061c"
FORMULA_ERROR = re.compile(r"#(N/A|[A-Z/0]+[!?])")
# Excel writes a question mark for each letter that a legacy CSV encoding lacks.
LOST_LETTERS = re.compile(r"\?\?|\ufffd")
# '0123 and ="0123" are the two ways of making Excel keep digits as text.
TEXT_GUARD = re.compile(r"""'(.*)|="(.*)\"""")
FORMATTED_INTEGER = re.compile(r"(\d{1,3}(?:,\d{3})+|\d+)(?:[.,]00?)?")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+E\+?|E\+)\d{1,3}", re.IGNORECASE)
# What remains of 2.01112E+11 once Excel has loaded it and saved it as a number.
ROUNDED_NUMBER = re.compile(r"[1-9]\d{5}0{6,}")


def clean_text(text: str) -> str:
    return CONTROL_CHARACTERS.sub("", " ".join(text.split())).strip(EDGE_CHARACTERS)


def validate_cell(text: str) -> None:
    if len(text) > MAX_CELL_LENGTH:
        raise ValueError(f"The cell exceeds the limit of {MAX_CELL_LENGTH} characters")
    if text == DATE_CELL:
        raise ValueError(f"Excel stored the cell as a date or a time. {RETYPE_ADVICE}")
    if FORMULA_ERROR.fullmatch(text):
        raise ValueError(f"The cell holds the formula error {text}")


def require_text(text: str) -> None:
    if not text:
        raise ValueError("The cell is empty. A merged cell fills only its first row")


def parse_name(text: str) -> str:
    require_text(text)
    validate_cell(text)
    if LOST_LETTERS.search(text):
        raise ValueError(f'"{text}" lost its letters. Save the original as "CSV UTF-8" or XLSX')
    return text


def expand_scientific_notation(text: str) -> str:
    """Accept only a mantissa that holds every digit, as 1.23456E+05 does and 2.01E+11 does not."""
    number = Decimal(text.replace(",", "."))
    if number.as_tuple().exponent != 0:
        raise ValueError(f'"{text}" is in scientific notation, which drops digits. {RETYPE_ADVICE}')
    return str(number)


def remove_number_formatting(text: str) -> str:
    validate_cell(text)
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return expand_scientific_notation(text)
    if match := TEXT_GUARD.fullmatch(text):
        return match[1] or match[2] or ""
    if match := FORMATTED_INTEGER.fullmatch(text):
        return match[1].replace(",", "")
    return text


def parse_phone(text: str) -> str:
    require_text(text)
    phone = remove_number_formatting(text)
    if ROUNDED_NUMBER.fullmatch(phone):
        raise ValueError(f'"{text}" looks rounded by Excel. {RETYPE_ADVICE}, starting with +')
    try:
        return normalize_phone(phone)
    except ValueError as error:
        raise ValueError(f'{error}, not "{text}"') from None


def parse_code(text: str) -> str | None:
    code = compact_identifier(remove_number_formatting(text))
    if not code:
        return None
    try:
        return normalize_code(code)
    except ValueError as error:
        advice = f". If Excel dropped leading zeros: {RETYPE_ADVICE}" if code.isdigit() else ""
        raise ValueError(f'{error}, not "{text}"{advice}') from None

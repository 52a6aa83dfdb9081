import csv
from collections.abc import Iterator
from io import StringIO

from hessa.errors import InvalidFieldsError
from hessa.students.roster.columns import SourceRow, find_header

DELIMITERS = ",;\t|"
ENCODING_CAUSE = (
    "The file is neither XLSX nor UTF-8 text. In Excel, choose Save As and then "
    '"CSV UTF-8" or "Excel Workbook (.xlsx)"'
)


def iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[SourceRow]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error as error:
        cause = f"Row {row_number + 1} is not valid CSV ({error}). Check its quotation marks"
        raise InvalidFieldsError({"file": cause}) from None


def read_csv_rows(content: bytes) -> Iterator[SourceRow]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidFieldsError({"file": ENCODING_CAUSE}) from None

    def count_header_fields(delimiter: str) -> int:
        return len(find_header(iterate_rows(text, delimiter, strict=False)).indexes_by_field)

    # Without strict, an unclosed quotation mark would merge the rows after it into one cell.
    return iterate_rows(text, max(DELIMITERS, key=count_header_fields), strict=True)

from collections.abc import Sequence
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT

from hessa.students.roster.cells import clean_text
from hessa.students.roster.columns import HEADINGS
from hessa.students.roster.schemas import ImportedStudent

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTHS = {"A": 36, "B": 18, "C": 24, "D": 14, "E": 12}


def build_text_cell(sheet: Any, text: str) -> Cell:
    cell = WriteOnlyCell(sheet, clean_text(text))
    # openpyxl would store text that starts with = as a formula.
    cell.data_type = "s"
    cell.number_format = FORMAT_TEXT
    return cell


def write_xlsx(students: Sequence[ImportedStudent]) -> bytes:
    """Return a workbook of text cells, which is itself a valid roster."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Students")
    sheet.freeze_panes = "A2"
    for column_letter, width in COLUMN_WIDTHS.items():
        sheet.column_dimensions[column_letter].width = width
    sheet.append([*HEADINGS.values(), "Result"])
    for student in students:
        texts = [student.full_name, student.parent_phone, student.group_name, student.code or ""]
        sheet.append([*(build_text_cell(sheet, text) for text in texts), student.action])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()

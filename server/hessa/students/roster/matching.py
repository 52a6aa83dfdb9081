"""Pairs each roster row with the student that it describes: by code, else by name and phone."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from hessa.database import AnyRow
from hessa.normalization import build_name_key
from hessa.students.roster.parsing import Roster, RosterRow

Identity = tuple[str, str]


def build_identity(student: RosterRow | AnyRow) -> Identity:
    return build_name_key(student.full_name), student.parent_phone


def report_repeated_rows(roster: Roster) -> None:
    """Two rows may share a name and a phone only when each has a code of its own."""
    rows_by_code: dict[str, RosterRow] = {}
    rows_by_identity: dict[Identity, RosterRow] = {}
    for row in roster.rows:
        first_row = rows_by_identity.setdefault(build_identity(row), row)
        if first_row is not row and not (row.code and first_row.code):
            cause = f"Repeats the name and the phone of row {first_row.number}"
            roster.add_error(row.number, "fullName", cause)
        if row.code and (first_row := rows_by_code.setdefault(row.code, row)) is not row:
            roster.add_error(row.number, "code", f"Repeats the code of row {first_row.number}")


def match_by_code(
    roster: Roster, teacher_id: UUID, students: Sequence[AnyRow]
) -> dict[int, AnyRow]:
    students_by_code = {student.code: student for student in students}
    students_by_row = {}
    for row in roster.rows:
        student = students_by_code.get(row.code)
        if student is None:
            continue
        if student.teacher_id != teacher_id:
            roster.add_error(row.number, "code", "Already in use. Change it, or leave it empty")
        # A mistyped code would otherwise hand one child's records to another family.
        elif row.parent_phone != student.parent_phone and (
            build_name_key(row.full_name) != build_name_key(student.full_name)
        ):
            cause = f'Belongs to "{student.full_name}", whose name and phone both differ'
            roster.add_error(row.number, "code", cause)
        else:
            students_by_row[row.number] = student
    return students_by_row


def match_students(
    roster: Roster, teacher_id: UUID, students: Sequence[AnyRow]
) -> dict[int, AnyRow]:
    """Return the existing student for each row number, and add conflicts to the roster's errors.

    `students` holds all of the teacher's students, and anyone's that has one of the roster's codes.
    """
    report_repeated_rows(roster)
    students_by_row = match_by_code(roster, teacher_id, students)
    matched_ids = {student.id for student in students_by_row.values()}
    candidates_by_identity = defaultdict(list)
    for student in students:
        if student.teacher_id == teacher_id and student.id not in matched_ids:
            candidates_by_identity[build_identity(student)].append(student)

    for row in roster.rows:
        if row.number in students_by_row or row.number in roster.causes_by_row:
            continue
        candidates = candidates_by_identity.pop(build_identity(row), [])
        if len(candidates) > 1:
            cause = f"{len(candidates)} students have this name and phone. Give the code of one"
            roster.add_error(row.number, "code", cause)
        elif candidates and candidates[0].code.lstrip("0") == row.code:
            cause = f"Lacks the leading zeros of the student's code, {candidates[0].code}"
            roster.add_error(row.number, "code", cause)
        elif candidates:
            students_by_row[row.number] = candidates[0]
    return students_by_row

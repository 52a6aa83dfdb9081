"""Pairs each roster row with the student that it describes: by code, else by name and phone."""

from collections import defaultdict
from collections.abc import Sequence, Set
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


def find_identity_error(
    row: RosterRow, owner: AnyRow, identities: Set[Identity], *, allow_identity_changes: bool
) -> str | None:
    """Check a row against the owner of its code.

    A mistyped code would hand the owner's records to another child. A new sibling's row looks like
    a corrected name, and a new namesake's like a changed phone, so both need the caller's consent.
    """
    is_same_name = build_name_key(row.full_name) == build_name_key(owner.full_name)
    is_same_phone = row.parent_phone == owner.parent_phone
    if is_same_name and is_same_phone:
        return None
    prefix = f'Belongs to "{owner.full_name}", {owner.parent_phone}'
    if build_identity(row) in identities:
        return f"{prefix}. Another student has this row's name and phone. Correct the code"
    if not is_same_name and not is_same_phone:
        return f"{prefix}, whose name and phone both differ. Correct the code"
    if not allow_identity_changes:
        return f"{prefix}. Correct the row, or import with allowIdentityChanges to store the change"
    return None


def match_by_code(
    roster: Roster, teacher_id: UUID, students: Sequence[AnyRow], *, allow_identity_changes: bool
) -> dict[int, AnyRow]:
    students_by_code = {student.code: student for student in students}
    identities = {build_identity(item) for item in students if item.teacher_id == teacher_id}
    students_by_row = {}
    for row in roster.rows:
        student = students_by_code.get(row.code)
        if student is None:
            continue
        if student.teacher_id != teacher_id:
            roster.add_error(row.number, "code", "Already in use. Change it, or leave it empty")
        elif cause := find_identity_error(
            row, student, identities, allow_identity_changes=allow_identity_changes
        ):
            roster.add_error(row.number, "code", cause)
        else:
            students_by_row[row.number] = student
    return students_by_row


def match_students(
    roster: Roster, teacher_id: UUID, students: Sequence[AnyRow], *, allow_identity_changes: bool
) -> dict[int, AnyRow]:
    """Return the existing student for each row number, and add conflicts to the roster's errors.

    `students` holds all of the teacher's students, and anyone's that has one of the roster's codes.
    """
    report_repeated_rows(roster)
    students_by_row = match_by_code(
        roster, teacher_id, students, allow_identity_changes=allow_identity_changes
    )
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
        # An older sheet would otherwise restore a rotated code, and the sessions that used it.
        elif candidates and row.code:
            cause = f"The student's code is {candidates[0].code}. Enter it, or leave the cell empty"
            roster.add_error(row.number, "code", cause)
        elif candidates:
            students_by_row[row.number] = candidates[0]
    return students_by_row

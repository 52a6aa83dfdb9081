"""Imports a roster: all of its rows or none, with no statement for each row."""

import re
from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from hessa.database import AnyRow, db, fetch_rows, matches_any
from hessa.dates import get_current_time
from hessa.normalization import build_name_key
from hessa.students.events import emit_record_changed, rotate_rooms
from hessa.students.models import Student
from hessa.students.roster.matching import match_students
from hessa.students.roster.parsing import RosterRow, parse_roster
from hessa.students.roster.schemas import ImportAction, ImportedStudent, RosterImportResponse
from hessa.students.service import ATTENDANCE_CODE_LENGTH, LOGIN_CODE_LENGTH, generate_code
from hessa.teachers.models import Group, Teacher

UPDATED_COLUMNS = ["full_name", "parent_phone", "group_id", "group_joined_at"]
INSERTED_COLUMNS = ["id", "teacher_id", "code", "attendance_code", *UPDATED_COLUMNS]

SELECT_STUDENTS = select(Student.__table__).where(
    or_(Student.teacher_id == bindparam("teacher_id"), matches_any(Student.code, "codes", Text))
)
# One array parameter for each column: psycopg2's executemany would send one statement a row.
STUDENT_VALUES = select(
    *(
        func.unnest(bindparam(name, type_=ARRAY(Student.__table__.c[name].type)))
        for name in INSERTED_COLUMNS
    )
)
INSERT_STUDENT = insert(Student).from_select(INSERTED_COLUMNS, STUDENT_VALUES)
UPSERT_STUDENT = INSERT_STUDENT.on_conflict_do_update(
    index_elements=[Student.id],
    set_={name: INSERT_STUDENT.excluded[name] for name in UPDATED_COLUMNS},
)


def build_group_key(name: str) -> tuple[str, ...]:
    """The name key drops spaces, so the numbers follow it to tell "Grade 1 1" from "Grade 11"."""
    ascii_name = re.sub(r"\d", lambda digit: str(int(digit[0])), name)
    return build_name_key(ascii_name), *re.findall(r"\d+", ascii_name)


def resolve_groups(
    teacher: Teacher, names: Collection[str]
) -> tuple[dict[str, Group], list[Group]]:
    """Return the group for each name, and the groups among them that are not stored yet."""
    groups = db.session.scalars(select(Group).filter_by(teacher_id=teacher.id).order_by(Group.name))
    groups_by_name = {group.name: group for group in groups}
    groups_by_key = {build_group_key(name): group for name, group in groups_by_name.items()}
    new_groups = []
    for name in names:
        key = build_group_key(name)
        if key not in groups_by_key:
            groups_by_key[key] = Group(id=uuid4(), teacher_id=teacher.id, name=name)
            new_groups.append(groups_by_key[key])
        groups_by_name.setdefault(name, groups_by_key[key])
    return groups_by_name, new_groups


def build_student_values(row: RosterRow, group: Group, student: AnyRow | None) -> dict[str, Any]:
    return {
        "id": student.id if student else uuid4(),
        "teacher_id": group.teacher_id,
        "group_id": group.id,
        "group_joined_at": (
            student.group_joined_at
            if student and student.group_id == group.id
            else get_current_time()
        ),
        "full_name": row.full_name,
        "parent_phone": row.parent_phone,
        "code": student.code if student else row.code or generate_code(LOGIN_CODE_LENGTH),
        "attendance_code": (
            student.attendance_code if student else generate_code(ATTENDANCE_CODE_LENGTH)
        ),
    }


def get_action(values: Mapping[str, Any], student: AnyRow | None) -> ImportAction:
    if student is None:
        return "created"
    is_changed = any(values[name] != getattr(student, name) for name in UPDATED_COLUMNS)
    return "updated" if is_changed else "unchanged"


def save_students(changes: Sequence[tuple[dict[str, Any], AnyRow | None]]) -> None:
    """Each change pairs a student's new column values with the stored row, if there is one."""
    if not changes:
        return
    # rotate_rooms also locks students in id order, so a sign-out cannot deadlock with this.
    rows = sorted((values for values, _ in changes), key=lambda values: values["id"])
    arrays = {name: [values[name] for values in rows] for name in INSERTED_COLUMNS}
    db.session.connection().execute(UPSERT_STUDENT, arrays)
    revoked_ids: list[UUID] = []
    edited_ids: list[UUID] = []
    for values, student in changes:
        if student is None:
            continue
        if values["parent_phone"] != student.parent_phone:
            revoked_ids.append(student.id)
        else:
            edited_ids.append(student.id)
    rotate_rooms(revoked_ids)
    emit_record_changed(edited_ids, "student")


def import_roster(
    teacher: Teacher,
    content: bytes,
    *,
    sheet_name: str | None,
    is_dry_run: bool,
    allow_identity_changes: bool,
) -> RosterImportResponse:
    """The caller holds the teacher's row lock, so the students cannot change meanwhile."""
    roster = parse_roster(content, sheet_name)
    codes = [row.code for row in roster.rows if row.code]
    stored_students = fetch_rows(SELECT_STUDENTS, teacher_id=teacher.id, codes=codes)
    students_by_row = match_students(
        roster, teacher.id, stored_students, allow_identity_changes=allow_identity_changes
    )
    roster.raise_errors()
    group_names = dict.fromkeys(row.group_name for row in roster.rows)
    groups_by_name, new_groups = resolve_groups(teacher, group_names)

    changes = []
    results = []
    for row in roster.rows:
        student, group = students_by_row.get(row.number), groups_by_name[row.group_name]
        values = build_student_values(row, group, student)
        action = get_action(values, student)
        if action != "unchanged":
            changes.append((values, student))
        is_stored = student is not None or not is_dry_run
        results.append(
            ImportedStudent(
                row_number=row.number,
                action=action,
                id=values["id"] if is_stored else None,
                full_name=row.full_name,
                parent_phone=row.parent_phone,
                group_name=group.name,
                code=values["code"] if is_stored else row.code,
                is_active=student is None or student.is_active,
            )
        )

    if not is_dry_run:
        db.session.add_all(new_groups)
        db.session.flush()
        save_students(changes)
    action_counts = Counter(result.action for result in results)
    return RosterImportResponse(
        is_dry_run=is_dry_run,
        created_count=action_counts["created"],
        updated_count=action_counts["updated"],
        unchanged_count=action_counts["unchanged"],
        created_groups=[group.name for group in new_groups],
        ignored_columns=roster.ignored_columns,
        students=results,
    )

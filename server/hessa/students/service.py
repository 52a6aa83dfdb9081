import secrets
from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy import select

from hessa.database import db
from hessa.dates import get_current_time, get_local_date
from hessa.errors import ConflictError
from hessa.normalization import build_name_key
from hessa.students.events import emit_record_changed, rotate_rooms
from hessa.students.models import Student
from hessa.students.schemas import LinkedStudentResponse, StudentRequest
from hessa.teachers.models import Group, Teacher, Term
from hessa.teachers.ownership import find_owned, get_owned, save_owned

# No 0, O, 1, I, L, 2, Z, 5, S, 8 or B, which people confuse with one another.
CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679"
LOGIN_CODE_LENGTH = 8
ATTENDANCE_CODE_LENGTH = 12


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def get_access_key(student: Student) -> tuple[str, str, bool]:
    return student.code, student.parent_phone, student.is_active


def require_unused_code(code: str, student_id: UUID) -> None:
    if db.session.scalar(select(Student.id).where(Student.code == code, Student.id != student_id)):
        raise ConflictError("Another student has this code.", fields={"code": "Already in use"})


def save_student(teacher: Teacher, student_id: UUID, request: StudentRequest) -> Student:
    get_owned(Group, teacher, request.group_id)
    existing_student = find_owned(Student, teacher, student_id)
    if request.code:
        require_unused_code(request.code, student_id)
    values = request.model_dump(exclude_none=True)
    if existing_student is None or existing_student.group_id != request.group_id:
        values["group_joined_at"] = get_current_time()

    if existing_student is None:
        values.setdefault("code", generate_code(LOGIN_CODE_LENGTH))
        values["attendance_code"] = generate_code(ATTENDANCE_CODE_LENGTH)
        return save_owned(Student, teacher, student_id, values)[0]

    previous_access_key = get_access_key(existing_student)
    student, is_changed = save_owned(Student, teacher, student_id, values)
    if get_access_key(student) != previous_access_key:
        rotate_rooms([student_id])
    elif is_changed:
        emit_record_changed([student_id], "student")
    return student


def deactivate_student(teacher: Teacher, student_id: UUID) -> None:
    get_owned(Student, teacher, student_id).is_active = False
    rotate_rooms([student_id])


def rotate_login_code(teacher: Teacher, student_id: UUID) -> Student:
    student = get_owned(Student, teacher, student_id)
    student.code = generate_code(LOGIN_CODE_LENGTH)
    rotate_rooms([student_id])
    return student


def list_active_student_ids(group_id: UUID) -> Sequence[UUID]:
    statement = select(Student.id).where(Student.group_id == group_id, Student.is_active)
    return db.session.scalars(statement).all()


def get_child_id(full_name: str) -> UUID:
    return uuid5(NAMESPACE_OID, build_name_key(full_name))


def list_terms_by_teacher(teacher_ids: Collection[UUID]) -> dict[UUID, list[Term]]:
    statement = select(Term).where(Term.teacher_id.in_(teacher_ids)).order_by(Term.start_month)
    terms_by_teacher = defaultdict(list)
    for term in db.session.scalars(statement):
        terms_by_teacher[term.teacher_id].append(term)
    return terms_by_teacher


def describe_students(
    student_ids: list[UUID], *, include_attendance_code: bool
) -> list[LinkedStudentResponse]:
    """Return the app's view of each student, in the order of student_ids."""
    rows = db.session.execute(
        select(Student, Teacher, Group.name)
        .join(Teacher, Teacher.id == Student.teacher_id)
        .join(Group, Group.id == Student.group_id)
        .where(Student.id.in_(student_ids))
    ).all()
    terms_by_teacher = list_terms_by_teacher({teacher.id for _, teacher, _ in rows})
    students = [
        LinkedStudentResponse(
            id=student.id,
            full_name=student.full_name,
            child_id=get_child_id(student.full_name),
            photo_url=student.photo_digest
            and f"/students/{student.id}/photo?v={student.photo_digest}",
            group_id=student.group_id,
            group_name=group_name,
            attendance_code=student.attendance_code if include_attendance_code else None,
            today=get_local_date(teacher.time_zone),
            terms=terms_by_teacher[teacher.id],
            teacher=teacher,
        )
        for student, teacher, group_name in rows
    ]
    return sorted(students, key=lambda student: student_ids.index(student.id))

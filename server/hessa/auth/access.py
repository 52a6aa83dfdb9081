"""Which students a session may see. REST, photos, sockets, feeds and push all use this rule."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from hessa.auth.models import LoginSession, Role, SessionLink
from hessa.auth.tokens import decode_token
from hessa.database import AnyRow, fetch_rows
from hessa.dates import get_current_time
from hessa.errors import ForbiddenError, InactiveStudentError, NotFoundError, SessionExpiredError
from hessa.students.enrolment import Enrolment
from hessa.students.models import Student
from hessa.teachers.models import Teacher

# For a statement that joins LoginSession, SessionLink and Student.
HAS_ACCESS = and_(
    Student.is_active,
    Student.code == SessionLink.code,
    or_(LoginSession.role == "student", LoginSession.phone == Student.parent_phone),
)

SELECT_SESSION = (
    select(
        LoginSession.role,
        LoginSession.phone,
        LoginSession.expires_at,
        HAS_ACCESS.label("has_access"),
        Student.id,
        Student.full_name,
        Student.group_id,
        Student.access_version,
        Student.teacher_id,
        Teacher.name.label("teacher_name"),
        Teacher.subject,
        Teacher.currency,
        Teacher.time_zone,
        Teacher.show_answer_keys,
    )
    .select_from(LoginSession)
    .outerjoin(SessionLink, SessionLink.session_id == LoginSession.id)
    .outerjoin(Student, Student.id == SessionLink.student_id)
    .outerjoin(Teacher, Teacher.id == Student.teacher_id)
    .where(LoginSession.id == bindparam("session_id"))
    .order_by(SessionLink.linked_at, SessionLink.student_id)
)


@dataclass(frozen=True, slots=True)
class CurrentSession:
    id: UUID
    role: Role
    phone: str | None
    expires_at: datetime
    enrolments: dict[UUID, Enrolment]
    inactive_ids: list[UUID]

    def is_linked(self, student_id: UUID) -> bool:
        """Also true for a student that the session has lost access to."""
        return student_id in self.enrolments or student_id in self.inactive_ids

    def get_enrolment(self, student_id: UUID) -> Enrolment:
        if student_id in self.enrolments:
            return self.enrolments[student_id]
        if student_id in self.inactive_ids:
            raise InactiveStudentError(student_id)
        raise NotFoundError("Student", student_id)

    def get_own_enrolment(self) -> Enrolment:
        """Return the one student of a student session."""
        self.require_role("student")
        [enrolment] = self.require_enrolments()
        return enrolment

    def require_enrolments(self) -> list[Enrolment]:
        """Return the students that the session may see, of which there must be at least one."""
        if self.enrolments:
            return list(self.enrolments.values())
        if self.inactive_ids:
            raise InactiveStudentError(self.inactive_ids[0])
        raise NotFoundError("A student linked to session", self.id)

    def require_role(self, role: Role) -> None:
        if self.role != role:
            raise ForbiddenError(f"The request needs a session with role {role}.")


def build_enrolment(row: AnyRow) -> Enrolment:
    return Enrolment(
        id=row.id,
        full_name=row.full_name,
        group_id=row.group_id,
        access_version=row.access_version,
        teacher_id=row.teacher_id,
        teacher_name=row.teacher_name,
        subject=row.subject,
        currency=row.currency,
        time_zone=row.time_zone,
        show_answer_keys=row.show_answer_keys,
    )


def load_session(session_id: UUID) -> CurrentSession:
    rows = fetch_rows(SELECT_SESSION, session_id=session_id)
    if not rows or rows[0].expires_at <= get_current_time():
        raise SessionExpiredError
    return CurrentSession(
        id=session_id,
        role=rows[0].role,
        phone=rows[0].phone,
        expires_at=rows[0].expires_at,
        enrolments={row.id: build_enrolment(row) for row in rows if row.has_access},
        inactive_ids=[row.id for row in rows if row.id and not row.has_access],
    )


def authenticate_session(token: str) -> CurrentSession:
    return load_session(UUID(decode_token("session", token)["sub"]))

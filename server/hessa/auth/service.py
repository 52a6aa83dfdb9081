from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hessa.auth.access import CurrentSession
from hessa.auth.lockout import Client, count_login_failures
from hessa.auth.models import LoginSession, SessionLink
from hessa.auth.schemas import LoginRequest, SessionResponse
from hessa.auth.tokens import encode_token
from hessa.database import db
from hessa.dates import get_current_time
from hessa.errors import InvalidFieldsError, NotFoundError, NotRecognisedError
from hessa.normalization import compact_identifier, normalize_phone
from hessa.students.events import rotate_rooms
from hessa.students.models import Student

SESSION_LIFETIME = timedelta(days=90)


def read_parent_phone(typed_phone: str | None) -> str:
    if not typed_phone:
        raise InvalidFieldsError({"phone": "Required when role is parent"})
    try:
        return normalize_phone(typed_phone)
    except ValueError:
        # A malformed phone matches no student, so it fails like any other wrong phone.
        return typed_phone


def verify_code(typed_code: str, parent_phone: str | None, client: Client) -> Student:
    """Return the active student that has this code, and parent_phone when one is given."""
    with count_login_failures(client, parent_phone):
        code = compact_identifier(typed_code)
        student = db.session.scalar(select(Student).where(Student.code == code, Student.is_active))
        if student is None or parent_phone not in (None, student.parent_phone):
            raise NotRecognisedError
        return student


def link_student(session_id: UUID, student: Student) -> None:
    statement = insert(SessionLink).values(
        session_id=session_id,
        student_id=student.id,
        code=student.code,
        linked_at=get_current_time(),
    )
    db.session.execute(
        statement.on_conflict_do_update(constraint="pk_session_links", set_={"code": student.code})
    )


def log_in(request: LoginRequest, client: Client) -> SessionResponse:
    phone = read_parent_phone(request.phone) if request.role == "parent" else None
    student = verify_code(request.code, phone, client)
    session = LoginSession(
        role=request.role, phone=phone, expires_at=get_current_time() + SESSION_LIFETIME
    )
    db.session.add(session)
    db.session.flush()
    link_student(session.id, student)
    return SessionResponse(
        role=session.role,
        phone=phone,
        student_ids=[student.id],
        token=encode_token("session", session.id, session.expires_at),
        expires_at=session.expires_at,
    )


def log_out(session: CurrentSession) -> None:
    db.session.execute(delete(LoginSession).where(LoginSession.id == session.id))
    rotate_rooms(list(session.enrolments))


def add_child(session: CurrentSession, code: str, client: Client) -> UUID:
    session.require_role("parent")
    student = verify_code(code, session.phone, client)
    link_student(session.id, student)
    return student.id


def remove_child(session: CurrentSession, student_id: UUID) -> None:
    session.require_role("parent")
    if not session.is_linked(student_id):
        raise NotFoundError("Student", student_id)
    db.session.execute(delete(SessionLink).filter_by(session_id=session.id, student_id=student_id))
    rotate_rooms([student_id])


def delete_expired_sessions() -> None:
    db.session.execute(delete(LoginSession).where(LoginSession.expires_at <= get_current_time()))

"""Lists of exams. None of them reads a question."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import and_, bindparam, select, tuple_, union, union_all

from hessa.database import AnyRow, db, fetch_rows, get_columns
from hessa.dates import get_current_time
from hessa.exams.models import Attempt, Exam
from hessa.exams.schemas import ExamResponse, ExamStatus, StudentExamResponse, StudentExamsResponse
from hessa.pagination import PageQuery, decode_cursor, split_page
from hessa.schemas import InstantInput
from hessa.students.enrolment import Enrolment
from hessa.students.models import Student

PAGE_SIZE = 100

SORT_KEY_ADAPTER = TypeAdapter(tuple[InstantInput, UUID])
FIRST_PAGE_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

IS_GROUP_EXAM = Exam.group_id == bindparam("group_id")
IS_OWN_ATTEMPT = and_(Attempt.exam_id == Exam.id, Attempt.student_id == bindparam("student_id"))

SELECT_GROUP_EXAMS = (
    select(Exam.id, Exam.title, Exam.opens_at, Exam.closes_at, Exam.duration_min)
    .where(IS_GROUP_EXAM)
    .where(Exam.opens_at >= bindparam("starts_at"), Exam.opens_at < bindparam("ends_at"))
    .order_by(Exam.opens_at, Exam.id)
)
SELECT_AVAILABLE_EXAMS = union_all(
    select(Exam.id, Exam.title, Exam.closes_at)
    .where(IS_GROUP_EXAM, Exam.opens_at <= bindparam("now"), Exam.closes_at > bindparam("now"))
    .where(~select(Attempt.id).where(IS_OWN_ATTEMPT).exists()),
    select(Exam.id, Exam.title, Exam.closes_at)
    .join(Attempt, IS_OWN_ATTEMPT)
    .where(Attempt.state == "in_progress", Attempt.deadline > bindparam("now")),
).order_by("closes_at", "id")

GROUP_JOINED_AT = select(Student.group_joined_at).where(Student.id == bindparam("student_id"))
# A student keeps the exams that they attempted, and has not missed one from before they joined.
VISIBLE_EXAM_IDS = union(
    select(Exam.id).where(IS_GROUP_EXAM, Exam.closes_at > GROUP_JOINED_AT.scalar_subquery()),
    select(Attempt.exam_id).where(Attempt.student_id == bindparam("student_id")),
)
SELECT_PAGE = (
    select(*get_columns(Exam, ExamResponse), Attempt)
    .outerjoin_from(Exam, Attempt, IS_OWN_ATTEMPT)
    .where(Exam.id.in_(VISIBLE_EXAM_IDS))
    .where(tuple_(Exam.closes_at, Exam.id) < tuple_(bindparam("closes_at"), bindparam("exam_id")))
    .order_by(Exam.closes_at.desc(), Exam.id.desc())
    .limit(PAGE_SIZE + 1)
)


def list_group_exams(group_id: UUID, starts_at: datetime, ends_at: datetime) -> Sequence[AnyRow]:
    """Return the exams that open in [starts_at, ends_at), earliest first."""
    return fetch_rows(SELECT_GROUP_EXAMS, group_id=group_id, starts_at=starts_at, ends_at=ends_at)


def list_available_exams(enrolment: Enrolment) -> Sequence[AnyRow]:
    """Return the exams that the student can start or resume now, soonest closing first."""
    return fetch_rows(
        SELECT_AVAILABLE_EXAMS,
        group_id=enrolment.group_id,
        student_id=enrolment.id,
        now=get_current_time(),
    )


def get_exam_status(row: AnyRow, now: datetime) -> ExamStatus:
    if row.Attempt is not None:
        return "in_progress" if row.Attempt.state == "in_progress" else "completed"
    if now < row.opens_at:
        return "upcoming"
    return "available" if now < row.closes_at else "missed"


def list_student_exams(enrolment: Enrolment, query: PageQuery) -> StudentExamsResponse:
    closes_at, exam_id = (
        decode_cursor(query.cursor, SORT_KEY_ADAPTER) if query.cursor else FIRST_PAGE_SORT_KEY
    )
    parameters = {
        "group_id": enrolment.group_id,
        "student_id": enrolment.id,
        "closes_at": closes_at,
        "exam_id": exam_id,
    }
    rows = db.session.execute(SELECT_PAGE, parameters).all()
    page_rows, next_cursor = split_page(rows, PAGE_SIZE, lambda row: (row.closes_at, row.id))
    now = get_current_time()
    items = [
        StudentExamResponse(**row._asdict(), status=get_exam_status(row, now), attempt=row.Attempt)
        for row in page_rows
    ]
    return StudentExamsResponse(items=items, next_cursor=next_cursor, server_time=now)

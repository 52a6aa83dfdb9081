"""Reads grades for the app. Averages and trends compare percentages and leave `overall` out."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from typing import get_args
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, func, select, true, tuple_

from hessa.database import fetch_models, fetch_rows, get_columns, matches_any
from hessa.dates import get_month_range
from hessa.grades.models import Grade, GradeKind
from hessa.grades.schemas import GradeResponse, GradesQuery, StudentGradesResponse, TrendDirection
from hessa.pagination import decode_cursor, split_page
from hessa.percentages import round_half_up
from hessa.schemas import InstantInput
from hessa.students.models import Student

PAGE_SIZE = 50
TREND_LENGTH = 12
STEADY_MARGIN_PERCENT = 3

SORT_KEY_ADAPTER = TypeAdapter(tuple[date, InstantInput, UUID])
FIRST_PAGE_SORT_KEY = (date.max, datetime.max.replace(tzinfo=UTC), UUID(int=0))

GRADE_COLUMNS = get_columns(Grade, GradeResponse)
NEWEST_FIRST = (Grade.date.desc(), Grade.created_at.desc(), Grade.id.desc())
FILTERS = (
    Grade.student_id == bindparam("student_id"),
    matches_any(Grade.kind, "kinds", Text),
    Grade.date.between(bindparam("first_date"), bindparam("last_date")),
)

SELECT_PAGE = (
    select(*GRADE_COLUMNS, Grade.created_at)
    .where(*FILTERS)
    .where(
        tuple_(Grade.date, Grade.created_at, Grade.id)
        < tuple_(bindparam("before_date"), bindparam("before_time"), bindparam("before_id"))
    )
    .order_by(*NEWEST_FIRST)
    .limit(PAGE_SIZE + 1)
)
SELECT_TREND = (
    select(
        Grade.date,
        Grade.percentage,
        func.count().over().label("grade_count"),
        # Quotients are inexact, so an average of exactly 27.5 could otherwise round down.
        func.round(func.avg(Grade.score * 100 / Grade.max_score).over(), 10).label("average"),
    )
    .where(*FILTERS, Grade.kind != "overall")
    .order_by(*NEWEST_FIRST)
    .limit(TREND_LENGTH)
)
LATEST_GRADE = (
    select(*GRADE_COLUMNS)
    .where(Grade.student_id == Student.id, Grade.kind != "overall")
    .order_by(*NEWEST_FIRST)
    .limit(1)
    .lateral()
)
SELECT_LATEST = (
    select(LATEST_GRADE)
    .join_from(Student, LATEST_GRADE, true())
    .where(matches_any(Student.id, "student_ids"))
)


def get_trend_direction(percentages: Sequence[int]) -> TrendDirection | None:
    """Compare the later half of percentages, which are oldest first, with the earlier half."""
    half_length = len(percentages) // 2
    if half_length == 0:
        return None
    change = (sum(percentages[-half_length:]) - sum(percentages[:half_length])) / half_length
    if abs(change) < STEADY_MARGIN_PERCENT:
        return "steady"
    return "improving" if change > 0 else "declining"


def get_student_grades(student_id: UUID, query: GradesQuery) -> StudentGradesResponse:
    first_date, last_date = get_month_range(query.month) if query.month else (date.min, date.max)
    filters = {
        "student_id": student_id,
        "kinds": [query.kind] if query.kind else list(get_args(GradeKind)),
        "first_date": first_date,
        "last_date": last_date,
    }
    before_date, before_time, before_id = (
        decode_cursor(query.cursor, SORT_KEY_ADAPTER) if query.cursor else FIRST_PAGE_SORT_KEY
    )
    rows = fetch_rows(
        SELECT_PAGE,
        before_date=before_date,
        before_time=before_time,
        before_id=before_id,
        **filters,
    )
    items, next_cursor = split_page(rows, PAGE_SIZE, lambda row: (row.date, row.created_at, row.id))
    trend = fetch_rows(SELECT_TREND, **filters)[::-1]
    return StudentGradesResponse(
        items=items,
        next_cursor=next_cursor,
        grade_count=trend[0].grade_count if trend else 0,
        average_percentage=round_half_up(trend[0].average) if trend else None,
        trend=trend,
        trend_direction=get_trend_direction([point.percentage for point in trend]),
    )


def find_latest_grades(student_ids: list[UUID]) -> dict[UUID, GradeResponse]:
    grades = fetch_models(GradeResponse, SELECT_LATEST, student_ids=student_ids)
    return {grade.student_id: grade for grade in grades}

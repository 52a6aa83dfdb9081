import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from hessa.grades.models import GradeKind
from hessa.limits import MAX_BATCH_RECORDS
from hessa.pagination import Page, PageQuery
from hessa.schemas import (
    DateInput,
    Month,
    OptionalLongText,
    PositiveScoreInput,
    RequestModel,
    ResponseModel,
    ScoreInput,
    ShortText,
)

TrendDirection = Literal["improving", "steady", "declining"]


class GradeRequest(RequestModel):
    student_id: UUID
    kind: GradeKind
    title: ShortText
    date: DateInput
    max_score: PositiveScoreInput
    score: ScoreInput
    note: OptionalLongText = None

    @field_validator("score")
    @classmethod
    def validate_score(cls, score: Decimal, info: ValidationInfo) -> Decimal:
        if score > info.data.get("max_score", score):
            raise ValueError("score must not exceed maxScore")
        return score


class GradeBatchRecord(GradeRequest):
    id: UUID


class GradeBatchRequest(RequestModel):
    records: list[GradeBatchRecord] = Field(max_length=MAX_BATCH_RECORDS)
    notify: bool = Field(True, description="false stores history without notifying anyone")


class GradeResponse(ResponseModel):
    """Also the payload of `grade.posted`."""

    id: UUID
    student_id: UUID
    kind: GradeKind
    title: str
    date: datetime.date
    score: float
    max_score: float
    percentage: int
    note: str | None


class GradePage(Page[GradeResponse]):
    pass


class GradesQuery(PageQuery):
    kind: GradeKind | None = None
    month: Month | None = None


class TrendPoint(ResponseModel):
    date: datetime.date
    percentage: int


class StudentGradesResponse(Page[GradeResponse]):
    """Newest first. The figures cover every page of the filter, and leave `overall` grades out."""

    grade_count: int
    average_percentage: int | None
    trend: list[TrendPoint] = Field(description="The latest grades, oldest first")
    trend_direction: TrendDirection | None

from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from hessa.exams.models import Answers
from hessa.exams.questions import QuestionType
from hessa.exams.schemas import MAX_OPTIONS, AttemptSummaryResponse, ExamResponse, QuestionResponse
from hessa.limits import MAX_QUESTIONS
from hessa.pagination import Page
from hessa.schemas import InCents, InstantInput, LongText, RequestModel, ScoreInput, ShortText

MAX_DURATION_MIN = 24 * 60
MAX_POINTS = 1_000


class QuestionRequest(RequestModel):
    id: UUID | None = Field(None, description="By default, derived from the exam and the order")
    type: QuestionType
    prompt: LongText
    options: list[LongText] = Field([], max_length=MAX_OPTIONS)
    correct_options: list[int] = Field(
        [], max_length=MAX_OPTIONS, description="Indexes into options"
    )
    points: Annotated[Decimal, Field(gt=0, le=MAX_POINTS, decimal_places=2), InCents]

    @model_validator(mode="before")
    @classmethod
    def add_omitted_lists(cls, body: object) -> object:
        """Validate an omitted list as empty. validate_default would misspell its JSON path."""
        return {"options": [], "correctOptions": [], **body} if isinstance(body, dict) else body

    @field_validator("options")
    @classmethod
    def validate_options(cls, options: list[str], info: ValidationInfo) -> list[str]:
        question_type = info.data.get("type")
        if question_type == "text" and options:
            raise ValueError("A text question has no options")
        if question_type in ("single", "multi") and len(options) < 2:
            raise ValueError("A choice question needs at least 2 options")
        return options

    @field_validator("correct_options")
    @classmethod
    def validate_correct_options(cls, indexes: list[int], info: ValidationInfo) -> list[int]:
        if "type" not in info.data or "options" not in info.data:
            return indexes
        if not all(0 <= index < len(info.data["options"]) for index in indexes):
            raise ValueError("Expected indexes into options, starting at 0")
        if info.data["type"] == "single" and len(set(indexes)) != 1:
            raise ValueError("A single question needs exactly 1 correct option")
        if info.data["type"] == "multi" and not indexes:
            raise ValueError("A multi question needs at least 1 correct option")
        return sorted(set(indexes))


class ExamRequest(RequestModel):
    group_id: UUID
    title: ShortText
    opens_at: InstantInput
    closes_at: InstantInput
    duration_min: int = Field(ge=1, le=MAX_DURATION_MIN)
    questions: list[QuestionRequest] = Field(min_length=1, max_length=MAX_QUESTIONS)

    @field_validator("closes_at")
    @classmethod
    def validate_closes_at(cls, closes_at: datetime, info: ValidationInfo) -> datetime:
        if "opens_at" in info.data and closes_at <= info.data["opens_at"]:
            raise ValueError("closesAt must be after opensAt")
        return closes_at


class TeacherQuestionResponse(QuestionResponse):
    correct_options: list[int]


class TeacherExamResponse(ExamResponse):
    questions: list[TeacherQuestionResponse]


class ExamPage(Page[ExamResponse]):
    pass


class ScoresRequest(RequestModel):
    scores: dict[UUID, ScoreInput] = Field(
        max_length=MAX_QUESTIONS, description="By text question id; other questions keep theirs"
    )
    revision: int | None = Field(
        None, description="The revision that was marked; 409 if a submission has replaced it"
    )


class TeacherAttemptResponse(AttemptSummaryResponse):
    exam_id: UUID
    student_id: UUID
    received_at: datetime | None
    is_late_arrival: bool = Field(description="The submission arrived after the grace period")
    answers: Answers
    revision: int
    text_scores: dict[str, float]


class TeacherAttemptPage(Page[TeacherAttemptResponse]):
    pass

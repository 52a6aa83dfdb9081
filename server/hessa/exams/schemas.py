"""The App API's exam schemas. Only ReviewItemResponse can hold a correct option."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from hessa.exams.models import Answers, AttemptState
from hessa.exams.questions import QuestionType
from hessa.limits import MAX_QUESTIONS, MAX_TEXT_ANSWER_LENGTH
from hessa.pagination import Page
from hessa.schemas import RequestModel, ResponseModel

MAX_OPTIONS = 26
MAX_REVISION = 1_000_000_000

ExamStatus = Literal["upcoming", "available", "in_progress", "completed", "missed"]
AnswerOutcome = Literal["correct", "partial", "incorrect", "unanswered", "awaiting_marking"]


def remove_null_characters(text: str) -> str:
    """PostgreSQL cannot store NUL, and refusing a pasted one would block a queued submission."""
    return text.replace("\x00", "")


AnswerValue = Annotated[
    str, Field(max_length=MAX_TEXT_ANSWER_LENGTH), AfterValidator(remove_null_characters)
]
AnswersInput = Annotated[
    dict[str, Annotated[list[AnswerValue], Field(max_length=MAX_OPTIONS)]],
    Field(
        max_length=MAX_QUESTIONS,
        description="Every answer so far, by question id: option indexes as strings, or one text",
    ),
]


class SaveAnswersRequest(RequestModel):
    revision: int = Field(ge=1, le=MAX_REVISION, description="Rises with each change")
    answers: AnswersInput


class SaveAnswersResponse(ResponseModel):
    revision: int = Field(description="The stored revision, which is the highest received")
    server_time: datetime


class SubmissionRequest(RequestModel):
    answers: AnswersInput
    client_timestamp: AwareDatetime


class ExamResponse(ResponseModel):
    """Also the payload of `exam.new`."""

    id: UUID
    group_id: UUID
    title: str
    opens_at: datetime
    closes_at: datetime
    duration_min: int
    question_count: int
    max_score: float


class AttemptSummaryResponse(ResponseModel):
    id: UUID
    state: AttemptState
    started_at: datetime
    deadline: datetime
    submitted_at: datetime | None
    score: float | None = Field(description="Null until the attempt has ended and is fully marked")
    is_awaiting_marking: bool


class StudentExamResponse(ExamResponse):
    status: ExamStatus
    attempt: AttemptSummaryResponse | None


class StudentExamsResponse(Page[StudentExamResponse]):
    """Latest closesAt first, so open and upcoming exams precede closed ones."""

    server_time: datetime


class QuestionResponse(ResponseModel):
    id: UUID
    order: int = Field(description="Starts at 1")
    type: QuestionType
    prompt: str
    options: list[str]
    points: float


class ReviewItemResponse(ResponseModel):
    question_id: UUID
    outcome: AnswerOutcome
    score: float | None
    correct_options: list[int] | None = Field(description="Null until released, and for text")


class AttemptResponse(AttemptSummaryResponse):
    exam_id: UUID
    student_id: UUID
    title: str
    max_score: float
    percentage: int | None
    questions: list[QuestionResponse] = Field(description="Empty for a parent while in progress")
    answers: Answers
    revision: int
    review: list[ReviewItemResponse] | None = Field(description="Null while it is withheld")
    keys_release_at: datetime | None = Field(
        description="When the full review appears; null if it has, or if the teacher shows none"
    )
    server_time: datetime

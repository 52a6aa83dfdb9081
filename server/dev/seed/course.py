"""The format of courses/*.toml: one teacher's group, with every date relative to today.

A month is an offset from this month, so -1 is last month. Weekday 0 is Sunday.
"""

import tomllib
from datetime import time
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict

COURSES_DIRECTORY = Path(__file__).parent / "courses"
HISTORY_MONTHS = [-3, -2, -1, 0]


class CourseModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Term(CourseModel):
    name: str
    start_month: int
    end_month: int


class Slot(CourseModel):
    weekday: int
    start_time: time
    end_time: time


class MonthlyLimit(CourseModel):
    """In past months, the classes beyond class_count were cancelled."""

    class_count: int
    reason: str


class Cancellation(CourseModel):
    """The next class on weekday is cancelled, with a make-up two days later."""

    weekday: int
    reason: str
    makeup_reason: str


class Portrait(CourseModel):
    background: str
    shirt: str
    hair: str


class Grade(CourseModel):
    kind: str
    title: str
    classes_ago: int
    score: float
    max_score: float
    note: str | None = None


class Charge(CourseModel):
    months: list[int]
    amount: str
    description: str


class Payment(CourseModel):
    month: int
    day: int
    amount: str
    method: str
    receipt_no: str
    is_void: bool = False


class Student(CourseModel):
    alias: str
    # A group of the student's own, which has no classes or exams.
    group: str | None = None
    portrait: Portrait | None = None
    # One repeating pattern for each of HISTORY_MONTHS: P is present, L late and A absent.
    attendance: list[str] = []
    grades: list[Grade] = []
    charges: list[Charge] = []
    payments: list[Payment] = []


class Question(CourseModel):
    """No options make a text question, and several correct ones a multiple choice."""

    prompt: str
    points: float
    options: list[str] = []
    correct: list[int] = []
    # What the student of the exam's attempt answered.
    answer: list[str] = []


class Attempt(CourseModel):
    student: str
    outcome: Literal["in_progress", "submitted", "marked", "expired"]


class Exam(CourseModel):
    title: str
    opens_in_days: int
    opening_time: time = time(20, 0)
    closes_in_days: int
    duration_min: int
    questions: list[Question] = []
    conversion_question_count: int = 0
    attempt: Attempt | None = None


class Course(CourseModel):
    group: str
    locale: str = "en"
    profile: dict[str, str | bool]
    terms: list[Term] = []
    slots: list[Slot]
    monthly_limit: MonthlyLimit | None = None
    cancellation: Cancellation | None = None
    students: list[Student]
    exams: list[Exam] = []


def load_course(teacher_alias: str) -> Course:
    with (COURSES_DIRECTORY / f"{teacher_alias}.toml").open("rb") as file:
        return Course.model_validate(tomllib.load(file))

"""A stored question, which answers it accepts, and what an answer scores."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any, Literal

from pydantic import BaseModel, TypeAdapter

from hessa.errors import InvalidFieldsError
from hessa.exams.models import Answers, Attempt

QuestionType = Literal["single", "multi", "text"]


class Question(BaseModel):
    # A UUID in canonical form, as in the keys of Answers.
    id: str
    order: int
    type: QuestionType
    prompt: str
    options: list[str]
    correct_options: list[int]
    points: Decimal


QUESTIONS_ADAPTER = TypeAdapter(list[Question])


def parse_questions(stored_questions: list[dict[str, Any]]) -> list[Question]:
    return QUESTIONS_ADAPTER.validate_python(stored_questions)


def find_answer_error(question: Question | None, values: list[str]) -> str | None:
    if question is None:
        return "The exam has no question with this id"
    if question.type != "multi" and len(values) > 1:
        return f"A {question.type} question takes at most one value"
    option_count = len(question.options)
    if question.type != "text" and not set(map(str, range(option_count))).issuperset(values):
        return f"Expected option indexes from 0 to {option_count - 1}"
    return None


def validate_answers(questions: Sequence[Question], answers: Answers) -> None:
    questions_by_id = {question.id: question for question in questions}
    errors = {
        f"answers.{question_id}": error
        for question_id, values in answers.items()
        if (error := find_answer_error(questions_by_id.get(question_id), values))
    }
    if errors:
        raise InvalidFieldsError(errors)


def get_answer_text(answers: Answers, question_id: str) -> str:
    """Return the answer without surrounding whitespace; it is empty for a blank answer."""
    return "".join(answers.get(question_id, [])).strip()


def score_answer(question: Question, attempt: Attempt) -> Decimal | None:
    """Return None for a text answer that awaits marking."""
    if not get_answer_text(attempt.answers, question.id):
        return Decimal(0)
    if question.type == "text":
        text_score = attempt.text_scores.get(question.id)
        return None if text_score is None else Decimal(text_score)
    is_correct = set(map(int, attempt.answers[question.id])) == set(question.correct_options)
    return question.points if is_correct else Decimal(0)


def score_attempt(questions: Sequence[Question], attempt: Attempt) -> Decimal | None:
    """Return None while any text answer awaits marking."""
    total = Decimal(0)
    for question in questions:
        score = score_answer(question, attempt)
        if score is None:
            return None
        total += score
    return total

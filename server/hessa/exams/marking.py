"""A teacher reads attempts and scores their text answers."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from hessa.database import db
from hessa.errors import ConflictError, InvalidFieldsError, NotFoundError
from hessa.exams.grading import grade_attempts
from hessa.exams.models import Attempt, Exam
from hessa.exams.questions import Question, get_answer_text, parse_questions
from hessa.exams.teacher_schemas import ScoresRequest
from hessa.teachers.models import Teacher
from hessa.teachers.ownership import fetch_page, require_owned
from hessa.teachers.schemas import TeacherPageQuery


def list_attempts(teacher: Teacher, exam_id: UUID, query: TeacherPageQuery) -> dict[str, object]:
    require_owned(Exam, teacher, [exam_id])
    return fetch_page(select(Attempt).filter_by(exam_id=exam_id), Attempt.id, query)


def find_score_error(question: Question | None, attempt: Attempt, score: Decimal) -> str | None:
    if question is None or question.type != "text":
        return "The exam has no text question with this id"
    if score > question.points:
        return f"Must not exceed the question's {question.points} points"
    if score > 0 and not get_answer_text(attempt.answers, question.id):
        return "A blank answer scores 0"
    return None


def validate_scores(exam: Exam, attempt: Attempt, scores: dict[str, Decimal]) -> None:
    questions_by_id = {question.id: question for question in parse_questions(exam.questions)}
    errors = {
        f"scores.{question_id}": error
        for question_id, score in scores.items()
        if (error := find_score_error(questions_by_id.get(question_id), attempt, score))
    }
    if errors:
        raise InvalidFieldsError(errors)


def save_scores(teacher: Teacher, attempt_id: UUID, request: ScoresRequest) -> Attempt:
    attempt = db.session.scalar(
        select(Attempt)
        .join(Exam)
        .where(Attempt.id == attempt_id, Exam.teacher_id == teacher.id)
        .with_for_update(of=Attempt)
    )
    if attempt is None:
        raise NotFoundError("Attempt", attempt_id)
    if attempt.state == "in_progress":
        raise ConflictError(f"Attempt {attempt_id} is still in progress.")
    if request.revision not in (None, attempt.revision):
        raise ConflictError(f"The answers of attempt {attempt_id} have changed. Read them again.")

    exam = db.session.get_one(Exam, attempt.exam_id)
    scores = {str(question_id): score for question_id, score in request.scores.items()}
    validate_scores(exam, attempt, scores)
    attempt.text_scores = attempt.text_scores | {
        question_id: f"{score:.2f}" for question_id, score in scores.items()
    }
    grade_attempts(exam, [attempt], teacher.time_zone)
    return attempt

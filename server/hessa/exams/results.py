"""What a student or a parent may see of an attempt."""

from uuid import UUID

from sqlalchemy import bindparam, select

from hessa.auth.access import CurrentSession
from hessa.database import db
from hessa.dates import get_current_time
from hessa.errors import NotFoundError
from hessa.exams.models import GRACE_PERIOD, Attempt, Exam
from hessa.exams.questions import Question, get_answer_text, parse_questions, score_answer
from hessa.exams.schemas import AnswerOutcome, AttemptResponse, ReviewItemResponse
from hessa.percentages import compute_percentage
from hessa.students.enrolment import Enrolment

SELECT_ATTEMPT_AND_EXAM = (
    select(Attempt, Exam).join_from(Attempt, Exam).where(Attempt.id == bindparam("attempt_id"))
)


def get_answer_outcome(question: Question, attempt: Attempt) -> AnswerOutcome:
    if not get_answer_text(attempt.answers, question.id):
        return "unanswered"
    score = score_answer(question, attempt)
    if score is None:
        return "awaiting_marking"
    if score == question.points:
        return "correct"
    return "partial" if score > 0 else "incorrect"


def build_review(
    exam: Exam, attempt: Attempt, *, are_keys_released: bool
) -> list[ReviewItemResponse] | None:
    # A late submission can still replace an expired attempt's answers, so its review waits.
    if attempt.state == "in_progress" or (attempt.state == "expired" and not are_keys_released):
        return None
    return [
        ReviewItemResponse(
            question_id=question.id,
            outcome=get_answer_outcome(question, attempt),
            score=score_answer(question, attempt),
            correct_options=(
                question.correct_options if are_keys_released and question.type != "text" else None
            ),
        )
        for question in parse_questions(exam.questions)
    ]


def build_attempt_response(exam: Exam, attempt: Attempt, enrolment: Enrolment) -> AttemptResponse:
    now = get_current_time()
    release_at = exam.closes_at + GRACE_PERIOD
    are_keys_released = now >= release_at
    review = None
    if enrolment.show_answer_keys:
        review = build_review(exam, attempt, are_keys_released=are_keys_released)
    score = attempt.score
    return AttemptResponse(
        id=attempt.id,
        exam_id=exam.id,
        student_id=attempt.student_id,
        title=exam.title,
        state=attempt.state,
        started_at=attempt.started_at,
        deadline=attempt.deadline,
        submitted_at=attempt.submitted_at,
        score=score,
        max_score=exam.max_score,
        percentage=None if score is None else compute_percentage(score, exam.max_score),
        is_awaiting_marking=attempt.is_awaiting_marking,
        questions=exam.questions,
        answers=attempt.answers,
        revision=attempt.revision,
        review=review,
        keys_release_at=(
            release_at if enrolment.show_answer_keys and not are_keys_released else None
        ),
        server_time=now,
    )


def get_attempt(session: CurrentSession, attempt_id: UUID) -> AttemptResponse:
    row = db.session.execute(SELECT_ATTEMPT_AND_EXAM, {"attempt_id": attempt_id}).first()
    if row is None or not session.is_linked(row.Attempt.student_id):
        raise NotFoundError("Attempt", attempt_id)
    attempt, exam = row
    response = build_attempt_response(exam, attempt, session.get_enrolment(attempt.student_id))
    if session.role == "parent" and attempt.state == "in_progress":
        return response.model_copy(update={"questions": [], "answers": {}})
    return response

"""The life of an attempt: start, saved answers, submission and expiry."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from hessa.database import db, fetch_rows
from hessa.dates import get_current_time
from hessa.errors import AttemptClosedError, ExamClosedError, ExamNotOpenError, NotFoundError
from hessa.exams.grading import grade_attempts
from hessa.exams.models import GRACE_PERIOD, Attempt, Exam
from hessa.exams.questions import get_answer_text, parse_questions, validate_answers
from hessa.exams.results import build_attempt_response
from hessa.exams.schemas import (
    AttemptResponse,
    SaveAnswersRequest,
    SaveAnswersResponse,
    SubmissionRequest,
)
from hessa.students.enrolment import Enrolment
from hessa.teachers.models import Teacher

EXPIRY_BATCH_SIZE = 200

IS_OWN_ATTEMPT = (
    Attempt.id == bindparam("attempt_id"),
    Attempt.student_id == bindparam("student_id"),
)

SELECT_EXAM = select(Exam).where(Exam.id == bindparam("exam_id"))
LOCK_EXAM_FOR_START = SELECT_EXAM.with_for_update(read=True)
INSERT_ATTEMPT = (
    insert(Attempt)
    .on_conflict_do_nothing(index_elements=[Attempt.student_id, Attempt.exam_id])
    .returning(Attempt.id)
)
SELECT_EXAM_ATTEMPT = select(Attempt).where(
    Attempt.exam_id == bindparam("exam_id"), Attempt.student_id == bindparam("student_id")
)
LOCK_ATTEMPT = select(Attempt).where(*IS_OWN_ATTEMPT).with_for_update()
LOCK_ATTEMPT_FOR_SAVE = (
    select(Attempt.state, Attempt.deadline, Attempt.revision, Exam.questions)
    .join_from(Attempt, Exam)
    .where(*IS_OWN_ATTEMPT)
    .with_for_update(of=Attempt)
)
UPDATE_ANSWERS = (
    update(Attempt).where(Attempt.id == bindparam("attempt_id")).returning(Attempt.revision)
)


def create_attempt(exam: Exam, student_id: UUID, now: datetime) -> Attempt | None:
    """Return None when the student already has an attempt."""
    values = {
        "id": uuid4(),
        "exam_id": exam.id,
        "student_id": student_id,
        "state": "in_progress",
        "started_at": now,
        "deadline": min(now + timedelta(minutes=exam.duration_min), exam.closes_at),
        "answers": {},
        "revision": 0,
        "text_scores": {},
    }
    return Attempt(**values) if fetch_rows(INSERT_ATTEMPT, **values) else None


def start_attempt(enrolment: Enrolment, exam_id: UUID) -> AttemptResponse:
    exam = db.session.scalar(LOCK_EXAM_FOR_START, {"exam_id": exam_id})
    if exam is None:
        raise NotFoundError("Exam", exam_id)

    now = get_current_time()
    is_group_exam = exam.group_id == enrolment.group_id
    attempt = None
    if is_group_exam and exam.opens_at <= now < exam.closes_at:
        attempt = create_attempt(exam, enrolment.id, now)
    attempt = attempt or db.session.scalar(
        SELECT_EXAM_ATTEMPT, {"exam_id": exam_id, "student_id": enrolment.id}
    )
    if attempt is not None:
        return build_attempt_response(exam, attempt, enrolment)

    if not is_group_exam:
        raise NotFoundError("Exam", exam_id)
    if now < exam.opens_at:
        raise ExamNotOpenError(f"Exam {exam_id} opens at {exam.opens_at.isoformat()}.")
    raise ExamClosedError(f"Exam {exam_id} closed at {exam.closes_at.isoformat()}.")


def save_answers(
    enrolment: Enrolment, attempt_id: UUID, request: SaveAnswersRequest
) -> SaveAnswersResponse:
    now = get_current_time()
    rows = fetch_rows(LOCK_ATTEMPT_FOR_SAVE, attempt_id=attempt_id, student_id=enrolment.id)
    if not rows:
        raise NotFoundError("Attempt", attempt_id)
    [(state, deadline, revision, stored_questions)] = rows
    if state != "in_progress" or now >= deadline + GRACE_PERIOD:
        raise AttemptClosedError(f"Attempt {attempt_id} no longer saves answers.")
    validate_answers(parse_questions(stored_questions), request.answers)

    if request.revision > revision:
        [(revision,)] = fetch_rows(
            UPDATE_ANSWERS,
            attempt_id=attempt_id,
            answers=request.answers,
            revision=request.revision,
        )
    return SaveAnswersResponse(revision=revision, server_time=get_current_time())


def is_on_time(attempt: Attempt, client_timestamp: datetime, received_at: datetime) -> bool:
    return (
        received_at < attempt.grace_ends_at
        or attempt.started_at <= client_timestamp < attempt.grace_ends_at
    )


def accept_submission(attempt: Attempt, request: SubmissionRequest, received_at: datetime) -> None:
    # The teacher may have marked the saved answers of an expired attempt.
    attempt.text_scores = {
        question_id: score
        for question_id, score in attempt.text_scores.items()
        if get_answer_text(attempt.answers, question_id)
        == get_answer_text(request.answers, question_id)
    }
    attempt.answers = request.answers
    attempt.revision += 1
    attempt.submitted_at = min(max(request.client_timestamp, attempt.started_at), received_at)
    attempt.received_at = received_at


def submit_attempt(
    enrolment: Enrolment, attempt_id: UUID, request: SubmissionRequest
) -> AttemptResponse:
    # Read before the lock, so that waiting for it cannot make a submission late.
    received_at = get_current_time()
    attempt = db.session.scalar(
        LOCK_ATTEMPT, {"attempt_id": attempt_id, "student_id": enrolment.id}
    )
    if attempt is None:
        raise NotFoundError("Attempt", attempt_id)
    exam = db.session.scalars(SELECT_EXAM, {"exam_id": attempt.exam_id}).one()

    if attempt.received_at is None:
        validate_answers(parse_questions(exam.questions), request.answers)
        if is_on_time(attempt, request.client_timestamp, received_at):
            accept_submission(attempt, request, received_at)
        grade_attempts(exam, [attempt], enrolment.time_zone)
    return build_attempt_response(exam, attempt, enrolment)


def expire_attempt_batch() -> int:
    """Grade the saved answers of abandoned attempts. Return how many attempts expired."""
    attempts = db.session.scalars(
        select(Attempt)
        .where(Attempt.state == "in_progress", Attempt.score.is_(None))
        .where(Attempt.deadline <= get_current_time() - GRACE_PERIOD)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    attempts_by_exam_id = defaultdict(list)
    for attempt in attempts:
        attempts_by_exam_id[attempt.exam_id].append(attempt)

    statement = select(Exam, Teacher.time_zone).join_from(Exam, Teacher)
    for exam, time_zone in db.session.execute(statement.where(Exam.id.in_(attempts_by_exam_id))):
        grade_attempts(exam, attempts_by_exam_id[exam.id], time_zone)
    return len(attempts)

"""Scores attempts that have ended, and keeps each one's grade equal to its score."""

from collections.abc import Sequence

from hessa.dates import get_local_date
from hessa.exams.models import Attempt, Exam
from hessa.exams.questions import parse_questions, score_attempt
from hessa.grades.service import post_grades, remove_grades
from hessa.students.events import emit_record_changed


def build_grade_values(exam: Exam, attempt: Attempt, time_zone: str) -> dict[str, object]:
    return {
        "id": attempt.id,
        "teacher_id": exam.teacher_id,
        "student_id": attempt.student_id,
        "kind": "online_exam",
        "title": exam.title,
        "date": get_local_date(time_zone, attempt.started_at),
        "score": attempt.score,
        "max_score": exam.max_score,
        "note": None,
        "is_from_attempt": True,
    }


def grade_attempts(exam: Exam, attempts: Sequence[Attempt], time_zone: str) -> None:
    """Grade attempts that the caller has locked. One that was not submitted becomes expired."""
    questions = parse_questions(exam.questions)
    withdrawn_ids = []
    for attempt in attempts:
        score = score_attempt(questions, attempt)
        if score is None and attempt.score is not None:
            withdrawn_ids.append(attempt.id)
        attempt.score = score
        if attempt.received_at is None:
            attempt.state = "expired"
        else:
            attempt.state = "submitted" if score is None else "graded"

    if withdrawn_ids:
        remove_grades(withdrawn_ids)
    scored_attempts = [attempt for attempt in attempts if attempt.score is not None]
    post_grades([build_grade_values(exam, attempt, time_zone) for attempt in scored_attempts])
    emit_record_changed([attempt.student_id for attempt in attempts], "exams")

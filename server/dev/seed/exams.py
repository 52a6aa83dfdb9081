from datetime import time, timedelta
from functools import partial
from typing import Any
from uuid import uuid4

from flask import Flask

from dev.seed.client import ApiClient, open_session
from dev.seed.course import Attempt, Exam, Question
from dev.seed.logins import Logins, StudentLogin
from dev.seed.timeline import Timeline
from hessa.dates import get_current_time
from hessa.exams import tasks

CLOSING_TIME = time(22, 0)
# Each is a unit, a smaller unit, and how many of the smaller make the larger.
UNIT_CONVERSIONS = [
    ("kilometres", "metres", 1000),
    ("minutes", "seconds", 60),
    ("kilograms", "grams", 1000),
    ("metres", "centimetres", 100),
    ("days", "hours", 24),
    ("kilojoules", "joules", 1000),
    ("centimetres", "millimetres", 10),
]


def build_conversion_question(index: int) -> Question:
    unit, smaller_unit, factor = UNIT_CONVERSIONS[index % len(UNIT_CONVERSIONS)]
    quantity = 2 + index * 5 % 17
    result = quantity * factor
    options = [f"{result / 10:g}", str(result * 10), str(result * 100)]
    correct_index = index % 4
    options.insert(correct_index, str(result))
    prompt = f"How many {smaller_unit} are there in {quantity} {unit}?"
    return Question(prompt=prompt, options=options, correct=[correct_index], points=1)


def build_question_body(question_id: str, question: Question) -> dict[str, Any]:
    return {
        "id": question_id,
        "type": {0: "text", 1: "single"}.get(len(question.correct), "multi"),
        "prompt": question.prompt,
        "options": question.options,
        "correctOptions": question.correct,
        "points": question.points,
    }


def take_exam(
    app: Flask,
    teacher: ApiClient,
    login: StudentLogin,
    exam_id: str,
    questions: dict[str, Question],
    attempt: Attempt,
) -> None:
    answers = {key: question.answer for key, question in questions.items() if question.answer}
    with open_session(app, "student", login) as student:
        path = f"/attempts/{student.send_request('POST', f'/exams/{exam_id}/start')['id']}"
        student.send_request("PUT", f"{path}/answers", json={"revision": 1, "answers": answers})
        if attempt.outcome in ("submitted", "marked"):
            body = {"answers": answers, "clientTimestamp": get_current_time().isoformat()}
            student.send_request("POST", f"{path}/submit", json=body)
    if attempt.outcome == "marked":
        scores = {
            key: question.points for key, question in questions.items() if not question.options
        }
        teacher.send_request("PUT", f"/teacher{path}/scores", json={"scores": scores})


def add_exam(
    app: Flask, timeline: Timeline, logins: Logins, teacher: ApiClient, group_id: str, exam: Exam
) -> None:
    generated_questions = map(build_conversion_question, range(exam.conversion_question_count))
    questions = {str(uuid4()): question for question in (*exam.questions, *generated_questions)}
    opens_at = timeline.get_instant(exam.opens_in_days, exam.opening_time)
    closes_at = timeline.get_instant(exam.closes_in_days, CLOSING_TIME)
    exam_id = str(uuid4())
    body = {
        "groupId": group_id,
        "title": exam.title,
        "opensAt": opens_at.isoformat(),
        "closesAt": closes_at.isoformat(),
        "durationMin": exam.duration_min,
        "questions": [build_question_body(key, question) for key, question in questions.items()],
    }
    save_exam = partial(teacher.send_request, "PUT", f"/teacher/exams/{exam_id}", json=body)
    timeline.add_action(opens_at - timedelta(days=3), save_exam)
    timeline.add_action(opens_at, tasks.announce_opened_exams)
    if exam.attempt:
        is_in_progress = exam.attempt.outcome == "in_progress"
        started_at = timeline.now if is_in_progress else opens_at + timedelta(minutes=14)
        login = logins.students[exam.attempt.student]
        timeline.add_action(
            started_at, partial(take_exam, app, teacher, login, exam_id, questions, exam.attempt)
        )
        timeline.add_action(started_at + timedelta(hours=4), tasks.expire_attempts)

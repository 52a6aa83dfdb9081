"""Exams and attempts, written through the two APIs. Keywords are the JSON field names."""

from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

from tests.clients import require_success
from tests.factories import put_record
from tests.notifications.factories import run_job

SINGLE_ID = "00000000-0000-4000-8000-000000000001"
MULTI_ID = "00000000-0000-4000-8000-000000000002"
TEXT_ID = "00000000-0000-4000-8000-000000000003"

SINGLE_QUESTION = {
    "id": SINGLE_ID,
    "type": "single",
    "prompt": "What is the slope of y = 3x?",
    "options": ["Two", "Three", "Four"],
    "correctOptions": [1],
    "points": 2,
}
MULTI_QUESTION = {
    "id": MULTI_ID,
    "type": "multi",
    "prompt": "Which are factors of 12?",
    "options": ["Six", "Five", "Twelve"],
    "correctOptions": [0, 2],
    "points": 3,
}
TEXT_QUESTION = {"id": TEXT_ID, "type": "text", "prompt": "Explain your method", "points": 5}
QUESTIONS = [SINGLE_QUESTION, MULTI_QUESTION, TEXT_QUESTION]

# Worth 5 of the 10 points.
CORRECT_CHOICES = {SINGLE_ID: ["1"], MULTI_ID: ["0", "2"]}
ALL_ANSWERS = {**CORRECT_CHOICES, TEXT_ID: ["I divided both sides"]}

# Measured from the creation of a default exam that the student starts at once.
UNTIL_DEADLINE = timedelta(minutes=10)
UNTIL_GRACE_END = timedelta(minutes=12)
UNTIL_CLOSING = timedelta(minutes=60)
UNTIL_KEY_RELEASE = timedelta(minutes=62)

EDITABLE_FIELDS = ("groupId", "title", "opensAt", "closesAt", "durationMin")


def format_time(**offset):
    """Return the current time plus the timedelta that offset describes, as the API writes it."""
    return (datetime.now(UTC) + timedelta(**offset)).isoformat().replace("+00:00", "Z")


def build_exam(student, **overrides):
    """By default, a 10-minute exam of 10 points that is open for the next hour."""
    return {
        "groupId": student.groupId,
        "title": "Linear functions",
        "opensAt": format_time(),
        "closesAt": format_time(hours=1),
        "durationMin": 10,
        "questions": QUESTIONS,
        **overrides,
    }


def create_exam(teacher_client, student, **overrides):
    return put_record(teacher_client, "exams", build_exam(student, **overrides))


def put_exam(teacher_client, exam, **changes):
    body = {name: getattr(exam, name) for name in EDITABLE_FIELDS} | {"questions": QUESTIONS}
    return teacher_client.put(f"/teacher/exams/{exam.id}", json=body | changes)


def update_exam(teacher_client, exam, **changes):
    return SimpleNamespace(**require_success(put_exam(teacher_client, exam, **changes)).json)


def build_questions_with_key(single_option):
    return [{**SINGLE_QUESTION, "correctOptions": [single_option]}, MULTI_QUESTION, TEXT_QUESTION]


def post_start(client, exam):
    return client.post(f"/exams/{exam.id}/start")


def start_attempt(client, exam):
    return SimpleNamespace(**require_success(post_start(client, exam)).json)


def put_answers(client, attempt, answers, revision=1):
    body = {"revision": revision, "answers": answers}
    return client.put(f"/attempts/{attempt.id}/answers", json=body)


def save_answers(client, attempt, answers, revision=1):
    require_success(put_answers(client, attempt, answers, revision))


def post_submission(client, attempt, answers, client_timestamp=None):
    body = {"answers": answers, "clientTimestamp": client_timestamp or format_time()}
    return client.post(f"/attempts/{attempt.id}/submit", json=body)


def submit_attempt(client, attempt, answers, client_timestamp=None):
    return require_success(post_submission(client, attempt, answers, client_timestamp)).json


def put_scores(teacher_client, attempt, scores, **fields):
    body = {"scores": scores, **fields}
    return teacher_client.put(f"/teacher/attempts/{attempt.id}/scores", json=body)


def mark_text(teacher_client, attempt, score):
    return require_success(put_scores(teacher_client, attempt, {TEXT_ID: score})).json


def get_attempt(client, attempt):
    return require_success(client.get(f"/attempts/{attempt.id}")).json


def list_items(client, path):
    return require_success(client.get(path)).json["items"]


def list_exams(client, student):
    return list_items(client, f"/students/{student.id}/exams")


def list_attempts(teacher_client, exam):
    return list_items(teacher_client, f"/teacher/exams/{exam.id}/attempts")


def list_grades(client, student):
    return list_items(client, f"/students/{student.id}/grades")


def list_grade_scores(client, student):
    return [grade["score"] for grade in list_grades(client, student)]


def expire_attempts(app):
    run_job(app, "exams.expire_attempts")


def send_marking_emails(app):
    run_job(app, "exams.send_marking_emails")

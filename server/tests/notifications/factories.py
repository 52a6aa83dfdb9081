import secrets
from typing import get_args

from hessa.notifications.models import NotificationType
from tests.clients import require_success
from tests.factories import put_record


def build_device(**overrides):
    return {
        "token": secrets.token_hex(32),
        "language": "en",
        "enabledTypes": list(get_args(NotificationType)),
        **overrides,
    }


def register_device(client, **overrides):
    """Return the device token."""
    device = build_device(**overrides)
    require_success(client.put("/devices", json=device))
    return device["token"]


def run_job(app, task_name):
    app.extensions["celery"].loader.import_default_modules()
    app.extensions["celery"].tasks[task_name]()


def send_pushes(app):
    run_job(app, "notifications.send_pushes")


def get_inbox(client, language="en", **query):
    headers = {"Accept-Language": language}
    return require_success(client.get("/notifications", query_string=query, headers=headers)).json


def list_notifications(client, language="en", **query):
    return get_inbox(client, language, **query)["items"]


def list_titles(client, language="en"):
    return [item["title"] for item in list_notifications(client, language)]


def read_notification(client, notification):
    query = {"through": notification["createdAt"]}
    return client.post(f"/notifications/{notification['id']}/read", query_string=query)


def import_attendance(teacher_client, student, status):
    body = {"records": [{"studentId": student.id, "status": status}], "notify": False}
    require_success(teacher_client.put("/teacher/attendance/2027-01-11", json=body))


def create_exam(teacher_client, student, **overrides):
    question = {
        "type": "single",
        "prompt": "2 + 2",
        "options": ["4", "5"],
        "correctOptions": [0],
        "points": 1,
    }
    body = {
        "groupId": student.groupId,
        "title": "Fractions",
        "opensAt": "2027-01-11T11:00:00Z",
        "closesAt": "2027-01-12T16:00:00Z",
        "durationMin": 10,
        "questions": [question],
    }
    return put_record(teacher_client, "exams", body | overrides)


def announce_exams(app):
    run_job(app, "exams.announce_opened_exams")

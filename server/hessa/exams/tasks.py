from celery import shared_task

from hessa.database import commit_transaction
from hessa.exams import announcements, attempts, emails


@shared_task(name="exams.expire_attempts")
def expire_attempts() -> None:
    # One transaction for each batch keeps a late submission from waiting for the whole run.
    while attempts.expire_attempt_batch():
        commit_transaction()


@shared_task(name="exams.announce_opened_exams")
def announce_opened_exams() -> None:
    announcements.announce_opened_exams()


@shared_task(name="exams.send_marking_emails")
def send_marking_emails() -> None:
    emails.send_marking_emails()

"""Celery: the application and the schedule of the periodic jobs.

Every job finds its work in PostgreSQL, so a run that is lost or repeated changes no outcome.
"""

from typing import Any

from celery import Celery, Task
from flask import Flask

from hessa.database import commit_transaction

TASK_PACKAGES = ["hessa.auth", "hessa.exams", "hessa.notifications"]
INTERVAL_SECONDS_BY_TASK = {
    "notifications.send_pushes": 1,
    "exams.announce_opened_exams": 5,
    "exams.expire_attempts": 10,
    "exams.send_marking_emails": 60,
    "auth.delete_expired_sessions": 3600,
}
# Runs that accumulate while no worker is up are discarded after this long.
TASK_EXPIRY_SECONDS = 60


def init_celery(app: Flask) -> None:
    class TransactionalTask(Task[..., None]):
        """Runs in an application context, and commits when the task returns."""

        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery_app = Celery("hessa", task_cls=TransactionalTask)
    celery_app.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A worker process that is busy with a slow job must not reserve the next ones.
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        # The default scheduler keeps a state file, which plain intervals do not need.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": {"expires": TASK_EXPIRY_SECONDS}}
            for name, interval in INTERVAL_SECONDS_BY_TASK.items()
        },
    )
    celery_app.autodiscover_tasks(TASK_PACKAGES)
    celery_app.set_default()
    app.extensions["celery"] = celery_app

"""Celery: the application and the schedule of the periodic jobs."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from hessa.database import commit_transaction

INTERVAL_SECONDS_BY_TASK: dict[str, int] = {}


def init_celery(app: Flask) -> None:
    class TransactionalTask(Task):
        """Runs in an application context, and commits when the task returns."""

        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery_app = Celery("hessa", task_cls=TransactionalTask)
    celery_app.conf.update(
        broker_url=app.config["REDIS_URL"],
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": {"expires": interval}}
            for name, interval in INTERVAL_SECONDS_BY_TASK.items()
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app

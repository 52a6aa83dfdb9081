from celery import shared_task
from flask import current_app

from hessa.notifications import delivery


@shared_task(name="notifications.send_pushes")
def send_pushes() -> None:
    delivery.send_pushes(current_app.extensions["push_sender"])

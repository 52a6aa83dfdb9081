from celery import shared_task

from hessa.auth import service


@shared_task(name="auth.delete_expired_sessions")
def delete_expired_sessions() -> None:
    service.delete_expired_sessions()

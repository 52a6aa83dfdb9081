"""The production entry of the Celery worker and scheduler."""

from celery.signals import setup_logging

from hessa import wsgi

app = wsgi.app.extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the log handlers of hessa.wsgi unless this signal has a receiver."""

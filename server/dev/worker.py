"""The development entry of Celery: `celery -A dev.worker worker --beat`."""

from dev import wsgi

app = wsgi.app.extensions["celery"]

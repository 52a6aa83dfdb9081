from dev.wsgi import app

celery_app = app.extensions["celery"]

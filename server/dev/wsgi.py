"""The development entry: the real server, with push and email written to the log."""

from flask_cors import CORS

from dev.fake_mail import log_email
from dev.fake_push import LoggingPushSender
from dev.settings import DevSettings
from hessa.app import create_app
from hessa.config import load_settings

app = create_app(load_settings(DevSettings), push_sender=LoggingPushSender(), send_email=log_email)

# The browser preview is served from another port. A phone sends no Origin header.
CORS(app, max_age=3600)

"""The application factory."""

from collections.abc import Callable
from pathlib import Path
from typing import Any, cast

from apiflask import APIFlask
from flask import Request, Response
from flask_mail import Message
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.middleware.proxy_fix import ProxyFix

from hessa.blueprints import BLUEPRINTS
from hessa.config import Settings, build_flask_config
from hessa.database import commit_transaction, db, roll_back_transaction
from hessa.error_handlers import register_error_handlers
from hessa.extensions import limiter, mail, migrate
from hessa.jobs import init_celery
from hessa.json_provider import PydanticJsonProvider
from hessa.notifications.push import PushSender
from hessa.notifications.setup import init_notifications
from hessa.openapi import configure_openapi
from hessa.request_logging import register_request_logging

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class LimitedRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        # Werkzeug cuts a chunked body at max_content_length instead of raising.
        if self.content_length is None and len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        return super().on_json_loading_failed(e)


class Application(APIFlask):
    request_class = LimitedRequest

    def log_exception(self, exc_info: Any) -> None:
        # Flask's own message names the path, which can hold a calendar token.
        self.logger.error("Unhandled exception", exc_info=exc_info)


def end_transaction(response: Response) -> Response:
    """A request is one transaction, committed before its response is sent."""
    if response.status_code < 400:
        commit_transaction()
    else:
        roll_back_transaction()
    return response


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def create_app(
    settings: Settings,
    push_sender: PushSender,
    send_email: Callable[[Message], None] = mail.send,
) -> APIFlask:
    app = Application(
        "hessa",
        title="Hessa",
        version="1.0.0",
        # APIFlask narrows the type of this argument, for which Flask documents None.
        static_folder=cast(str, None),
        spec_path=None,
        docs_path=None,
    )
    app.config.update(build_flask_config(settings))
    app.json = PydanticJsonProvider(app)
    app.extensions["send_email"] = send_email
    proxy_count = settings.trusted_proxy_count
    cast(Any, app).wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)

    register_request_logging(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_notifications(app, push_sender)

    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.after_request(end_transaction)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app

import logging
from typing import Any

from flask import Flask

from hessa.extensions import babel, socketio
from hessa.notifications.event_bus import RedisEventBus
from hessa.notifications.localization import select_request_language
from hessa.notifications.push import PushSender
from hessa.notifications.sockets import register_socket_handlers

SOCKET_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    "async_handlers": False,
    # Long polling would need every request of a client to reach the same worker.
    "transports": ["websocket"],
    # The credential is a token in the handshake, never a cookie, so the origin proves nothing.
    "cors_allowed_origins": "*",
    "cors_credentials": False,
    # A client sends only its token and `join`.
    "max_http_buffer_size": 4096,
    # Given no logger, these libraries add plain-text handlers of their own.
    "logger": logging.getLogger("socketio"),
    "engineio_logger": logging.getLogger("engineio"),
}


def init_notifications(app: Flask, push_sender: PushSender) -> None:
    app.extensions["push_sender"] = push_sender
    babel.init_app(app, locale_selector=select_request_language)
    socketio.init_app(app, client_manager=RedisEventBus(app.config["REDIS_URL"]), **SOCKET_OPTIONS)
    register_socket_handlers()

from flask import Flask

from hessa.extensions import babel, socketio
from hessa.notifications.push import PushSender


def init_notifications(app: Flask, push_sender: PushSender) -> None:
    app.extensions["push_sender"] = push_sender
    babel.init_app(app)
    socketio.init_app(app)

from collections import namedtuple

from hessa.extensions import socketio

EmittedEvent = namedtuple("EmittedEvent", ["name", "payload", "student_ids"])


class RecordingPushSender:
    """Answers each message with its token's entry in results_by_token, or with `sent`."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.results_by_token = {}

    def send_messages(self, messages):
        self.messages += messages
        return [self.results_by_token.get(message.device_token, "sent") for message in messages]


def record_events(monkeypatch):
    """Return a list that collects the Socket.IO events emitted from now on."""
    events = []

    def append_event(name, payload, to):
        events.append(EmittedEvent(name, payload, [room.split(":")[1] for room in to]))

    monkeypatch.setattr(socketio, "emit", append_event)
    return events

import logging
import os
from collections.abc import Sequence
from pathlib import Path

from pydantic_core import to_json

from hessa.notifications.push import PushMessage, PushResult

logger = logging.getLogger(__name__)


def append_message(log_path: Path, message: PushMessage) -> None:
    record = {
        "deviceToken": message.device_token,
        "title": message.title,
        "body": message.body,
        "badgeCount": message.badge_count,
        "data": message.target,
    }
    with log_path.open("ab") as log_file:
        log_file.write(to_json(record) + b"\n")


class LoggingPushSender:
    """Logs each push. With PUSH_LOG_PATH set, it also appends a JSON line there for tests."""

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        log_path = os.environ.get("PUSH_LOG_PATH")
        for message in messages:
            logger.warning(
                "Push to %.8s: %s | %s", message.device_token, message.title, message.body
            )
            if log_path:
                append_message(Path(log_path), message)
        return ["sent"] * len(messages)

"""The interface between the push job and a push service."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from hessa.notifications.schemas import NotificationTarget

# `rejected` is final for the message, and `invalid_token` for the device.
PushResult = Literal["sent", "retry", "rejected", "invalid_token"]


@dataclass(frozen=True, slots=True)
class PushMessage:
    device_token: str
    title: str
    body: str
    badge_count: int
    expires_at: datetime
    target: NotificationTarget


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one result for each message, in order. Calls never overlap."""

"""The production push sender: Apple Push Notification service, over HTTP/2."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic_core import to_json

from hessa.dates import get_current_time
from hessa.notifications.push import PushMessage, PushResult

logger = logging.getLogger(__name__)

ALGORITHM = "ES256"
# APNs refuses a token older than 60 minutes, and one replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# APNs treats frequent reconnection as an attack.
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=600)
REQUEST_TIMEOUT_SECONDS = 10


def build_payload(message: PushMessage) -> bytes:
    return to_json(
        {
            "aps": {
                "alert": {"title": message.title, "body": message.body},
                "badge": message.badge_count,
                "sound": "default",
                "thread-id": message.target.student_id,
            },
            # expo-notifications passes only this key to the app.
            "body": message.target,
        }
    )


def read_reason(response: httpx.Response) -> str | None:
    try:
        return str(response.json()["reason"])
    except (ValueError, KeyError):
        return None


def classify_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return "sent"
    reason = read_reason(response)
    if response.status_code == 410 or reason == "BadDeviceToken":
        return "invalid_token"
    logger.warning("APNs answered %d with reason %s", response.status_code, reason)
    # A 403 is about the signing key, which an operator can correct before the push expires.
    if response.status_code in (403, 429) or response.is_server_error:
        return "retry"
    return "rejected"


class ApnsSender:
    def __init__(
        self, *, base_url: str, signing_key: str, key_id: str, team_id: str, topic: str
    ) -> None:
        self.signing_key = jwt.Key.load(signing_key, ALGORITHM)
        self.key_id = key_id
        self.team_id = team_id
        self.topic = topic
        self.provider_token = ""
        self.token_expires_at = datetime.min.replace(tzinfo=UTC)
        # The event loop and the connection open on first use, after Celery has forked, and persist.
        self.runner = asyncio.Runner()
        self.client = httpx.AsyncClient(
            base_url=base_url,
            http1=False,
            http2=True,
            limits=CONNECTION_LIMITS,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        return self.runner.run(self.send_concurrently(messages))

    def close(self) -> None:
        self.runner.run(self.client.aclose())
        self.runner.close()

    async def send_concurrently(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        return await asyncio.gather(*(self.send_message(message) for message in messages))

    async def send_message(self, message: PushMessage) -> PushResult:
        try:
            provider_token = self.get_provider_token()
            response = await self.post_message(message, provider_token)
            if read_reason(response) == "ExpiredProviderToken":
                # Concurrent messages share one replacement.
                if provider_token == self.provider_token:
                    self.renew_provider_token()
                response = await self.post_message(message, self.provider_token)
        except httpx.HTTPError as error:
            logger.warning("APNs is unreachable (%s)", type(error).__name__)
            return "retry"
        return classify_response(response)

    async def post_message(self, message: PushMessage, provider_token: str) -> httpx.Response:
        return await self.client.post(
            f"/3/device/{message.device_token}",
            content=build_payload(message),
            headers={
                "authorization": f"bearer {provider_token}",
                "apns-topic": self.topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-collapse-id": str(message.target.id),
                "apns-expiration": str(int(message.expires_at.timestamp())),
            },
        )

    def get_provider_token(self) -> str:
        if get_current_time() >= self.token_expires_at:
            self.renew_provider_token()
        return self.provider_token

    def renew_provider_token(self) -> None:
        issued_at = get_current_time()
        claims = {"iss": self.team_id, "iat": issued_at}
        self.provider_token = jwt.encode(claims, self.signing_key, ALGORITHM, {"kid": self.key_id})
        self.token_expires_at = issued_at + PROVIDER_TOKEN_LIFETIME

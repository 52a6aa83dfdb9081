"""Carries Socket.IO events between processes through Redis pub/sub."""

import logging
import time
from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from pydantic_core import to_json
from redis import Redis, RedisError
from socketio import PubSubManager

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1


class RedisEventBus(PubSubManager):
    """Unlike socketio.RedisManager, it never makes an emitter wait, and it reports an outage.

    Events published during an outage are lost. Afterwards each socket receives `sync.required`.
    """

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        self.publisher = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.subscriber = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=None,
            socket_keepalive=True,
        )
        self.unpublished_messages: deque[bytes] = deque()
        # One thread keeps the messages in order, and the interpreter waits for it at exit.
        self.executor = ThreadPoolExecutor(max_workers=1)
        # Channels are shared by every database number of a Redis server.
        database_number = self.publisher.get_connection_kwargs().get("db", 0)
        super().__init__(channel=f"hessa-events-{database_number}")

    def _publish(self, data: dict[str, Any]) -> None:
        self.unpublished_messages.append(to_json(data))
        self.executor.submit(self.publish_messages)

    def publish_messages(self) -> None:
        pipeline = self.publisher.pipeline(transaction=False)
        while self.unpublished_messages:
            pipeline.publish(self.channel, self.unpublished_messages.popleft())
        try:
            pipeline.execute()
        except RedisError as error:
            logger.error("Events were not published to Redis (%s)", type(error).__name__)

    def _listen(self) -> Iterator[bytes]:
        may_have_missed_events = False
        while True:
            try:
                with self.subscriber.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif may_have_missed_events:
                            self.server.emit("sync.required", ignore_queue=True)
                        # Any later confirmation means that redis-py has reconnected.
                        may_have_missed_events = True
            except RedisError as error:
                logger.error("The Redis subscription was lost (%s)", type(error).__name__)
                may_have_missed_events = True
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

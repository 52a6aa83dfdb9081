"""Login lockout: too many failures under any one key lock that key for a full window."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from limits import RateLimitItem, RateLimitItemPerMinute
from sqlalchemy import func, select

from hessa.database import db
from hessa.errors import LockedOutError, NotRecognisedError
from hessa.extensions import limiter

WINDOW_MINUTES = 15
FAILURE_LIMIT = RateLimitItemPerMinute(5, WINDOW_MINUTES, namespace="login-failures")
ADDRESS_FAILURE_LIMIT = RateLimitItemPerMinute(100, WINDOW_MINUTES, namespace="login-failures")
LOCK_LIMIT = RateLimitItemPerMinute(1, WINDOW_MINUTES, namespace="login-lock")


@dataclass(frozen=True)
class Client:
    address: str
    device_id: str | None


def build_failure_limits(client: Client, phone: str | None) -> dict[str, RateLimitItem]:
    """Key each limit by a hash, so that Redis holds no phone or address."""
    device_key = f"device:{client.device_id}" if client.device_id else f"host:{client.address}"
    limits: dict[str, RateLimitItem] = {
        device_key: FAILURE_LIMIT,
        # The client chooses its device id, so its address has a limit too.
        f"address:{client.address}": ADDRESS_FAILURE_LIMIT,
    }
    if phone:
        limits[f"phone:{phone}"] = FAILURE_LIMIT
    return {hashlib.sha256(key.encode()).hexdigest(): limit for key, limit in limits.items()}


def record_failure(key: str, limit: RateLimitItem) -> None:
    limiter.limiter.hit(limit, key)
    if not limiter.limiter.test(limit, key):
        limiter.limiter.hit(LOCK_LIMIT, key)


def require_unlocked(keys: list[str]) -> None:
    if not all(limiter.limiter.test(LOCK_LIMIT, key) for key in keys):
        raise LockedOutError


@contextmanager
def count_login_failures(client: Client, phone: str | None) -> Iterator[None]:
    """Refuse a locked client, and count a NotRecognisedError from the block as a failure."""
    limits = build_failure_limits(client, phone)
    keys = sorted(limits)
    # Without these locks, concurrent guesses would all pass the check before any was counted.
    # Taking them in sorted order prevents a deadlock.
    for key in keys:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
    require_unlocked(keys)
    try:
        yield
    except NotRecognisedError:
        for key, limit in limits.items():
            record_failure(key, limit)
        require_unlocked(keys)
        raise

"""Signed tokens. The audience keeps a token for one purpose from serving another."""

from datetime import datetime
from functools import cache
from typing import Any, Literal
from uuid import UUID

import jwt
from flask import current_app

from hessa.errors import SessionExpiredError

Audience = Literal["session", "calendar"]

ALGORITHM = "HS256"


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)


def get_signing_key() -> jwt.Key:
    return load_signing_key(current_app.config["SECRET_KEY"])


def encode_token(audience: Audience, session_id: UUID, expires_at: datetime, **claims: str) -> str:
    payload = {"aud": audience, "sub": str(session_id), "exp": expires_at, **claims}
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(audience: Audience, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, get_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise SessionExpiredError from None

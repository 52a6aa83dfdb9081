"""Signed tokens. The audience keeps a token for one purpose from serving another."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

import jwt
from flask import current_app

from hessa.errors import SessionExpiredError

Audience = Literal["session", "calendar"]

ALGORITHM = "HS256"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], ALGORITHM)


def encode_token(audience: Audience, session_id: UUID, expires_at: datetime, **claims: str) -> str:
    payload = {"aud": audience, "sub": str(session_id), "exp": expires_at, **claims}
    return jwt.encode(payload, load_signing_key(), ALGORITHM)


def decode_token(audience: Audience, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, load_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise SessionExpiredError from None

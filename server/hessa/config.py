"""Settings, read from environment variables of the same name in upper case."""

import sys
from pathlib import Path
from typing import Any, TypeVar

import jwt
import phonenumbers
from pydantic import Field, FilePath, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url

from hessa.limits import MAX_JSON_BYTES

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

# gunicorn stops at this exit code of a worker. At any other, it restarts the worker without end.
BOOT_ERROR_EXIT_CODE = 3


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    default_phone_region: str = "EG"
    trusted_proxy_count: int = Field(default=0, ge=0)
    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "hessa@localhost"

    @field_validator("default_phone_region")
    @classmethod
    def validate_phone_region(cls, region: str) -> str:
        if region not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("Expected an ISO 3166 region code such as EG")
        return region


class ProductionSettings(Settings):
    apns_key_path: FilePath
    apns_key_id: str = Field(min_length=1)
    apns_team_id: str = Field(min_length=1)
    apns_topic: str = Field(min_length=1)
    apns_url: str = Field(default="https://api.push.apple.com", pattern=r"^https?://")

    @field_validator("apns_key_path")
    @classmethod
    def validate_apns_key(cls, key_path: Path) -> Path:
        try:
            jwt.encode({}, jwt.Key.load(key_path.read_bytes(), "ES256"), "ES256")
        except (OSError, jwt.PyJWTError):
            raise ValueError("Expected a readable .p8 file with an APNs signing key") from None
        return key_path


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Set the environment variable {str(problem['loc'][0]).upper()}: {problem['msg']}."
            for problem in error.errors()
        ]
        print(*lines, sep="\n", file=sys.stderr)
        raise SystemExit(BOOT_ERROR_EXIT_CODE) from None


def build_database_url(database_url: str) -> URL:
    # SQLAlchemy selects psycopg 3 for a URL that names no driver.
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "DEFAULT_PHONE_REGION": settings.default_phone_region,
        "REDIS_URL": settings.redis_url,
        "SQLALCHEMY_DATABASE_URI": build_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            # Statement parameters include login codes and phones, which must not reach a log.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": 2,
                # Milliseconds. Under gevent, libpq ignores connect_timeout but applies this.
                "tcp_user_timeout": 5000,
                "options": "-c timezone=UTC",
            },
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        "RATELIMIT_STRATEGY": "moving-window",
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password and settings.mail_password.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
    }

from pydantic import SecretStr

from hessa.config import Settings


class DevSettings(Settings):
    """Defaults for a developer's machine. Production has none of them."""

    database_url: str = "postgresql:///hessa_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")

"""Prepares PostgreSQL and Redis for a run, or ends the run with one line that names the fix."""

import pytest
from redis import Redis, RedisError
from redis.connection import parse_url
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import create_database
from dev.settings import DevSettings
from hessa.config import load_settings
from hessa.errors import UnavailableError

DEV_DATA_MESSAGE = "{} names the development database. Tests erase it, so name another."


def get_redis_number(redis_url):
    return parse_url(redis_url).get("db", 0)


def require_separate_data(settings):
    # model_construct gives the defaults, whatever the environment says.
    for dev_settings in (load_settings(DevSettings), DevSettings.model_construct()):
        if make_url(settings.database_url).database == make_url(dev_settings.database_url).database:
            pytest.exit(DEV_DATA_MESSAGE.format("TEST_DATABASE_URL"))
        if get_redis_number(settings.redis_url) == get_redis_number(dev_settings.redis_url):
            pytest.exit(DEV_DATA_MESSAGE.format("TEST_REDIS_URL"))


def reset_services(settings):
    try:
        Redis.from_url(settings.redis_url).flushdb()
        create_database(settings.database_url, reset=True)
    except RedisError:
        pytest.exit(UnavailableError("Redis", "TEST_REDIS_URL").message)
    except OperationalError:
        pytest.exit(UnavailableError("PostgreSQL", "TEST_DATABASE_URL").message)

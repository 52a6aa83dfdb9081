"""`python -m dev.prepare [--reset]`: creates and migrates the database, and seeds an empty one."""

import click
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.databases import create_database
from dev.seed import seed_database
from dev.settings import DevSettings
from dev.wsgi import app
from hessa.config import load_settings
from hessa.database import db
from hessa.errors import UnavailableError
from hessa.teachers.models import Teacher


@click.command()
@click.option("--reset", is_flag=True, help="First delete all PostgreSQL and Redis data.")
def prepare_database(reset: bool) -> None:
    settings = load_settings(DevSettings)
    redis = Redis.from_url(settings.redis_url)
    try:
        redis.ping()
    except RedisError:
        raise click.ClickException(UnavailableError("Redis", "REDIS_URL").message) from None
    try:
        create_database(settings.database_url, reset=reset)
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        message = UnavailableError("PostgreSQL", "DATABASE_URL").message
        raise click.ClickException(f"{message} ({cause})") from None
    if reset:
        redis.flushdb()

    with app.app_context():
        upgrade()
        is_empty = db.session.scalar(select(Teacher.id).limit(1)) is None
    if is_empty:
        seed_database(app)


if __name__ == "__main__":
    prepare_database()

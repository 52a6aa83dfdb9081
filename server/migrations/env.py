"""Runs Alembic on the engine of the current Flask application."""

from alembic import context
from flask import current_app
from sqlalchemy.exc import OperationalError

from hessa.database import Base, db
from hessa.errors import UnavailableError

try:
    connection = db.engine.connect()
except OperationalError:
    raise SystemExit(UnavailableError("PostgreSQL", "DATABASE_URL").message) from None

with connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()

"""Creates the databases that development, tests and benchmarks use."""

from sqlalchemy import NullPool, create_engine, text

from hessa.config import build_database_url


def create_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is absent. With reset, drop an existing one first."""
    url = build_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        select_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(select_database, {"name": url.database}) is None:
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )

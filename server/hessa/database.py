"""The declarative base, the session and the transaction of a request or a job."""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, ClassVar, TypeVar, get_args

from flask_sqlalchemy import SQLAlchemy
from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ColumnElement,
    DateTime,
    Executable,
    MetaData,
    Row,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    column,
)
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute
from sqlalchemy.types import TypeEngine

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"
MONTH_PATTERN = "^20[0-9]{2}-(0[1-9]|1[0-2])$"

ModelT = TypeVar("ModelT", bound=BaseModel)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
AnyRow = Row[*tuple[Any, ...]]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_choice_constraint(column_name: str, literal_type: object) -> CheckConstraint:
    return CheckConstraint(column(column_name).in_(get_args(literal_type)), name=column_name)


def build_month_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"{column_name} ~ '{MONTH_PATTERN}'", name=column_name)


def matches_any(
    attribute: QueryableAttribute[Any], parameter_name: str, item_type: type[TypeEngine[Any]] = Uuid
) -> ColumnElement[bool]:
    """Like IN, with the list in one array parameter, so that the statement compiles only once."""
    return attribute == any_(bindparam(parameter_name, type_=ARRAY(item_type)))


def for_no_key_update(statement: SelectT, *, skip_locked: bool = False) -> SelectT:
    """Lock the rows as an UPDATE does. Unlike FOR UPDATE, this blocks no foreign key check."""
    return statement.with_for_update(key_share=True, skip_locked=skip_locked)


def fetch_rows(statement: Executable, **parameters: object) -> Sequence[AnyRow]:
    """Run a statement in the current transaction without the ORM's loading and autoflush.

    Frequent requests pass a module-level statement with bound parameters, because building a
    statement costs more than running it.
    """
    return db.session.connection().execute(statement, parameters).all()


def get_columns(table_model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of table_model that have the names of the fields of schema."""
    return [table_model.__table__.c[name] for name in schema.model_fields]


def fetch_models(schema: type[ModelT], statement: Executable, **parameters: object) -> list[ModelT]:
    """Like fetch_rows, with each row validated as schema."""
    result = db.session.connection().execute(statement, parameters)
    # pydantic reads a dict several times faster than it reads the attributes of a Row.
    names = list(result.keys())
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect until commit_transaction; a rollback discards it."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(AFTER_COMMIT_KEY, [])
    db.session.commit()
    if callbacks:
        # A callback's query opens another transaction, and ending that one can fail too.
        callbacks.append(db.session.commit)
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The data is committed, so the caller must still report success.
            logger.exception("An after-commit callback failed")
            db.session.rollback()


def roll_back_transaction() -> None:
    db.session.info.pop(AFTER_COMMIT_KEY, None)
    db.session.rollback()

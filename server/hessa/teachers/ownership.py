"""Reads and writes of teacher-owned records. Another teacher's record is not found."""

from collections.abc import Collection, Mapping
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from hessa.database import db
from hessa.errors import NotFoundError
from hessa.pagination import decode_cursor, split_page
from hessa.teachers.models import Teacher, TeacherOwned
from hessa.teachers.schemas import TeacherPageQuery

RecordT = TypeVar("RecordT", bound=TeacherOwned)

ID_ADAPTER = TypeAdapter(UUID)


def find_owned(model: type[RecordT], teacher: Teacher, record_id: UUID) -> RecordT | None:
    """Return None only when record_id is unused, so that the teacher may create it."""
    record = db.session.get(model, record_id)
    if record is not None and record.teacher_id != teacher.id:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_owned(model: type[RecordT], teacher: Teacher, record_id: UUID) -> RecordT:
    record = find_owned(model, teacher, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def require_owned(model: type[RecordT], teacher: Teacher, record_ids: Collection[UUID]) -> None:
    statement = select(model.id).where(model.teacher_id == teacher.id, model.id.in_(record_ids))
    missing_ids = set(record_ids) - set(db.session.scalars(statement))
    if missing_ids:
        raise NotFoundError(model.__name__, min(missing_ids))


def has_values(record: TeacherOwned, values: Mapping[str, object]) -> bool:
    return all(getattr(record, name) == value for name, value in values.items())


def save_owned(
    model: type[RecordT], teacher: Teacher, record_id: UUID, values: Mapping[str, object]
) -> tuple[RecordT, bool]:
    """Create or update a record. Return it, and whether the write changed anything."""
    record = find_owned(model, teacher, record_id)
    if record is not None and has_values(record, values):
        return record, False
    record = record or model(id=record_id, teacher_id=teacher.id)
    for name, value in values.items():
        setattr(record, name, value)
    db.session.add(record)
    db.session.flush()
    return record, True


def delete_owned(model: type[RecordT], teacher: Teacher, record_id: UUID) -> RecordT:
    record = get_owned(model, teacher, record_id)
    db.session.delete(record)
    db.session.flush()
    return record


def fetch_page(
    statement: Select[Any], id_column: InstrumentedAttribute[UUID], query: TeacherPageQuery
) -> dict[str, object]:
    """Return a page of the records that statement selects, in id order."""
    if query.cursor:
        statement = statement.where(id_column > decode_cursor(query.cursor, ID_ADAPTER))
    records = db.session.scalars(statement.order_by(id_column).limit(query.limit + 1)).all()
    items, next_cursor = split_page(records, query.limit, lambda record: record.id)
    return {"items": items, "next_cursor": next_cursor}


def list_owned(
    model: type[RecordT], teacher: Teacher, query: TeacherPageQuery, **filters: object
) -> dict[str, object]:
    """Each field of query besides cursor and limit filters the column of its name."""
    filters |= query.model_dump(exclude={"cursor", "limit"}, exclude_none=True)
    return fetch_page(select(model).filter_by(teacher_id=teacher.id, **filters), model.id, query)

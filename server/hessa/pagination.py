"""Keyset pagination: a cursor is the encoded sort key of the last item of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from hessa.errors import InvalidFieldsError
from hessa.schemas import QueryModel, ResponseModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class PageQuery(QueryModel):
    cursor: str | None = Field(None, max_length=200, description="nextCursor of the previous page")


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldsError({"cursor": "Expected the nextCursor of a previous page"}) from None


def split_page(
    rows: Sequence[ItemT], page_size: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page and the next cursor, from rows fetched with a limit of page_size + 1."""
    if len(rows) <= page_size:
        return rows, None
    sort_key = get_sort_key(rows[page_size - 1])
    return rows[:page_size], urlsafe_b64encode(to_json(sort_key)).decode()

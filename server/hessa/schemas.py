"""Base models and field types for the JSON of both APIs."""

from collections.abc import Hashable, Sequence
from datetime import UTC, date, datetime, time
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from hessa.database import MONTH_PATTERN
from hessa.errors import InvalidFieldsError
from hessa.normalization import normalize_code, normalize_phone

CENT = Decimal("0.01")
CLOCK_TIME_SCHEMA = WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})


class RequestModel(BaseModel):
    """A JSON body. An unknown field is an error, so that a misspelt one is not lost."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class QueryModel(BaseModel):
    """A query string or the fields of a multipart form."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(BaseModel):
    """A response or an event payload, built from keywords or from an object's attributes."""

    model_config = ConfigDict(
        serialize_by_alias=True,
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def require_unique(values: Sequence[Hashable], path_template: str) -> None:
    """Reject the first repeated value, naming it by path_template with its {index}."""
    first_indexes: dict[Hashable, int] = {}
    for index, value in enumerate(values):
        if first_indexes.setdefault(value, index) != index:
            first_path = path_template.format(index=first_indexes[value])
            raise InvalidFieldsError({path_template.format(index=index): f"Repeats {first_path}"})


def reject_null_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("Text must not contain the NUL character")
    return text


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def parse_clock_time(value: object) -> time:
    try:
        return datetime.strptime(str(value).strip(), "%H:%M").replace(tzinfo=UTC).time()
    except ValueError:
        raise ValueError("Expected a 24-hour time as HH:mm") from None


def quantize_to_cents(number: Decimal) -> Decimal:
    """Give each value one spelling. PostgreSQL refuses some, such as 0e-20000."""
    cents = number.quantize(CENT)
    # decimal_places checks only the first 28 digits.
    if cents != number:
        raise ValueError("Expected at most 2 decimal places")
    return cents


def build_text_constraints(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


NoNullCharacter = AfterValidator(reject_null_character)
# Apply it last: a bound that follows a validator is misspelt in the JSON schema.
InCents = AfterValidator(quantize_to_cents)
BlankAsNone = BeforeValidator(convert_blank_to_none)

ShortText = Annotated[str, build_text_constraints(200), NoNullCharacter]
LongText = Annotated[str, build_text_constraints(2_000), NoNullCharacter]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
Phone = Annotated[str, Field(max_length=50), AfterValidator(normalize_phone)]
LoginCode = Annotated[str, Field(max_length=50), AfterValidator(normalize_code)]
Month = Annotated[str, Field(pattern=MONTH_PATTERN)]
DateInput = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
InstantInput = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    # PostgreSQL refuses some offsets that ISO 8601 allows.
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
ClockTimeInput = Annotated[time, BeforeValidator(parse_clock_time), CLOCK_TIME_SCHEMA]
MoneyInput = Annotated[Decimal, Field(max_digits=12, decimal_places=2), InCents]
PositiveMoneyInput = Annotated[Decimal, Field(gt=0, max_digits=12, decimal_places=2), InCents]
ScoreInput = Annotated[Decimal, Field(ge=0, max_digits=8, decimal_places=2), InCents]
PositiveScoreInput = Annotated[Decimal, Field(gt=0, max_digits=8, decimal_places=2), InCents]

ClockTime = Annotated[
    time, PlainSerializer(lambda value: value.isoformat("minutes"), str), CLOCK_TIME_SCHEMA
]
Money = Annotated[Decimal, PlainSerializer(lambda value: f"{value:.2f}", str)]

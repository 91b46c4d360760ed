"""Scalar types shared by the record and route schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DATE_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"[0-9]{2}:[0-9]{2}:[0-9]{2}(\.[0-9]{1,6})?"
UUID_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
MAX_SAFE_INTEGER = 2**53 - 1


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True, strict=True)


def validate_date(text: str) -> str:
    date.fromisoformat(text)
    return text


def validate_instant(text: str) -> str:
    datetime.fromisoformat(text)
    return text


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


# These remain strings so that a pull returns each value exactly as it was pushed.
Uuid = Annotated[str, Field(pattern=f"^{UUID_PATTERN}$")]
LocalDate = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}$", json_schema_extra={"format": "date"}),
    AfterValidator(validate_date),
]
Instant = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$", json_schema_extra={"format": "date-time"}),
    AfterValidator(validate_instant),
]
SafeInteger = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]

"""Request and response bodies."""

from dataclasses import dataclass
from typing import Annotated, Literal

from apiflask import HTTPError
from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    PlainValidator,
    TypeAdapter,
    ValidationError,
    field_validator,
)

from flipsign_server.field_types import CamelCaseModel, Instant
from flipsign_server.limits import MAX_PUSH_RECORDS
from flipsign_server.record_schemas import BaseRecord, SyncRecord

MAX_REJECTION_MESSAGE_LENGTH = 300

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


@dataclass(frozen=True)
class InvalidRecord:
    message: str


def parse_record(value: object) -> BaseRecord | InvalidRecord:
    """Return a validation failure instead of raising it, so that the batch continues."""
    try:
        return record_adapter.validate_python(value)
    except ValidationError as error:
        first_error = error.errors()[0]
        # loc starts with the record's type, which is not part of the field's path.
        field_path = ".".join(map(str, first_error["loc"][1:])) or "record"
        return InvalidRecord(f"{field_path}: {first_error['msg']}"[:MAX_REJECTION_MESSAGE_LENGTH])


PushedRecord = Annotated[
    BaseRecord | InvalidRecord, PlainValidator(parse_record, json_schema_input_type=SyncRecord)
]


class PushRequest(CamelCaseModel):
    records: list[PushedRecord] = Field(max_length=MAX_PUSH_RECORDS)
    last_acknowledged_at: Instant | None = Field(
        description="acknowledgedAt of this token's previous push, or null."
    )

    @field_validator("records", mode="before")
    @classmethod
    def limit_record_count(cls, records: object) -> object:
        """Answer 413 rather than 422, because 413 tells the client to split the batch."""
        if isinstance(records, list) and len(records) > MAX_PUSH_RECORDS:
            raise HTTPError(413, f"records: more than {MAX_PUSH_RECORDS} records.")
        return records


class PullQuery(BaseModel):
    since: Instant | None = Field(
        default=None, description="cursor of the previous page. Omit it to get every record."
    )


class ParentTokenRequest(CamelCaseModel):
    pin: str = Field(pattern="^[0-9]{4}$")


class ResponseModel(CamelCaseModel):
    model_config = ConfigDict(validate_by_name=True)


class Rejection(ResponseModel):
    index: int = Field(description="Index in the request's records.")
    message: str


class PushResponse(ResponseModel):
    acknowledged_at: Instant
    rejections: list[Rejection]


class PullResponse(ResponseModel):
    records: list[SyncRecord]
    cursor: str = Field(description="Opaque value for the next pull's since parameter.")
    has_more: bool


class WorkspaceResponse(ResponseModel):
    sync_key: str
    parent_token: str


class ParentTokenResponse(ResponseModel):
    parent_token: str


class HealthResponse(ResponseModel):
    status: Literal["ok"]

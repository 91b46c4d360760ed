"""The record types that devices sync. String lengths count code points."""

from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, model_validator
from typing_extensions import TypeAliasType, TypedDict

from flipsign_server.field_types import (
    DATE_PATTERN,
    CamelCaseModel,
    Instant,
    LocalDate,
    SafeInteger,
    Uuid,
)

APPEND_ONLY_TYPES = ("completionRecord", "handoverNote")

Folder = Literal["opening", "closing"]
ItemStatus = Literal["unconfirmed", "done", "attention"]
ConfirmationMethod = Literal["tap", "scan", "manual"]
Name = Annotated[str, Field(min_length=1, max_length=40)]
Title = Annotated[str, Field(min_length=1, max_length=60)]
Comment = Annotated[str, Field(max_length=200)]


class BaseRecord(CamelCaseModel):
    # Ignoring an unknown field would acknowledge data that the server did not store.
    model_config = ConfigDict(extra="forbid")

    type: str
    id: Uuid
    updated_at: Instant


class Device(BaseRecord):
    type: Literal["device"]
    role: Literal["parent", "child"]
    created_at: Instant


class Settings(BaseRecord):
    type: Literal["settings"]
    id: Literal["settings"]
    weekly_closed: list[Annotated[int, Field(ge=0, le=6)]] = Field(max_length=7)


class Pin(BaseRecord):
    type: Literal["pin"]
    id: Literal["pin"]
    pin_hash: str = Field(pattern="^[0-9a-fA-F]{64}$")
    pin_salt: str = Field(min_length=1)


class Location(BaseRecord):
    type: Literal["location"]
    name: Name
    order: SafeInteger
    deleted: bool


class Staff(BaseRecord):
    type: Literal["staff"]
    name: Name
    archived: bool


class Item(BaseRecord):
    type: Literal["item"]
    folder: Folder
    title: Title
    location_id: Uuid | None
    kind: Literal["tap", "qr"]
    qr_value: Annotated[str, Field(min_length=1, max_length=200)] | None
    active: bool
    order: SafeInteger
    deleted: bool
    revision_id: Uuid

    @model_validator(mode="after")
    def require_qr_value(self) -> Self:
        if self.kind == "qr" and self.qr_value is None:
            raise ValueError('qrValue must not be null when kind is "qr"')
        return self


class ClosedDate(BaseRecord):
    type: Literal["closedDate"]
    date: LocalDate
    label: Annotated[str, Field(max_length=40)] | None
    deleted: bool


# ItemState and SnapshotItem occur many times per record, and a TypedDict validates faster than
# a model. Both inherit the configuration of the model that contains them.
class ItemState(TypedDict):
    status: ItemStatus
    comment: Comment | None
    at: Instant
    confirmation_method: ConfirmationMethod | None
    revision_id: Uuid


class Session(BaseRecord):
    type: Literal["session"]
    id: str = Field(pattern=f"^{DATE_PATTERN}:(opening|closing)$")
    date: LocalDate
    folder: Folder
    device_id: Uuid
    item_states: dict[Uuid, ItemState] = Field(fail_fast=True)

    @model_validator(mode="after")
    def require_derived_id(self) -> Self:
        if self.id != f"{self.date}:{self.folder}":
            raise ValueError('id must be "<date>:<folder>"')
        return self


class SnapshotItem(TypedDict):
    item_id: Uuid
    title: Title
    location: Name | None
    status: ItemStatus
    comment: Comment | None
    confirmation_method: ConfirmationMethod | None
    at: Instant


class CompletionRecord(BaseRecord):
    type: Literal["completionRecord"]
    date: LocalDate
    folder: Folder
    staff_id: Uuid
    staff_name: Name
    completed_at: Instant
    items: list[SnapshotItem] = Field(fail_fast=True)


class HandoverNote(BaseRecord):
    type: Literal["handoverNote"]
    date: LocalDate
    staff_id: Uuid
    staff_name: Name
    text: str = Field(min_length=1, max_length=500)
    created_at: Instant


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        Device
        | Settings
        | Pin
        | Location
        | Staff
        | Item
        | ClosedDate
        | Session
        | CompletionRecord
        | HandoverNote,
        Field(discriminator="type"),
    ],
)

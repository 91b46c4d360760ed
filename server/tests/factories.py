"""Valid records in their wire format. Keyword arguments override fields."""

import hashlib
from uuid import uuid4

EARLIER = "2026-03-02T07:00:00.000Z"
NOW = "2026-03-02T08:00:00.000Z"
LATER = "2026-03-02T09:00:00.000Z"
DATE = "2026-03-02"
PIN = "4821"
PIN_SALT = "9f86d081884c7d659a2feaa0c55ad015"


def create_id():
    return str(uuid4())


def build_record(record_type, **fields):
    return {"type": record_type, "id": create_id(), "updatedAt": NOW, **fields}


def build_device(**overrides):
    return build_record("device", role="child", createdAt=NOW) | overrides


def build_settings(**overrides):
    return build_record("settings", id="settings", weeklyClosed=[0, 6]) | overrides


def build_pin(pin=PIN, **overrides):
    pin_hash = hashlib.sha256((PIN_SALT + pin).encode()).hexdigest()
    return build_record("pin", id="pin", pinHash=pin_hash, pinSalt=PIN_SALT) | overrides


def build_location(**overrides):
    return build_record("location", name="Kitchen", order=0, deleted=False) | overrides


def build_staff(**overrides):
    return build_record("staff", name="Noor", archived=False) | overrides


def build_item(**overrides):
    item = build_record(
        "item",
        folder="closing",
        title="Lock the back door",
        locationId=None,
        kind="qr",
        qrValue="BACK-DOOR",
        active=True,
        order=0,
        deleted=False,
        revisionId=create_id(),
    )
    return item | overrides


def build_closed_date(**overrides):
    return build_record("closedDate", date=DATE, label=None, deleted=False) | overrides


def build_check():
    return {"status": "done", "comment": None, "at": NOW, "confirmationMethod": "scan"}


def build_item_state(**overrides):
    return build_check() | {"revisionId": create_id()} | overrides


def build_session(**overrides):
    session = build_record(
        "session",
        id=f"{DATE}:closing",
        date=DATE,
        folder="closing",
        deviceId=create_id(),
        itemStates={create_id(): build_item_state()},
    )
    return session | overrides


def build_snapshot_item(**overrides):
    item = {"itemId": create_id(), "title": "Lock the back door", "location": None}
    return item | build_check() | overrides


def build_signed_record(record_type, **fields):
    return build_record(record_type, date=DATE, staffId=create_id(), staffName="Noor", **fields)


def build_completion_record(**overrides):
    fields = {"folder": "closing", "completedAt": NOW, "items": [build_snapshot_item()]}
    return build_signed_record("completionRecord", **fields) | overrides


def build_note(**overrides):
    return build_signed_record("handoverNote", text="Order milk", createdAt=NOW) | overrides


def build_notes(count):
    return [build_note() for _ in range(count)]

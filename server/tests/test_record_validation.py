import pytest

from tests.factories import (
    build_closed_date,
    build_completion_record,
    build_device,
    build_item,
    build_item_state,
    build_location,
    build_note,
    build_pin,
    build_record,
    build_session,
    build_settings,
    build_snapshot_item,
    build_staff,
)

ITEM_ID = "6f1d3c52-8a47-4b09-9c55-2e7b1a0d4f38"

VALID_RECORDS = {
    "device": build_device(),
    "settings": build_settings(),
    "pin": build_pin(),
    "location": build_location(),
    "staff": build_staff(),
    "qr item": build_item(),
    "tap item": build_item(kind="tap", qrValue=None, locationId=ITEM_ID),
    "closed date": build_closed_date(),
    "session": build_session(),
    "completion record": build_completion_record(),
    "note": build_note(),
    "40 astral code points": build_staff(name="🦊" * 40),
    "NUL character": build_note(text="before\0after"),
    "SQL and JSON syntax": build_note(text="'); DROP TABLE records; -- \"}] \\ %s"),
    "surrounding whitespace": build_item(qrValue=" A\n"),
    "no fraction digits": build_staff(updatedAt="2026-03-02T08:00:00Z"),
    "six fraction digits": build_staff(updatedAt="2026-03-02T08:00:00.123456Z"),
    "year 1": build_staff(updatedAt="0001-01-01T00:00:00.000Z"),
    "year 9999": build_staff(updatedAt="9999-12-31T23:59:59.999Z"),
}

INVALID_RECORDS = [
    (None, "record: Input should be a valid dictionary"),
    (build_record("invoice"), "record: Input tag 'invoice'"),
    (build_record("staff", name="Noor"), "archived: Field required"),
    (build_staff(nickname="N"), "nickname: Extra inputs are not permitted"),
    (build_staff(id="1"), "id: String should match pattern"),
    (build_staff(name=""), "name: String should have at least 1 character"),
    (build_staff(name="x" * 41), "name: String should have at most 40 characters"),
    (build_staff(name="\ud83e"), "name: Input should be a valid string"),
    (build_staff(archived="false"), "archived: Input should be a valid boolean"),
    (build_staff(updatedAt="2026-03-02T08:00:00+23:00"), "updatedAt: String should match"),
    (build_staff(updatedAt="2026-03-02T08:00:00.1234567Z"), "updatedAt: String should match"),
    (build_staff(updatedAt="2026-03-02T25:00:00Z"), "updatedAt: Value error, hour must be"),
    (build_device(role="admin"), "role: Input should be 'parent' or 'child'"),
    (build_settings(id=ITEM_ID), "id: Input should be 'settings'"),
    (build_settings(weeklyClosed=[7]), "weeklyClosed.0: Input should be less than or equal to 6"),
    (build_pin(pinHash="1234"), "pinHash: String should match pattern"),
    (build_pin(pinSalt=""), "pinSalt: String should have at least 1 character"),
    (build_location(order=2**53), "order: Input should be less than or equal to"),
    (build_item(title="x" * 61), "title: String should have at most 60 characters"),
    (build_item(qrValue="x" * 201), "qrValue: String should have at most 200 characters"),
    (build_item(qrValue=None), "record: Value error, qrValue must not be null"),
    (build_closed_date(date="2026-02-30"), "date: Value error, day"),
    (build_closed_date(label="x" * 41), "label: String should have at most 40 characters"),
    (build_session(folder="opening"), 'record: Value error, id must be "<date>:<folder>"'),
    (
        build_session(itemStates={ITEM_ID: build_item_state(comment="x" * 201)}),
        f"itemStates.{ITEM_ID}.comment: String should have at most 200 characters",
    ),
    (
        build_completion_record(items=[build_snapshot_item(status="skipped")]),
        "items.0.status: Input should be 'unconfirmed', 'done' or 'attention'",
    ),
    (
        build_completion_record(items=[build_snapshot_item(photo=None)]),
        "items.0.photo: Extra inputs are not permitted",
    ),
    (build_note(text="x" * 501), "text: String should have at most 500 characters"),
]


@pytest.mark.parametrize("record", VALID_RECORDS.values(), ids=VALID_RECORDS.keys())
def test_returns_a_valid_record_as_it_was_pushed(parent, record):
    parent.push(record)

    assert parent.pull_records() == [record]


@pytest.mark.parametrize(("record", "expected_message"), INVALID_RECORDS)
def test_rejects_an_invalid_record_and_names_the_field(parent, record, expected_message):
    [rejection] = parent.push(record).json["rejections"]

    assert rejection["message"].startswith(expected_message)
    assert parent.pull_records() == []


@pytest.mark.parametrize(
    "record",
    [
        build_record("\ud83e"),
        build_staff(**{"\ud83e": 1}),
        build_session(itemStates={"\ud83e": build_item_state()}),
    ],
    ids=["type", "field name", "itemStates key"],
)
def test_a_lone_surrogate_does_not_fail_the_batch(parent, record):
    note = build_note()

    response = parent.push(record, note)

    assert [rejection["index"] for rejection in response.json["rejections"]] == [0]
    assert parent.pull_records() == [note]

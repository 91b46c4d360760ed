import pytest

from tests.factories import (
    EARLIER,
    LATER,
    NOW,
    build_completion_record,
    build_location,
    build_note,
    build_notes,
    build_staff,
)


def test_stores_a_record_under_its_type_and_id(parent, database):
    staff = build_staff()

    response = parent.push(staff)

    assert response.json["rejections"] == []
    assert database.execute("SELECT type, id FROM records").fetchall() == [("staff", staff["id"])]


def test_keeps_records_of_different_types_with_the_same_id(parent):
    staff = build_staff()
    location = build_location(id=staff["id"])

    parent.push(staff, location)

    assert parent.pull_records() == [staff, location]


@pytest.mark.parametrize(
    ("updated_at", "expected_name"),
    [
        (LATER, "Pushed"),
        ("2026-03-02T08:00:00.000001Z", "Pushed"),
        (NOW, "Stored"),
        ("2026-03-02T08:00:00Z", "Stored"),
        (EARLIER, "Stored"),
    ],
)
def test_replaces_a_record_only_with_a_newer_version(parent, updated_at, expected_name):
    stored = build_staff(name="Stored")
    parent.push(stored)

    parent.push(stored | {"name": "Pushed", "updatedAt": updated_at})

    assert [record["name"] for record in parent.pull_records()] == [expected_name]


@pytest.mark.parametrize("updated_at", [EARLIER, NOW])
def test_resends_the_stored_version_after_a_push_loses(parent, updated_at):
    stored = build_staff(name="Stored")
    parent.push(stored)
    cursor = parent.get_cursor()

    parent.push(stored | {"name": "Pushed", "updatedAt": updated_at})

    assert parent.pull_records(cursor) == [stored]


def test_a_losing_push_does_not_lower_the_stored_updated_at(parent):
    stored = build_staff(updatedAt=LATER)
    parent.push(stored)
    parent.push(stored | {"updatedAt": EARLIER})

    parent.push(stored | {"updatedAt": NOW})

    assert parent.pull_records() == [stored]


@pytest.mark.parametrize("build", [build_completion_record, build_note])
def test_skips_an_append_only_record_whose_id_exists(parent, build):
    stored = build()
    parent.push(stored)

    parent.push(stored | {"staffName": "Someone else", "updatedAt": LATER})

    assert parent.pull_records() == [stored]


def test_repeating_a_push_changes_nothing(parent):
    records = [build_staff(), build_note()]
    parent.push(*records)
    expected_page = parent.pull().json

    parent.push(*records)

    assert parent.pull().json == expected_page


@pytest.mark.parametrize("timestamps", [(NOW, LATER), (LATER, NOW)])
def test_keeps_the_newest_of_two_versions_in_one_batch(parent, timestamps):
    staff = build_staff()

    parent.push(*(staff | {"updatedAt": timestamp} for timestamp in timestamps))

    assert parent.pull_records() == [staff | {"updatedAt": LATER}]


def test_stores_the_valid_records_around_an_invalid_one(parent):
    first, last = build_notes(2)

    response = parent.push(first, build_note(text=""), last)

    assert [rejection["index"] for rejection in response.json["rejections"]] == [1]
    assert parent.pull_records() == [first, last]


def test_acknowledges_an_empty_push(parent):
    first_acknowledged_at = parent.push().json["acknowledgedAt"]

    response = parent.push(last_acknowledged_at=first_acknowledged_at)

    assert response.json["acknowledgedAt"] > first_acknowledged_at


def test_refuses_more_than_200_records(parent):
    response = parent.push(*build_notes(201))

    assert response.status_code == 413
    assert parent.pull_records() == []


def test_refuses_a_body_larger_than_5_mb(parent):
    response = parent.push(build_note(text="x" * 5 * 1024 * 1024))

    assert response.status_code == 413
    assert response.json["message"] == "body: larger than 5242880 bytes."

"""A database restored from a dump that is older than a parent's last push."""

import subprocess
from types import SimpleNamespace

import pytest

from tests.factories import build_note, build_notes


@pytest.fixture
def restore(parent, child, database_url, tmp_path):
    """Restore a dump taken between two pushes, and return what the devices still hold."""
    dump_path = tmp_path / "flipsign.dump"
    kept_note, lost_note = build_notes(2)
    parent.push(kept_note)
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)
    acknowledged_at = parent.push(lost_note).json["acknowledgedAt"]
    child_cursor = child.get_cursor()
    subprocess.run(
        ["pg_restore", "--clean", "--single-transaction", "--dbname", database_url, dump_path],
        check=True,
    )
    return SimpleNamespace(
        kept_note=kept_note,
        lost_note=lost_note,
        acknowledged_at=acknowledged_at,
        child_cursor=child_cursor,
    )


def test_the_first_push_after_a_restore_gets_a_409(parent, restore):
    response = parent.push(build_note(), last_acknowledged_at=restore.acknowledged_at)

    assert response.status_code == 409
    assert parent.pull_records() == [restore.kept_note]


def test_a_full_upload_after_a_restore_recovers_the_lost_record(parent, restore):
    parent.push(restore.kept_note, restore.lost_note, last_acknowledged_at=None)

    assert parent.pull_records() == [restore.kept_note, restore.lost_note]


def test_a_cursor_from_before_a_restore_receives_later_pushes(parent, child, restore):
    note = build_note()

    parent.push(note)

    assert child.pull_records(restore.child_cursor) == [note]


def test_a_push_by_another_parent_does_not_hide_a_restore(parent, second_parent, restore):
    second_parent.push(build_note())

    assert parent.push(last_acknowledged_at=restore.acknowledged_at).status_code == 409


def test_a_lost_response_is_not_reported_as_a_restore(parent):
    acknowledged_at = parent.push(build_note()).json["acknowledgedAt"]
    parent.push(build_note(), last_acknowledged_at=acknowledged_at)

    assert parent.push(build_note(), last_acknowledged_at=acknowledged_at).status_code == 200

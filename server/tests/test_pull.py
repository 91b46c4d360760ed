import gzip
import json

from tests.factories import (
    EARLIER,
    build_completion_record,
    build_note,
    build_notes,
    build_pin,
    build_snapshot_item,
)


def test_the_cursor_of_an_empty_workspace_precedes_its_first_record(parent, child):
    cursor = child.get_cursor()
    note = build_note()

    parent.push(note)

    assert child.pull_records(cursor) == [note]


def test_an_empty_poll_keeps_the_cursor(parent, child):
    parent.push(build_note())
    cursor = child.get_cursor()

    assert child.pull(cursor).json == {"records": [], "cursor": cursor, "hasMore": False}


def test_a_late_offline_push_reaches_a_child_whose_cursor_has_advanced(parent, child):
    parent.push(build_note())
    cursor = child.get_cursor()
    offline_note = build_note(updatedAt=EARLIER)

    parent.push(offline_note)

    assert child.pull_records(cursor) == [offline_note]


def test_a_push_reaches_a_child_after_the_server_clock_is_set_back(parent, child, database):
    database.execute("UPDATE workspaces SET last_changed_at = now() + interval '1 day'")
    parent.push(build_note())
    cursor = child.get_cursor()
    note = build_note()

    parent.push(note)

    assert child.pull_records(cursor) == [note]


def test_exactly_200_records_fit_in_one_page(parent, child):
    parent.push(*build_notes(200))

    page = child.pull().json

    assert (len(page["records"]), page["hasMore"]) == (200, False)


def test_the_next_page_continues_inside_a_batch(parent, child):
    notes = build_notes(250)
    parent.push(*notes[:100])
    parent.push(*notes[100:])

    page = child.pull().json

    assert (page["records"], page["hasMore"]) == (notes[:200], True)
    assert child.pull_records(page["cursor"]) == notes[200:]


def test_a_page_ends_with_the_record_that_reaches_5_mb(parent, child):
    items_of_3_mb = [build_snapshot_item(comment="x" * 200)] * 7500
    records = [build_completion_record(items=items_of_3_mb) for _ in range(3)]
    for record in records:
        parent.push(record)

    page = child.pull().json

    assert (len(page["records"]), page["hasMore"]) == (2, True)
    assert [record["id"] for record in child.pull_records(page["cursor"])] == [records[2]["id"]]


def test_omits_the_pin_without_a_parent_token(parent, child):
    note = build_note()
    parent.push(build_pin(), note)

    assert child.pull_records() == [note]


def test_compresses_the_response_with_gzip(parent, child):
    notes = build_notes(20)
    parent.push(*notes)

    response = child.send_request("GET", "/sync/pull", headers={"Accept-Encoding": "br, gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.data))["records"] == notes


def test_forbids_caching_of_the_response(parent):
    assert parent.pull().headers["Cache-Control"] == "no-store"

from concurrent.futures import ThreadPoolExecutor

from tests.factories import build_notes, build_staff

WRITER_COUNT = 4


def pull_until_complete(client, pushes):
    """Follow the cursor while pushes run, and return every record id received."""
    record_ids, cursor, is_complete = [], None, False
    while not is_complete:
        are_pushes_done = all(push.done() for push in pushes)
        page = client.pull(cursor).json
        record_ids += [record["id"] for record in page["records"]]
        cursor = page["cursor"]
        is_complete = are_pushes_done and not page["hasMore"]
    return record_ids


def test_paged_pulls_during_concurrent_pushes_return_each_record_once(parent, child):
    # Small batches would overtake large ones if pushes did not commit in timestamp order.
    batches = [build_notes(size) for size in [200, 1, 1, 40, 1] * 12]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        pushes = [executor.submit(parent.push, *batch) for batch in batches]
        record_ids = pull_until_complete(child, pushes)

    assert sorted(record_ids) == sorted(note["id"] for batch in batches for note in batch)


def test_concurrent_pushes_of_one_record_keep_the_newest_version(parent):
    staff = build_staff()
    versions = [staff | {"updatedAt": f"2026-03-02T08:00:{second:02}Z"} for second in range(40)]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        responses = list(executor.map(parent.push, reversed(versions)))

    assert {response.status_code for response in responses} == {200}
    assert parent.pull_records() == [versions[-1]]


def test_pushes_during_deletion_leave_no_records(parent, database):
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        pushes = [executor.submit(parent.push, *build_notes(50)) for _ in range(12)]
        parent.delete_workspace()

    assert {push.result().status_code for push in pushes} <= {200, 401}
    assert database.execute("SELECT count(*) FROM records").fetchone() == (0,)

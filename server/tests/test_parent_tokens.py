from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import LATER, PIN, build_note, build_pin

WRONG_PIN = "0000"


@pytest.fixture(autouse=True)
def push_pin(parent):
    parent.push(build_pin())


def send_wrong_pins(client, count):
    return [client.request_token(WRONG_PIN).status_code for _ in range(count)]


def expire_lockout(database):
    database.execute("UPDATE workspaces SET pin_locked_until = now()")


def get_lockout_seconds(client):
    return int(client.request_token(PIN).headers["Retry-After"])


def test_the_correct_pin_returns_a_token_that_can_push(child):
    response = child.request_token(PIN)

    assert response.status_code == 201
    assert child.with_token(response.json["parentToken"]).push(build_note()).status_code == 200


def test_a_new_token_keeps_the_earlier_one_valid(parent, child):
    child.request_token(PIN)

    assert parent.push(build_note()).status_code == 200


def test_a_device_with_a_refused_token_can_request_a_new_one(child):
    assert child.with_token("refused").request_token(PIN).status_code == 201


def test_a_changed_pin_replaces_the_previous_one(parent, child):
    parent.push(build_pin("9999", updatedAt=LATER))

    assert child.request_token(PIN).status_code == 403
    assert child.request_token("9999").status_code == 201


def test_a_workspace_without_a_pin_record_issues_no_token(other_workspace_parent):
    assert other_workspace_parent.request_token(PIN).status_code == 403


def test_five_wrong_pins_start_a_lockout(child):
    assert send_wrong_pins(child, 6) == [403, 403, 403, 403, 403, 429]


def test_the_correct_pin_is_refused_during_a_lockout(child):
    send_wrong_pins(child, 5)

    assert child.request_token(PIN).status_code == 429


def test_the_correct_pin_is_accepted_after_a_lockout(child, database):
    send_wrong_pins(child, 5)
    expire_lockout(database)

    assert child.request_token(PIN).status_code == 201


@pytest.mark.parametrize(
    ("earlier_lockout_count", "expected_seconds"), [(0, 60), (1, 120), (2, 240), (11, 86_400)]
)
def test_each_lockout_doubles_up_to_a_day(child, database, earlier_lockout_count, expected_seconds):
    for _ in range(earlier_lockout_count):
        send_wrong_pins(child, 5)
        expire_lockout(database)

    send_wrong_pins(child, 5)

    assert expected_seconds - 30 < get_lockout_seconds(child) <= expected_seconds


def test_the_correct_pin_resets_the_lockout_duration(child, database):
    send_wrong_pins(child, 5)
    expire_lockout(database)
    child.request_token(PIN)

    send_wrong_pins(child, 5)

    assert get_lockout_seconds(child) <= 60


def test_a_lockout_does_not_affect_another_workspace(child, other_workspace_parent):
    other_workspace_parent.push(build_pin())

    send_wrong_pins(child, 5)

    assert other_workspace_parent.request_token(PIN).status_code == 201


def test_concurrent_attempts_are_all_counted(child):
    with ThreadPoolExecutor(max_workers=8) as executor:
        responses = list(executor.map(child.request_token, [WRONG_PIN] * 16))

    assert sorted(response.status_code for response in responses) == [403] * 5 + [429] * 11

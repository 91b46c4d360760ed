import pytest

from tests.api_client import ApiClient
from tests.factories import LATER, build_device, build_note, build_staff

AUTHENTICATED_ROUTES = [
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("DELETE", "/workspace"),
    ("POST", "/parent-tokens"),
]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
@pytest.mark.parametrize("sync_key", ["", "0" * 20, "clé"])
def test_an_unknown_key_gets_a_401(parent, method, path, sync_key):
    response = ApiClient(parent.app, sync_key, parent.parent_token).send_request(method, path)

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    "records",
    [
        [],
        [build_note()],
        [build_device(role="parent")],
        [build_device(createdAt=None)],
        [build_device(), build_device()],
        [build_device(), build_note()],
    ],
    ids=["empty", "note", "parent device", "invalid device", "two devices", "device and note"],
)
def test_a_push_without_a_token_gets_a_403(child, records):
    assert child.push(*records).status_code == 403
    assert child.pull_records() == []


def test_a_push_with_a_wrong_token_gets_a_403(parent):
    assert parent.with_token("wrong").push(build_device()).status_code == 403


def test_a_pull_with_a_wrong_token_gets_a_403(parent):
    assert parent.with_token("wrong").pull().status_code == 403


def test_a_child_announces_its_device_without_a_token(parent, child):
    device = build_device()

    child.push(device)

    assert parent.pull_records() == [device]


def test_an_announcement_never_updates_an_existing_device(parent, child):
    parent_device = build_device(role="parent")
    parent.push(parent_device)

    response = child.push(parent_device | {"role": "child", "updatedAt": LATER})

    assert response.status_code == 200
    assert parent.pull_records() == [parent_device]


def test_a_workspace_does_not_read_the_records_of_another(parent, other_workspace_parent):
    parent.push(build_note())

    assert other_workspace_parent.pull_records() == []


def test_equal_ids_in_two_workspaces_are_separate_records(parent, other_workspace_parent):
    staff = build_staff()
    other_staff = staff | {"name": "Other", "updatedAt": LATER}

    parent.push(staff)
    other_workspace_parent.push(other_staff)

    assert parent.pull_records() == [staff]
    assert other_workspace_parent.pull_records() == [other_staff]


def test_a_token_is_not_valid_in_another_workspace(child, other_workspace_parent):
    client = child.with_token(other_workspace_parent.parent_token)

    assert client.push(build_note()).status_code == 403

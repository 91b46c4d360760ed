import hashlib
import re

import pytest

from tests.factories import build_note


def create_workspace(app, address="192.0.2.1", forwarded_for=""):
    return app.test_client().post(
        "/workspaces",
        environ_base={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for},
    )


@pytest.fixture
def limited_app(build_app):
    """An app whose limit of one workspace per hour 192.0.2.1 has already reached."""
    app = build_app(WORKSPACE_CREATIONS_PER_HOUR="1")
    create_workspace(app)
    return app


def test_a_sync_key_has_20_crockford_base32_characters(app):
    response = create_workspace(app)

    assert response.status_code == 201
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{20}", response.json["syncKey"])


def test_stores_credentials_as_sha256_hashes(parent, database):
    hashes = database.execute("SELECT sync_key_hash, token_hash FROM workspaces, parent_tokens")

    assert hashes.fetchone() == (
        hashlib.sha256(parent.sync_key.encode()).digest(),
        hashlib.sha256(parent.parent_token.encode()).digest(),
    )


def test_creation_past_the_limit_gets_a_429(limited_app, database):
    response = create_workspace(limited_app)

    assert response.status_code == 429
    assert response.retry_after is not None
    assert database.execute("SELECT count(*) FROM workspaces").fetchone() == (1,)


@pytest.mark.usefixtures("limited_app")
def test_workers_share_the_creation_limit(build_app):
    second_worker = build_app(WORKSPACE_CREATIONS_PER_HOUR="1")

    assert create_workspace(second_worker).status_code == 429


def test_the_creation_limit_resets_when_the_window_expires(limited_app, database):
    database.execute("UPDATE creation_windows SET expires_at = now()")

    assert create_workspace(limited_app).status_code == 201


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.7", "192.0.2.8", 201),
        ("192.0.2.7", "::ffff:192.0.2.7", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("", "", 429),
    ],
)
def test_the_creation_limit_applies_per_client_network(
    limited_app, first_address, second_address, expected_status
):
    create_workspace(limited_app, first_address)

    assert create_workspace(limited_app, second_address).status_code == expected_status


def test_ignores_x_forwarded_for_without_a_trusted_proxy(limited_app):
    assert create_workspace(limited_app, forwarded_for="198.51.100.1").status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("198.51.100.2", 201), ("198.51.100.2, 198.51.100.1", 429)],
)
def test_uses_the_address_that_the_trusted_proxy_appended(
    build_app, forwarded_for, expected_status
):
    app = build_app(WORKSPACE_CREATIONS_PER_HOUR="1", TRUSTED_PROXY_COUNT="1")
    create_workspace(app, forwarded_for="198.51.100.1")

    assert create_workspace(app, forwarded_for=forwarded_for).status_code == expected_status


def test_deletion_erases_the_records_and_tokens(parent, database):
    parent.push(build_note())

    response = parent.delete_workspace()

    assert response.status_code == 204
    assert database.execute("SELECT * FROM records").fetchall() == []
    assert database.execute("SELECT * FROM parent_tokens").fetchall() == []


def test_the_key_of_a_deleted_workspace_gets_a_401(parent, child):
    parent.delete_workspace()

    assert child.pull().status_code == 401


def test_deletion_keeps_other_workspaces(parent, other_workspace_parent):
    note = build_note()
    other_workspace_parent.push(note)

    parent.delete_workspace()

    assert other_workspace_parent.pull_records() == [note]


def test_deletion_without_a_token_gets_a_403(child):
    assert child.delete_workspace().status_code == 403
    assert child.pull().status_code == 200

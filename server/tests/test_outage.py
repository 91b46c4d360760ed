from contextlib import contextmanager

import pytest
from sqlalchemy import text

from dev_tools.databases import connect_to_maintenance_database
from flipsign_server.settings import parse_database_url
from tests.factories import build_note

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
)


@contextmanager
def simulate_outage(database_url):
    """Close every connection to the test database and refuse new ones."""
    url = parse_database_url(database_url)
    with connect_to_maintenance_database(url) as connection:
        connection.execute(text(f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS false"))
        try:
            connection.execute(TERMINATE_CONNECTIONS, {"name": url.database})
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS true"))


def test_health_gets_a_200_while_the_database_answers(child):
    response = child.send_request("GET", "/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/health"),
        ("POST", "/workspaces"),
        ("DELETE", "/workspace"),
        ("POST", "/parent-tokens"),
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
    ],
)
def test_every_route_gets_a_503_during_an_outage(parent, database_url, method, path):
    with simulate_outage(database_url):
        response = parent.send_request(method, path)

    assert response.status_code == 503
    assert response.json == {"message": "The database is unavailable.", "fieldErrors": {}}


def test_a_push_that_failed_during_an_outage_succeeds_after_it(parent, database_url):
    note = build_note()
    with simulate_outage(database_url):
        parent.push(note)

    assert parent.push(note).status_code == 200
    assert parent.pull_records() == [note]


def test_replaces_pooled_connections_that_closed_between_requests(parent, database_url):
    with simulate_outage(database_url):
        pass

    assert parent.push(build_note()).status_code == 200

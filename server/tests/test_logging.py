import json
from contextlib import suppress
from urllib.error import HTTPError
from urllib.request import Request, urlopen

import pytest

from dev_tools.gunicorn_process import run_gunicorn
from tests.factories import build_pin

PIN = "7305"
WRONG_PIN = "6194"


@pytest.fixture
def break_record_writes(database):
    """Return a function after which an INSERT into records is an unhandled error."""
    yield lambda: database.execute(
        "ALTER TABLE records ADD CONSTRAINT fail CHECK (false) NOT VALID"
    )
    database.execute("ALTER TABLE records DROP CONSTRAINT IF EXISTS fail")


def post_json(url, headers, body):
    with suppress(HTTPError):
        urlopen(Request(url, json.dumps(body).encode(), headers)).close()


def test_credentials_and_pins_stay_out_of_the_logs(
    parent, database_url, break_record_writes, capfd
):
    pin_record = build_pin(PIN)
    push_body = {"records": [pin_record], "lastAcknowledgedAt": None}

    with run_gunicorn(database_url, "--log-level=debug", "--access-logfile=-") as url:
        post_json(f"{url}/sync/push", parent.headers, push_body)
        for pin in (PIN, WRONG_PIN, f"{PIN}x"):
            post_json(f"{url}/parent-tokens", parent.headers, {"pin": pin})
        break_record_writes()
        post_json(f"{url}/sync/push", parent.headers, push_body)

    log = "".join(capfd.readouterr())
    secrets = [
        parent.sync_key,
        parent.parent_token,
        pin_record["pinHash"][:8],
        pin_record["pinSalt"][:8],
        f"'{PIN}",
        f'"{PIN}',
        f"'{WRONG_PIN}",
        f'"{WRONG_PIN}',
    ]
    assert "Exception on /sync/push" in log
    assert [secret for secret in secrets if secret in log] == []

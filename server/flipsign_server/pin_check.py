"""Verification of a workspace's PIN, with a lockout against guessing."""

import hashlib
import hmac
from datetime import timedelta

from apiflask import HTTPError
from sqlalchemy import func, select

from flipsign_server.auth import UnknownSyncKeyError
from flipsign_server.database import db
from flipsign_server.errors import RateLimitError
from flipsign_server.models import Record, Workspace
from flipsign_server.record_schemas import Pin

FAILURES_PER_LOCKOUT = 5
FIRST_LOCKOUT_SECONDS = 60
MAX_LOCKOUT_SECONDS = 24 * 60 * 60


def verify_pin(workspace_id: int, pin: str) -> None:
    """Raise a 403 or 429 unless pin is correct. On success, the caller commits."""
    # The row lock serializes concurrent attempts, so that each one is counted.
    workspace = db.session.get(Workspace, workspace_id, with_for_update=True)
    if workspace is None:  # The workspace was deleted after authentication.
        raise UnknownSyncKeyError

    now = db.session.scalars(select(func.clock_timestamp())).one()
    if workspace.pin_locked_until and workspace.pin_locked_until > now:
        raise RateLimitError("pin: too many wrong attempts.", workspace.pin_locked_until - now)

    record = db.session.get(Record, {"workspace_id": workspace_id, "type": "pin", "id": "pin"})
    if record is None:
        raise HTTPError(403, "pin: the workspace has no pin record yet.")

    if not is_pin_correct(pin, Pin.model_validate_json(record.body)):
        workspace.failed_pin_count += 1
        lockout_count, remainder = divmod(workspace.failed_pin_count, FAILURES_PER_LOCKOUT)
        if remainder == 0:
            workspace.pin_locked_until = now + get_lockout_duration(lockout_count)
        db.session.commit()
        raise HTTPError(403, "pin: does not match the workspace's PIN.")

    workspace.failed_pin_count = 0


def is_pin_correct(pin: str, pin_record: Pin) -> bool:
    digest = hashlib.sha256((pin_record.pin_salt + pin).encode()).digest()
    return hmac.compare_digest(digest, bytes.fromhex(pin_record.pin_hash))


def get_lockout_duration(lockout_count: int) -> timedelta:
    seconds = FIRST_LOCKOUT_SECONDS * 2 ** (lockout_count - 1)
    return timedelta(seconds=min(seconds, MAX_LOCKOUT_SECONDS))

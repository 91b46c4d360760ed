"""Stores pushed records and resolves their conflicts."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Connection, Interval, and_, bindparam, case, func, update
from sqlalchemy.dialects.postgresql import insert

from flipsign_server.auth import Caller, UnknownSyncKeyError
from flipsign_server.database import db
from flipsign_server.models import ParentToken, Record, Workspace
from flipsign_server.record_schemas import APPEND_ONLY_TYPES, BaseRecord

MICROSECOND = timedelta(microseconds=1)

ADVANCE_WORKSPACE_CLOCK = (
    update(Workspace)
    .where(Workspace.id == bindparam("workspace_id"))
    .values(
        last_changed_at=func.greatest(
            func.clock_timestamp(), Workspace.last_changed_at + MICROSECOND
        )
        + bindparam("duration", type_=Interval)
    )
    .returning(Workspace.last_changed_at)
)

SAVE_ACKNOWLEDGEMENT = (
    update(ParentToken)
    .where(ParentToken.token_hash == bindparam("caller_token_hash"))
    .values(last_acknowledged_at=bindparam("acknowledged_at"))
)

INSERT_RECORD = insert(Record)
INSERT_NEW_RECORD = INSERT_RECORD.on_conflict_do_nothing()

# A different version that loses the conflict still advances changed_at. The sender's next pull
# then returns the stored version, even if its cursor had already passed it.
pushed = INSERT_RECORD.excluded
UPSERT_RECORD = INSERT_RECORD.on_conflict_do_update(
    index_elements=[Record.workspace_id, Record.type, Record.id],
    set_={
        "body": case((pushed.updated_at > Record.updated_at, pushed.body), else_=Record.body),
        "updated_at": func.greatest(pushed.updated_at, Record.updated_at),
        "changed_at": pushed.changed_at,
    },
    where=and_(
        *(Record.type != record_type for record_type in APPEND_ONLY_TYPES),
        Record.body != pushed.body,
    ),
)


def store_records(caller: Caller, records: Sequence[BaseRecord]) -> datetime:
    """Apply records in order, in one transaction, and return the push's acknowledgedAt.

    A caller without a parent token can add records but never changes an existing one.
    """
    rows = [
        {
            "workspace_id": caller.workspace_id,
            "type": record.type,
            "id": record.id,
            "updated_at": datetime.fromisoformat(record.updated_at),
            "body": record.model_dump_json(),
        }
        for record in records
    ]
    with db.engine.begin() as connection:
        # An empty push still needs one timestamp, for its acknowledgement.
        timestamps = reserve_timestamps(connection, caller.workspace_id, max(len(rows), 1))
        acknowledged_at = timestamps[-1]
        for row, changed_at in zip(rows, timestamps, strict=False):
            row["changed_at"] = changed_at
        if rows:
            connection.execute(UPSERT_RECORD if caller.is_parent else INSERT_NEW_RECORD, rows)
        if caller.is_parent:
            connection.execute(
                SAVE_ACKNOWLEDGEMENT,
                {"caller_token_hash": caller.token_hash, "acknowledged_at": acknowledged_at},
            )
    return acknowledged_at


def reserve_timestamps(connection: Connection, workspace_id: int, count: int) -> list[datetime]:
    """Return count ascending timestamps, each later than any that the workspace has used.

    The UPDATE locks the workspace row until commit, so pushes commit in timestamp order.
    Otherwise a pull could move its cursor past a push that has not committed yet.
    """
    last_timestamp: datetime | None = connection.scalar(
        ADVANCE_WORKSPACE_CLOCK,
        {"workspace_id": workspace_id, "duration": (count - 1) * MICROSECOND},
    )
    if last_timestamp is None:  # The workspace was deleted after authentication.
        raise UnknownSyncKeyError
    return [last_timestamp - offset * MICROSECOND for offset in reversed(range(count))]

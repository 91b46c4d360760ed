"""Reads a workspace's records in pages, ordered by changed_at."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Boolean, bindparam, case, func, or_, select

from flipsign_server.auth import Caller
from flipsign_server.database import fetch_rows
from flipsign_server.limits import MAX_PAGE_BYTES, MAX_PAGE_RECORDS
from flipsign_server.models import Record


@dataclass(frozen=True)
class Page:
    bodies: list[str]
    cursor: datetime
    has_more: bool


body_size = func.octet_length(Record.body)
preceding_size = func.sum(body_size).over(order_by=Record.changed_at, rows=(None, 0)) - body_size

# Rows past the size limit have a NULL body, so they are counted but not transferred.
SELECT_PAGE = (
    select(Record.changed_at, case((preceding_size < MAX_PAGE_BYTES, Record.body)).label("body"))
    .where(
        Record.workspace_id == bindparam("workspace_id"),
        Record.changed_at > bindparam("since"),
        or_(Record.type != "pin", bindparam("is_parent", type_=Boolean)),
    )
    .order_by(Record.changed_at)
    .limit(MAX_PAGE_RECORDS + 1)
)


def read_page(caller: Caller, since: datetime) -> Page:
    if since >= caller.last_changed_at:
        return Page(bodies=[], cursor=since, has_more=False)

    parameters = {
        "workspace_id": caller.workspace_id,
        "since": since,
        "is_parent": caller.is_parent,
    }
    rows = fetch_rows(SELECT_PAGE, parameters)
    page_rows = [row for row in rows[:MAX_PAGE_RECORDS] if row.body is not None]
    return Page(
        bodies=[row.body for row in page_rows],
        cursor=page_rows[-1].changed_at if page_rows else since,
        has_more=len(rows) > len(page_rows),
    )

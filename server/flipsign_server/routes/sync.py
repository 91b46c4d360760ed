from datetime import UTC, datetime

from apiflask import APIBlueprint, HTTPError
from flask import Response

from flipsign_server.auth import (
    Caller,
    InvalidParentTokenError,
    get_caller,
    reject_wrong_parent_token,
    sync_key_auth,
)
from flipsign_server.field_types import format_instant
from flipsign_server.openapi import (
    BODY_ERRORS,
    DATABASE_ERRORS,
    KEY_AND_OPTIONAL_TOKEN,
    TOKEN_ERRORS,
)
from flipsign_server.record_reader import read_page
from flipsign_server.record_schemas import BaseRecord, Device
from flipsign_server.record_writer import store_records
from flipsign_server.route_schemas import (
    InvalidRecord,
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
    Rejection,
)

EPOCH = datetime.fromtimestamp(0, UTC)

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


@blueprint.post("/push")
@blueprint.auth_required(sync_key_auth)
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
@blueprint.doc(
    operation_id="pushRecords",
    security=KEY_AND_OPTIONAL_TOKEN,
    responses={
        409: "The database was restored from an older dump",
        **BODY_ERRORS,
        **TOKEN_ERRORS,
        **DATABASE_ERRORS,
    },
)
def push_records(body: PushRequest) -> PushResponse:
    """Store changed records.

    Requires a parent token, unless the body is a single device record with role child.
    An invalid record is listed in rejections and does not affect the others.
    """
    caller = get_caller()
    reject_wrong_parent_token()
    if not caller.is_parent and not is_child_announcement(body):
        raise InvalidParentTokenError
    if caller.is_parent and has_lost_acknowledged_push(caller, body.last_acknowledged_at):
        raise HTTPError(409, "lastAcknowledgedAt: later than this token's last acknowledgement.")

    valid_records = [record for record in body.records if isinstance(record, BaseRecord)]
    rejections = [
        Rejection(index=index, message=record.message)
        for index, record in enumerate(body.records)
        if isinstance(record, InvalidRecord)
    ]
    acknowledged_at = store_records(caller, valid_records)
    return PushResponse(acknowledged_at=format_instant(acknowledged_at), rejections=rejections)


@blueprint.get("/pull")
@blueprint.auth_required(sync_key_auth)
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
@blueprint.doc(
    operation_id="pullRecords",
    security=KEY_AND_OPTIONAL_TOKEN,
    responses={403: "The parent token is wrong", **DATABASE_ERRORS},
)
def pull_records(query: PullQuery) -> Response:
    """Get one page of the records that changed after a cursor.

    The pin record is included only with a parent token.
    """
    reject_wrong_parent_token()
    page = read_page(get_caller(), datetime.fromisoformat(query.since) if query.since else EPOCH)
    # The bodies are already validated JSON, so they are joined without being parsed again.
    document = b'{"records":[%b],"cursor":"%b","hasMore":%b}' % (
        b",".join(body.encode() for body in page.bodies),
        format_instant(page.cursor).encode(),
        b"true" if page.has_more else b"false",
    )
    return Response(document, mimetype="application/json")


def is_child_announcement(body: PushRequest) -> bool:
    match body.records:
        case [Device(role="child")]:
            return True
        case _:
            return False


def has_lost_acknowledged_push(caller: Caller, client_acknowledged_at: str | None) -> bool:
    """Return whether the client holds an acknowledgement that the database has no trace of."""
    if client_acknowledged_at is None:
        return False
    return datetime.fromisoformat(client_acknowledged_at) > (caller.last_acknowledged_at or EPOCH)

"""Authentication by sync key, and authorization by parent token."""

from dataclasses import dataclass
from datetime import datetime
from typing import cast

from apiflask import HTTPError, HTTPTokenAuth
from flask import request
from sqlalchemy import and_, bindparam, select

from flipsign_server.credentials import hash_credential
from flipsign_server.database import fetch_rows
from flipsign_server.models import ParentToken, Workspace

PARENT_TOKEN_HEADER = "X-Parent-Token"

sync_key_auth = HTTPTokenAuth(name="SyncKey", description="The workspace's sync key.")


class UnknownSyncKeyError(HTTPError):
    status_code = 401
    message = "Authorization: the sync key is missing or unknown."
    headers = (("WWW-Authenticate", "Bearer"),)


class InvalidParentTokenError(HTTPError):
    status_code = 403
    message = f"{PARENT_TOKEN_HEADER}: the token is missing or not valid for this workspace."


@dataclass(frozen=True)
class Caller:
    """The request's workspace and, if the request has a valid one, its parent token."""

    workspace_id: int
    last_changed_at: datetime
    token_hash: bytes | None
    last_acknowledged_at: datetime | None

    @property
    def is_parent(self) -> bool:
        return self.token_hash is not None


SELECT_CALLER = (
    select(
        Workspace.id,
        Workspace.last_changed_at,
        ParentToken.token_hash,
        ParentToken.last_acknowledged_at,
    )
    .outerjoin(
        ParentToken,
        and_(
            ParentToken.workspace_id == Workspace.id,
            ParentToken.token_hash == bindparam("token_hash"),
        ),
    )
    .where(Workspace.sync_key_hash == bindparam("sync_key_hash"))
)


@sync_key_auth.verify_token
def find_caller(sync_key: str) -> Caller | None:
    parameters = {
        "sync_key_hash": hash_credential(sync_key),
        "token_hash": hash_credential(request.headers.get(PARENT_TOKEN_HEADER, "")),
    }
    rows = fetch_rows(SELECT_CALLER, parameters)
    return Caller(*rows[0]) if rows else None


@sync_key_auth.error_handler
def reject_sync_key(_status_code: int) -> None:
    raise UnknownSyncKeyError


def get_caller() -> Caller:
    return cast(Caller, sync_key_auth.current_user)


def reject_wrong_parent_token() -> None:
    """Raise a 403 if the request has a parent token that is not valid. A missing one passes."""
    if request.headers.get(PARENT_TOKEN_HEADER) and not get_caller().is_parent:
        raise InvalidParentTokenError

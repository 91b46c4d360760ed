from apiflask import APIBlueprint, EmptySchema
from flask import Response, current_app, request
from sqlalchemy import delete

from flipsign_server.auth import InvalidParentTokenError, get_caller, sync_key_auth
from flipsign_server.creation_limit import enforce_creation_limit
from flipsign_server.credentials import add_parent_token, generate_sync_key, hash_credential
from flipsign_server.database import db
from flipsign_server.models import Workspace
from flipsign_server.openapi import DATABASE_ERRORS, KEY_AND_TOKEN, TOKEN_ERRORS
from flipsign_server.route_schemas import WorkspaceResponse

blueprint = APIBlueprint("workspaces", __name__)


@blueprint.post("/workspaces")
@blueprint.output(WorkspaceResponse, status_code=201)
@blueprint.doc(
    operation_id="createWorkspace",
    responses={429: "Too many workspaces created from this address", **DATABASE_ERRORS},
)
def create_workspace() -> WorkspaceResponse:
    """Create a workspace and its first parent token."""
    enforce_creation_limit(request.remote_addr, current_app.config["WORKSPACE_CREATIONS_PER_HOUR"])
    sync_key = generate_sync_key()
    workspace = Workspace(sync_key_hash=hash_credential(sync_key))
    db.session.add(workspace)
    db.session.flush()
    parent_token = add_parent_token(workspace.id)
    db.session.commit()
    return WorkspaceResponse(sync_key=sync_key, parent_token=parent_token)


@blueprint.delete("/workspace")
@blueprint.auth_required(sync_key_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="deleteWorkspace", security=KEY_AND_TOKEN, responses=TOKEN_ERRORS | DATABASE_ERRORS
)
def delete_workspace() -> Response:
    """Erase the workspace with its records and tokens."""
    caller = get_caller()
    if not caller.is_parent:
        raise InvalidParentTokenError
    db.session.execute(delete(Workspace).where(Workspace.id == caller.workspace_id))
    db.session.commit()
    return Response(status=204)

from apiflask import APIBlueprint

from flipsign_server.auth import get_caller, sync_key_auth
from flipsign_server.credentials import add_parent_token
from flipsign_server.database import db
from flipsign_server.openapi import BODY_ERRORS, DATABASE_ERRORS
from flipsign_server.pin_check import verify_pin
from flipsign_server.route_schemas import ParentTokenRequest, ParentTokenResponse

blueprint = APIBlueprint("parent_tokens", __name__, tag="Parent tokens")


@blueprint.post("/parent-tokens")
@blueprint.auth_required(sync_key_auth)
@blueprint.input(ParentTokenRequest, arg_name="body")
@blueprint.output(ParentTokenResponse, status_code=201)
@blueprint.doc(
    operation_id="createParentToken",
    responses={403: "Wrong PIN", 429: "Too many wrong PINs", **BODY_ERRORS, **DATABASE_ERRORS},
)
def create_parent_token(body: ParentTokenRequest) -> ParentTokenResponse:
    """Exchange the workspace's PIN for a parent token."""
    workspace_id = get_caller().workspace_id
    verify_pin(workspace_id, body.pin)
    parent_token = add_parent_token(workspace_id)
    db.session.commit()
    return ParentTokenResponse(parent_token=parent_token)

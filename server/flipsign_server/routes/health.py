from apiflask import APIBlueprint
from sqlalchemy import select

from flipsign_server.database import fetch_rows
from flipsign_server.openapi import DATABASE_ERRORS
from flipsign_server.route_schemas import HealthResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@blueprint.doc(operation_id="getHealth", responses=DATABASE_ERRORS)
def get_health() -> HealthResponse:
    """Check that the database answers."""
    fetch_rows(select(1), {})
    return HealthResponse(status="ok")

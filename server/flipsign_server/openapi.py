"""Settings for the OpenAPI document, from which the app's API types are generated."""

import json
import re
from typing import Any

from apiflask import APIFlask

from flipsign_server.auth import PARENT_TOKEN_HEADER
from flipsign_server.errors import ERROR_SCHEMA

KEY_AND_TOKEN: list[Any] = [{"SyncKey": [], "ParentToken": []}]
KEY_AND_OPTIONAL_TOKEN: list[Any] = [*KEY_AND_TOKEN, {"SyncKey": []}]

BODY_ERRORS = {400: "The body is not valid JSON", 413: "The request is too large"}
TOKEN_ERRORS = {403: "The parent token is missing or wrong"}
DATABASE_ERRORS = {503: "The database is unavailable"}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_SERVERS=False,
        AUTH_ERROR_DESCRIPTION="The sync key is missing or unknown",
        HTTP_ERROR_SCHEMA=ERROR_SCHEMA,
        VALIDATION_ERROR_SCHEMA={"$ref": "#/components/schemas/HTTPError"},
    )
    app.security_schemes = {
        "ParentToken": {"type": "apiKey", "in": "header", "name": PARENT_TOKEN_HEADER}
    }
    app.spec_processor(shorten_schema_names)


def shorten_schema_names(spec: Any) -> dict[str, Any]:
    """Merge APIFlask's per-parent copies of a nested model ("PushRequest.Item") into "Item"."""
    schemas = spec["components"]["schemas"]
    spec["components"]["schemas"] = {name.split(".")[-1]: schemas[name] for name in schemas}
    document = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(spec))
    return dict(json.loads(document))

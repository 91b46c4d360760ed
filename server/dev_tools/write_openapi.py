"""Writes openapi.json from the routes. Usage: python -m dev_tools.write_openapi"""

import json
from pathlib import Path

from flipsign_server import create_app
from flipsign_server.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # Building the document opens no connection, so the URL needs no host or database.
    app = create_app(Settings(database_url="postgresql://"))
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())

"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from flipsign_server.database import configure_database, db
from flipsign_server.errors import register_error_handlers
from flipsign_server.openapi import configure_openapi
from flipsign_server.request_body import (
    MAX_BUFFERED_BYTES,
    DepthCheckedJSONProvider,
    buffer_request_body,
)
from flipsign_server.responses import compress_response, disable_caching
from flipsign_server.routes import health, parent_tokens, sync, workspaces
from flipsign_server.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or Settings()
    app = APIFlask(__name__, title="Flipsign sync API", version="1.0.0", docs_path=None)
    app.json = DepthCheckedJSONProvider(app)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BUFFERED_BYTES,
        WORKSPACE_CREATIONS_PER_HOUR=settings.workspace_creations_per_hour,
    )

    configure_database(app, settings.database_url)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    configure_openapi(app)
    register_error_handlers(app)
    app.before_request(buffer_request_body)
    app.after_request(disable_caching)
    app.after_request(compress_response)
    for route_module in (health, parent_tokens, sync, workspaces):
        app.register_blueprint(route_module.blueprint)
    return app

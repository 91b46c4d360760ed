import psycopg
import pytest

from dev_tools.databases import create_temporary_database
from dev_tools.gunicorn_process import run_migrations
from flipsign_server import create_app
from flipsign_server.database import db
from flipsign_server.settings import Settings
from tests.api_client import ApiClient
from tests.factories import PIN, build_pin


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        run_migrations(url)
        yield url


@pytest.fixture
def database(database_url):
    """A direct connection to the test database, whose tables start empty."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DELETE FROM workspaces; DELETE FROM creation_windows")
        yield connection


@pytest.fixture
def build_app(database, database_url, monkeypatch):
    """Return a function that builds an app from environment variables given as keywords."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    apps = []

    def build(**environment):
        for name, value in {"DATABASE_URL": database_url, **environment}.items():
            monkeypatch.setenv(name, value)
        apps.append(create_app())
        return apps[-1]

    yield build
    for app in apps:
        with app.app_context():
            for engine in db.engines.values():
                engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def parent(app):
    return ApiClient.create_workspace(app)


@pytest.fixture
def child(parent):
    return parent.with_token(None)


@pytest.fixture
def second_parent(parent, child):
    parent.push(build_pin())
    return child.with_token(child.request_token(PIN).json["parentToken"])


@pytest.fixture
def other_workspace_parent(app):
    return ApiClient.create_workspace(app)

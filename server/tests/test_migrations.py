import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev_tools.databases import create_temporary_database
from flipsign_server.database import db


@pytest.fixture(autouse=True)
def migrate_new_database(build_app):
    with create_temporary_database() as url, build_app(DATABASE_URL=url).app_context():
        flask_migrate.upgrade()
        yield


def test_the_migrations_match_the_models():
    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_a_full_downgrade_removes_every_table():
    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]

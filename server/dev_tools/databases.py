"""Creates or drops the database that DATABASE_URL names.

Usage: python -m dev_tools.databases {create,drop}
"""

import argparse
import os
import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from flipsign_server.settings import parse_database_url


def connect_to_maintenance_database(url: URL) -> Connection:
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    return engine.connect()


def quote_database_name(connection: Connection, url: URL) -> str:
    if not url.database:
        raise ValueError("The database URL has no database name.")
    return connection.dialect.identifier_preparer.quote_identifier(url.database)


def create_database(url: URL) -> None:
    """Create the database unless it exists."""
    with connect_to_maintenance_database(url) as connection:
        name = quote_database_name(connection, url)
        select_existing = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(select_existing, {"name": url.database}):
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(url: URL) -> None:
    with connect_to_maintenance_database(url) as connection:
        name = quote_database_name(connection, url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server that TEST_DATABASE_URL names."""
    server_url = parse_database_url(os.environ.get("TEST_DATABASE_URL", "postgresql://"))
    url = server_url.set(database=f"flipsign_test_{uuid.uuid4().hex}")
    create_database(url)
    try:
        yield url.set(drivername="postgresql").render_as_string(hide_password=False)
    finally:
        drop_database(url)


def main() -> None:
    actions = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    action = actions[parser.parse_args().action]
    try:
        action(parse_database_url(os.environ["DATABASE_URL"]))
    except DBAPIError as error:
        sys.exit(str(error.orig))


if __name__ == "__main__":
    main()

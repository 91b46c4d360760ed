"""The database extension and its two connection pools: transactional and autocommit."""

from collections.abc import Mapping, Sequence
from typing import Any

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Executable, Row
from sqlalchemy.exc import DBAPIError

from flipsign_server.models import Base
from flipsign_server.settings import parse_database_url

READ_BIND_KEY = "read"
ENGINE_OPTIONS = {
    # Statement parameters include credential hashes and record bodies; keep them out of logs.
    "hide_parameters": True,
    "pool_timeout": 5,
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
}

db = SQLAlchemy(model_class=Base)


def configure_database(app: Flask, database_url: str) -> None:
    url = parse_database_url(database_url)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=url,
        SQLALCHEMY_ENGINE_OPTIONS={**ENGINE_OPTIONS, "pool_pre_ping": True},
        SQLALCHEMY_BINDS={
            READ_BIND_KEY: {**ENGINE_OPTIONS, "url": url, "isolation_level": "AUTOCOMMIT"}
        },
    )
    db.init_app(app)


def fetch_rows(
    statement: Executable, parameters: Mapping[str, Any]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run one SELECT in one round trip: no ping, BEGIN or ROLLBACK.

    If the pooled connection has closed, the statement is repeated on a new one.
    """

    def execute_statement() -> Sequence[Row[*tuple[Any, ...]]]:
        with db.engines[READ_BIND_KEY].connect() as connection:
            return connection.execute(statement, parameters).all()

    try:
        return execute_statement()
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    return execute_statement()

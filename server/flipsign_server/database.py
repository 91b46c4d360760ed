"""The database extension and its connection options."""

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection

from flipsign_server.models import Base

ENGINE_OPTIONS = {
    # Statement parameters include credential hashes and record bodies; keep them out of logs.
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_timeout": 5,
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
}

db = SQLAlchemy(model_class=Base)


def open_read_connection() -> Connection:
    """Open a connection for a single SELECT, without the BEGIN and ROLLBACK round trips."""
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")

"""Database tables."""

from datetime import datetime

from sqlalchemy import BigInteger, DateTime, ForeignKey, Identity, Index, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


class Workspace(Base):
    """The group of devices that share one sync key."""

    __tablename__ = "workspaces"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    sync_key_hash: Mapped[bytes] = mapped_column(unique=True)
    # Upper bound of Record.changed_at in this workspace.
    last_changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    failed_pin_count: Mapped[int] = mapped_column(server_default="0")
    pin_locked_until: Mapped[datetime | None]


class ParentToken(Base):
    """One parent device's permission to write to a workspace."""

    __tablename__ = "parent_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    workspace_id: Mapped[int] = mapped_column(
        ForeignKey(Workspace.id, ondelete="CASCADE"), index=True
    )
    last_acknowledged_at: Mapped[datetime | None]


class Record(Base):
    """The current version of one synced record."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "workspace_id", "changed_at"),)

    workspace_id: Mapped[int] = mapped_column(
        ForeignKey(Workspace.id, ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # From the device's clock; decides conflicts.
    updated_at: Mapped[datetime]
    # From the server's clock; unique within the workspace and the basis of pull cursors.
    changed_at: Mapped[datetime]
    # Validated JSON, stored as text so that a pull returns it without parsing.
    body: Mapped[str]


class CreationWindow(Base):
    """The number of workspace creations that one client requested in its current hour."""

    __tablename__ = "creation_windows"

    client_network: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

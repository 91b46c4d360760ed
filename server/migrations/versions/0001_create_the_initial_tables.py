"""Create the initial tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "creation_windows",
        sa.Column("client_network", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("client_network", name=op.f("pk_creation_windows")),
    )
    op.create_index(
        op.f("ix_creation_windows_expires_at"), "creation_windows", ["expires_at"], unique=False
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sync_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "last_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("failed_pin_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
        sa.UniqueConstraint("sync_key_hash", name=op.f("uq_workspaces_sync_key_hash")),
    )
    op.create_table(
        "parent_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("workspace_id", sa.BigInteger(), nullable=False),
        sa.Column("last_acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_parent_tokens_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_parent_tokens")),
    )
    op.create_index(
        op.f("ix_parent_tokens_workspace_id"), "parent_tokens", ["workspace_id"], unique=False
    )
    op.create_table(
        "records",
        sa.Column("workspace_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_records_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "type", "id", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_workspace_id_changed_at"),
        "records",
        ["workspace_id", "changed_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_records_workspace_id_changed_at"), table_name="records")
    op.drop_table("records")
    op.drop_index(op.f("ix_parent_tokens_workspace_id"), table_name="parent_tokens")
    op.drop_table("parent_tokens")
    op.drop_table("workspaces")
    op.drop_index(op.f("ix_creation_windows_expires_at"), table_name="creation_windows")
    op.drop_table("creation_windows")

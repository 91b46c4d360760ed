"""Compress record bodies with LZ4, which writes and reads faster than the default pglz"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("ALTER TABLE records ALTER COLUMN body SET COMPRESSION lz4")


def downgrade() -> None:
    op.execute("ALTER TABLE records ALTER COLUMN body SET COMPRESSION default")

"""Create job tables"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "feed_updates",
        sa.Column("feed", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("feed"),
    )
    op.create_table(
        "imported_archives",
        sa.Column("network", sa.String(), nullable=False),
        sa.Column("archive_id", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("network", "archive_id"),
    )

"""Create day maps"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "day_maps",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("gts", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("day"),
    )
    # Compression would shrink the floats by little and slow down every write and read.
    op.execute("ALTER TABLE day_maps ALTER COLUMN gts SET STORAGE EXTERNAL")

"""Create apiaries and bloom records"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "apiaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("cell_id", sa.String(), nullable=False),
        sa.Column("elevation_m", sa.Float(), nullable=True),
        sa.Column("is_home", sa.Boolean(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_apiaries_cell_id"), "apiaries", ["cell_id"], unique=False)
    op.create_index(
        "ix_apiaries_home",
        "apiaries",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_home"),
    )
    op.create_index(op.f("ix_apiaries_user_id"), "apiaries", ["user_id"], unique=False)
    op.create_table(
        "bloom_records",
        sa.Column("apiary_id", sa.Uuid(), nullable=False),
        sa.Column("cell_id", sa.String(), nullable=False),
        sa.Column(
            "plant_id",
            sa.Enum(
                "hazel",
                "goat_willow",
                "blackthorn",
                "dandelion",
                "norway_maple",
                "cherry",
                "rapeseed",
                "apple",
                "horse_chestnut",
                "hawthorn",
                "black_locust",
                "linden",
                "sweet_chestnut",
                "sunflower",
                name="plantid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["apiary_id"], ["apiaries.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("apiary_id", "cell_id", "plant_id", "season"),
    )

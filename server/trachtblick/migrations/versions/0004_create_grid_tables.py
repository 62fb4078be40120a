"""Create grid tables"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "cell_forecasts",
        sa.Column("cell_id", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("gts", sa.LargeBinary(), nullable=False),
        sa.Column("sea_level_means", sa.LargeBinary(), nullable=False),
        sa.Column("night_minima", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("cell_id"),
    )
    op.create_table(
        "cell_normals",
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("cell_id", sa.String(), nullable=False),
        sa.Column("season_count", sa.Integer(), nullable=False),
        sa.Column("gts", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("season", "cell_id"),
    )
    op.create_table(
        "cell_seasons",
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("cell_id", sa.String(), nullable=False),
        sa.Column("observed_day_count", sa.Integer(), nullable=False),
        sa.Column("elevation_m", sa.Float(), nullable=False),
        sa.Column("elevation_spread_m", sa.Float(), nullable=False),
        sa.Column("gts", sa.LargeBinary(), nullable=False),
        sa.Column("sea_level_means", sa.LargeBinary(), nullable=False),
        sa.Column("is_gap", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("season", "cell_id"),
    )
    op.create_table(
        "country_seasons",
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("DE", "AT", "CH", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("observed_through", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("season", "country"),
    )
    op.create_table(
        "publications",
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "attribution",
            sa.ARRAY(
                sa.Enum(
                    "dwd",
                    "geosphere",
                    "meteoswiss",
                    "sample",
                    "replay",
                    name="weathersource",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("published_at"),
    )
    # A season row exceeds the 2 kB above which PostgreSQL compresses or moves values out of line.
    for column_name in ("gts", "sea_level_means", "is_gap"):
        op.execute(f"ALTER TABLE cell_seasons ALTER COLUMN {column_name} SET STORAGE PLAIN")

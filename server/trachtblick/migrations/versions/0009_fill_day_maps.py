"""Fill the day maps from the published seasons"""

from datetime import date, timedelta

import numpy as np
import sqlalchemy as sa
from alembic import op

from trachtblick.grid.cells import CELL_INDEXES

revision = "0009"
down_revision = "0008"

SELECT_SEASONS = sa.text("SELECT DISTINCT season FROM cell_seasons")
SELECT_CELLS = sa.text("SELECT cell_id, gts, is_gap FROM cell_seasons WHERE season = :season")
INSERT_MAP = sa.text("INSERT INTO day_maps (day, gts) VALUES (:day, :gts) ON CONFLICT DO NOTHING")


def upgrade() -> None:
    connection = op.get_bind()
    for season in connection.scalars(SELECT_SEASONS).all():
        maps = np.full((366, len(CELL_INDEXES)), np.nan, dtype="<f4")
        for cell_id, gts, is_gap in connection.execute(SELECT_CELLS, {"season": season}):
            values = np.where(np.frombuffer(is_gap, "?"), np.nan, np.frombuffer(gts, "<f4"))
            maps[: len(values), CELL_INDEXES[cell_id]] = values
        for day_index in np.flatnonzero(~np.isnan(maps).all(axis=1)).tolist():
            day = date(season, 1, 1) + timedelta(days=day_index)
            connection.execute(INSERT_MAP, {"day": day, "gts": maps[day_index].tobytes()})

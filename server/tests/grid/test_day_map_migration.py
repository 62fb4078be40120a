"""Upgrades a database that was published before `day_maps` existed."""

import numpy as np
import pytest
from sqlalchemy import insert

from dev.databases import create_temporary_database
from tests.accounts.factories import create_auth_headers, create_user
from tests.grid.factories import KASSEL_CELL_ID
from trachtblick.core.database import create_database_engine
from trachtblick.grid.models import CellSeason
from trachtblick.migrations import run_migrations


@pytest.fixture(scope="module")
def migrated_database_url():
    """Kassel's GTS in the leap year 2024 is the day of the year, and 2 January is a gap."""
    days_of_year = np.arange(1, 367)
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        run_migrations(engine, "0007")
        statement = insert(CellSeason).values(
            season=2024,
            cell_id=KASSEL_CELL_ID,
            observed_day_count=366,
            elevation_m=200,
            elevation_spread_m=0,
            gts=days_of_year.astype("<f4").tobytes(),
            sea_level_means=np.ones(366, "<f2").tobytes(),
            is_gap=(days_of_year == 2).tobytes(),
        )
        with engine.begin() as connection:
            connection.execute(statement)
        run_migrations(engine)
        engine.dispose()
        yield database_url


def test_upgrade_keeps_past_grids(app, client, session):
    headers = create_auth_headers(app, create_user(session))

    grids = [
        client.get("/grid", params={"date": day}, headers=headers).json()
        for day in ("2024-01-01", "2024-01-02", "2024-12-31")
    ]

    assert [
        {cell["cellId"]: cell["gts"] for cell in grid["cells"] if cell["gts"] is not None}
        for grid in grids
    ] == [{KASSEL_CELL_ID: 1}, {}, {KASSEL_CELL_ID: 366}]

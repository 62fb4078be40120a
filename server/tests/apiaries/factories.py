from datetime import UTC, datetime

from trachtblick.apiaries.models import Apiary, BloomRecord
from trachtblick.grid.cells import find_cell_id

KASSEL = {"lat": 51.3, "lon": 9.5}
BERN = {"lat": 46.95, "lon": 7.45}
CREATION_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def create_apiary(session, user, **fields):
    """Commit an apiary without alert rules. `fields` override the columns of `Apiary`."""
    defaults = {"name": "Garten", "created_at": CREATION_TIME, "updated_at": CREATION_TIME}
    columns = defaults | KASSEL | fields
    apiary = Apiary(
        user_id=user.id, cell_id=find_cell_id(columns["lat"], columns["lon"]), **columns
    )
    session.add(apiary)
    session.commit()
    return apiary


def create_bloom_record(session, apiary, plant_id, date):
    record = BloomRecord(
        apiary_id=apiary.id,
        cell_id=apiary.cell_id,
        plant_id=plant_id,
        season=date.year,
        date=date,
        updated_at=CREATION_TIME,
    )
    session.add(record)
    session.commit()
    return record

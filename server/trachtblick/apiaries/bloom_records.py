"""The flowering dates that a beekeeper records at an apiary. The caller commits."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlmodel import Session, col, delete, select

from trachtblick.apiaries.models import Apiary, BloomRecord
from trachtblick.core.errors import ApiError
from trachtblick.phenology.plants import PLANTS_BY_ID, PlantId
from trachtblick.phenology.plausibility import get_plausible_range
from trachtblick.phenology.sites import create_single_site
from trachtblick.phenology.weather_loading import load_cell_weather


def load_bloom_records(session: Session, apiary: Apiary) -> Sequence[BloomRecord]:
    """Return the records of the apiary's current cell, newest first."""
    statement = select(BloomRecord).where(
        BloomRecord.apiary_id == apiary.id, BloomRecord.cell_id == apiary.cell_id
    )
    return session.exec(
        statement.order_by(col(BloomRecord.date).desc(), BloomRecord.plant_id)
    ).all()


def save_bloom_record(
    session: Session, apiary: Apiary, plant_id: PlantId, day: date, now: datetime
) -> BloomRecord:
    record = BloomRecord(
        apiary_id=apiary.id,
        cell_id=apiary.cell_id,
        plant_id=plant_id,
        season=day.year,
        date=day,
        updated_at=now,
    )
    return session.merge(record)


def delete_bloom_record(session: Session, apiary: Apiary, plant_id: PlantId, season: int) -> None:
    session.exec(
        delete(BloomRecord).filter_by(
            apiary_id=apiary.id, cell_id=apiary.cell_id, plant_id=plant_id, season=season
        )
    )


def validate_record_date(day: date, season: int, today: date) -> None:
    if day.year != season:
        raise ApiError(422, "date_outside_season", f"date must be in {season}.")
    if day > today:
        raise ApiError(422, "future_date", f"date must not be after {today}.")


def reject_implausible_date(
    session: Session, apiary: Apiary, plant_id: PlantId, day: date, today: date
) -> None:
    weather = load_cell_weather(
        session, [apiary.cell_id], min(today, date(day.year, 12, 31)), today
    )
    site = create_single_site(0, apiary.elevation_m)
    first_date, last_date = get_plausible_range(weather, site, PLANTS_BY_ID[plant_id])
    if not first_date <= day <= last_date:
        message = f"date is outside {first_date} to {last_date}. Set isConfirmed to save it."
        raise ApiError(409, "implausible_date", message)

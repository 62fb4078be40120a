"""Parsers of GeoSphere Austria's daily dataset. Invalid content raises `ValueError`."""

import logging
from collections import defaultdict
from datetime import date, datetime
from typing import Any, NamedTuple

from pydantic import BaseModel

from trachtblick.weather.feeds.formats import parse_temperature, read_columns
from trachtblick.weather.providers import Position

MEAN_PARAMETER = "tl_mittel"

logger = logging.getLogger(__name__)


class Station(NamedTuple):
    position: Position
    first_date: date
    last_date: date
    # A member is one site of a combined station, which returns the same values.
    is_member: bool


class DailyValue(NamedTuple):
    mean_c: float
    # The site that measured the value, for a combined station.
    substation_id: int | None


class _Metadata(BaseModel):
    # Validated one by one, so that a bad entry does not affect the others.
    stations: list[Any]


class _StationEntry(BaseModel):
    id: int
    group_id: int | None
    lat: float
    lon: float
    altitude: float
    valid_from: datetime
    valid_to: datetime


def parse_metadata(content: bytes) -> dict[int, Station]:
    stations = {}
    for index, raw_entry in enumerate(_Metadata.model_validate_json(content).stations):
        try:
            entry = _StationEntry.model_validate(raw_entry)
            stations[entry.id] = Station(
                Position(entry.lat, entry.lon, entry.altitude),
                entry.valid_from.date(),
                entry.valid_to.date(),
                is_member=entry.group_id is not None,
            )
        except ValueError as error:
            logger.warning("Skipped the GeoSphere station at index %d: %s", index, error)
    if not stations:
        raise ValueError("the metadata has no valid station")
    return stations


def parse_daily_csv(content: bytes) -> dict[int, dict[date, DailyValue]]:
    """Return the values by station id, without the stations that have a bad or repeated row."""
    values: dict[int, dict[date, DailyValue]] = defaultdict(dict)
    errors: dict[int, ValueError] = {}
    rows = read_columns(content.decode(), ",", ("time", "station", MEAN_PARAMETER), ["substation"])
    for timestamp, station_text, mean_text, substation_text in rows:
        station_id = _parse_station_id(station_text)
        try:
            day = datetime.fromisoformat(timestamp).date()
            if day in values[station_id]:
                raise ValueError(f"more than one value for {day}")
            substation_id = _parse_station_id(substation_text) if substation_text else None
            values[station_id][day] = DailyValue(parse_temperature(mean_text), substation_id)
        except ValueError as error:
            errors.setdefault(station_id, error)
    for station_id, first_error in errors.items():
        logger.warning("Rejected GeoSphere station %d: %s", station_id, first_error)
    return {station_id: days for station_id, days in values.items() if station_id not in errors}


def _parse_station_id(text: str) -> int:
    return int(text.removesuffix(".0"))

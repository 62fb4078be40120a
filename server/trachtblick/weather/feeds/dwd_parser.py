"""Parsers of DWD's climate files. Invalid content raises `ValueError`."""

import logging
import math
import re
from bisect import bisect_right
from collections import defaultdict
from contextlib import suppress
from datetime import date
from statistics import fmean

from trachtblick.weather.feeds.daily_means import DailyMeans
from trachtblick.weather.feeds.formats import read_columns, read_zip_text
from trachtblick.weather.plausibility import MAX_MEAN_C, MIN_MEAN_C
from trachtblick.weather.providers import FIRST_DATE, Position

DATA_MEMBER_PATTERN = "produkt_*"
GEOGRAPHY_MEMBER_PATTERN = "Metadaten_Geographie_*.txt"
MISSING_VALUE = -999
STATION_ID_LENGTH = 5
STATION_LIST_HEADER_LINE_COUNT = 2
# DWD's own rule for a daily mean.
MIN_HOURLY_VALUE_COUNT = 21
# An hourly value can lie outside the range of daily means.
HOURLY_MARGIN_K = 10

logger = logging.getLogger(__name__)


def parse_directory_index(content: bytes, name_pattern: re.Pattern[str]) -> list[str]:
    """Return the linked file names that match `name_pattern`, sorted."""
    links = re.findall(r'href="([^"]+)"', content.decode("latin-1"))
    names = sorted({link for link in links if name_pattern.fullmatch(link)})
    if not names:
        raise ValueError("the directory index lists no data file")
    return names


def parse_station_list(content: bytes) -> dict[str, Position]:
    """Return the latest position by station id. Column widths vary, so rows split on spaces."""
    positions = {}
    for line in content.splitlines()[STATION_LIST_HEADER_LINE_COUNT:]:
        if not line.strip():
            continue
        try:
            # Requiring the name proves that the longitude before it is not truncated.
            station_id, _, _, elevation_m, lat, lon, _name = line.split(maxsplit=6)
            position = Position(float(lat), float(lon), float(elevation_m))
            positions[str(int(station_id)).zfill(STATION_ID_LENGTH)] = position
        except ValueError as error:
            logger.warning("Skipped the DWD station list row %r: %s", line[:40], error)
    if not positions:
        raise ValueError("the station list has no valid row")
    return positions


def parse_daily_zip(content: bytes) -> dict[Position, DailyMeans]:
    """Return the daily means (`TMK`) from `FIRST_DATE` on, by the position of their day."""
    start_dates, positions = _parse_geography(read_zip_text(content, GEOGRAPHY_MEMBER_PATTERN))
    period_means: list[DailyMeans] = [{} for _ in positions]
    text = read_zip_text(content, DATA_MEMBER_PATTERN)
    for date_text, mean_text in read_columns(text, ";", ("MESS_DATUM", "TMK")):
        day = date.fromisoformat(date_text)
        if day >= FIRST_DATE:
            period_index = max(bisect_right(start_dates, day) - 1, 0)
            period_means[period_index][day] = _parse_value(mean_text)

    means_by_position: dict[Position, DailyMeans] = defaultdict(dict)
    for position, means in zip(positions, period_means, strict=True):
        if means:
            means_by_position[position].update(means)
    return dict(means_by_position)


def parse_ten_minute_zip(content: bytes) -> dict[str, float]:
    """Return the temperature (`TT_10`) by UTC timestamp (`YYYYMMDDhhmm`)."""
    rows = read_columns(read_zip_text(content, DATA_MEMBER_PATTERN), ";", ("MESS_DATUM", "TT_10"))
    return {timestamp: _parse_value(value) for timestamp, value in rows}


def compute_provisional_mean(temperatures_c: dict[str, float], day: date) -> float:
    """Return the mean of the full hours of `day`, or NaN if too few have a plausible value."""
    hourly_values = (temperatures_c.get(f"{day:%Y%m%d}{hour:02}00", math.nan) for hour in range(24))
    valid_values = [
        value
        for value in hourly_values
        if MIN_MEAN_C - HOURLY_MARGIN_K <= value <= MAX_MEAN_C + HOURLY_MARGIN_K
    ]
    return fmean(valid_values) if len(valid_values) >= MIN_HOURLY_VALUE_COUNT else math.nan


def _parse_geography(text: str) -> tuple[list[date], list[Position]]:
    """Return the start date and position of each period, in date order."""
    columns = ("von_datum", "Geogr.Breite", "Geogr.Laenge", "Stationshoehe")
    positions: dict[date, Position] = {}
    for start_date, lat, lon, elevation_m in read_columns(text, ";", columns):
        # A period without a valid position continues the preceding one.
        with suppress(ValueError):
            position = Position(float(lat), float(lon), float(elevation_m))
            positions[date.fromisoformat(start_date)] = position
    if not positions:
        raise ValueError("the station geography has no valid position")
    start_dates = sorted(positions)
    return start_dates, [positions[start_date] for start_date in start_dates]


def _parse_value(text: str) -> float:
    value = float(text)
    return math.nan if value == MISSING_VALUE else value

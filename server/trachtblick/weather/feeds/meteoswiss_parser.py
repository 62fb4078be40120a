"""Parsers of MeteoSwiss's station files. Invalid content raises `ValueError`."""

import logging
import re
from datetime import date

from trachtblick.weather.feeds.daily_means import DailyMeans
from trachtblick.weather.feeds.formats import parse_temperature, read_columns
from trachtblick.weather.providers import FIRST_SEASON, Position

ENCODING = "cp1252"
STATION_COLUMNS = (
    "station_abbr",
    "station_coordinates_wgs84_lat",
    "station_coordinates_wgs84_lon",
    "station_height_masl",
)
STATION_ID_PATTERN = re.compile(r"[A-Z0-9]{2,8}")

logger = logging.getLogger(__name__)


def parse_station_list(content: bytes) -> dict[str, Position]:
    positions = {}
    text = content.decode(ENCODING, errors="replace")
    for station_id, lat, lon, elevation_m in read_columns(text, ";", STATION_COLUMNS):
        try:
            if not STATION_ID_PATTERN.fullmatch(station_id):
                raise ValueError("station_abbr is not 2 to 8 capital letters or digits")
            positions[station_id] = Position(float(lat), float(lon), float(elevation_m))
        except ValueError as error:
            logger.warning("Skipped MeteoSwiss station %r: %s", station_id, error)
    if not positions:
        raise ValueError("the station list has no valid row")
    return positions


def parse_daily_csv(content: bytes, first_season: int = FIRST_SEASON) -> DailyMeans:
    """Return the daily means (`tre200d0`) from `first_season` on."""
    means = {}
    rows = read_columns(content.decode(ENCODING), ";", ("reference_timestamp", "tre200d0"))
    for timestamp, mean_text in rows:
        # The format is `dd.mm.yyyy HH:MM`.
        year = int(timestamp[6:10])
        if year >= first_season:
            day = date(year, int(timestamp[3:5]), int(timestamp[:2]))
            means[day] = parse_temperature(mean_text)
    return means

"""Parsers of the fields of a station data file. An invalid field raises `ValueError`."""

import re
from datetime import date
from functools import lru_cache

from trachtblick.weather.providers import FIRST_SEASON, Network

DWD_STATION_ID_LENGTH = 5
STATION_ID_PATTERN = re.compile(r"[\w.-]{1,32}", re.ASCII)
NUMBER_PATTERN = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d\d?)?", re.ASCII)
MIDNIGHT_SUFFIX = r"(?:[ T]0?0:00(?::00)?)?"
DATE_PATTERNS = (
    re.compile(r"(?P<year>\d{4})[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)" + MIDNIGHT_SUFFIX),
    re.compile(r"(?P<day>\d\d?)\.(?P<month>\d\d?)\.(?P<year>\d{4})" + MIDNIGHT_SUFFIX),
)

StationKey = tuple[Network, str]


@lru_cache(maxsize=4096)
def parse_station_key(network_text: str, station_id: str) -> StationKey:
    try:
        network = Network(network_text.strip().lower())
    except ValueError:
        raise ValueError(f"network {network_text!r} is not one of {', '.join(Network)}") from None
    station_id = station_id.strip().upper()
    if not STATION_ID_PATTERN.fullmatch(station_id):
        raise ValueError(f"station_id {station_id!r} is not 1 to 32 ASCII letters or digits")
    if network is Network.DWD:
        # Spreadsheets drop the leading zeros.
        station_id = station_id.zfill(DWD_STATION_ID_LENGTH)
    return network, station_id


@lru_cache(maxsize=16384)
def normalize_date(text: str) -> str:
    """Return the date in ISO format."""
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text.strip()):
            try:
                day = date(int(match["year"]), int(match["month"]), int(match["day"]))
            except ValueError as error:
                raise ValueError(f"date {text!r} does not exist") from error
            if day.year < FIRST_SEASON:
                raise ValueError(f"date {text!r} is before the first season, {FIRST_SEASON}")
            return day.isoformat()
    raise ValueError(f"date {text!r} is not in the format YYYY-MM-DD or DD.MM.YYYY")


@lru_cache(maxsize=4096)
def parse_number(column: str, text: str) -> float:
    number_text = text.strip().replace("\N{MINUS SIGN}", "-")
    if not NUMBER_PATTERN.fullmatch(number_text):
        raise ValueError(f"{column} {text!r} is not a number")
    return float(number_text.replace(",", "."))


def parse_elevation(text: str) -> float:
    if re.fullmatch(r"[1-9][.,]\d{3}", text.strip()):
        raise ValueError(
            f"elevation_m {text!r} is ambiguous; write it without a thousands separator"
        )
    return parse_number("elevation_m", text)

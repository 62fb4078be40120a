"""The reader of a station data directory: `stations.csv` and `daily_mean_*.csv[.gz]`."""

import csv
import gzip
import io
import re
import zlib
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from functools import lru_cache
from operator import itemgetter
from pathlib import Path

import numpy as np

from trachtblick.weather.plausibility import MAXIMUM_MEAN_C, MINIMUM_MEAN_C, is_in_region
from trachtblick.weather.providers import FIRST_SEASON, Network, Position, Quality, StationSeries

STATIONS_FILE_NAME = "stations.csv"
STATION_COLUMNS = ("network", "station_id", "lat", "lon", "elevation_m")
OBSERVATION_COLUMNS = ("network", "station_id", "date", "mean_temperature_c")
MAXIMUM_FILE_BYTES = 100_000_000
MAXIMUM_IMPLAUSIBLE_SHARE = 0.5
DELIMITERS = ",;\t"
DWD_STATION_ID_LENGTH = 5
STATION_ID_PATTERN = re.compile(r"[\w.-]{1,32}", re.ASCII)
NUMBER_PATTERN = re.compile(r"[+-]?(\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d\d?)?", re.ASCII)
MIDNIGHT_SUFFIX = r"(?:[ T]0?0:00(?::00)?)?"
DATE_PATTERNS = (
    re.compile(r"(?P<year>\d{4})[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)" + MIDNIGHT_SUFFIX),
    re.compile(r"(?P<day>\d\d?)\.(?P<month>\d\d?)\.(?P<year>\d{4})" + MIDNIGHT_SUFFIX),
)

StationKey = tuple[Network, str]


class StationFileError(Exception):
    """A file of a station data directory is invalid. The message names the file and the cause."""


def list_observation_files(directory: Path) -> list[Path]:
    paths = sorted([*directory.glob("daily_mean_*.csv"), *directory.glob("daily_mean_*.csv.gz")])
    if not paths:
        raise StationFileError(f"{directory}: no daily_mean_<year>.csv or .csv.gz file")
    return paths


def read_stations(directory: Path) -> dict[StationKey, Position]:
    positions: dict[StationKey, Position] = {}
    path = directory / STATIONS_FILE_NAME
    with _open_table(path, STATION_COLUMNS) as rows:
        for network, station_id, lat, lon, elevation_m in rows:
            key = _parse_station_key(network, station_id)
            position = Position(
                _parse_number("lat", lat),
                _parse_number("lon", lon),
                _parse_elevation(elevation_m),
            )
            if is_in_region(lat=position.lon, lon=position.lat):
                raise ValueError(f"lat {position.lat} and lon {position.lon} are swapped")
            if positions.setdefault(key, position) != position:
                raise ValueError(f"{key[0]} station {key[1]} is repeated with another position")
    if not positions:
        raise StationFileError(f"{path}: no station below the header")
    return positions


def read_observation_file(path: Path, positions: dict[StationKey, Position]) -> list[StationSeries]:
    """Return all series of the file, or raise `StationFileError` for its first bad row."""
    means_by_station: dict[StationKey, dict[str, float]] = defaultdict(dict)
    with _open_table(path, OBSERVATION_COLUMNS) as rows:
        for network, station_id, date_text, mean_text in rows:
            key = _parse_station_key(network, station_id)
            if key not in positions:
                raise ValueError(f"{key[0]} station {key[1]} is not in {STATIONS_FILE_NAME}")
            iso_date = _normalize_date(date_text)
            if not mean_text.strip():
                continue
            mean_c = _parse_number("mean_temperature_c", mean_text)
            if means_by_station[key].setdefault(iso_date, mean_c) != mean_c:
                raise ValueError(f"{key[0]} station {key[1]} has a second value for {iso_date}")
    if not means_by_station:
        raise StationFileError(f"{path}: no value below the header")
    station_series = [
        StationSeries(
            *key,
            position=positions[key],
            quality=Quality.HISTORICAL,
            dates=np.array(list(means), dtype="datetime64[D]"),
            means_c=np.array(list(means.values())),
        )
        for key, means in means_by_station.items()
    ]
    _check_temperature_unit(path, station_series)
    return station_series


def _check_temperature_unit(path: Path, station_series: list[StationSeries]) -> None:
    """In tenths of a degree or in °F, the cold days would pass the range check of the storage."""
    means_c = np.concatenate([series.means_c for series in station_series])
    implausible_count = np.count_nonzero((means_c < MINIMUM_MEAN_C) | (means_c > MAXIMUM_MEAN_C))
    if implausible_count > MAXIMUM_IMPLAUSIBLE_SHARE * len(means_c):
        raise StationFileError(
            f"{path}: {implausible_count} of {len(means_c)} values are outside {MINIMUM_MEAN_C} "
            f"to {MAXIMUM_MEAN_C}; mean_temperature_c must be in °C, or empty if missing"
        )


@contextmanager
def _open_table(path: Path, columns: Sequence[str]) -> Iterator[Iterator[tuple[str, ...]]]:
    """Provide the rows' values of `columns`, and add the file and line to any `ValueError`."""
    lines = io.StringIO(_read_text(path), newline=None)
    header = _find_header(lines, columns)
    if header is None:
        raise StationFileError(
            f"{path}: no header line with the columns {', '.join(columns)}; "
            "the file must be UTF-8 CSV separated by commas, semicolons or tabs"
        )
    header_line_number, delimiter, names = header
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        yield _select_columns(reader, names, columns)
    except (ValueError, csv.Error) as error:
        line_number = header_line_number + reader.line_num
        raise StationFileError(f"{path}, line {line_number}: {error}") from error


def _read_text(path: Path) -> str:
    try:
        with gzip.open(path) if path.suffix == ".gz" else path.open("rb") as file:
            content = file.read(MAXIMUM_FILE_BYTES + 1)
    except (OSError, EOFError, zlib.error) as error:
        raise StationFileError(f"{path}: cannot be read: {error}") from error
    if len(content) > MAXIMUM_FILE_BYTES:
        raise StationFileError(f"{path}: exceeds {MAXIMUM_FILE_BYTES:,} bytes; split it by year")
    # Every column in use is ASCII, so station names in a legacy encoding do no harm.
    return content.decode("utf-8-sig", errors="replace")


def _find_header(lines: io.StringIO, columns: Sequence[str]) -> tuple[int, str, list[str]] | None:
    """Consume `lines` up to the header and return its line number, delimiter and names."""
    for line_number, line in enumerate(lines, start=1):
        for delimiter in DELIMITERS:
            names = [name.strip().strip('"').strip().lower() for name in line.split(delimiter)]
            if set(columns) <= set(names):
                return line_number, delimiter, names
    return None


def _select_columns(
    rows: Iterator[list[str]], names: list[str], columns: Sequence[str]
) -> Iterator[tuple[str, ...]]:
    for column in columns:
        if names.count(column) > 1:
            raise ValueError(f"the header repeats the column {column}")
    indexes = [names.index(column) for column in columns]
    get_values = itemgetter(*indexes)
    required_field_count = max(indexes) + 1
    for row in rows:
        if not "".join(row).strip():
            continue
        if len(row) < required_field_count or any(map(str.strip, row[len(names) :])):
            raise ValueError(f"expected {len(names)} fields, found {len(row)}")
        yield get_values(row)


@lru_cache(maxsize=4096)
def _parse_station_key(network_text: str, station_id: str) -> StationKey:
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
def _normalize_date(text: str) -> str:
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
def _parse_number(column: str, text: str) -> float:
    number_text = text.strip().replace("\N{MINUS SIGN}", "-")
    if not NUMBER_PATTERN.fullmatch(number_text):
        raise ValueError(f"{column} {text!r} is not a number")
    return float(number_text.replace(",", "."))


def _parse_elevation(text: str) -> float:
    if re.fullmatch(r"[1-9][.,]\d{3}", text.strip()):
        raise ValueError(
            f"elevation_m {text!r} is ambiguous; write it without a thousands separator"
        )
    return _parse_number("elevation_m", text)

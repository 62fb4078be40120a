"""The reader of a station data directory: `stations.csv` and `daily_mean_*.csv[.gz]`."""

import csv
import gzip
import io
import zlib
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from operator import itemgetter
from pathlib import Path

import numpy as np

from trachtblick.weather.plausibility import MAX_MEAN_C, MIN_MEAN_C, is_in_region
from trachtblick.weather.providers import Position, Quality, StationSeries
from trachtblick.weather.station_fields import (
    StationKey,
    normalize_date,
    parse_elevation,
    parse_number,
    parse_station_key,
)

STATIONS_FILE_NAME = "stations.csv"
STATION_COLUMNS = ("network", "station_id", "lat", "lon", "elevation_m")
OBSERVATION_COLUMNS = ("network", "station_id", "date", "mean_temperature_c")
MAX_FILE_BYTES = 100_000_000
MAX_IMPLAUSIBLE_SHARE = 0.5
DELIMITERS = ",;\t"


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
            key = parse_station_key(network, station_id)
            position = Position(
                parse_number("lat", lat),
                parse_number("lon", lon),
                parse_elevation(elevation_m),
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
            key = parse_station_key(network, station_id)
            if key not in positions:
                raise ValueError(f"{key[0]} station {key[1]} is not in {STATIONS_FILE_NAME}")
            iso_date = normalize_date(date_text)
            if not mean_text.strip():
                continue
            mean_c = parse_number("mean_temperature_c", mean_text)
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
    implausible_count = np.count_nonzero((means_c < MIN_MEAN_C) | (means_c > MAX_MEAN_C))
    if implausible_count > MAX_IMPLAUSIBLE_SHARE * len(means_c):
        raise StationFileError(
            f"{path}: {implausible_count} of {len(means_c)} values are outside {MIN_MEAN_C} "
            f"to {MAX_MEAN_C}; mean_temperature_c must be in °C, or empty if missing"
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
            content = file.read(MAX_FILE_BYTES + 1)
    except (OSError, EOFError, zlib.error) as error:
        raise StationFileError(f"{path}: cannot be read: {error}") from error
    if len(content) > MAX_FILE_BYTES:
        raise StationFileError(f"{path}: exceeds {MAX_FILE_BYTES:,} bytes; split it by year")
    # Every column in use is ASCII, so an undecodable station name can be ignored.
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

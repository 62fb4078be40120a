"""The land cells: the 10 km squares of EPSG:3035 that cover Germany, Austria and Switzerland."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from importlib.resources import files

import numpy as np

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.projection import project_coordinates, unproject_positions

CELL_SIZE_M = 10_000
# Easting and northing of the south-west corner of row 0, column 0.
GRID_ORIGIN_M = np.array([3_410_000.0, 2_010_000.0])
COORDINATE_DECIMALS = 4


class Country(StrEnum):
    DE = "DE"
    AT = "AT"
    CH = "CH"


@dataclass(frozen=True)
class GridCell:
    """A land cell; `lat` and `lon` are its centre."""

    id: str
    lat: float
    lon: float
    country: Country


def format_cell_id(row_index: int, column_index: int) -> str:
    return f"{row_index:03d}_{column_index:03d}"


def get_south_west_corner(cell_id: str) -> FloatArray:
    """Return the corner's (easting, northing) in metres."""
    row_index, column_index = map(int, cell_id.split("_"))
    return np.asarray(GRID_ORIGIN_M + CELL_SIZE_M * np.array([column_index, row_index]))


def _read_cell_countries() -> dict[str, Country]:
    with files(__package__).joinpath("land_cells.csv").open(encoding="utf-8") as file:
        return {row["cell_id"]: Country(row["country"]) for row in csv.DictReader(file)}


_COUNTRY_BY_CELL_ID = _read_cell_countries()

# Every array with one entry per cell has this order, which is the ascending order of the ids.
CELL_IDS = tuple(_COUNTRY_BY_CELL_ID)
CELL_INDEXES = {cell_id: index for index, cell_id in enumerate(CELL_IDS)}
CELL_CENTRES_M = np.array([get_south_west_corner(id_) for id_ in CELL_IDS]) + CELL_SIZE_M / 2
CELLS = tuple(
    GridCell(cell_id, lat, lon, country)
    for (cell_id, country), (lon, lat) in zip(
        _COUNTRY_BY_CELL_ID.items(),
        unproject_positions(CELL_CENTRES_M).round(COORDINATE_DECIMALS).tolist(),
        strict=True,
    )
)


def get_cell(cell_id: str) -> GridCell:
    return CELLS[CELL_INDEXES[cell_id]]


def find_cell_id(lat: float, lon: float) -> str | None:
    """Return the id of the land cell that contains the point, or None outside the coverage."""
    position = project_coordinates(lat, lon)
    if not np.isfinite(position).all():
        return None
    column_index, row_index = (position - GRID_ORIGIN_M) // CELL_SIZE_M
    cell_id = format_cell_id(int(row_index), int(column_index))
    return cell_id if cell_id in CELL_INDEXES else None

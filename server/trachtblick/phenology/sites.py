"""The inputs of an estimate."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.series import CellSeries
from trachtblick.phenology.plants import PlantId


@dataclass(frozen=True, eq=False)
class CellWeather:
    """The temperatures of some cells, in the order of `series.cell_ids`."""

    series: CellSeries
    # [cell, season, day] of the previous ten seasons, oldest first.
    previous_sea_level_means: FloatArray


class SiteRecord(NamedTuple):
    """An observed start of flowering. A site has at most one per plant and season."""

    site_index: int
    plant_id: PlantId
    date: date


@dataclass(frozen=True)
class Sites:
    # Each site's row in the arrays of a `CellWeather`.
    cell_indexes: IntArray
    # NaN where the elevation is unknown.
    elevations_m: FloatArray
    records: Sequence[SiteRecord] = ()


def create_single_site(cell_index: int, elevation_m: float | None) -> Sites:
    return Sites(np.array([cell_index]), np.array([elevation_m], dtype=float))

"""The interfaces of weather providers and the data that they return."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import IntEnum, StrEnum
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

FIRST_SEASON = 2000
FIRST_DATE = date(FIRST_SEASON, 1, 1)
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9000


class ProviderError(Exception):
    """A download failed or its content is invalid."""


class Network(StrEnum):
    DWD = "dwd"
    GEOSPHERE = "geosphere"
    METEOSWISS = "meteoswiss"


class Quality(IntEnum):
    """Precedence of an observation: it replaces a stored value of equal or lower quality."""

    PROVISIONAL = 1
    RECENT = 2
    HISTORICAL = 3


@dataclass(frozen=True)
class Position:
    """WGS 84 coordinates in decimal degrees and the elevation above sea level."""

    lat: float
    lon: float
    elevation_m: float

    def __post_init__(self) -> None:
        if not -90 <= self.lat <= 90:
            raise ValueError(f"lat {self.lat} is outside -90 to 90")
        if not -180 <= self.lon <= 180:
            raise ValueError(f"lon {self.lon} is outside -180 to 180")
        if not MIN_ELEVATION_M <= self.elevation_m <= MAX_ELEVATION_M:
            raise ValueError(
                f"elevation_m {self.elevation_m} is outside {MIN_ELEVATION_M} to {MAX_ELEVATION_M}"
            )


@dataclass(frozen=True)
class StationSeries:
    """Daily means of one station at one position. A relocated station has one per position.

    `dates` (`datetime64[D]`) can span seasons and omit days. NaN in `means_c` is a missing value.
    """

    network: Network
    station_id: str
    position: Position
    quality: Quality
    dates: NDArray[np.datetime64]
    means_c: NDArray[np.float64]
    # The days for which the provider states that no valid value exists.
    withdrawn_dates: NDArray[np.datetime64] = field(
        default_factory=lambda: np.array([], dtype="datetime64[D]")
    )


@dataclass(frozen=True)
class Archive:
    """The content of one historical file, from `FIRST_SEASON` on."""

    id: str
    series: list[StationSeries]


class ObservationProvider(Protocol):
    """Daily means of one station network.

    A bad file or station is logged and skipped. A method raises `ProviderError` when the
    network's station list or directory index is unavailable.
    """

    @property
    def network(self) -> Network: ...

    def list_archive_ids(self, seasons: range, today: date) -> list[str]:
        """Return the ids of the archives that can contain days of `seasons`.

        An id is unique within the network and changes when the archive is extended, so a caller
        that records the imported ids downloads each archive once.
        """
        ...

    def fetch_archives(self, archive_ids: Sequence[str]) -> Iterator[Archive]:
        """Download the archives, holding only a few in memory. A failed one is omitted."""
        ...

    def fetch_recent_series(self, today: date) -> list[StationSeries]:
        """Download the days that no archive contains yet, up to the day before `today`."""
        ...


@dataclass(frozen=True)
class StationForecast:
    """One value per day from `ForecastRun.first_date` on. NaN is a missing value."""

    station_id: str
    position: Position
    means_c: NDArray[np.float64]
    # The minimum of the night that ends on the morning of each day.
    night_minima_c: NDArray[np.float64]


@dataclass(frozen=True)
class ForecastRun:
    issued_at: datetime
    first_date: date
    # False when the mean of `first_date` lacks the hours before the run.
    is_first_day_complete: bool
    stations: list[StationForecast]


class ForecastProvider(Protocol):
    def fetch_forecast(self, today: date) -> ForecastRun:
        """Download the latest run, or raise `ProviderError`."""
        ...

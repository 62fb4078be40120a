"""Daily means of the German stations, from DWD's Climate Data Center."""

import logging
import re
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from functools import partial
from itertools import chain

import numpy as np

from trachtblick.weather.feeds import dwd_parser
from trachtblick.weather.feeds.batch import fetch_all
from trachtblick.weather.feeds.daily_means import create_series
from trachtblick.weather.feeds.download import Downloader, DownloadLimits
from trachtblick.weather.providers import (
    Archive,
    Network,
    Position,
    ProviderError,
    Quality,
    StationSeries,
)

LIMITS = DownloadLimits()
HISTORICAL_DIRECTORY = "daily/kl/historical/"
RECENT_DIRECTORY = "daily/kl/recent/"
TEN_MINUTE_DIRECTORY = "10_minutes/air_temperature/now/"
TEN_MINUTE_STATION_LIST = TEN_MINUTE_DIRECTORY + "zehn_now_tu_Beschreibung_Stationen.txt"
# Split on "_", every name has the station id at index 2.
HISTORICAL_NAME_PATTERN = re.compile(r"tageswerte_KL_\d{5}_[12]\d{7}_[12]\d{7}_hist\.zip")
RECENT_NAME_PATTERN = re.compile(r"tageswerte_KL_\d{5}_akt\.zip")
TEN_MINUTE_NAME_PATTERN = re.compile(r"10minutenwerte_TU_\d{5}_now\.zip")

logger = logging.getLogger(__name__)


class DwdProvider:
    """An archive id is the name of a historical zip, which DWD changes when it appends a year."""

    network = Network.DWD

    def __init__(self, downloader: Downloader) -> None:
        self._downloader = downloader

    def list_archive_ids(self, seasons: range, today: date) -> list[str]:
        names = self._list_file_names(HISTORICAL_DIRECTORY, HISTORICAL_NAME_PATTERN)
        matching_names = [name for name in names if set(_get_years(name)) & set(seasons)]
        # Of two files of one station, the later one is imported last and takes precedence.
        return sorted(matching_names, key=lambda name: _get_years(name).stop)

    def fetch_archives(self, archive_ids: Sequence[str]) -> Iterator[Archive]:
        return fetch_all(self._fetch_archive, archive_ids)

    def fetch_recent_series(self, today: date) -> list[StationSeries]:
        """Return the daily files' means, and a provisional one where they lack yesterday."""
        yesterday = today - timedelta(days=1)
        try:
            daily_series = self._fetch_recent_daily_series(yesterday)
        except ProviderError as error:
            logger.warning("Skipped DWD's daily files: %s", error)
            return self._fetch_provisional_series(yesterday, [])
        try:
            return daily_series + self._fetch_provisional_series(yesterday, daily_series)
        except ProviderError as error:
            logger.warning("Skipped DWD's 10-minute files: %s", error)
            return daily_series

    def _list_file_names(self, directory: str, name_pattern: re.Pattern[str]) -> list[str]:
        parse = partial(dwd_parser.parse_directory_index, name_pattern=name_pattern)
        return self._downloader.fetch_file(directory, parse)

    def _fetch_archive(self, name: str) -> Archive:
        last_date = date(_get_years(name)[-1], 12, 31)
        series = self._fetch_daily_file(HISTORICAL_DIRECTORY, Quality.HISTORICAL, last_date, name)
        return Archive(name, series)

    def _fetch_recent_daily_series(self, yesterday: date) -> list[StationSeries]:
        names = self._list_file_names(RECENT_DIRECTORY, RECENT_NAME_PATTERN)
        fetch = partial(self._fetch_daily_file, RECENT_DIRECTORY, Quality.RECENT, yesterday)
        return list(chain.from_iterable(fetch_all(fetch, names)))

    def _fetch_daily_file(
        self, directory: str, quality: Quality, last_date: date, name: str
    ) -> list[StationSeries]:
        means_by_position = self._downloader.fetch_file(
            directory + name, dwd_parser.parse_daily_zip
        )
        return [
            create_series(self.network, _get_station_id(name), position, quality, means, last_date)
            for position, means in means_by_position.items()
        ]

    def _fetch_provisional_series(
        self, yesterday: date, daily_series: list[StationSeries]
    ) -> list[StationSeries]:
        names = self._list_file_names(TEN_MINUTE_DIRECTORY, TEN_MINUTE_NAME_PATTERN)
        positions = self._downloader.fetch_file(
            TEN_MINUTE_STATION_LIST, dwd_parser.parse_station_list
        )
        # The list rounds elevations; the daily file's position keeps a station in one stored row.
        positions |= {series.station_id: series.position for series in daily_series}
        current_station_ids = {
            series.station_id for series in daily_series if np.datetime64(yesterday) in series.dates
        }
        pending_names = [name for name in names if _get_station_id(name) not in current_station_ids]
        fetch = partial(self._fetch_ten_minute_file, positions, yesterday)
        return [series for series in fetch_all(fetch, pending_names) if series.dates.size]

    def _fetch_ten_minute_file(
        self, positions: dict[str, Position], day: date, name: str
    ) -> StationSeries:
        station_id = _get_station_id(name)
        if station_id not in positions:
            raise ProviderError(f"{name}: station {station_id} is not in the station list")
        temperatures_c = self._downloader.fetch_file(
            TEN_MINUTE_DIRECTORY + name, dwd_parser.parse_ten_minute_zip
        )
        means = {day: dwd_parser.compute_provisional_mean(temperatures_c, day)}
        position = positions[station_id]
        return create_series(self.network, station_id, position, Quality.PROVISIONAL, means, day)


def _get_station_id(file_name: str) -> str:
    return file_name.split("_")[2]


def _get_years(historical_name: str) -> range:
    first_date, last_date = historical_name.split("_")[3:5]
    return range(int(first_date[:4]), int(last_date[:4]) + 1)

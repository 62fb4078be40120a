"""Daily means of the Swiss stations, from MeteoSwiss's open data."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from functools import partial

from trachtblick.weather.feeds.batch import fetch_all
from trachtblick.weather.feeds.daily_means import create_series
from trachtblick.weather.feeds.download import Downloader, DownloadLimits
from trachtblick.weather.feeds.meteoswiss_parser import parse_daily_csv, parse_station_list
from trachtblick.weather.providers import (
    Archive,
    Network,
    Position,
    ProviderError,
    Quality,
    StationSeries,
)

LIMITS = DownloadLimits()
STATION_LIST_PATH = "ogd-smn_meta_stations.csv"
FILE_KINDS = {Quality.RECENT: "recent", Quality.HISTORICAL: "historical"}
# The previous year moves to the historical files on an undocumented day, seen up to February.
LAST_ROLLOVER_MONTH = 3


class MeteoswissProvider:
    """An archive id is a station and the last season certain to be in its file: `BAS/2025`."""

    network = Network.METEOSWISS

    def __init__(self, downloader: Downloader) -> None:
        self._downloader = downloader

    def list_archive_ids(self, seasons: range, today: date) -> list[str]:
        last_season = today.year - (2 if today.month <= LAST_ROLLOVER_MONTH else 1)
        if seasons.start > last_season:
            return []
        return [f"{station_id}/{last_season}" for station_id in self._fetch_positions()]

    def fetch_archives(self, archive_ids: Sequence[str]) -> Iterator[Archive]:
        if archive_ids:
            yield from fetch_all(partial(self._fetch_archive, self._fetch_positions()), archive_ids)

    def fetch_recent_series(self, today: date) -> list[StationSeries]:
        """Return this season, and during the year rollover also the previous one."""
        positions = self._fetch_positions()
        qualities = [Quality.RECENT]
        if today.month <= LAST_ROLLOVER_MONTH:
            qualities.append(Quality.HISTORICAL)
        return [
            series
            for quality in qualities
            for series in fetch_all(
                partial(self._fetch_latest_days, positions, quality, today), positions
            )
        ]

    def _fetch_positions(self) -> dict[str, Position]:
        return self._downloader.fetch_file(STATION_LIST_PATH, parse_station_list, use_etag=True)

    def _fetch_archive(self, positions: dict[str, Position], archive_id: str) -> Archive:
        station_id, last_season = archive_id.split("/")
        if station_id not in positions:
            raise ProviderError(f"MeteoSwiss station {station_id}: it is not in the station list")
        quality = Quality.HISTORICAL
        means = self._downloader.fetch_file(_build_path(station_id, quality), parse_daily_csv)
        last_date = date(int(last_season), 12, 31)
        position = positions[station_id]
        series = create_series(self.network, station_id, position, quality, means, last_date)
        return Archive(archive_id, [series])

    def _fetch_latest_days(
        self, positions: dict[str, Position], quality: Quality, today: date, station_id: str
    ) -> StationSeries:
        parse = partial(parse_daily_csv, first_season=today.year - 1)
        means = self._downloader.fetch_file(_build_path(station_id, quality), parse, use_etag=True)
        yesterday = today - timedelta(days=1)
        position = positions[station_id]
        return create_series(self.network, station_id, position, quality, means, yesterday)


def _build_path(station_id: str, quality: Quality) -> str:
    return f"{station_id.lower()}/ogd-smn_{station_id.lower()}_d_{FILE_KINDS[quality]}.csv"

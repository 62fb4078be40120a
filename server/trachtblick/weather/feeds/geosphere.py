"""Daily means of the Austrian stations, from GeoSphere Austria's dataset API."""

import logging
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from functools import partial
from http import HTTPStatus
from itertools import chain
from urllib.parse import urlencode

from pyrate_limiter import Duration, Rate

from trachtblick.weather.feeds.batch import fetch_all
from trachtblick.weather.feeds.daily_means import DailyMeans, create_series
from trachtblick.weather.feeds.download import Downloader, DownloadLimits, RejectedRequestError
from trachtblick.weather.feeds.geosphere_parser import (
    MEAN_PARAMETER,
    DailyValue,
    Station,
    parse_daily_csv,
    parse_metadata,
)
from trachtblick.weather.providers import (
    Archive,
    Network,
    Position,
    ProviderError,
    Quality,
    StationSeries,
)

LIMITS = DownloadLimits(rates=(Rate(5, Duration.SECOND), Rate(240, Duration.HOUR)))
DATASET_PATH = "station/historical/klima-v2-1d"
METADATA_PATH = DATASET_PATH + "/metadata"
UNKNOWN_STATION_STATUS_CODES = (HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN)
MAX_REJECTED_STATION_COUNT = 3

logger = logging.getLogger(__name__)


class GeosphereProvider:
    """An archive id is a past season, which one request returns for all stations."""

    network = Network.GEOSPHERE

    def __init__(self, downloader: Downloader) -> None:
        self._downloader = downloader

    def list_archive_ids(self, seasons: range, today: date) -> list[str]:
        return [str(season) for season in seasons if season < today.year]

    def fetch_archives(self, archive_ids: Sequence[str]) -> Iterator[Archive]:
        if archive_ids:
            stations = self._downloader.fetch_file(METADATA_PATH, parse_metadata)
            yield from fetch_all(partial(self._fetch_archive, stations), archive_ids)

    def fetch_recent_series(self, today: date) -> list[StationSeries]:
        """Return this season and the previous one, because values are revised for six months."""
        stations = self._downloader.fetch_file(METADATA_PATH, parse_metadata)
        last_dates = sorted({date(today.year - 1, 12, 31), today - timedelta(days=1)})
        fetch = partial(self._fetch_season, stations)
        return list(chain.from_iterable(fetch_all(fetch, last_dates)))

    def _fetch_archive(self, stations: dict[int, Station], archive_id: str) -> Archive:
        last_date = date(int(archive_id), 12, 31)
        station_series = self._fetch_season(stations, last_date)
        # A response that is cut between two lines is valid CSV, and an archive is read only once.
        if not any(series.dates[-1].item() == last_date for series in station_series):
            raise ProviderError(f"GeoSphere season {archive_id}: no station has {last_date}")
        return Archive(archive_id, station_series)

    def _fetch_season(self, stations: dict[int, Station], last_date: date) -> list[StationSeries]:
        """Return the days from 1 January of the year of `last_date` to `last_date`."""
        first_date = date(last_date.year, 1, 1)
        station_ids = [
            station_id
            for station_id, station in stations.items()
            if not station.is_member
            and station.first_date <= last_date
            and station.last_date >= first_date
        ]
        values = self._fetch_values(station_ids, first_date, last_date)
        # Without separate quality-controlled files, the latest download takes precedence.
        station_series = [
            create_series(self.network, str(station_id), position, Quality.RECENT, means, last_date)
            for station_id in station_ids
            for position, means in _group_by_position(
                stations, station_id, values.get(station_id, {})
            ).items()
        ]
        return [series for series in station_series if series.dates.size]

    def _fetch_values(
        self, station_ids: list[int], first_date: date, last_date: date
    ) -> dict[int, dict[date, DailyValue]]:
        """One unknown id fails a whole request, so a rejected one is bisected to exclude the id."""
        values: dict[int, dict[date, DailyValue]] = {}
        pending_groups = [station_ids] if station_ids else []
        rejected_station_count = 0
        while pending_groups:
            group = pending_groups.pop()
            path = _build_data_path(group, first_date, last_date)
            try:
                values |= self._downloader.fetch_file(path, parse_daily_csv)
            except RejectedRequestError as error:
                if error.status_code not in UNKNOWN_STATION_STATUS_CODES:
                    raise
                if len(group) > 1:
                    pending_groups += [group[: len(group) // 2], group[len(group) // 2 :]]
                    continue
                logger.warning("Skipped GeoSphere station %d: %s", group[0], error)
                rejected_station_count += 1
                if rejected_station_count > MAX_REJECTED_STATION_COUNT:
                    raise
        return values


def _build_data_path(station_ids: list[int], first_date: date, last_date: date) -> str:
    query = {
        "parameters": MEAN_PARAMETER,
        "station_ids": ",".join(map(str, station_ids)),
        "start": first_date.isoformat(),
        "end": last_date.isoformat(),
        "output_format": "csv",
    }
    return f"{DATASET_PATH}?{urlencode(query, safe=',')}"


def _group_by_position(
    stations: dict[int, Station], station_id: int, values: dict[date, DailyValue]
) -> dict[Position, DailyMeans]:
    means_by_position: dict[Position, DailyMeans] = defaultdict(dict)
    for day, value in values.items():
        site_id = value.substation_id if value.substation_id in stations else station_id
        means_by_position[stations[site_id].position][day] = value.mean_c
    return means_by_position

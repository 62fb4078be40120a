"""Generated feeds with the station counts and file sizes of the real services at 03:00 UTC."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta

import numpy as np

from dev.feeds import dwd, geosphere, meteoswiss, mosmix
from dev.feeds.server import FeedServer
from trachtblick.weather.providers import Position

DWD_STATION_COUNT = 570
DWD_RECENT_DAY_COUNT = 550
CLOSED_STATION_FILE_NAME = "tageswerte_KL_99999_19500101_19861231_hist.zip"
TEN_MINUTE_VALUES_PER_DAY = 144
GEOSPHERE_STATION_COUNT = 291
METEOSWISS_STATION_COUNT = 158
METEOSWISS_FIRST_DATE = date(1950, 1, 1)
MOSMIX_REGION_STATION_COUNT = 3400
MOSMIX_WORLD_STATION_COUNT = 2600
MOSMIX_ELEMENT_COUNT = 40
MOSMIX_RANDOM_ELEMENT_COUNT = 9
MOSMIX_STEP_COUNT = 240

# (south, west) and (north, east) corners.
Bounds = tuple[tuple[float, float], tuple[float, float]]
GERMANY: Bounds = ((47.4, 6.0), (54.9, 15.0))
AUSTRIA: Bounds = ((46.4, 9.6), (49.0, 17.1))
SWITZERLAND: Bounds = ((45.9, 6.0), (47.8, 10.4))
REGION: Bounds = ((45.7, 5.8), (55.1, 17.2))
SOUTHERN_WORLD: Bounds = ((-60, -180), (44, 180))


def publish_full_size_feeds(server: FeedServer, today: date) -> None:
    generator = np.random.default_rng(0)
    yesterday = today - timedelta(days=1)
    _publish_dwd(server, generator, yesterday)
    _publish_geosphere(server, generator, yesterday)
    _publish_meteoswiss(server, generator, yesterday)
    server.routes[mosmix.LATEST_RUN_PATH] = mosmix.build_kmz(
        datetime.combine(today, time(2), UTC), MOSMIX_STEP_COUNT, _generate_placemarks(generator)
    )


def _publish_dwd(server: FeedServer, generator: np.random.Generator, yesterday: date) -> None:
    """Yesterday is only in the 10-minute files."""
    sites = _generate_positions(generator, GERMANY, DWD_STATION_COUNT)
    positions = {f"{number:05}": position for number, position in enumerate(sites, start=1)}
    first_date = yesterday - timedelta(DWD_RECENT_DAY_COUNT)
    server.routes[dwd.TEN_MINUTE_STATION_LIST_PATH] = dwd.build_station_list(positions)
    # A run in January reads this index to look for days that the recent files lack.
    server.routes[dwd.HISTORICAL_DIRECTORY + CLOSED_STATION_FILE_NAME] = dwd.build_daily_zip(
        {}, {first_date: sites[0]}
    )
    for station_id, position in positions.items():
        means_c = _generate_means(generator, first_date, yesterday - timedelta(days=1))
        server.routes[dwd.get_recent_path(station_id)] = dwd.build_daily_zip(
            means_c, {first_date: position}
        )
        server.routes[dwd.get_ten_minute_path(station_id)] = dwd.build_ten_minute_zip(
            yesterday, generator.normal(8, 2, TEN_MINUTE_VALUES_PER_DAY).tolist()
        )


def _publish_geosphere(server: FeedServer, generator: np.random.Generator, yesterday: date) -> None:
    positions = _generate_positions(generator, AUSTRIA, GEOSPHERE_STATION_COUNT)
    first_date = date(yesterday.year - 1, 1, 1)
    server.routes[geosphere.METADATA_PATH] = geosphere.build_metadata(
        geosphere.build_station_entry(station_id, position)
        for station_id, position in enumerate(positions)
    )
    server.routes[geosphere.DATA_PATH] = geosphere.create_data_handler(
        geosphere.build_row(day, station_id, mean_c)
        for station_id in range(len(positions))
        for day, mean_c in _generate_means(generator, first_date, yesterday).items()
    )


def _publish_meteoswiss(
    server: FeedServer, generator: np.random.Generator, yesterday: date
) -> None:
    sites = _generate_positions(generator, SWITZERLAND, METEOSWISS_STATION_COUNT)
    positions = {f"S{index}": position for index, position in enumerate(sites)}
    new_year = date(yesterday.year, 1, 1)
    historical_csv = meteoswiss.build_daily_csv(
        _generate_means(generator, METEOSWISS_FIRST_DATE, new_year - timedelta(days=1))
    )
    server.routes[meteoswiss.STATION_LIST_PATH] = meteoswiss.build_station_list(positions)
    for station_id in positions:
        server.routes[meteoswiss.get_daily_path(station_id, "historical")] = historical_csv
        server.routes[meteoswiss.get_daily_path(station_id, "recent")] = meteoswiss.build_daily_csv(
            _generate_means(generator, new_year, yesterday)
        )


def _generate_placemarks(generator: np.random.Generator) -> Iterator[str]:
    positions = [
        *_generate_positions(generator, REGION, MOSMIX_REGION_STATION_COUNT),
        *_generate_positions(generator, SOUTHERN_WORLD, MOSMIX_WORLD_STATION_COUNT),
    ]
    # Random elements among constant ones give the KMZ about the real size of 37 MB.
    unused_elements = {
        f"E{index}": mosmix.format_values(
            generator.integers(0, 100, MOSMIX_STEP_COUNT).tolist()
            if index < MOSMIX_RANDOM_ELEMENT_COUNT
            else [0] * MOSMIX_STEP_COUNT
        )
        for index in range(MOSMIX_ELEMENT_COUNT - 1)
    }
    for index, position in enumerate(positions):
        temperatures_k = generator.normal(282, 3, MOSMIX_STEP_COUNT).tolist()
        elements = {**unused_elements, "TTT": mosmix.format_values(temperatures_k)}
        yield mosmix.build_placemark(f"P{index}", position, elements)


def _generate_positions(
    generator: np.random.Generator, bounds: Bounds, position_count: int
) -> list[Position]:
    coordinates = generator.uniform(*bounds, (position_count, 2)).round(4).tolist()
    return [Position(lat, lon, int(generator.integers(0, 1200))) for lat, lon in coordinates]


def _generate_means(
    generator: np.random.Generator, first_date: date, last_date: date
) -> dict[date, float]:
    days = [first_date + timedelta(index) for index in range((last_date - first_date).days + 1)]
    return dict(zip(days, generator.normal(8, 4, len(days)).round(1).tolist(), strict=True))

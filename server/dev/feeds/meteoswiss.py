"""Files in the formats of MeteoSwiss's open data."""

from collections.abc import Mapping
from datetime import date

from trachtblick.weather.providers import Position

STATION_LIST_PATH = "/meteoswiss/ogd-smn_meta_stations.csv"
STATION_LIST_HEADER = (
    "station_abbr;station_name;station_height_masl;"
    "station_coordinates_wgs84_lat;station_coordinates_wgs84_lon\r\n"
)


def get_daily_path(station_id: str, kind: str) -> str:
    """`kind` is "recent" or "historical"."""
    return f"/meteoswiss/{station_id.lower()}/ogd-smn_{station_id.lower()}_d_{kind}.csv"


def build_station_list(positions: Mapping[str, Position]) -> bytes:
    rows = "".join(
        f'{station_id};"Zürich; Süd";{position.elevation_m};{position.lat};{position.lon}\r\n'
        for station_id, position in positions.items()
    )
    return (STATION_LIST_HEADER + rows).encode("cp1252")


def build_daily_csv(means_c: Mapping[date, float | str]) -> bytes:
    rows = "".join(f"ABC;{day:%d.%m.%Y} 00:00;{mean_c};0\r\n" for day, mean_c in means_c.items())
    return f"station_abbr;reference_timestamp;tre200d0;rre150d0\r\n{rows}".encode()

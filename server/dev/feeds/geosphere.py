"""Responses in the formats of GeoSphere Austria's dataset API."""

import json
from collections.abc import Iterable
from datetime import date
from http import HTTPStatus

from dev.feeds.server import Handler, Request, Response
from trachtblick.weather.providers import Position

DATA_PATH = "/geosphere/station/historical/klima-v2-1d"
METADATA_PATH = DATA_PATH + "/metadata"
CSV_HEADER = "time,station,tl_mittel,substation"


def build_station_entry(
    station_id: int, position: Position, **overrides: object
) -> dict[str, object]:
    return {
        "id": station_id,
        "group_id": None,
        "lat": position.lat,
        "lon": position.lon,
        "altitude": position.elevation_m,
        "valid_from": "1950-01-01T00:00:00+00:00",
        "valid_to": "2100-12-31T00:00:00+00:00",
        **overrides,
    }


def build_metadata(entries: Iterable[dict[str, object]]) -> bytes:
    return json.dumps({"stations": list(entries)}).encode()


def build_row(day: date, station_id: int, mean_c: float | str, substation_id: str = "") -> str:
    return f"{day}T00:00+00:00,{station_id},{mean_c},{substation_id}"


def create_data_handler(
    rows: Iterable[str], header: str = CSV_HEADER, unknown_ids: Iterable[int] = ()
) -> Handler:
    """Answer with the rows of the requested stations and dates, or 400 for an unknown station."""
    indexed_rows = [(row[:10], row.split(",", 2)[1], row) for row in rows]
    unknown_id_texts = set(map(str, unknown_ids))

    def handle_request(request: Request) -> Response:
        station_ids = set(request.query["station_ids"].split(","))
        is_supported = (
            request.query["output_format"] == "csv" and request.query["parameters"] == "tl_mittel"
        )
        if not is_supported or station_ids & unknown_id_texts:
            return Response(status_code=HTTPStatus.BAD_REQUEST)
        matching_rows = (
            row
            for day, station_id, row in indexed_rows
            if station_id in station_ids and request.query["start"] <= day <= request.query["end"]
        )
        return Response("".join(f"{line}\n" for line in [header, *matching_rows]).encode())

    return handle_request

"""The streaming parser of MOSMIX KMZ files. Invalid content raises `ValueError`."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import IO, NamedTuple

import numpy as np
from lxml import etree
from numpy.typing import NDArray

from trachtblick.weather.feeds.formats import open_zip_member, parse_temperature
from trachtblick.weather.providers import Position

MAX_KML_BYTES = 1_500_000_000
MAX_STEP_COUNT = 400
STEP_DURATION = timedelta(hours=1)
ZERO_CELSIUS_K = 273.15
MISSING_TOKEN = "-"
NAMESPACES = {
    "kml": "http://www.opengis.net/kml/2.2",
    "dwd": "https://opendata.dwd.de/weather/lib/pointforecast_dwd_extension_V1_0.xsd",
}
DEFINITION_TAG = f"{{{NAMESPACES['dwd']}}}ProductDefinition"
PLACEMARK_TAG = f"{{{NAMESPACES['kml']}}}Placemark"
TEMPERATURE_PATH = "kml:ExtendedData/dwd:Forecast[@dwd:elementName='TTT']/dwd:value"

logger = logging.getLogger(__name__)


class HourlyStation(NamedTuple):
    position: Position
    # One value per step; NaN is a missing value.
    temperatures_c: NDArray[np.float64]


@dataclass(frozen=True)
class HourlyRun:
    issued_at: datetime
    # Consecutive full hours in UTC.
    steps: list[datetime]
    stations: dict[str, HourlyStation]


def parse_kmz(content: bytes) -> HourlyRun:
    """Return the 2 m temperatures of all stations, holding one placemark in memory at a time."""
    with open_zip_member(content, "*.kml", MAX_KML_BYTES) as file:
        try:
            return _parse_kml(file)
        except etree.XMLSyntaxError as error:
            raise ValueError(f"invalid KML: {error}") from error


def _parse_kml(file: IO[bytes]) -> HourlyRun:
    events = etree.iterparse(file, tag=(DEFINITION_TAG, PLACEMARK_TAG), resolve_entities=False)
    _, definition = next(events, (None, None))
    if definition is None or definition.tag != DEFINITION_TAG:
        raise ValueError("the KML does not start with a ProductDefinition")
    issued_at, steps = _parse_definition(definition)

    stations = {}
    for _, placemark in events:
        station_id = _get_text(placemark, "kml:name")
        try:
            stations[station_id] = _parse_placemark(placemark, len(steps))
        except ValueError as error:
            logger.warning("Skipped MOSMIX station %r: %s", station_id, error)
        placemark.clear()
    if not stations:
        raise ValueError("the KML has no valid station")
    return HourlyRun(issued_at, steps, stations)


def _parse_definition(definition: etree._Element) -> tuple[datetime, list[datetime]]:
    issued_at = _parse_time(_get_text(definition, "dwd:IssueTime"))
    step_elements = definition.iterfind("dwd:ForecastTimeSteps/dwd:TimeStep", NAMESPACES)
    steps = [_parse_time(element.text or "") for element in step_elements]
    if not 0 < len(steps) <= MAX_STEP_COUNT:
        raise ValueError(f"expected 1 to {MAX_STEP_COUNT} time steps, found {len(steps)}")
    for number, step in enumerate(steps, start=1):
        if step - issued_at != number * STEP_DURATION:
            raise ValueError(f"time step {number} is {step}, not {number} h after {issued_at}")
    return issued_at, steps


def _parse_placemark(placemark: etree._Element, step_count: int) -> HourlyStation:
    coordinates = _get_text(placemark, "kml:Point/kml:coordinates")
    if coordinates.count(",") != 2:
        raise ValueError(f"coordinates {coordinates!r} are not lon,lat,elevation")
    lon, lat, elevation_m = map(float, coordinates.split(","))
    tokens = _get_text(placemark, TEMPERATURE_PATH).split()
    if len(tokens) != step_count:
        raise ValueError(f"TTT has {len(tokens)} values for {step_count} time steps")
    temperatures_k = np.array([parse_temperature(token, MISSING_TOKEN) for token in tokens])
    return HourlyStation(Position(lat, lon, elevation_m), temperatures_k - ZERO_CELSIUS_K)


def _parse_time(text: str) -> datetime:
    time = datetime.fromisoformat(text.strip())
    if time.utcoffset() != timedelta(0):
        raise ValueError(f"time {text!r} is not in UTC")
    return time


def _get_text(element: etree._Element, path: str) -> str:
    return str(element.findtext(path, "", NAMESPACES)).strip()

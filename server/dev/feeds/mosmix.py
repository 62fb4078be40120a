"""Files in the format of DWD's MOSMIX forecast."""

import io
from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

from trachtblick.weather.providers import Position

LATEST_RUN_PATH = "/mosmix/MOSMIX_S/all_stations/kml/MOSMIX_S_LATEST_240.kmz"
KML_START = (
    '<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>\n'
    '<kml:kml xmlns:kml="http://www.opengis.net/kml/2.2" '
    'xmlns:dwd="https://opendata.dwd.de/weather/lib/pointforecast_dwd_extension_V1_0.xsd">'
    "<kml:Document>"
)
KML_END = "</kml:Document></kml:kml>\n"


def format_values(values: Iterable[float | None]) -> str:
    return "".join(f"{'-':>11}" if value is None else f"{value:11.2f}" for value in values)


def build_placemark(station_id: str, position: Position | None, elements: Mapping[str, str]) -> str:
    """`elements` maps an element name, such as TTT, to the result of `format_values`."""
    forecasts = "".join(
        f'<dwd:Forecast dwd:elementName="{name}"><dwd:value>{values}</dwd:value></dwd:Forecast>\n'
        for name, values in elements.items()
    )
    point = ""
    if position:
        coordinates = f"{position.lon},{position.lat},{position.elevation_m}"
        point = f"<kml:Point><kml:coordinates>{coordinates}</kml:coordinates></kml:Point>"
    return (
        f"<kml:Placemark><kml:name>{station_id}</kml:name><kml:description>SÜD</kml:description>"
        f"<kml:ExtendedData>{forecasts}</kml:ExtendedData>{point}</kml:Placemark>\n"
    )


def build_kmz(issued_at: datetime, step_count: int, placemarks: Iterable[str]) -> bytes:
    """Build an all-station file, compressing one placemark at a time. `issued_at` is in UTC."""
    steps = "".join(
        f"<dwd:TimeStep>{_format_time(issued_at + timedelta(hours=number))}</dwd:TimeStep>"
        for number in range(1, step_count + 1)
    )
    definition = (
        "<kml:ExtendedData><dwd:ProductDefinition>"
        f"<dwd:IssueTime>{_format_time(issued_at)}</dwd:IssueTime>"
        f"<dwd:ForecastTimeSteps>{steps}</dwd:ForecastTimeSteps>"
        "</dwd:ProductDefinition></kml:ExtendedData>"
    )
    buffer = io.BytesIO()
    with (
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open(f"MOSMIX_S_{issued_at:%Y%m%d%H}_240.kml", "w") as member,
        io.TextIOWrapper(member, "latin-1") as file,
    ):
        file.write(KML_START + definition)
        file.writelines(placemarks)
        file.write(KML_END)
    return buffer.getvalue()


def _format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%S}.000Z"

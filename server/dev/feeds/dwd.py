"""Files in the formats of DWD's Climate Data Center."""

import io
from collections.abc import Iterable, Mapping
from datetime import date, datetime, time, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

from trachtblick.weather.providers import Position

HISTORICAL_DIRECTORY = "/dwd/daily/kl/historical/"
RECENT_DIRECTORY = "/dwd/daily/kl/recent/"
TEN_MINUTE_DIRECTORY = "/dwd/10_minutes/air_temperature/now/"
TEN_MINUTE_STATION_LIST_PATH = TEN_MINUTE_DIRECTORY + "zehn_now_tu_Beschreibung_Stationen.txt"
DAILY_HEADER = (
    "STATIONS_ID;MESS_DATUM;QN_3;  FX;  FM;QN_4; RSK;RSKF; SDK;SHK_TAG;  NM; VPM;  PM; TMK; UPM;"
    " TXK; TNK; TGK;eor"
)
GEOGRAPHY_HEADER = (
    "Stations_id;Stationshoehe;Geogr.Breite;Geogr.Laenge;von_datum;bis_datum;Stationsname"
)


def get_recent_path(station_id: str) -> str:
    return f"{RECENT_DIRECTORY}tageswerte_KL_{station_id}_akt.zip"


def get_ten_minute_path(station_id: str) -> str:
    return f"{TEN_MINUTE_DIRECTORY}10minutenwerte_TU_{station_id}_now.zip"


def build_zip(members: Mapping[str, bytes]) -> bytes:
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_daily_zip(means_c: Mapping[date, float], positions: Mapping[date, Position]) -> bytes:
    """Build a KL zip; `positions` maps the first day of each period to its position."""
    geography_rows = (
        f"     1;{site.elevation_m:8.2f};{site.lat:8.4f};{site.lon:8.4f};{day:%Y%m%d};        ;Süd"
        for day, site in positions.items()
    )
    daily_rows = (
        f"          1;{day:%Y%m%d};   10;   4.0;   0.8;    9;   9.8;   6;    0.000;   0;   7.7;"
        f"  10.5;  929.40;{round(mean_c, 1):7};   90.00;   10.8;    6.3;    6.3;eor"
        for day, mean_c in means_c.items()
    )
    return build_zip(
        {
            "Metadaten_Geographie_00001.txt": _encode_lines([GEOGRAPHY_HEADER, *geography_rows]),
            "produkt_klima_tag_00001.txt": _encode_lines([DAILY_HEADER, *daily_rows]),
        }
    )


def build_ten_minute_zip(day: date, temperatures_c: Iterable[float]) -> bytes:
    """Build a `now` zip with one value every 10 minutes from 00:00 UTC of `day`."""
    midnight = datetime.combine(day, time())
    rows = (
        f"          1;{midnight + timedelta(minutes=10 * index):%Y%m%d%H%M};    2; 1003.2;"
        f"{round(value, 1):6};  18.5;  54.2;  11.0;eor"
        for index, value in enumerate(temperatures_c)
    )
    header = "STATIONS_ID;MESS_DATUM;  QN;PP_10;TT_10;TM5_10;RF_10;TD_10;eor"
    return build_zip({"produkt_zehn_now_tu_00001.txt": _encode_lines([header, *rows])})


def build_station_list(positions: Mapping[str, Position]) -> bytes:
    rows = (
        f"{station_id} 19900101 20260101 {site.elevation_m:14.0f} {site.lat:11.4f} {site.lon:9.4f} "
        "Groß Süd (Ort)     Hessen     Frei"
        for station_id, site in positions.items()
    )
    header = "Stations_id von_datum bis_datum Stationshoehe geoBreite geoLaenge Stationsname"
    return _encode_lines([header, "----------- ---------", *rows])


def _encode_lines(lines: Iterable[str]) -> bytes:
    return "".join(f"{line}\r\n" for line in lines).encode("latin-1")

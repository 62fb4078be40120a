import gzip

import pytest

from tests.weather.factories import KASSEL, list_values
from trachtblick.weather.providers import Network
from trachtblick.weather.station_files import (
    StationFileError,
    list_observation_files,
    read_observation_file,
    read_stations,
)

POSITIONS = {(Network.DWD, "00433"): KASSEL}
HEADER = "network,station_id,date,mean_temperature_c\n"
ROW = "dwd,00433,2020-03-01,-1.5\n"
STATIONS_HEADER = "network,station_id,name,lat,lon,elevation_m\n"


@pytest.fixture
def read_content(tmp_path):
    def write_and_read_file(content, name="daily_mean_2020.csv"):
        (tmp_path / name).write_bytes(content if isinstance(content, bytes) else content.encode())
        return read_observation_file(tmp_path / name, POSITIONS)

    return write_and_read_file


def test_compressed_file_is_read(read_content):
    series = read_content(gzip.compress((HEADER + ROW).encode()), "daily_mean_2020.csv.gz")

    assert list_values(series) == [("00433", "2020-03-01", -1.5)]


SPREADSHEET_VARIANTS = {
    "byte order mark and CRLF": "\ufeff" + (HEADER + ROW).replace("\n", "\r\n"),
    "German locale": "network;station_id;date;mean_temperature_c\ndwd;433;01.03.2020;-1,5\n",
    "tabs": (HEADER + ROW).replace(",", "\t"),
    "quotes": '"network","station_id","date","mean_temperature_c"\n"dwd","433","2020-03-01","-1,5"',
    "title and empty rows": f"Daily means,,,\n\n{HEADER},,,\n{ROW}\n",
    "column order": "Date, Note, Network, Station_ID, Mean_Temperature_C\n2020-03-01,,DWD,433,-1.5",
    "midnight timestamp": HEADER + "dwd,00433,2020-03-01 00:00:00,-1.5\n",
    "exponent": HEADER + "dwd,00433,2020-03-01,-1.5E+00\n",
    "repeated row": HEADER + ROW + ROW,
    "empty value": HEADER + ROW + "dwd,00433,2020-03-02,\n",
}


@pytest.mark.parametrize("content", SPREADSHEET_VARIANTS.values(), ids=SPREADSHEET_VARIANTS)
def test_spreadsheet_variant_gives_the_same_values(read_content, content):
    assert list_values(read_content(content)) == [("00433", "2020-03-01", -1.5)]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("dwd,00433,2020-03-02,warm", "mean_temperature_c 'warm' is not a number"),
        ("dwd,00433,2020-03-02,NaN", "mean_temperature_c 'NaN' is not a number"),
        ("dwd,00433,2020-03-02,1,5", "expected 4 fields, found 5"),
        ("dwd,00433,2020-03-02", "expected 4 fields, found 3"),
        ("dwd,00433,03/02/2020,1", "date '03/02/2020' is not in the format YYYY-MM-DD"),
        ("dwd,00433,2020-02-30,1", "date '2020-02-30' does not exist"),
        ("dwd,00433,1999-12-31,1", "date '1999-12-31' is before the first season"),
        ("dwd,00433,2020-03-01,7", "dwd station 00433 has a second value for 2020-03-01"),
        ("dwd,00434,2020-03-02,1", "dwd station 00434 is not in stations.csv"),
        ("noaa,00433,2020-03-02,1", "network 'noaa' is not one of dwd, geosphere, meteoswiss"),
    ],
)
def test_bad_row_is_reported_with_file_and_line(read_content, row, expected_cause):
    with pytest.raises(StationFileError) as error:
        read_content(f"Title\n{HEADER}{ROW}{row}\n{ROW}")

    assert f"daily_mean_2020.csv, line 4: {expected_cause}" in str(error.value)


@pytest.mark.parametrize("content", [b"", ROW, (HEADER + ROW).encode("utf-16")])
def test_file_without_a_readable_header_names_the_required_format(read_content, content):
    with pytest.raises(StationFileError, match=r"no header line .* must be UTF-8 CSV"):
        read_content(content)


def test_file_without_values_is_refused(read_content):
    with pytest.raises(StationFileError, match="no value below the header"):
        read_content(HEADER)


def test_file_in_tenths_of_a_degree_is_refused(read_content):
    rows = "dwd,433,2020-03-01,35\ndwd,433,2020-03-02,62\ndwd,433,2020-03-03,104\n"

    with pytest.raises(StationFileError, match=r"2 of 3 values are outside .* must be in °C"):
        read_content(HEADER + rows)


def test_one_sensor_error_does_not_refuse_the_file(read_content):
    [series] = read_content(HEADER + ROW + "dwd,00433,2020-03-02,44.9\n")

    assert series.means_c.tolist() == [-1.5, 44.9]


def test_truncated_compressed_file_is_refused(read_content):
    with pytest.raises(StationFileError, match=r"daily_mean_2020\.csv\.gz: cannot be read"):
        read_content(gzip.compress((HEADER + ROW).encode())[:-10], "daily_mean_2020.csv.gz")


def test_file_above_100_megabytes_is_refused(read_content):
    with pytest.raises(StationFileError, match="exceeds 100,000,000 bytes"):
        read_content(gzip.compress(bytes(1_000_000)) * 101, "daily_mean_2020.csv.gz")


def test_station_names_may_use_a_legacy_encoding(tmp_path):
    content = STATIONS_HEADER + 'dwd,433,"Süd, Ort",51.3,9.5,230\n'
    (tmp_path / "stations.csv").write_bytes(content.encode("cp1252"))

    assert read_stations(tmp_path) == POSITIONS


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("dwd,1,A,513,9.5,230", "lat 513.0 is outside -90 to 90"),
        ("dwd,1,A,9.5,51.3,230", "lat 9.5 and lon 51.3 are swapped"),
        ("dwd,1,A,51.3,9.5,1.230", "elevation_m '1.230' is ambiguous"),
        ("dwd,433,A,50,9.5,230", "dwd station 00433 is repeated with another position"),
    ],
)
def test_bad_station_is_reported_with_file_and_line(tmp_path, row, expected_cause):
    (tmp_path / "stations.csv").write_text(f"{STATIONS_HEADER}dwd,433,A,51.3,9.5,230\n{row}\n")

    with pytest.raises(StationFileError, match=f"stations.csv, line 3: {expected_cause}"):
        read_stations(tmp_path)


def test_directory_without_observation_files_is_refused(tmp_path):
    with pytest.raises(StationFileError, match="no daily_mean_<year>"):
        list_observation_files(tmp_path)

"""Seeded property tests: a parser returns a result or raises its documented error."""

import io
import math
import re
from contextlib import suppress
from datetime import UTC, date, datetime
from zipfile import ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.feeds import dwd, geosphere, meteoswiss, mosmix
from tests.weather.factories import KASSEL
from trachtblick.weather.feeds import dwd_parser, geosphere_parser, meteoswiss_parser
from trachtblick.weather.feeds.mosmix import summarize_run
from trachtblick.weather.feeds.mosmix_parser import parse_kmz
from trachtblick.weather.providers import Network
from trachtblick.weather.station_files import StationFileError, read_observation_file

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=100)
DAY = date(2026, 4, 15)
EXTREME_TOKENS = [b"", b"NaN", b"-inf", b"1e999", b"9" * 400, b"\x00", b'"', b"\r", b"x" * 200_000]
DAILY_MEANS = st.dictionaries(
    st.dates(date(2000, 1, 1), date(2030, 12, 31)),
    st.integers(-450, 380).map(lambda tenths: tenths / 10),
    min_size=1,
)
PLACEMARK = mosmix.build_placemark("A1", KASSEL, {"TTT": mosmix.format_values([280] * 3)})


def parse_provisional_mean(content):
    return dwd_parser.compute_provisional_mean(dwd_parser.parse_ten_minute_zip(content), DAY)


def parse_forecast(content):
    return summarize_run(parse_kmz(content))


def build_geosphere_csv(means_c):
    rows = [geosphere.build_row(day, 1, mean_c, "11") for day, mean_c in means_c.items()]
    return "\n".join([geosphere.CSV_HEADER, *rows, ""]).encode()


ZIP_FILES = {
    dwd_parser.parse_daily_zip: dwd.build_daily_zip({DAY: 1}, {DAY: KASSEL}),
    parse_provisional_mean: dwd.build_ten_minute_zip(DAY, [1, 2]),
    parse_forecast: mosmix.build_kmz(datetime(2026, 4, 15, 2, tzinfo=UTC), 3, [PLACEMARK]),
}
TEXT_FILES = {
    dwd_parser.parse_station_list: dwd.build_station_list({"00001": KASSEL}),
    geosphere_parser.parse_metadata: geosphere.build_metadata(
        [geosphere.build_station_entry(1, KASSEL)]
    ),
    geosphere_parser.parse_daily_csv: build_geosphere_csv({DAY: 1}),
    meteoswiss_parser.parse_station_list: meteoswiss.build_station_list({"BAS": KASSEL}),
    meteoswiss_parser.parse_daily_csv: meteoswiss.build_daily_csv({DAY: 1}),
}


@st.composite
def replace_number(draw, content):
    """Replace one number of `content` with an extreme token or arbitrary bytes."""
    start, end = draw(st.sampled_from([item.span() for item in re.finditer(rb"[\d.]+", content)]))
    return content[:start] + draw(st.sampled_from(EXTREME_TOKENS) | st.binary()) + content[end:]


@st.composite
def overwrite_bytes(draw, content):
    index = draw(st.integers(0, len(content)))
    patch = draw(st.binary(min_size=1, max_size=4))
    return content[:index] + patch + content[index + len(patch) :]


def assert_result_or_value_error(parse, content):
    with suppress(ValueError):
        assert parse(content) is not None


@pytest.mark.parametrize("parse", [*ZIP_FILES, *TEXT_FILES])
@SEEDED
@given(data=st.data())
def test_corrupt_bytes_do_not_crash_a_parser(parse, data):
    content = data.draw(overwrite_bytes((ZIP_FILES | TEXT_FILES)[parse]))

    assert_result_or_value_error(parse, content)


@pytest.mark.parametrize("parse", TEXT_FILES)
@SEEDED
@given(data=st.data())
def test_extreme_value_does_not_crash_a_text_parser(parse, data):
    assert_result_or_value_error(parse, data.draw(replace_number(TEXT_FILES[parse])))


@pytest.mark.parametrize("parse", ZIP_FILES)
@SEEDED
@given(data=st.data())
def test_extreme_value_does_not_crash_a_zip_parser(parse, data):
    with ZipFile(io.BytesIO(ZIP_FILES[parse])) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    name = data.draw(st.sampled_from(sorted(members)))
    members[name] = data.draw(replace_number(members[name]))

    assert_result_or_value_error(parse, dwd.build_zip(members))


@SEEDED
@given(replace_number(b"network,station_id,date,mean_temperature_c\ndwd,00001,2020-01-01,1.5\n"))
def test_extreme_value_does_not_crash_the_station_file_reader(tmp_path_factory, content):
    path = tmp_path_factory.getbasetemp() / "daily_mean_2020.csv"
    path.write_bytes(content)

    with suppress(StationFileError):
        series = read_observation_file(path, {(Network.DWD, "00001"): KASSEL})
        assert not any(math.isnan(mean_c) for item in series for mean_c in item.means_c)


@SEEDED
@given(DAILY_MEANS)
def test_dwd_means_are_unchanged_by_a_round_trip(means_c):
    assert dwd_parser.parse_daily_zip(dwd.build_daily_zip(means_c, {DAY: KASSEL})) == {
        KASSEL: means_c
    }


@SEEDED
@given(DAILY_MEANS, st.integers(min_value=0, max_value=300))
def test_truncated_swiss_file_never_gives_a_wrong_value(means_c, byte_count):
    content = meteoswiss.build_daily_csv(means_c)[:byte_count]

    with suppress(ValueError):
        assert meteoswiss_parser.parse_daily_csv(content).items() <= means_c.items()


@SEEDED
@given(DAILY_MEANS)
def test_geosphere_means_are_unchanged_by_a_round_trip(means_c):
    values = geosphere_parser.parse_daily_csv(build_geosphere_csv(means_c))[1]

    assert {day: value.mean_c for day, value in values.items()} == means_c

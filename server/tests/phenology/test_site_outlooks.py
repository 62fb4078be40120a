from datetime import UTC, date, datetime

import numpy as np
import pytest

from tests.phenology.factories import create_weather
from trachtblick.phenology.outlooks import build_site_outlooks
from trachtblick.phenology.plants import PlantId
from trachtblick.phenology.sites import SiteRecord, Sites


def build_outlook(records=(), **weather_options):
    sites = Sites(np.array([0]), np.array([np.nan]), records)
    now = datetime(2026, 4, 16, tzinfo=UTC)
    return build_site_outlooks(create_weather(**weather_options), sites, now)[0]


@pytest.mark.parametrize(("mean_c", "expected_days"), [(4, 0), (4.01, 0), (4.4, 8), (3.6, -8)])
def test_days_ahead_is_the_distance_to_the_same_gts_in_the_normal(mean_c, expected_days):
    assert build_outlook(observed_mean_c=mean_c)["days_ahead_of_normal"] == expected_days


def test_days_ahead_keeps_its_august_value_in_december():
    assert (
        build_outlook(as_of=date(2026, 12, 28), observed_mean_c=4.4)["days_ahead_of_normal"] == 22
    )


@pytest.mark.parametrize(
    "options", [{"as_of": date(2026, 1, 1)}, {"previous_means_c": ()}, {"observed_mean_c": np.nan}]
)
def test_days_ahead_is_unknown_without_an_observation_or_a_normal(options):
    assert build_outlook(**options)["days_ahead_of_normal"] is None


def test_next_bloom_includes_a_plant_expected_today():
    assert build_outlook(as_of=date(2026, 4, 26))["next_bloom_plant_id"] == "cherry"


def test_next_bloom_skips_a_plant_recorded_today():
    records = [SiteRecord(0, PlantId.CHERRY, date(2026, 4, 26))]

    assert build_outlook(records, as_of=date(2026, 4, 26))["next_bloom_plant_id"] == "rapeseed"


def test_no_bloom_is_next_in_autumn():
    assert build_outlook(as_of=date(2026, 10, 1), observed_mean_c=12)["next_bloom_plant_id"] is None


@pytest.mark.parametrize(("spread_m", "is_hilly"), [(99, False), (100, True), (np.nan, False)])
def test_terrain_is_hilly_from_a_spread_of_100_metres(spread_m, is_hilly):
    assert build_outlook(elevation_spread_m=spread_m)["is_hilly"] is is_hilly

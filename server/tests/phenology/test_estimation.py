"""At 4 °C the GTS is 146 on 28 February, 330 on 15 April and 374 on 26 April."""

from datetime import date

import numpy as np
import pytest

from tests.phenology.factories import create_weather
from trachtblick.phenology.estimation import estimate_sites
from trachtblick.phenology.outlooks import build_plant_outlooks
from trachtblick.phenology.plants import PLANT_INDEXES, PlantId
from trachtblick.phenology.sites import SiteRecord, Sites

CHERRY_INDEX = PLANT_INDEXES[PlantId.CHERRY]


def estimate_plant(weather, plant_id=PlantId.CHERRY, elevation_m=np.nan, cherry_dates=()):
    records = [SiteRecord(0, PlantId.CHERRY, day) for day in cherry_dates]
    estimates = estimate_sites(weather, Sites(np.array([0]), np.array([elevation_m]), records))
    return build_plant_outlooks(estimates, weather.series.as_of)[0][PLANT_INDEXES[plant_id]]


def get_threshold(plant):
    return plant["threshold_status"], plant["threshold_date"]


def get_expected_date(plant):
    return plant["bloom_window"]["expected_date"]


def count_window_days(plant):
    return (plant["bloom_window"]["latest_date"] - plant["bloom_window"]["earliest_date"]).days + 1


def test_threshold_is_reached_on_the_day_the_sum_equals_it():
    plant = estimate_plant(create_weather(), PlantId.GOAT_WILLOW)

    assert get_threshold(plant) == ("reached", date(2026, 1, 30))


def test_threshold_crossed_by_the_forecast_is_expected():
    plant = estimate_plant(create_weather(forecast_means_c=[15] * 8), PlantId.BLACK_LOCUST)

    assert get_threshold(plant) == ("expected", date(2026, 4, 23))


def test_later_threshold_continues_the_forecast_with_the_normal():
    plant = estimate_plant(create_weather(forecast_means_c=[15] * 8), PlantId.LINDEN)

    assert get_threshold(plant) == ("later", date(2026, 5, 18))


@pytest.mark.parametrize(("forecast_means_c", "is_forecast"), [([4] * 8, True), ([], False)])
def test_only_the_weather_forecast_marks_a_threshold_as_forecast(forecast_means_c, is_forecast):
    weather = create_weather(as_of=date(2026, 2, 20), forecast_means_c=forecast_means_c)

    estimates = estimate_sites(weather, Sites(np.array([0]), np.array([np.nan])))

    assert estimates.is_threshold_forecast[0, CHERRY_INDEX] == is_forecast


def test_bloom_window_surrounds_the_date_of_the_bloom_gts():
    assert estimate_plant(create_weather())["bloom_window"] == {
        "earliest_date": date(2026, 4, 17),
        "expected_date": date(2026, 4, 26),
        "latest_date": date(2026, 5, 5),
    }


def test_bloom_window_narrows_as_the_season_advances():
    dates = [date(2026, 1, 1), date(2026, 4, 16), date(2026, 6, 1)]

    plants = [estimate_plant(create_weather(as_of=day)) for day in dates]

    assert [count_window_days(plant) for plant in plants] == [25, 19, 17]


def test_bloom_window_starts_no_earlier_than_the_season():
    plant = estimate_plant(create_weather(observed_mean_c=10), PlantId.HAZEL)

    assert plant["bloom_window"]["earliest_date"] == date(2026, 1, 1)


def test_first_of_january_is_estimated_from_the_normal_alone():
    plant = estimate_plant(create_weather(as_of=date(2026, 1, 1)))

    assert get_expected_date(plant) == date(2026, 4, 26)


def test_leap_day_counts():
    plant = estimate_plant(create_weather(as_of=date(2028, 4, 16)))

    assert get_expected_date(plant) == date(2028, 4, 25)


def test_plant_whose_bloom_gts_is_never_reached_has_no_window():
    assert estimate_plant(create_weather(), PlantId.SUNFLOWER)["bloom_window"] is None


@pytest.mark.parametrize("elevation_m", [np.nan, 200])
def test_without_a_normal_only_known_days_give_dates(elevation_m):
    weather = create_weather(previous_means_c=())

    dandelion = estimate_plant(weather, PlantId.DANDELION, elevation_m)
    cherry = estimate_plant(weather, PlantId.CHERRY, elevation_m)

    assert (get_expected_date(dandelion), cherry["bloom_window"]) == (date(2026, 4, 14), None)


def test_normal_of_one_season_widens_the_window():
    weather = create_weather(as_of=date(2026, 1, 1), previous_means_c=[4])

    assert count_window_days(estimate_plant(weather)) == 29


def test_cell_without_current_data_is_not_estimated_from_its_normal():
    plant = estimate_plant(create_weather(observed_mean_c=np.nan))

    assert (get_threshold(plant), plant["bloom_window"]) == (("later", None), None)


def test_elevation_delays_the_bloom_by_5_kelvin_per_kilometre():
    plant = estimate_plant(create_weather(), elevation_m=400)

    assert get_expected_date(plant) == date(2026, 5, 27)


def test_elevation_leaves_the_threshold_of_the_cell_unchanged():
    plant = estimate_plant(create_weather(), elevation_m=400)

    assert get_threshold(plant) == ("reached", date(2026, 2, 23))


def test_normal_at_an_elevation_counts_each_seasons_frost_as_zero():
    weather = create_weather(as_of=date(2026, 1, 1), previous_means_c=[0, 9])

    assert get_expected_date(estimate_plant(weather, elevation_m=400)) == date(2026, 4, 26)


@pytest.mark.parametrize(("elevation_m", "expected_day_count"), [(np.nan, 33), (200, 19)])
def test_hilly_terrain_widens_the_window_only_without_an_elevation(elevation_m, expected_day_count):
    plant = estimate_plant(create_weather(elevation_spread_m=300), elevation_m=elevation_m)

    assert count_window_days(plant) == expected_day_count


def test_record_replaces_the_estimate_of_its_season():
    plant = estimate_plant(create_weather(), cherry_dates=[date(2026, 4, 10)])

    assert plant["bloom_source"] == "record"
    assert set(plant["bloom_window"].values()) == {date(2026, 4, 10)}


def test_earlier_record_moves_the_bloom_gts_halfway_to_its_own():
    # The GTS on 5 April was 580, and the mean of 580 and 372 is 476.
    weather = create_weather(previous_means_c=[4] * 9 + [8])

    plant = estimate_plant(weather, cherry_dates=[date(2025, 4, 5)])

    assert (plant["bloom_source"], get_expected_date(plant)) == ("calibrated", date(2026, 5, 19))


def test_records_narrow_the_window():
    cherry_dates = [date(season, 4, 26) for season in (2023, 2024, 2025)]

    plant = estimate_plant(create_weather(elevation_spread_m=300), cherry_dates=cherry_dates)

    assert count_window_days(plant) == 17


def test_record_of_a_leap_day_calibrates():
    plant = estimate_plant(create_weather(), cherry_dates=[date(2024, 2, 29)])

    assert get_expected_date(plant) == date(2026, 3, 29)


@pytest.mark.parametrize("season", [2015, 2020, 2027])
def test_record_of_a_season_outside_the_normal_is_ignored(season):
    weather = create_weather(previous_means_c=[4] * 3)

    plant = estimate_plant(weather, cherry_dates=[date(season, 4, 5)])

    assert (plant["bloom_source"], get_expected_date(plant)) == ("estimate", date(2026, 4, 26))


def test_sites_of_one_batch_keep_their_own_elevations_and_records():
    records = [SiteRecord(2, PlantId.CHERRY, date(2026, 4, 10))]
    sites = Sites(np.array([0, 0, 0]), np.array([np.nan, 400, np.nan]), records)

    estimates = estimate_sites(create_weather(), sites)

    assert estimates.expected_dates[:, CHERRY_INDEX].tolist() == [
        date(2026, 4, 26),
        date(2026, 5, 27),
        date(2026, 4, 10),
    ]

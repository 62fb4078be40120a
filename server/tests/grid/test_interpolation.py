import math

import numpy as np
import pytest

from trachtblick.grid.interpolation import interpolate_daily_values


def interpolate_by_brute_force(station_positions, day_values, target):
    reported = sorted(
        (math.dist(position, target), value)
        for position, value in zip(station_positions, day_values, strict=True)
        if not math.isnan(value)
    )
    nearest = [(distance, value) for distance, value in reported if distance <= 60_000][:12]
    if len(nearest) < 3:
        return math.nan
    if nearest[0][0] == 0:
        return nearest[0][1]
    weight_sum = sum(distance**-2 for distance, _ in nearest)
    return sum(value * distance**-2 for distance, value in nearest) / weight_sum


def interpolate_at_origin(distances_km, values):
    positions = np.array([[distance * 1000.0, 0.0] for distance in distances_km]).reshape(-1, 2)
    station_values = np.array(values, dtype=float).reshape(-1, 1)
    return interpolate_daily_values(positions, station_values, np.zeros((1, 2)))[0, 0]


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize("dropout_rate", [0, 0.1, 0.6, 0.95])
@pytest.mark.parametrize("station_count", [2, 15, 150])
def test_result_equals_brute_force(station_count, dropout_rate, seed):
    generator = np.random.default_rng(seed)
    positions = generator.uniform(0, 200_000, (station_count, 2))
    values = generator.uniform(-20, 30, (station_count, 8))
    values[generator.random(values.shape) < dropout_rate] = np.nan
    values[:, 3] = np.nan
    targets = np.vstack([generator.uniform(-40_000, 240_000, (25, 2)), positions[:2]])

    result = interpolate_daily_values(positions, values, targets)

    expected = [
        [interpolate_by_brute_force(positions, day_values, target) for day_values in values.T]
        for target in targets
    ]
    np.testing.assert_allclose(result, expected, rtol=0, atol=1e-6)


def test_weights_fall_with_the_square_of_the_distance():
    assert interpolate_at_origin([10, 20, 20], [12, 0, 0]) == pytest.approx(8)


def test_two_stations_give_no_value():
    assert np.isnan(interpolate_at_origin([0, 10], [5, 5]))


def test_no_station_gives_no_value():
    assert np.isnan(interpolate_at_origin([], []))


def test_station_at_exactly_60_km_counts():
    assert interpolate_at_origin([10, 20, 60], [5, 5, 5]) == pytest.approx(5)


def test_station_beyond_60_km_does_not_count():
    assert np.isnan(interpolate_at_origin([10, 20, 60.001], [5, 5, 5]))


def test_station_at_the_target_gives_its_own_value():
    assert interpolate_at_origin([0, 1, 2], [7, 30, 30]) == pytest.approx(7)


def test_thirteenth_station_does_not_count():
    assert interpolate_at_origin([10] * 12 + [11], [0] * 12 + [30]) == 0


def test_thirteenth_station_replaces_one_that_did_not_report():
    assert interpolate_at_origin([1] + [10] * 12, [None] + [0] * 11 + [24]) == pytest.approx(2)

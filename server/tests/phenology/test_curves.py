import numpy as np

from trachtblick.phenology.curves import find_crossing_days


def test_crossing_days_equal_a_linear_search():
    generator = np.random.default_rng(1)
    curves = np.cumsum(generator.integers(0, 3, (200, 30)), axis=1).astype(np.float32)
    curves[np.arange(30) >= generator.integers(0, 31, (200, 1))] = np.nan
    targets = generator.integers(0, 40, (200, 5)).astype(float)

    days = find_crossing_days(curves, targets)

    is_reached = curves[:, None, :] >= targets[:, :, None]
    expected_days = np.where(is_reached.any(axis=2), is_reached.argmax(axis=2), np.nan)
    np.testing.assert_array_equal(days, expected_days)

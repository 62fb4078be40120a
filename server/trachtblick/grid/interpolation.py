"""Inverse distance weighting of station values, for all days at once."""

import numpy as np
from scipy.sparse import csr_array
from scipy.spatial import KDTree

from trachtblick.grid.arrays import FloatArray, IntArray

SEARCH_RADIUS_M = 60_000
MAX_STATION_COUNT = 12
MIN_STATION_COUNT = 3
DISTANCE_POWER = 2
# Keeps the weight of a station at a target finite, and so large that the target gets its value.
MIN_DISTANCE_M = 0.001


def interpolate_daily_values(
    station_positions: FloatArray, station_values: FloatArray, target_positions: FloatArray
) -> FloatArray:
    """Return `[target, day]` for `station_values[station, day]`; positions are in metres.

    Each day uses the MAX_STATION_COUNT nearest stations within SEARCH_RADIUS_M that have a value
    on that day. The result is NaN where fewer than MIN_STATION_COUNT do.
    """
    is_active = ~np.isnan(station_values).all(axis=1)
    if not is_active.any():
        return np.full((len(target_positions), station_values.shape[1]), np.nan)
    neighbours, weights = _find_neighbours(station_positions[is_active], target_positions)
    return _compute_weighted_means(station_values[is_active], neighbours, weights)


def _find_neighbours(
    station_positions: FloatArray, target_positions: FloatArray
) -> tuple[IntArray, FloatArray]:
    """Return station indexes and weights as `[target, rank]`, nearest first.

    Ranks beyond a target's last station in range have weight 0.
    """
    tree = KDTree(station_positions)
    in_range_counts = tree.query_ball_point(target_positions, SEARCH_RADIUS_M, return_length=True)
    distances, neighbours = tree.query(
        target_positions,
        k=max(in_range_counts.max(), MAX_STATION_COUNT + 1),
        # The bound is exclusive.
        distance_upper_bound=np.nextafter(SEARCH_RADIUS_M, np.inf),
    )
    return neighbours, 1 / np.maximum(distances, MIN_DISTANCE_M) ** DISTANCE_POWER


def _compute_weighted_means(
    station_values: FloatArray, neighbours: IntArray, weights: FloatArray
) -> FloatArray:
    is_reported = ~np.isnan(station_values)
    values = np.nan_to_num(station_values)

    # The nearest MAX_STATION_COUNT count whenever they report, so matrix products sum them.
    targets, ranks = np.nonzero(weights[:, :MAX_STATION_COUNT])
    nearest_weights = csr_array(
        (weights[targets, ranks], (targets, neighbours[targets, ranks])),
        shape=(len(neighbours), len(values)),
    )
    value_sums = nearest_weights @ values
    weight_sums = nearest_weights @ is_reported
    station_counts = (nearest_weights > 0) @ is_reported.astype(np.uint8)

    # A more distant station counts only on the days on which a nearer one is missing.
    is_day_reported = is_reported.any(axis=0)
    targets = np.arange(len(neighbours))
    for rank in range(MAX_STATION_COUNT, neighbours.shape[1]):
        targets = targets[weights[targets, rank] > 0]
        is_incomplete = (station_counts[targets] < MAX_STATION_COUNT) & is_day_reported
        stations, rank_weights = neighbours[targets, rank], weights[targets, rank]
        is_used = is_incomplete & is_reported[stations]
        station_counts[targets] += is_used
        rows, days = np.divmod(np.flatnonzero(is_used), values.shape[1])
        weight_sums[targets[rows], days] += rank_weights[rows]
        value_sums[targets[rows], days] += rank_weights[rows] * values[stations[rows], days]
        targets = targets[is_incomplete.any(axis=1)]

    weight_sums[station_counts < MIN_STATION_COUNT] = np.nan
    return np.asarray(np.divide(value_sums, weight_sums, out=value_sums))

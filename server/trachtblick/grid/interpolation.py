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
    result = np.full((len(target_positions), station_values.shape[1]), np.nan)
    is_reported = ~np.isnan(station_values)
    active_stations, active_days = is_reported.any(axis=1), is_reported.any(axis=0)
    if active_stations.any():
        neighbours, weights = _find_neighbours(station_positions[active_stations], target_positions)
        values = station_values[np.ix_(active_stations, active_days)]
        result[:, active_days] = _compute_weighted_means(values, neighbours, weights)
    return result


def _find_neighbours(
    station_positions: FloatArray, target_positions: FloatArray
) -> tuple[IntArray, FloatArray]:
    """Return station indexes and weights as `[target, rank]`, nearest first.

    Ranks beyond a target's last station in range have weight 0.
    """
    tree = KDTree(station_positions)
    in_range_counts = tree.query_ball_point(target_positions, SEARCH_RADIUS_M, return_length=True)
    ranks = np.arange(max(in_range_counts.max(), 1))
    distances, neighbours = tree.query(target_positions, k=ranks + 1)
    weights = np.maximum(distances, MIN_DISTANCE_M) ** -DISTANCE_POWER
    return neighbours, np.where(ranks < in_range_counts[:, None], weights, 0.0)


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
    targets, days = np.nonzero(station_counts < MAX_STATION_COUNT)
    for rank in range(MAX_STATION_COUNT, neighbours.shape[1]):
        is_in_range = weights[:, rank][targets] > 0
        targets, days = targets[is_in_range], days[is_in_range]
        stations = neighbours[:, rank][targets]
        is_used = is_reported[stations, days]
        used_weights = weights[:, rank][targets] * is_used
        value_sums[targets, days] += used_weights * values[stations, days]
        weight_sums[targets, days] += used_weights
        station_counts[targets, days] += is_used
        is_incomplete = station_counts[targets, days] < MAX_STATION_COUNT
        targets, days = targets[is_incomplete], days[is_incomplete]

    weight_sums[station_counts < MIN_STATION_COUNT] = np.nan
    return np.asarray(value_sums / weight_sums)

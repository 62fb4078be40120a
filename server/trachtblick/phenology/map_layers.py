"""The map layers that derive from the GTS of all cells."""

from datetime import timedelta

import numpy as np

from trachtblick.grid.rounding import round_to_ints
from trachtblick.grid.seasons import get_day_index
from trachtblick.grid.series import OUTLOOK_DAY_COUNT, CellSeries
from trachtblick.phenology.curves import find_crossing_days
from trachtblick.phenology.estimation import compute_cell_curves
from trachtblick.phenology.normal_comparison import compute_days_ahead
from trachtblick.phenology.plants import Plant
from trachtblick.phenology.schemas import BloomLayer, NormalLayer, NormalLayerDay


def build_bloom_layer(series: CellSeries, plant: Plant) -> BloomLayer:
    curves = compute_cell_curves(series, np.arange(len(series.cell_ids)))
    bloom_days = find_crossing_days(curves, np.array([[plant.bloom_gts]], dtype=float))
    days_until_bloom = bloom_days[:, 0] - get_day_index(series.as_of)
    return BloomLayer(today=series.as_of, days_until_bloom=round_to_ints(days_until_bloom))


def build_normal_layer(series: CellSeries) -> NormalLayer:
    """Compare the latest observed sum, then the sum through each of the next 7 days."""
    offsets = np.arange(OUTLOOK_DAY_COUNT)
    day_indexes = np.where(
        offsets == 0, series.observed_day_counts[:, None] - 1, get_day_index(series.as_of) + offsets
    )
    days_ahead = compute_days_ahead(series.gts, series.normal_gts, day_indexes, series.season)
    days = [
        NormalLayerDay(date=series.as_of + timedelta(offset), days_ahead=round_to_ints(values))
        for offset, values in enumerate(days_ahead.T)
    ]
    return NormalLayer(today=series.as_of, days=days)

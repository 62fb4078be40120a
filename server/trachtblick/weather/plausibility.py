"""Range checks of daily means and station coordinates."""

import logging

import numpy as np
from numpy.typing import NDArray

MIN_MEAN_C = -45
MAX_MEAN_C = 38
# Germany, Austria and Switzerland with the interpolation radius of 60 km around them.
REGION_LATS = (45.1, 55.8)
REGION_LONS = (4.8, 18.2)

logger = logging.getLogger(__name__)


def find_plausible_means(
    station_label: str, dates: NDArray[np.datetime64], means_c: NDArray[np.float64]
) -> NDArray[np.bool_]:
    """Return the mask of the means that are present and plausible, and log the rejected ones."""
    is_plausible = (means_c >= MIN_MEAN_C) & (means_c <= MAX_MEAN_C)
    rejected_indexes = np.flatnonzero(~is_plausible & ~np.isnan(means_c))
    if rejected_indexes.size:
        logger.warning(
            "Rejected %d daily mean(s) of %s outside %d to %d °C, first %s °C on %s",
            rejected_indexes.size,
            station_label,
            MIN_MEAN_C,
            MAX_MEAN_C,
            means_c[rejected_indexes[0]],
            dates[rejected_indexes[0]],
        )
    return is_plausible


def is_in_region(lat: float, lon: float) -> bool:
    return REGION_LATS[0] <= lat <= REGION_LATS[1] and REGION_LONS[0] <= lon <= REGION_LONS[1]

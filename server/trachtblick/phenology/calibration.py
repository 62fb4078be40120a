"""The use of the flowering dates that were recorded at a site."""

from datetime import date, timedelta

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.gts import accumulate_gts
from trachtblick.grid.normals import NORMAL_SEASON_COUNT
from trachtblick.grid.seasons import get_day_index
from trachtblick.phenology.curves import get_day_values
from trachtblick.phenology.elevation import correct_for_elevation
from trachtblick.phenology.plants import PLANT_INDEXES, PLANTS
from trachtblick.phenology.sites import CellWeather, Sites

BLOOM_GTS = np.array([plant.bloom_gts for plant in PLANTS], dtype=float)


def get_recorded_days(sites: Sites, season: int) -> FloatArray:
    """Return the day indexes `[site, plant]` of the records of `season`, otherwise NaN."""
    days = np.full((len(sites.cell_indexes), len(PLANTS)), np.nan)
    for record in sites.records:
        if record.date.year == season:
            days[record.site_index, PLANT_INDEXES[record.plant_id]] = get_day_index(record.date)
    return days


def calibrate_bloom_gts(weather: CellWeather, sites: Sites) -> tuple[FloatArray, IntArray]:
    """Return the bloom GTS and the number of records behind it, both as `[site, plant]`.

    The bloom GTS is the mean of the plant's general value and the site's GTS on each recorded date
    of the previous ten seasons. A record of a season without temperatures is ignored.
    """
    sums = np.tile(BLOOM_GTS, (len(sites.cell_indexes), 1))
    record_counts = np.zeros(sums.shape, dtype=int)
    season = weather.series.season
    first_season = season - NORMAL_SEASON_COUNT
    rows = [
        (index, PLANT_INDEXES[plant_id], day.year - first_season, _align_day_index(day, season))
        for index, plant_id, day in sites.records
        if first_season <= day.year < season
    ]
    if rows:
        site_indexes, plant_indexes, season_indexes, day_indexes = np.array(rows).T
        curves = _compute_previous_curves(weather, sites, site_indexes, season_indexes)
        recorded_gts = get_day_values(curves, day_indexes)
        np.add.at(sums, (site_indexes, plant_indexes), np.nan_to_num(recorded_gts))
        np.add.at(record_counts, (site_indexes, plant_indexes), ~np.isnan(recorded_gts))
    return sums / (record_counts + 1), record_counts


def _compute_previous_curves(
    weather: CellWeather, sites: Sites, site_indexes: IntArray, season_indexes: IntArray
) -> FloatArray:
    cell_elevations_m = weather.series.elevations_m[sites.cell_indexes]
    elevations_m = np.where(np.isnan(sites.elevations_m), cell_elevations_m, sites.elevations_m)
    means = weather.previous_sea_level_means[sites.cell_indexes[site_indexes], season_indexes]
    site_means = correct_for_elevation(means, elevations_m[site_indexes])
    return accumulate_gts(site_means, weather.series.season)


def _align_day_index(day: date, season: int) -> int:
    """Return the index of the same calendar date in `season`; 29 February can become 1 March."""
    return get_day_index(date(season, day.month, 1) + timedelta(days=day.day - 1))

"""Threshold dates and bloom windows of all plants, for many sites at once."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from trachtblick.grid.arrays import BoolArray, FloatArray, IntArray
from trachtblick.grid.seasons import get_day_count
from trachtblick.grid.series import CellSeries
from trachtblick.phenology.calibration import calibrate_bloom_gts, get_recorded_days
from trachtblick.phenology.curves import count_known_days, extend_with_normal, find_crossing_days
from trachtblick.phenology.elevation import compute_normal_curves, compute_season_curves
from trachtblick.phenology.plants import PLANTS
from trachtblick.phenology.sites import CellWeather, Sites
from trachtblick.phenology.windows import WINDOW_SCALE, compute_half_widths

DateArray = NDArray[np.datetime64]

THRESHOLDS = np.array([plant.threshold_c for plant in PLANTS], dtype=float)


@dataclass(frozen=True)
class SiteEstimates:
    """`current_gts[site]`; every other array is `[site, plant]`. NaT marks an unknown date."""

    current_gts: FloatArray
    threshold_dates: DateArray
    is_threshold_reached: BoolArray
    # Crossed by the weather forecast, as opposed to the normal that follows it.
    is_threshold_forecast: BoolArray
    earliest_dates: DateArray
    expected_dates: DateArray
    latest_dates: DateArray
    is_recorded: BoolArray
    is_calibrated: BoolArray


def estimate_sites(
    weather: CellWeather, sites: Sites, window_scale: float = WINDOW_SCALE
) -> SiteEstimates:
    """Estimate from observations, then the forecast, then the normal."""
    series, cell_indexes = weather.series, sites.cell_indexes
    known_day_counts = count_known_days(series.gts[cell_indexes])[:, None]
    cell_curves = compute_cell_curves(series, cell_indexes)
    threshold_days = find_crossing_days(cell_curves, THRESHOLDS[None, :])
    is_reached = threshold_days < series.observed_day_counts[cell_indexes, None]

    bloom_gts, record_counts = calibrate_bloom_gts(weather, sites)
    bloom_days = find_crossing_days(_compute_site_curves(weather, sites, cell_curves), bloom_gts)
    half_widths = compute_half_widths(
        lead_days=bloom_days + 1 - known_day_counts,
        normal_season_counts=series.normal_season_counts[cell_indexes],
        elevation_spreads_m=np.where(
            np.isnan(sites.elevations_m), np.nan_to_num(series.elevation_spreads_m[cell_indexes]), 0
        ),
        record_counts=record_counts,
        scale=window_scale,
    )

    recorded_days = get_recorded_days(sites, series.season)
    is_recorded = ~np.isnan(recorded_days)
    bloom_days = np.where(is_recorded, recorded_days, bloom_days)
    half_widths = np.where(is_recorded, 0, half_widths)
    return SiteEstimates(
        current_gts=series.current_gts[cell_indexes],
        threshold_dates=_convert_to_dates(threshold_days, series.season),
        is_threshold_reached=is_reached,
        is_threshold_forecast=~is_reached & (threshold_days < known_day_counts),
        earliest_dates=_convert_to_dates(bloom_days - half_widths, series.season),
        expected_dates=_convert_to_dates(bloom_days, series.season),
        latest_dates=_convert_to_dates(bloom_days + half_widths, series.season),
        is_recorded=is_recorded,
        is_calibrated=record_counts > 0,
    )


def compute_cell_curves(series: CellSeries, cell_indexes: IntArray) -> FloatArray:
    """Return the cells' GTS for the whole season."""
    curves, normal_curves = series.gts[cell_indexes], series.normal_gts[cell_indexes]
    return _complete_curves(series, cell_indexes, curves, normal_curves)


def _compute_site_curves(weather: CellWeather, sites: Sites, cell_curves: FloatArray) -> FloatArray:
    """Return `cell_curves`, replaced for each site that has an elevation."""
    has_elevation = ~np.isnan(sites.elevations_m)
    cell_indexes, elevations_m = (
        sites.cell_indexes[has_elevation],
        sites.elevations_m[has_elevation],
    )
    site_curves = cell_curves.astype(float)
    site_curves[has_elevation] = _complete_curves(
        weather.series,
        cell_indexes,
        compute_season_curves(weather, cell_indexes, elevations_m),
        compute_normal_curves(weather, cell_indexes, elevations_m),
    )
    return site_curves


def _complete_curves(
    series: CellSeries, cell_indexes: IntArray, curves: FloatArray, normal_curves: FloatArray
) -> FloatArray:
    """Extend `curves`, except in cells without a current GTS."""
    has_data = ~np.isnan(series.current_gts[cell_indexes])
    return np.where(has_data[:, None], extend_with_normal(curves, normal_curves), curves)


def _convert_to_dates(day_indexes: FloatArray, season: int) -> DateArray:
    days = np.clip(day_indexes, 0, get_day_count(season) - 1)
    return np.datetime64(f"{season}-01-01") + days.astype("timedelta64[D]")

"""Converts estimates to response bodies."""

from datetime import date, datetime, timedelta

import numpy as np

from trachtblick.grid.arrays import IntArray
from trachtblick.grid.freshness import is_stale
from trachtblick.grid.rounding import round_to_floats, round_to_ints
from trachtblick.grid.series import FORECAST_DAY_COUNT, CellSeries
from trachtblick.phenology.estimation import SiteEstimates, estimate_sites
from trachtblick.phenology.normal_comparison import compute_days_ahead
from trachtblick.phenology.plants import PLANTS, PlantId
from trachtblick.phenology.schemas import ForecastDay, PlantOutlook, SiteOutlook
from trachtblick.phenology.sites import CellWeather, Sites

# From this spread of the stations' elevations, a site's elevation shifts its dates by several days.
HILLY_ELEVATION_SPREAD_M = 100


def build_site_outlooks(weather: CellWeather, sites: Sites, now: datetime) -> list[SiteOutlook]:
    series, cell_indexes = weather.series, sites.cell_indexes
    days_ahead = compute_days_ahead(
        series.gts[cell_indexes],
        series.normal_gts[cell_indexes],
        series.observed_day_counts[cell_indexes, None] - 1,
        series.season,
    )
    return [
        {
            "cell_id": series.cell_ids[cell_index],
            "today": series.as_of,
            "gts": gts,
            "observed_through": series.observed_through[cell_index],
            "is_stale": is_stale(series.observed_through[cell_index], now),
            "days_ahead_of_normal": site_days_ahead,
            "is_hilly": bool(series.elevation_spreads_m[cell_index] >= HILLY_ELEVATION_SPREAD_M),
            "forecast": forecast,
            "plants": plants,
            "next_bloom_plant_id": _find_next_bloom(plants, series.as_of),
        }
        for cell_index, gts, site_days_ahead, forecast, plants in zip(
            cell_indexes.tolist(),
            round_to_floats(series.current_gts[cell_indexes]),
            round_to_ints(days_ahead[:, 0]),
            _build_forecasts(series, cell_indexes),
            build_plant_outlooks(estimate_sites(weather, sites), series.as_of),
            strict=True,
        )
    ]


def build_plant_outlooks(estimates: SiteEstimates, as_of: date) -> list[list[PlantOutlook]]:
    """Return the outlooks per site and plant."""
    is_expected = estimates.threshold_dates <= np.datetime64(as_of) + FORECAST_DAY_COUNT
    statuses = np.select(
        [estimates.is_threshold_reached, is_expected], ["reached", "expected"], "later"
    )
    sources = np.select(
        [estimates.is_recorded, estimates.is_calibrated], ["record", "calibrated"], "estimate"
    )
    columns = (
        statuses,
        estimates.threshold_dates,
        estimates.earliest_dates,
        estimates.expected_dates,
        estimates.latest_dates,
        sources,
    )
    return [
        [
            {
                "plant_id": plant.id,
                "threshold_c": plant.threshold_c,
                "threshold_status": status,
                "threshold_date": threshold_date,
                "bloom_window": (
                    {"earliest_date": earliest, "expected_date": expected, "latest_date": latest}
                    if expected
                    else None
                ),
                "bloom_source": source,
            }
            for plant, status, threshold_date, earliest, expected, latest, source in zip(
                PLANTS, *site_columns, strict=True
            )
        ]
        for site_columns in zip(*(column.tolist() for column in columns), strict=True)
    ]


def _build_forecasts(series: CellSeries, cell_indexes: IntArray) -> list[list[ForecastDay]]:
    """Return the 7 days after `series.as_of` per site."""
    dates = [series.as_of + timedelta(days=index + 1) for index in range(FORECAST_DAY_COUNT)]
    days: list[ForecastDay] = [
        {"date": day, "gts": gts, "minimum_temperature_c": minimum_c}
        for day, gts, minimum_c in zip(
            dates * len(cell_indexes),
            round_to_floats(series.outlook_gts[cell_indexes, 1:].ravel()),
            round_to_floats(series.outlook_minima[cell_indexes, 1:].ravel()),
            strict=True,
        )
    ]
    return [days[start : start + len(dates)] for start in range(0, len(days), len(dates))]


def _find_next_bloom(plants: list[PlantOutlook], today: date) -> PlantId | None:
    """Return the plant with the nearest expected date from `today` on that is not yet recorded."""
    upcoming_dates = {
        plant["plant_id"]: window["expected_date"]
        for plant in plants
        if (window := plant["bloom_window"])
        and window["expected_date"] >= today
        and plant["bloom_source"] != "record"
    }
    return min(upcoming_dates, key=upcoming_dates.__getitem__, default=None)

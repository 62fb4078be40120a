"""The range of flowering dates that needs no confirmation."""

from datetime import date, timedelta

from trachtblick.phenology.estimation import estimate_sites
from trachtblick.phenology.plants import PLANT_INDEXES, Plant
from trachtblick.phenology.sites import CellWeather, Sites

WINDOW_MARGIN = timedelta(days=10)
TYPICAL_DATE_MARGIN = timedelta(days=45)


def get_plausible_range(weather: CellWeather, site: Sites, plant: Plant) -> tuple[date, date]:
    """Return the one site's bloom window, or else the plant's typical date, with a margin."""
    estimates = estimate_sites(weather, site)
    earliest_date = estimates.earliest_dates[0, PLANT_INDEXES[plant.id]].item()
    latest_date = estimates.latest_dates[0, PLANT_INDEXES[plant.id]].item()
    if earliest_date is None:
        typical_date = date(weather.series.season, plant.typical_month, plant.typical_day)
        return typical_date - TYPICAL_DATE_MARGIN, typical_date + TYPICAL_DATE_MARGIN
    return earliest_date - WINDOW_MARGIN, latest_date + WINDOW_MARGIN

"""The condition of each alert kind."""

from datetime import date, timedelta

import numpy as np
from numpy.typing import NDArray

from trachtblick.alerts.models import AlertKind
from trachtblick.phenology.estimation import SiteEstimates

LEAD_TIME = timedelta(days=7)


def evaluate_conditions(
    estimates: SiteEstimates, today: date
) -> dict[AlertKind, NDArray[np.bool_]]:
    """Return, per kind, a [site, plant] mask that is true where the condition holds `today`."""
    horizon = np.datetime64(today + LEAD_TIME)
    return {
        AlertKind.FORECAST: (
            estimates.is_threshold_forecast & (estimates.threshold_dates <= horizon)
        ),
        AlertKind.REACHED: estimates.is_threshold_reached,
        # After an outage the expected date can be in the past. The alert is useful until the
        # window ends.
        AlertKind.BLOOM: (
            (estimates.expected_dates <= horizon)
            & (estimates.latest_dates >= np.datetime64(today))
            & ~estimates.is_recorded
        ),
    }

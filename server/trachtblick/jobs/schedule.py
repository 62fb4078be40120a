"""When each feed is due."""

from collections.abc import Mapping
from datetime import UTC, datetime, time, timedelta

from sqlmodel import Session, select

from trachtblick.jobs.models import FeedUpdate
from trachtblick.weather.providers import Network

FORECAST_FEED = "forecast"
NIGHTLY_RUN_TIME = time(3, tzinfo=UTC)
# DWD's daily values have arrived by then and replace the provisional ones of the nightly run.
DWD_REPLACEMENT_TIME = time(11, tzinfo=UTC)

RUN_TIMES_BY_FEED: dict[str, tuple[time, ...]] = {
    Network.DWD: (NIGHTLY_RUN_TIME, DWD_REPLACEMENT_TIME),
    Network.GEOSPHERE: (NIGHTLY_RUN_TIME,),
    Network.METEOSWISS: (NIGHTLY_RUN_TIME,),
    FORECAST_FEED: (NIGHTLY_RUN_TIME,),
}


def load_update_times(session: Session) -> dict[str, datetime]:
    return dict(session.exec(select(FeedUpdate.feed, FeedUpdate.updated_at)).all())


def list_due_feeds(update_times: Mapping[str, datetime], now: datetime) -> list[str]:
    """Return the feeds that have not been updated since their latest run time."""
    return [
        feed
        for feed, run_times in RUN_TIMES_BY_FEED.items()
        if feed not in update_times
        or any(update_times[feed] < _get_latest_occurrence(run_time, now) for run_time in run_times)
    ]


def _get_latest_occurrence(run_time: time, now: datetime) -> datetime:
    occurrence = datetime.combine(now.astimezone(UTC).date(), run_time)
    return occurrence if occurrence <= now else occurrence - timedelta(days=1)

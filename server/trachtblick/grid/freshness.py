"""How current the published data is."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlmodel import Session, func, select

from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.grid.cells import Country
from trachtblick.grid.models import CountrySeason, Publication, WeatherSource

# Local time from which yesterday's observations are due.
OBSERVATION_DEADLINE = time(7)
OBSERVED_THROUGH_STATEMENT = select(
    CountrySeason.country, func.max(CountrySeason.observed_through)
).group_by(CountrySeason.country)


@dataclass(frozen=True)
class Freshness:
    # None for a country whose network has never been imported.
    observed_through: dict[Country, date | None]
    published_at: datetime | None
    attribution: list[WeatherSource]

    def is_stale(self, now: datetime) -> bool:
        """Return whether any imported network is stale, or none is imported."""
        return is_stale(min(filter(None, self.observed_through.values()), default=None), now)


def get_due_date(now: datetime) -> date:
    """Return the last day whose observations are due at `now`."""
    local_now = now.astimezone(LOCAL_TIME_ZONE)
    return local_now.date() - timedelta(days=1 if local_now.time() >= OBSERVATION_DEADLINE else 2)


def is_stale(observed_through: date | None, now: datetime) -> bool:
    return observed_through is None or observed_through < get_due_date(now)


def load_observed_through(session: Session) -> dict[Country, date | None]:
    dates = dict(session.exec(OBSERVED_THROUGH_STATEMENT).all())
    return {country: dates.get(country) for country in Country}


def load_freshness(session: Session) -> Freshness:
    publication = session.exec(select(Publication)).first()
    return Freshness(
        observed_through=load_observed_through(session),
        published_at=publication.published_at if publication else None,
        attribution=publication.attribution if publication else [],
    )

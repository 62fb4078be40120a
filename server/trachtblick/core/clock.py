"""The source of the current time."""

from datetime import date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/Berlin")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time as a timezone-aware value."""
        ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(LOCAL_TIME_ZONE)


def get_local_date(timestamp: datetime) -> date:
    """Return the calendar date of `timestamp` in Europe/Berlin."""
    return timestamp.astimezone(LOCAL_TIME_ZONE).date()


def get_today(clock: Clock) -> date:
    return get_local_date(clock.get_now())

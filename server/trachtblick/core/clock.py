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


def get_today(clock: Clock) -> date:
    """Return the current calendar date in Europe/Berlin."""
    return clock.get_now().astimezone(LOCAL_TIME_ZONE).date()

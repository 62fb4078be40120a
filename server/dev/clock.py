"""Clocks for development and tests."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from trachtblick.core.clock import LOCAL_TIME_ZONE


@dataclass
class FixedClock:
    """Returns `now` until a caller assigns another value."""

    now: datetime

    def get_now(self) -> datetime:
        return self.now


class RunningClock:
    """Runs at normal speed from the time it was set to, so that retries become due."""

    def __init__(self, now: datetime) -> None:
        self.set_now(now)

    def set_now(self, now: datetime) -> None:
        self._origin = now.astimezone(UTC) - timedelta(seconds=time.monotonic())

    def get_now(self) -> datetime:
        return (self._origin + timedelta(seconds=time.monotonic())).astimezone(LOCAL_TIME_ZONE)

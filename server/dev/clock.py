"""A clock for tests."""

from dataclasses import dataclass
from datetime import datetime


@dataclass
class FixedClock:
    """Returns `now` until a caller assigns another value."""

    now: datetime

    def get_now(self) -> datetime:
        return self.now

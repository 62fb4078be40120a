"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from trachtblick.accounts.digests import compute_digest
from trachtblick.accounts.models import RateLimitCounter
from trachtblick.core.errors import ApiError
from trachtblick.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


# The limits per network leave each of 30 people in one classroom several tries.
LOGINS_PER_NETWORK = RateLimit("logins_per_network", 300, timedelta(minutes=15))
MAILS_PER_NETWORK = RateLimit("mails_per_network", 150, timedelta(hours=1))
LOGINS_PER_EMAIL_AND_NETWORK = RateLimit("logins_per_email_and_network", 10, timedelta(minutes=15))
# Higher than one network can reach, so that its wrong passwords do not lock out the owner.
LOGINS_PER_EMAIL = RateLimit("logins_per_email", 100, timedelta(hours=1))
MAILS_PER_EMAIL = RateLimit("mails_per_email", 5, timedelta(hours=1))


@dataclass(frozen=True)
class RateLimiter:
    session: Session
    settings: Settings
    now: datetime

    def count_request(self, limit: RateLimit, *key: str) -> None:
        """Count a request of `key`, and raise 429 above `limit`.

        It commits the session, so that a request that fails afterwards still counts.
        """
        window_end = self.now + limit.window
        is_expired = col(RateLimitCounter.expires_at) <= self.now
        request_count, expires_at = self.session.exec(
            insert(RateLimitCounter)
            .values(key_hash=self._hash_key(limit, key), request_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at))
        ).one()
        self.session.commit()
        if request_count > limit.max_request_count:
            wait_seconds = ceil(expires_at.timestamp() - self.now.timestamp())
            message = f"Too many requests. Retry in {wait_seconds} seconds."
            raise ApiError(429, "rate_limited", message, {"Retry-After": str(wait_seconds)})

    def reset_counter(self, limit: RateLimit, *key: str) -> None:
        key_hash = self._hash_key(limit, key)
        self.session.exec(
            delete(RateLimitCounter).where(col(RateLimitCounter.key_hash) == key_hash)
        )

    def _hash_key(self, limit: RateLimit, key: tuple[str, ...]) -> str:
        return compute_digest(self.settings, limit.name, *key)

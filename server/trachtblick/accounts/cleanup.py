"""Removal of short-lived rows."""

from datetime import datetime

from sqlmodel import Session, col, delete

from trachtblick.accounts.models import OneTimeCode, RateLimitCounter


def delete_expired_rows(session: Session, now: datetime) -> None:
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
    session.exec(delete(OneTimeCode).where(col(OneTimeCode.expires_at) <= now))
    session.commit()

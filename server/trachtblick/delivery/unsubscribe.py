"""Unsubscribing from alert mail through a signed link, without a login."""

from uuid import UUID

import jwt
from sqlmodel import Session, col, select

from trachtblick.accounts.models import Channel, User
from trachtblick.accounts.tokens import ALGORITHM
from trachtblick.alerts.models import AlertRule, Notification
from trachtblick.apiaries.models import Apiary
from trachtblick.apiaries.service import lock_apiaries
from trachtblick.core.settings import Settings
from trachtblick.mail.outbox import cancel_bulk_mail

# The audience claim keeps this token and the bearer token from replacing each other.
AUDIENCE = "unsubscribe"


def create_unsubscribe_url(user_id: UUID, settings: Settings) -> str | None:
    """Return None when PUBLIC_BASE_URL is not set."""
    if settings.public_base_url is None:
        return None
    payload = {"sub": str(user_id), "aud": AUDIENCE}
    token = jwt.encode(payload, settings.jwt_secret.get_secret_value(), ALGORITHM)
    return f"{settings.public_base_url.rstrip('/')}/unsubscribe?token={token}"


def find_subscriber(session: Session, token: str, settings: Settings) -> User | None:
    """Return the user of `token`, or None if it is invalid or the account is deleted."""
    secret = settings.jwt_secret.get_secret_value()
    try:
        payload = jwt.decode(token, secret, [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return session.get(User, UUID(payload["sub"]))


def unsubscribe_user(session: Session, user: User) -> None:
    """Remove the e-mail channel from the default, the rules and all unsent notifications."""
    # Waits for an evaluation or dispatch that still uses the previous channels.
    lock_apiaries(session, user.id)
    cancelled_mail_ids = cancel_bulk_mail(session, user.id)
    if user.default_channel is Channel.EMAIL:
        user.default_channel = Channel.INAPP
    rules = session.exec(select(AlertRule).join(Apiary).where(Apiary.user_id == user.id))
    for rule in rules:
        rule.channels = _remove_email_channel(rule.channels)
    unsent_notifications = session.exec(
        select(Notification)
        .join(Apiary)
        .where(
            Apiary.user_id == user.id,
            col(Notification.dispatched_at).is_(None)
            | col(Notification.mail_id).in_(cancelled_mail_ids),
        )
    )
    for notification in unsent_notifications:
        notification.channels = _remove_email_channel(notification.channels)


def _remove_email_channel(channels: list[Channel]) -> list[Channel]:
    return [channel for channel in channels if channel is not Channel.EMAIL] or [Channel.INAPP]

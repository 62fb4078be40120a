"""Handing fired notifications to the push gateway and the mail outbox."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from trachtblick.accounts.models import Channel, User
from trachtblick.alerts.evaluation import ALERT_LOCK_NAME
from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.alerts.models import AlertKind, DeliveryStatus, Notification
from trachtblick.alerts.texts import format_notification
from trachtblick.apiaries.models import Apiary
from trachtblick.core.clock import LOCAL_TIME_ZONE, Clock
from trachtblick.core.database import acquire_transaction_lock, open_session
from trachtblick.core.settings import Settings
from trachtblick.delivery.devices import expire_pushes
from trachtblick.delivery.digests import MAX_PUSH_ENTRY_COUNT, DigestEntry, build_mail, build_push
from trachtblick.delivery.push_gateway import PushError, PushGateway
from trachtblick.delivery.unsubscribe import create_unsubscribe_url
from trachtblick.mail.outbox import enqueue_mail

DELIVERY_TIME = time(6, 30)
BATCH_NOTIFICATION_COUNT = 500


def dispatch_alerts(
    engine: Engine, push_gateway: PushGateway, settings: Settings, clock: Clock
) -> None:
    """Expire old pushes and, from DELIVERY_TIME on, give each user one push and one mail.

    It waits for a running evaluation, whose batches would split a user's digest.
    """
    while True:
        with open_session(engine) as session, session.begin():
            acquire_transaction_lock(session, ALERT_LOCK_NAME)
            now = clock.get_now()
            is_delivery_time = now.astimezone(LOCAL_TIME_ZONE).time() >= DELIVERY_TIME
            users = _lock_recipients(session) if is_delivery_time else []
            if not users:
                expire_pushes(session, now)
                return
            _dispatch_digests(session, users, push_gateway, settings, now)


def _lock_recipients(session: Session) -> Sequence[User]:
    """Return a batch of users with pending notifications, and delay changes to their apiaries."""
    user_ids = (
        select(Apiary.user_id)
        .join(Notification)
        .where(col(Notification.dispatched_at).is_(None))
        .limit(BATCH_NOTIFICATION_COUNT)
    )
    return session.exec(
        select(User).where(col(User.id).in_(user_ids)).with_for_update(read=True)
    ).all()


def _load_entries(session: Session, users: Sequence[User]) -> dict[UUID, list[DigestEntry]]:
    """Return the pending notifications per user id, with bloom alerts first."""
    locales = {user.id: user.locale for user in users}
    rows = session.exec(
        select(Notification, Apiary.user_id, Apiary.name)
        .join(Apiary)
        .where(col(Apiary.user_id).in_(locales), col(Notification.dispatched_at).is_(None))
        .order_by(
            col(Notification.kind) != AlertKind.BLOOM,
            col(Apiary.created_at),
            col(Notification.earliest_bloom_date),
        )
    )
    entries = defaultdict(list)
    for notification, user_id, apiary_name in rows:
        text = format_notification(notification, apiary_name, locales[user_id])
        entries[user_id].append(DigestEntry(notification, apiary_name, text))
    return entries


def _dispatch_digests(
    session: Session,
    users: Sequence[User],
    push_gateway: PushGateway,
    settings: Settings,
    now: datetime,
) -> None:
    entries_by_user_id = _load_entries(session, users)
    # One flush per batch lets the driver combine the row changes.
    with session.no_autoflush:
        for user in users:
            entries = entries_by_user_id[user.id]
            if push_entries := _filter_entries(entries, Channel.PUSH):
                _send_push(session, user, push_entries, push_gateway, now)
            if mail_entries := _filter_entries(entries, Channel.EMAIL):
                _enqueue_digest_mail(session, user, mail_entries, settings, now)
            for entry in entries:
                entry.notification.dispatched_at = now
    publish_user_event(session, UserEvent.INBOX, entries_by_user_id)


def _filter_entries(entries: Sequence[DigestEntry], channel: Channel) -> list[DigestEntry]:
    return [entry for entry in entries if channel in entry.notification.channels]


def _send_push(
    session: Session,
    user: User,
    entries: Sequence[DigestEntry],
    push_gateway: PushGateway,
    now: datetime,
) -> None:
    message = build_push(entries, user.locale, now)
    try:
        push_gateway.send(session, user.id, message)
        status = DeliveryStatus.QUEUED
    except PushError:
        status = DeliveryStatus.FAILED
    for entry in entries:
        entry.notification.push_id = message.id
        entry.notification.push_status = status
    # The push only counts these entries and refers to the inbox.
    for entry in entries[MAX_PUSH_ENTRY_COUNT:]:
        if Channel.INAPP not in entry.notification.channels:
            entry.notification.channels = [*entry.notification.channels, Channel.INAPP]


def _enqueue_digest_mail(
    session: Session, user: User, entries: Sequence[DigestEntry], settings: Settings, now: datetime
) -> None:
    content = build_mail(entries, user.locale, create_unsubscribe_url(user.id, settings))
    mail = enqueue_mail(session, user.id, content, now, is_bulk=True)
    for entry in entries:
        entry.notification.mail_id = mail.id

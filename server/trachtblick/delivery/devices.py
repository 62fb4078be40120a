"""The devices' side of the push queue: fetching, acknowledgement and expiry."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import Session, col, delete, select, update

from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.alerts.models import DeliveryStatus, Notification
from trachtblick.apiaries.models import Apiary
from trachtblick.delivery.models import Device, DevicePush

PUSH_LIFETIME = timedelta(hours=48)


def load_pending_pushes(session: Session, user_id: UUID, token: str) -> Sequence[DevicePush]:
    statement = select(DevicePush).join(Device).where(_build_device_filter(user_id, token))
    return session.exec(statement.order_by(col(DevicePush.created_at))).all()


def acknowledge_push(session: Session, user_id: UUID, token: str, push_id: UUID) -> None:
    """Remove the push from this device's queue and mark it as sent. A repeat has no effect."""
    deleted_row = session.exec(
        delete(DevicePush)
        .where(
            col(DevicePush.id) == push_id,
            col(DevicePush.device_id) == Device.id,
            _build_device_filter(user_id, token),
        )
        .returning(col(DevicePush.id))
    ).first()
    if deleted_row:
        _finish_pushes(session, col(Notification.push_id) == push_id, DeliveryStatus.SENT)


def unregister_device(session: Session, user_id: UUID, token: str) -> None:
    delete_devices(session, _build_device_filter(user_id, token))


def unregister_all_devices(session: Session, user_id: UUID) -> None:
    delete_devices(session, col(Device.user_id) == user_id)


def delete_devices(session: Session, condition: ColumnElement[bool]) -> None:
    """Delete the matching devices. A push that no other device has queued is marked as failed."""
    push_ids = session.exec(select(DevicePush.id).join(Device).where(condition)).all()
    session.exec(delete(Device).where(condition))
    if push_ids:
        is_queued = exists().where(col(DevicePush.id) == Notification.push_id)
        is_undeliverable = col(Notification.push_id).in_(push_ids) & ~is_queued
        _finish_pushes(session, is_undeliverable, DeliveryStatus.FAILED)


def expire_pushes(session: Session, now: datetime) -> None:
    """Mark the pushes that no device acknowledged within PUSH_LIFETIME as failed."""
    cutoff = now - PUSH_LIFETIME
    session.exec(delete(DevicePush).where(col(DevicePush.created_at) <= cutoff))
    _finish_pushes(session, col(Notification.dispatched_at) <= cutoff, DeliveryStatus.FAILED)


def _build_device_filter(user_id: UUID, token: str) -> ColumnElement[bool]:
    return (col(Device.user_id) == user_id) & (col(Device.token) == token)


def _finish_pushes(
    session: Session, condition: ColumnElement[bool], status: DeliveryStatus
) -> None:
    owner_id = select(Apiary.user_id).where(Apiary.id == Notification.apiary_id).scalar_subquery()
    user_ids = session.scalars(
        update(Notification)
        .where(
            col(Notification.push_status) == DeliveryStatus.QUEUED,
            col(Notification.push_id).is_not(None),
            condition,
        )
        .values(push_status=status)
        .returning(owner_id)
    ).all()
    publish_user_event(session, UserEvent.INBOX, user_ids)

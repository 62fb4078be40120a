"""The interface for pushes, and its implementation as a per-device queue in PostgreSQL."""

from dataclasses import asdict, dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.delivery.devices import delete_devices
from trachtblick.delivery.models import Device, DevicePlatform, DevicePush

# A reinstalled app cannot unregister its previous token, so the oldest devices are removed.
MAX_DEVICE_COUNT = 10


@dataclass(frozen=True)
class PushMessage:
    id: UUID
    title: str
    body: str
    apiary_id: UUID
    created_at: datetime


class PushError(Exception):
    """The gateway cannot accept a message."""


class PushGateway(Protocol):
    """Both methods take part in the transaction of `session`."""

    def register(
        self, session: Session, user_id: UUID, token: str, platform: DevicePlatform, now: datetime
    ) -> None: ...

    def send(self, session: Session, user_id: UUID, message: PushMessage) -> None:
        """Send `message` to the devices of `user_id`, or raise `PushError`."""
        ...


class QueuePushGateway:
    """Stores each message until the device fetches and acknowledges it."""

    def register(
        self, session: Session, user_id: UUID, token: str, platform: DevicePlatform, now: datetime
    ) -> None:
        delete_devices(session, (col(Device.token) == token) & (col(Device.user_id) != user_id))
        device = Device(user_id=user_id, token=token, platform=platform, registered_at=now)
        session.exec(
            insert(Device)
            .values(device.model_dump())
            .on_conflict_do_update(
                index_elements=["token"], set_={"platform": platform, "registered_at": now}
            )
        )
        surplus_device_ids = (
            select(Device.id)
            .where(Device.user_id == user_id, Device.token != token)
            .order_by(col(Device.registered_at).desc())
            .offset(MAX_DEVICE_COUNT - 1)
        )
        delete_devices(session, col(Device.id).in_(surplus_device_ids))

    def send(self, session: Session, user_id: UUID, message: PushMessage) -> None:
        device_ids = session.exec(
            select(Device.id)
            .where(Device.user_id == user_id)
            .with_for_update(read=True, key_share=True)
        ).all()
        if not device_ids:
            raise PushError("The user has no registered device.")
        session.add_all(
            DevicePush(device_id=device_id, **asdict(message)) for device_id in device_ids
        )
        publish_user_event(session, UserEvent.PUSH, [user_id])

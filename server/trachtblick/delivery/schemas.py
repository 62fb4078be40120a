"""Request and response bodies of the device routes."""

from datetime import datetime
from uuid import UUID

from trachtblick.core.schemas import ApiModel
from trachtblick.delivery.models import DevicePlatform


class DeviceRegistration(ApiModel):
    platform: DevicePlatform


class PendingPush(ApiModel):
    id: UUID
    title: str
    body: str
    apiary_id: UUID
    created_at: datetime

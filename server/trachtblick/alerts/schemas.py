"""Request and response bodies of the alert rules and the inbox."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from trachtblick.accounts.models import Channel
from trachtblick.alerts.models import AlertKind, DeliveryStatus
from trachtblick.core.schemas import ApiDict, ApiModel
from trachtblick.phenology.plants import PlantId


class AlertRuleUpdate(ApiModel):
    apiary_id: UUID
    plant_id: PlantId
    enabled: bool
    channels: Annotated[list[Channel], Field(max_length=len(Channel))]

    @model_validator(mode="after")
    def require_channel(self) -> Self:
        if self.enabled and not self.channels:
            raise ValueError("an enabled rule needs at least one channel")
        return self


class AlertRuleResponse(ApiDict):
    id: UUID
    apiary_id: UUID
    plant_id: PlantId
    enabled: bool
    channels: list[Channel]
    last_fired_season: int | None


class Delivery(ApiDict):
    channel: Channel
    status: DeliveryStatus


class InboxItem(ApiModel):
    id: UUID
    user_id: UUID
    apiary_id: UUID
    plant_id: PlantId
    kind: AlertKind
    gts: float | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None
    deliveries: list[Delivery]


class InboxPage(ApiModel):
    items: list[InboxItem]
    next_cursor: str | None
    unread_count: int

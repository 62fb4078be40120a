"""Alert rules and the notifications that they fire."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, DateTime, Index, text
from sqlmodel import Field, SQLModel

from trachtblick.accounts.models import Channel
from trachtblick.core.columns import create_enum_type
from trachtblick.phenology.plants import PlantId


class AlertKind(StrEnum):
    FORECAST = "forecast"
    REACHED = "reached"
    BLOOM = "bloom"


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class AlertRule(SQLModel, table=True):
    """A plant without a row is disabled."""

    __tablename__ = "alert_rules"

    apiary_id: UUID = Field(foreign_key="apiaries.id", ondelete="CASCADE", primary_key=True)
    plant_id: PlantId = Field(sa_column=Column(create_enum_type(PlantId), primary_key=True))
    enabled: bool
    channels: list[Channel] = Field(
        sa_column=Column(ARRAY(create_enum_type(Channel)), nullable=False)
    )
    # Per kind, the latest season in which the alert fired or was skipped as already passed.
    last_forecast_season: int | None = None
    last_fired_season: int | None = None
    last_bloom_season: int | None = None


class Notification(SQLModel, table=True):
    """One fired alert, with the values that were known when it fired."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "ix_notifications_once_per_season",
            "apiary_id",
            "plant_id",
            "season",
            "kind",
            unique=True,
            postgresql_where=text("NOT is_superseded"),
        ),
        Index(
            "ix_notifications_pending", "apiary_id", postgresql_where=text("dispatched_at IS NULL")
        ),
        Index(
            "ix_notifications_queued_push",
            "push_id",
            postgresql_where=text("push_status = 'queued' AND push_id IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    apiary_id: UUID = Field(foreign_key="apiaries.id", ondelete="CASCADE", index=True)
    plant_id: PlantId = Field(sa_column=Column(create_enum_type(PlantId), nullable=False))
    season: int
    kind: AlertKind = Field(sa_column=Column(create_enum_type(AlertKind), nullable=False))
    # True after the apiary moved to a cell where this alert is still ahead.
    is_superseded: bool = False
    gts: float | None
    threshold_date: date | None
    earliest_bloom_date: date | None
    latest_bloom_date: date | None
    created_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    read_at: datetime | None = Field(default=None, sa_column=Column(DateTime(timezone=True)))

    channels: list[Channel] = Field(
        sa_column=Column(ARRAY(create_enum_type(Channel)), nullable=False)
    )
    # None until the push and the mail are handed to the gateway and the outbox.
    dispatched_at: datetime | None = Field(default=None, sa_column=Column(DateTime(timezone=True)))
    # The notifications of one digest share `push_id` and `mail_id`.
    push_id: UUID | None = None
    push_status: DeliveryStatus | None = Field(
        default=None, sa_column=Column(create_enum_type(DeliveryStatus))
    )
    mail_id: UUID | None = None

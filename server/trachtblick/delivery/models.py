"""Registered devices and their push queues."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime, String
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import SECRET_COLUMN_INFO, create_enum_type


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(SQLModel, table=True):
    __tablename__ = "devices"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    token: str = Field(
        sa_column=Column(String, nullable=False, unique=True, info=SECRET_COLUMN_INFO)
    )
    platform: DevicePlatform = Field(
        sa_column=Column(create_enum_type(DevicePlatform), nullable=False)
    )
    registered_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class DevicePush(SQLModel, table=True):
    """A push that one device has not acknowledged yet."""

    __tablename__ = "device_pushes"

    device_id: UUID = Field(foreign_key="devices.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True, index=True)
    title: str
    body: str
    # The apiary that a tap opens. A digest also covers others, so it outlives this one.
    apiary_id: UUID
    created_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))

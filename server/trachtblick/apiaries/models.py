"""The apiaries and the flowering dates that their owners record."""

import datetime
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime, Index, text
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import create_enum_type
from trachtblick.phenology.plants import PlantId


class Apiary(SQLModel, table=True):
    __tablename__ = "apiaries"
    __table_args__ = (
        Index("ix_apiaries_home", "user_id", unique=True, postgresql_where=text("is_home")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    lat: float
    lon: float
    cell_id: str = Field(index=True)
    elevation_m: float | None = None
    is_home: bool = False
    note: str | None = None
    created_at: datetime.datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    updated_at: datetime.datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class BloomRecord(SQLModel, table=True):
    """A plant's first flowering date. It applies only while the apiary is in `cell_id`."""

    __tablename__ = "bloom_records"

    apiary_id: UUID = Field(foreign_key="apiaries.id", ondelete="CASCADE", primary_key=True)
    cell_id: str = Field(primary_key=True)
    plant_id: PlantId = Field(sa_column=Column(create_enum_type(PlantId), primary_key=True))
    season: int = Field(primary_key=True)
    date: datetime.date
    updated_at: datetime.datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))

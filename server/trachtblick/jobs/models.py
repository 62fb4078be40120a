"""What the jobs have completed."""

from datetime import datetime

from sqlalchemy import Column, DateTime
from sqlmodel import Field, SQLModel


class ImportedArchive(SQLModel, table=True):
    """A historical file whose observations are stored."""

    __tablename__ = "imported_archives"

    network: str = Field(primary_key=True)
    archive_id: str = Field(primary_key=True)


class FeedUpdate(SQLModel, table=True):
    """The start of the latest daily job that brought a network, or the forecast, up to date."""

    __tablename__ = "feed_updates"

    feed: str = Field(primary_key=True)
    updated_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))

"""The outbox table."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import SECRET_COLUMN_INFO, create_enum_type


class MailStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutboxMail(SQLModel, table=True):
    __tablename__ = "outbox_mails"
    __table_args__ = (
        Index(
            "ix_outbox_mails_pending",
            "is_bulk",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # A MailContent. It can contain a one-time code, so it is cleared after the last attempt.
    content: dict[str, Any] | None = Field(
        sa_column=Column(JSONB(none_as_null=True), info=SECRET_COLUMN_INFO)
    )
    # Bulk mail is sent after all other mail that is due.
    is_bulk: bool
    status: MailStatus = Field(
        default=MailStatus.QUEUED, sa_column=Column(create_enum_type(MailStatus), nullable=False)
    )
    failed_attempt_count: int = 0
    created_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    # None after the last attempt.
    next_attempt_at: datetime | None = Field(sa_column=Column(DateTime(timezone=True)))

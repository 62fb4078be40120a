"""Tables of chat messages and daily question counts."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, DateTime, Identity, Index
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import create_enum_type


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(SQLModel, table=True):
    __tablename__ = "chat_messages"
    __table_args__ = (Index("ix_chat_messages_user_id", "user_id", "sequence_number"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # Orders the history. A question and its answer have the same `created_at`.
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    role: ChatRole = Field(sa_column=Column(create_enum_type(ChatRole), nullable=False))
    text: str
    is_reported: bool = False
    created_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class UserQuestionCounter(SQLModel, table=True):
    """One user's answered and pending questions of one day."""

    __tablename__ = "user_question_counters"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    day: date = Field(primary_key=True)
    question_count: int


class GlobalQuestionCounter(SQLModel, table=True):
    """All users' questions of one day. Deleting an account does not lower it."""

    __tablename__ = "global_question_counters"

    day: date = Field(primary_key=True)
    question_count: int

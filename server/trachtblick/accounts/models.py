"""Tables of users, their one-time codes and the rate limits."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import SECRET_COLUMN_INFO, create_enum_type


class Channel(StrEnum):
    PUSH = "push"
    EMAIL = "email"
    INAPP = "inapp"


class Locale(StrEnum):
    DE = "de"
    EN = "en"


class CodePurpose(StrEnum):
    VERIFICATION = "verification"
    PASSWORD_RESET = "password_reset"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    # None for the demo account, which cannot log in with a password.
    password_hash: str | None = Field(default=None, sa_column_kwargs={"info": SECRET_COLUMN_INFO})
    # Tokens carry this number. Incrementing it revokes all of them.
    token_version: int = Field(default=0, sa_column_kwargs={"info": SECRET_COLUMN_INFO})
    email_verified: bool = False
    is_demo: bool = False
    locale: Locale = Field(
        default=Locale.DE, sa_column=Column(create_enum_type(Locale), nullable=False)
    )
    default_channel: Channel = Field(
        default=Channel.INAPP, sa_column=Column(create_enum_type(Channel), nullable=False)
    )
    created_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class OneTimeCode(SQLModel, table=True):
    """The latest code that was mailed to a user for one purpose."""

    __tablename__ = "one_time_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    purpose: CodePurpose = Field(sa_column=Column(create_enum_type(CodePurpose), primary_key=True))
    code_hash: str = Field(sa_column_kwargs={"info": SECRET_COLUMN_INFO})
    failed_attempt_count: int = 0
    expires_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class RateLimitCounter(SQLModel, table=True):
    """The requests of one network, e-mail address or user in the current window of one limit."""

    __tablename__ = "rate_limit_counters"

    key_hash: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(
        sa_column=Column(DateTime(timezone=True), nullable=False, index=True)
    )

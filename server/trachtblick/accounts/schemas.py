"""Request and response bodies of the account routes."""

from datetime import datetime
from uuid import UUID

from trachtblick.accounts.models import Channel, Locale
from trachtblick.core.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    email: str
    email_verified: bool
    is_demo: bool
    locale: Locale
    default_channel: Channel
    created_at: datetime


class AuthResponse(ApiModel):
    access_token: str
    user: UserResponse

"""Which alert channels a user may choose."""

from collections.abc import Iterable

from trachtblick.accounts.models import Channel, User
from trachtblick.core.errors import ApiError


def check_channel_access(user: User, channels: Iterable[Channel]) -> None:
    """Raise 409 if `channels` contains the email channel and `user` is not verified."""
    if not user.email_verified and Channel.EMAIL in channels:
        raise ApiError(409, "email_not_verified", "The email channel needs a verified address.")

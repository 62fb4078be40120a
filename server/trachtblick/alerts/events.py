"""Events that tell the API processes which users have new data."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlmodel import Session

from trachtblick.core.events import publish_event

# A NOTIFY payload is limited to 8,000 bytes.
USER_IDS_PER_EVENT = 200


class UserEvent(StrEnum):
    INBOX = "inbox"
    PUSH = "push"


def publish_user_event(session: Session, event: UserEvent, user_ids: Iterable[UUID]) -> None:
    """Publish `event` on commit, with a comma-separated list of `user_ids` as its payload."""
    values = [str(user_id) for user_id in set(user_ids)]
    for start in range(0, len(values), USER_IDS_PER_EVENT):
        publish_event(session, event, ",".join(values[start : start + USER_IDS_PER_EVENT]))

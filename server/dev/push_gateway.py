"""An in-memory push gateway."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from trachtblick.delivery.models import DevicePlatform
from trachtblick.delivery.push_gateway import PushError, PushMessage


@dataclass
class InMemoryPushGateway:
    """Records the sent messages. `send` raises `PushError` while `is_failing` is set."""

    is_failing: bool = False
    sent: list[tuple[UUID, PushMessage]] = field(default_factory=list)

    def register(
        self, session: Session, user_id: UUID, token: str, platform: DevicePlatform, now: datetime
    ) -> None:
        """Every user counts as registered."""

    def send(self, session: Session, user_id: UUID, message: PushMessage) -> None:
        if self.is_failing:
            raise PushError("is_failing is set.")
        self.sent.append((user_id, message))

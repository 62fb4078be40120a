"""The interface through which the outbox sends mail."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class MailContent:
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Mail:
    id: UUID
    recipient: str
    created_at: datetime
    content: MailContent


class MailServerError(Exception):
    """The server is unreachable or refuses mail temporarily. The message contains no address."""


class MailRejectedError(Exception):
    """The server refused this mail permanently. The message contains no address."""


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Hand `mail` to the server, or raise MailServerError or MailRejectedError."""
        ...

    def close(self) -> None:
        """Close the connection that `send` opened. A later `send` opens a new one."""
        ...

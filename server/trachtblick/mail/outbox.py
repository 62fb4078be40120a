"""Mail is stored in the transaction that causes it, and the worker sends it."""

import logging
from collections.abc import Sequence
from contextlib import closing
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from trachtblick.accounts.models import User
from trachtblick.core.clock import Clock
from trachtblick.mail.mailer import Mail, MailContent, Mailer, MailRejectedError, MailServerError
from trachtblick.mail.models import MailStatus, OutboxMail

logger = logging.getLogger(__name__)

RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 30, 120, 300, 900, 1800))
REJECTED_MAIL_LIFETIME = timedelta(days=3)


def enqueue_mail(
    session: Session, user_id: UUID, content: MailContent, now: datetime, *, is_bulk: bool = False
) -> OutboxMail:
    """Add a mail to the caller's transaction. It goes to the user's address."""
    row = OutboxMail(
        user_id=user_id,
        content=asdict(content),
        is_bulk=is_bulk,
        created_at=now,
        next_attempt_at=now,
    )
    session.add(row)
    return row


def cancel_bulk_mail(session: Session, user_id: UUID) -> Sequence[UUID]:
    """Delete the user's bulk mail that still awaits an attempt, and return its ids."""
    return session.scalars(
        delete(OutboxMail)
        .where(
            col(OutboxMail.user_id) == user_id,
            col(OutboxMail.is_bulk),
            col(OutboxMail.next_attempt_at).is_not(None),
        )
        .returning(col(OutboxMail.id))
    ).all()


def send_pending_mail(session: Session, mailer: Mailer, clock: Clock) -> None:
    """Send the mail that is due, until none is left or the mail server fails.

    Each mail has its own transaction, and concurrent workers skip each other's rows.
    """
    with closing(mailer):
        while due_mail := _lock_next_mail(session, clock.get_now()):
            row, recipient = due_mail
            is_server_available = _attempt_delivery(row, recipient, mailer, clock)
            session.commit()
            if not is_server_available:
                break
    session.commit()


def _lock_next_mail(session: Session, now: datetime) -> tuple[OutboxMail, str] | None:
    return session.exec(
        select(OutboxMail, User.email)
        .join(User)
        .where(col(OutboxMail.next_attempt_at) <= now)
        .order_by(col(OutboxMail.is_bulk), col(OutboxMail.next_attempt_at))
        .limit(1)
        .with_for_update(of=OutboxMail, skip_locked=True)
        .execution_options(populate_existing=True)
    ).first()


def _attempt_delivery(row: OutboxMail, recipient: str, mailer: Mailer, clock: Clock) -> bool:
    """Record the outcome in `row`, and return whether the server is available."""
    assert row.content is not None
    try:
        mailer.send(Mail(row.id, recipient, row.created_at, MailContent(**row.content)))
    except MailServerError as error:
        _schedule_retry(row, error, clock.get_now())
        return False
    except MailRejectedError as error:
        _schedule_retry(row, error, clock.get_now())
        if clock.get_now() - row.created_at > REJECTED_MAIL_LIFETIME:
            _finish_mail(row, MailStatus.FAILED)
    else:
        _finish_mail(row, MailStatus.SENT)
    return True


def _schedule_retry(row: OutboxMail, error: Exception, now: datetime) -> None:
    row.status = MailStatus.FAILED
    row.next_attempt_at = now + RETRY_DELAYS[min(row.failed_attempt_count, len(RETRY_DELAYS) - 1)]
    row.failed_attempt_count += 1
    logger.warning("Mail %s failed in attempt %d: %s", row.id, row.failed_attempt_count, error)


def _finish_mail(row: OutboxMail, status: MailStatus) -> None:
    row.status = status
    row.content = None
    row.next_attempt_at = None

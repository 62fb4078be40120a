"""The inbox: notifications with the in-app channel, and those whose push or mail failed."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter, ValidationError
from sqlalchemy import Uuid, any_, bindparam, func, literal, tuple_
from sqlmodel import Session, col, select, update

from trachtblick.accounts.models import Channel, Locale
from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.alerts.models import DeliveryStatus, Notification
from trachtblick.alerts.schemas import Delivery, InboxItem, InboxPage
from trachtblick.alerts.texts import format_notification
from trachtblick.apiaries.models import Apiary
from trachtblick.core.errors import ApiError
from trachtblick.mail.models import MailStatus, OutboxMail

PAGE_SIZE = 30
CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

# The statements are built once, because building them costs more than executing them.
USER_ID = bindparam("user_id", type_=Uuid)
APIARY_IDS = select(Apiary.id).where(Apiary.user_id == USER_ID).correlate(None)
# An item stays listed when a later attempt sends the mail.
FAILED_MAIL_IDS = (
    select(OutboxMail.id)
    .where(OutboxMail.user_id == USER_ID, OutboxMail.failed_attempt_count > 0)
    .correlate(None)
)
IS_IN_INBOX = col(Notification.apiary_id).in_(APIARY_IDS) & (
    (literal(Channel.INAPP.value) == any_(col(Notification.channels)))
    | (col(Notification.push_status) == DeliveryStatus.FAILED)
    | col(Notification.mail_id).in_(FAILED_MAIL_IDS)
)
IS_UNREAD = IS_IN_INBOX & col(Notification.read_at).is_(None)
FIRST_PAGE_STATEMENT = (
    select(Notification, col(Apiary.name), col(OutboxMail.status))
    .join(Apiary)
    .outerjoin(OutboxMail, col(OutboxMail.id) == Notification.mail_id)
    .where(IS_IN_INBOX)
    .order_by(col(Notification.created_at).desc(), col(Notification.id).desc())
    .limit(PAGE_SIZE + 1)
)
UNREAD_COUNT_STATEMENT = select(func.count()).where(IS_UNREAD)


def load_inbox_page(
    session: Session, user_id: UUID, locale: Locale, cursor: str | None
) -> InboxPage:
    """Return the newest items before `cursor`, which is the `next_cursor` of the previous page."""
    statement = FIRST_PAGE_STATEMENT
    if cursor is not None:
        sort_key = tuple_(col(Notification.created_at), col(Notification.id))
        statement = statement.where(sort_key < _parse_cursor(cursor))
    rows = session.exec(statement, params={"user_id": user_id}).all()
    items = [
        _build_item(notification, user_id, apiary_name, mail_status, locale)
        for notification, apiary_name, mail_status in rows[:PAGE_SIZE]
    ]
    unread_count = session.exec(UNREAD_COUNT_STATEMENT, params={"user_id": user_id}).one()
    next_cursor = _format_cursor(items[-1]) if len(rows) > PAGE_SIZE else None
    return InboxPage(items=items, next_cursor=next_cursor, unread_count=unread_count)


def mark_read(session: Session, user_id: UUID, notification_id: UUID, now: datetime) -> None:
    statement = select(Notification).where(Notification.id == notification_id, IS_IN_INBOX)
    notification = session.exec(statement, params={"user_id": user_id}).first()
    if notification is None:
        raise ApiError(404, "not_found", "The inbox item does not exist.")
    notification.read_at = notification.read_at or now
    publish_user_event(session, UserEvent.INBOX, [user_id])


def mark_all_read(session: Session, user_id: UUID, now: datetime) -> None:
    statement = update(Notification).where(IS_UNREAD).values(read_at=now)
    session.connection().execute(statement, {"user_id": user_id})
    publish_user_event(session, UserEvent.INBOX, [user_id])


def _build_item(
    notification: Notification,
    user_id: UUID,
    apiary_name: str,
    mail_status: MailStatus | None,
    locale: Locale,
) -> InboxItem:
    text = format_notification(notification, apiary_name, locale)
    statuses = {
        Channel.PUSH: notification.push_status or DeliveryStatus.QUEUED,
        Channel.EMAIL: DeliveryStatus(mail_status or MailStatus.QUEUED),
        Channel.INAPP: DeliveryStatus.SENT,
    }
    return InboxItem(
        id=notification.id,
        user_id=user_id,
        apiary_id=notification.apiary_id,
        plant_id=notification.plant_id,
        kind=notification.kind,
        gts=notification.gts,
        title=text.title,
        body=text.body,
        created_at=notification.created_at,
        read_at=notification.read_at,
        deliveries=[
            Delivery(channel=channel, status=statuses[channel]) for channel in notification.channels
        ],
    )


def _format_cursor(item: InboxItem) -> str:
    return f"{item.created_at.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%fZ}_{item.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        message = "cursor must be the nextCursor of a previous page."
        raise ApiError(422, "invalid_request", message) from error

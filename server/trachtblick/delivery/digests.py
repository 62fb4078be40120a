"""One push and one mail that combine a user's notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from trachtblick.accounts.models import Locale
from trachtblick.alerts.models import Notification
from trachtblick.alerts.texts import NotificationText
from trachtblick.delivery.push_gateway import PushMessage
from trachtblick.mail.mailer import MailContent
from trachtblick.mail.rendering import Section, UnsubscribeLink, render_mail

DIGEST_TITLES = {
    Locale.DE: "{count} neue Meldungen zur Tracht",
    Locale.EN: "{count} new bloom alerts",
}
MAIL_FOOTERS = {
    Locale.DE: (
        "Ein Richtwert ist eine Vorwarnung: Die Blüte folgt meist etwa einen Monat später. "
        "Pflanzen und Kanäle wählst du in der App unter „Meldungen“."
    ),
    Locale.EN: (
        "A threshold is advance notice: flowering usually follows about a month later. "
        "You can choose plants and channels in the app under “Alerts”."
    ),
}
UNSUBSCRIBE_LABELS = {Locale.DE: "E-Mail-Meldungen abbestellen", Locale.EN: "Unsubscribe"}


@dataclass(frozen=True)
class DigestEntry:
    notification: Notification
    text: NotificationText


def build_push(entries: Sequence[DigestEntry], locale: Locale, now: datetime) -> PushMessage:
    """Combine `entries`. A tap on the push opens the apiary of the first one."""
    if len(entries) == 1:
        body = entries[0].text.body
    else:
        body = "\n".join(f"{entry.text.title} · {entry.text.body}" for entry in entries)
    return PushMessage(
        id=uuid4(),
        title=_format_title(entries, locale),
        body=body,
        apiary_id=entries[0].notification.apiary_id,
        created_at=now,
    )


def build_mail(entries: Sequence[DigestEntry], locale: Locale, unsubscribe_url: str) -> MailContent:
    return render_mail(
        locale,
        subject=_format_title(entries, locale),
        sections=[Section(entry.text.body, entry.text.title) for entry in entries],
        footer=MAIL_FOOTERS[locale],
        unsubscribe_link=UnsubscribeLink(UNSUBSCRIBE_LABELS[locale], unsubscribe_url),
    )


def _format_title(entries: Sequence[DigestEntry], locale: Locale) -> str:
    if len(entries) == 1:
        return entries[0].text.title
    return DIGEST_TITLES[locale].format(count=len(entries))

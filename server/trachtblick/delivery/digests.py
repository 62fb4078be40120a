"""One push and one mail that combine a user's notifications."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from trachtblick.accounts.models import Locale
from trachtblick.alerts.models import AlertKind, Notification
from trachtblick.alerts.texts import NotificationText
from trachtblick.delivery.push_gateway import PushMessage
from trachtblick.mail.mailer import MailContent
from trachtblick.mail.rendering import Row, Section, UnsubscribeLink, render_mail

# A phone truncates a longer notification.
MAX_PUSH_ENTRY_COUNT = 3

DIGEST_TITLES = {
    Locale.DE: "{count} neue Meldungen zur Tracht",
    Locale.EN: "{count} new bloom alerts",
}
OVERFLOW_LINES = {
    Locale.DE: "+ {count} im Posteingang",
    Locale.EN: "+ {count} in your inbox",
}
THRESHOLD_NOTES = {
    Locale.DE: "Ein Richtwert ist eine Vorwarnung: Die Blüte folgt meist etwa einen Monat später.",
    Locale.EN: "A threshold is advance notice: flowering usually follows about a month later.",
}
MAIL_FOOTERS = {
    Locale.DE: "Pflanzen und Kanäle wählst du in der App unter „Meldungen“.",
    Locale.EN: "You can choose plants and channels in the app under “Alerts”.",
}
UNSUBSCRIBE_LABELS = {Locale.DE: "E-Mail-Meldungen abbestellen", Locale.EN: "Unsubscribe"}


@dataclass(frozen=True)
class DigestEntry:
    notification: Notification
    apiary_name: str
    text: NotificationText


def build_push(entries: Sequence[DigestEntry], locale: Locale, now: datetime) -> PushMessage:
    """Quote the first MAX_PUSH_ENTRY_COUNT `entries`. A tap opens the apiary of the first one."""
    lines = [
        entry.text.body if len(entries) == 1 else f"{entry.text.title} · {entry.text.body}"
        for entry in entries[:MAX_PUSH_ENTRY_COUNT]
    ]
    if overflow_count := len(entries) - len(lines):
        lines.append(OVERFLOW_LINES[locale].format(count=overflow_count))
    return PushMessage(
        id=uuid4(),
        title=_format_title(entries, locale),
        body="\n".join(lines),
        apiary_id=entries[0].notification.apiary_id,
        created_at=now,
    )


def build_mail(
    entries: Sequence[DigestEntry], locale: Locale, unsubscribe_url: str | None
) -> MailContent:
    """List `entries` in one section per plant and kind."""
    rows_by_title = defaultdict(list)
    for entry in entries:
        text = entry.text.body.removeprefix(f"{entry.apiary_name}: ")
        rows_by_title[entry.text.title].append(Row(entry.apiary_name, text))
    footer = MAIL_FOOTERS[locale]
    if any(entry.notification.kind is not AlertKind.BLOOM for entry in entries):
        footer = f"{THRESHOLD_NOTES[locale]} {footer}"
    link = UnsubscribeLink(UNSUBSCRIBE_LABELS[locale], unsubscribe_url) if unsubscribe_url else None
    return render_mail(
        locale,
        _format_title(entries, locale),
        footer,
        sections=[Section(title, rows) for title, rows in rows_by_title.items()],
        unsubscribe_link=link,
    )


def _format_title(entries: Sequence[DigestEntry], locale: Locale) -> str:
    if len(entries) == 1:
        return entries[0].text.title
    return DIGEST_TITLES[locale].format(count=len(entries))

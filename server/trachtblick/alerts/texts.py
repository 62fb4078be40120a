"""The wording of a notification, shared by the inbox, pushes and mail."""

from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from babel.dates import format_skeleton

from trachtblick.accounts.models import Locale
from trachtblick.alerts.models import AlertKind, Notification
from trachtblick.phenology.plants import PLANTS_BY_ID

BABEL_LOCALES = {Locale.DE: "de", Locale.EN: "en_GB"}
DAY_FORMATS = {Locale.DE: "{day}.", Locale.EN: "{day}"}

TITLES = {
    Locale.DE: {
        AlertKind.FORECAST: "{plant}: Richtwert in Sicht",
        AlertKind.REACHED: "{plant}: Richtwert erreicht",
        AlertKind.BLOOM: "{plant} blüht bald",
    },
    Locale.EN: {
        AlertKind.FORECAST: "{plant}: threshold coming up",
        AlertKind.REACHED: "{plant}: threshold reached",
        AlertKind.BLOOM: "{plant} will flower soon",
    },
}
BODIES = {
    Locale.DE: {
        AlertKind.FORECAST: "{apiary}: GTS {threshold} laut Vorhersage am {date}. {window}",
        AlertKind.REACHED: "{apiary}: GTS {threshold} am {date} erreicht. {window}",
        AlertKind.BLOOM: "{apiary}: {window}",
    },
    Locale.EN: {
        AlertKind.FORECAST: "{apiary}: GTS {threshold} forecast for {date}. {window}",
        AlertKind.REACHED: "{apiary}: GTS {threshold} reached on {date}. {window}",
        AlertKind.BLOOM: "{apiary}: {window}",
    },
}
BLOOM_WINDOWS = {
    Locale.DE: "Blühbeginn voraussichtlich {dates}.",
    Locale.EN: "Flowering is expected to start {dates}.",
}
UNKNOWN_BLOOM_WINDOWS = {
    Locale.DE: "Der Blühbeginn lässt sich noch nicht schätzen.",
    Locale.EN: "The start of flowering cannot be estimated yet.",
}


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


def format_notification(
    notification: Notification, apiary_name: str, locale: Locale
) -> NotificationText:
    plant = PLANTS_BY_ID[notification.plant_id]
    threshold_date = notification.threshold_date
    return NotificationText(
        title=TITLES[locale][notification.kind].format(
            plant=plant.name_de if locale is Locale.DE else plant.name_en
        ),
        body=BODIES[locale][notification.kind].format(
            apiary=apiary_name,
            threshold=plant.threshold_c,
            date=threshold_date and _format_date(threshold_date, locale),
            window=_format_bloom_window(notification, locale),
        ),
    )


def _format_bloom_window(notification: Notification, locale: Locale) -> str:
    start, end = notification.earliest_bloom_date, notification.latest_bloom_date
    if start is None or end is None:
        return UNKNOWN_BLOOM_WINDOWS[locale]
    dates = _format_date(end, locale)
    # Babel's format_interval has no patterns with unabbreviated month names.
    if start.month != end.month:
        dates = f"{_format_date(start, locale)} – {dates}"
    elif start != end:
        dates = f"{DAY_FORMATS[locale].format(day=start.day)}–{dates}"
    return BLOOM_WINDOWS[locale].format(dates=dates)


@lru_cache(maxsize=4096)
def _format_date(day: date, locale: Locale) -> str:
    return format_skeleton("MMMMd", day, locale=BABEL_LOCALES[locale])

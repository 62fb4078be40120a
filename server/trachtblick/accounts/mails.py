"""The texts of the account mails."""

from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from trachtblick.accounts.codes import issue_code
from trachtblick.accounts.models import CodePurpose, Locale, User
from trachtblick.core.settings import Settings
from trachtblick.mail.outbox import enqueue_mail
from trachtblick.mail.rendering import render_mail


@dataclass(frozen=True)
class MailTexts:
    subject: str
    body: str
    footer: str


CODE_TEXTS = {
    CodePurpose.VERIFICATION: {
        Locale.DE: MailTexts(
            "Bestätige deine E-Mail-Adresse",
            "Willkommen bei Trachtblick! Melde dich in der App an und gib diesen Code in den "
            "Einstellungen ein, damit wir dir Meldungen per E-Mail schicken können. "
            "Er gilt 24 Stunden.",
            "Du hast dich nicht registriert? Dann kannst du diese E-Mail ignorieren.",
        ),
        Locale.EN: MailTexts(
            "Confirm your e-mail address",
            "Welcome to Trachtblick! Sign in to the app and enter this code in Settings, so that "
            "we can send you bloom alerts by e-mail. It is valid for 24 hours.",
            "You did not register? Then you can ignore this e-mail.",
        ),
    },
    CodePurpose.PASSWORD_RESET: {
        Locale.DE: MailTexts(
            "Dein Code für ein neues Passwort",
            "Gib diesen Code in der App ein und wähle ein neues Passwort. Er gilt eine Stunde. "
            "Gib ihn an niemanden weiter.",
            "Du hast keinen Code angefordert? Dann bleibt dein Passwort, wie es ist.",
        ),
        Locale.EN: MailTexts(
            "Your code for a new password",
            "Enter this code in the app and choose a new password. It is valid for one hour. "
            "Do not pass it on to anyone.",
            "You did not ask for a code? Then your password stays as it is.",
        ),
    },
}

EXISTING_ACCOUNT_TEXTS = {
    Locale.DE: MailTexts(
        "Du hast schon ein Konto",
        "Zu dieser Adresse gibt es bei Trachtblick schon ein Konto, deshalb haben wir kein neues "
        "angelegt. Melde dich mit dem bisherigen Passwort an oder tippe in der App auf "
        "„Passwort vergessen?“.",
        "Du wolltest dich nicht registrieren? Dann kannst du diese E-Mail ignorieren.",
    ),
    Locale.EN: MailTexts(
        "You already have an account",
        "Trachtblick already has an account for this address, so we did not create a new one. "
        "Sign in with the existing password, or tap “Forgot password?” in the app.",
        "You did not try to register? Then you can ignore this e-mail.",
    ),
}


def enqueue_code_mail(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, now: datetime
) -> None:
    code = issue_code(session, settings, user.id, purpose, now)
    _enqueue_texts(session, user, CODE_TEXTS[purpose][user.locale], now, code)


def enqueue_existing_account_mail(session: Session, user: User, now: datetime) -> None:
    _enqueue_texts(session, user, EXISTING_ACCOUNT_TEXTS[user.locale], now)


def _enqueue_texts(
    session: Session, user: User, texts: MailTexts, now: datetime, code: str | None = None
) -> None:
    content = render_mail(
        user.locale, texts.subject, texts.footer, introduction=texts.body, code=code
    )
    enqueue_mail(session, user.id, content, now)

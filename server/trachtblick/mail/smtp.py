"""The production Mailer."""

import smtplib
import ssl
from contextlib import suppress
from email.message import EmailMessage
from email.policy import SMTP as SMTP_POLICY
from email.utils import format_datetime, formataddr
from typing import Annotated
from urllib.parse import unquote

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AnyUrl, Field, NameEmail, UrlConstraints

from trachtblick.core.settings import EnvironmentSettings
from trachtblick.mail.mailer import Mail, MailRejectedError, MailServerError

DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
TIMEOUT_SECONDS = 20
# At the default of 78, a long List-Unsubscribe URL is folded into encoded words that mail
# clients cannot read. 998 is the limit of RFC 5322.
HEADER_POLICY = SMTP_POLICY.clone(max_line_length=998)


def validate_credentials(url: AnyUrl) -> AnyUrl:
    """smtplib encodes the credentials as ASCII, so any other character fails every attempt."""
    if not unquote(f"{url.username}:{url.password}").isascii():
        raise ValueError("the user name and the password must be ASCII")
    return url


class MailSettings(EnvironmentSettings):
    smtp_url: Annotated[
        AnyUrl,
        UrlConstraints(allowed_schemes=list(DEFAULT_PORTS), host_required=True),
        AfterValidator(validate_credentials),
        Field(repr=False),
    ]
    mail_from: NameEmail


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._url = settings.smtp_url
        self._sender = settings.mail_from
        self._connection: smtplib.SMTP | None = None

    def send(self, mail: Mail) -> None:
        try:
            if self._connection is None:
                self._connection = self._connect()
            self._connection.send_message(self._build_message(mail))
        # The texts of these errors quote the recipient, so they are not passed on.
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            raise _convert_refusal(error, reply_code) from None
        except smtplib.SMTPDataError as error:
            raise _convert_refusal(error, error.smtp_code) from None
        except EmailNotValidError as error:
            raise MailRejectedError(type(error).__name__) from None
        except OSError as error:
            raise MailServerError(type(error).__name__) from None

    def close(self) -> None:
        if self._connection is not None:
            with suppress(OSError), self._connection:
                self._connection = None

    def _connect(self) -> smtplib.SMTP:
        url = self._url
        host, port = str(url.host), url.port or DEFAULT_PORTS[url.scheme]
        tls_context = ssl.create_default_context()
        connection = (
            smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=tls_context)
            if url.scheme == "smtps"
            else smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
        )
        # A password never travels unencrypted, even when the scheme is plain `smtp`.
        if url.scheme == "smtp+starttls" or (url.scheme == "smtp" and url.username):
            connection.starttls(context=tls_context)
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        return connection

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((self._sender.name, self._sender.email))
        # The ASCII form of a domain with umlauts needs no SMTPUTF8 support in the server.
        message["To"] = validate_email(mail.recipient, check_deliverability=False).ascii_email
        # A subject can quote a user's text, which may contain line breaks.
        message["Subject"] = " ".join(mail.content.subject.split())
        message["Date"] = format_datetime(mail.created_at)
        # Stable across attempts, so that a mailbox can discard a duplicate.
        message["Message-ID"] = f"<{mail.id}@{self._sender.email.rpartition('@')[2]}>"
        message["Auto-Submitted"] = "auto-generated"
        for name, value in mail.content.headers.items():
            message[name] = value
        message.set_content(mail.content.text, cte="quoted-printable")
        message.add_alternative(mail.content.html, subtype="html", cte="quoted-printable")
        message.policy = HEADER_POLICY
        return message


def _convert_refusal(error: smtplib.SMTPException, reply_code: int) -> Exception:
    """Only a 5xx reply is permanent. A server that is overloaded or full replies with 4xx."""
    error_class = MailRejectedError if reply_code >= 500 else MailServerError
    return error_class(f"{type(error).__name__} {reply_code}")

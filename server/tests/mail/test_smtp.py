import email
import email.policy
from contextlib import closing
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from pydantic import ValidationError

from tests.mail.smtp_server import SmtpServer, run_smtp_server
from trachtblick.mail.mailer import Mail, MailContent, MailRejectedError, MailServerError
from trachtblick.mail.smtp import MailSettings, SmtpMailer


@pytest.fixture
def server():
    with run_smtp_server() as server:
        yield server


def create_mail(recipient="imkerin@example.org", subject="Blüte", headers=None):
    content = MailContent(subject, "Löwenzahn", "<p>Löwenzahn</p>", headers or {})
    return Mail(uuid4(), recipient, datetime(2026, 4, 16, tzinfo=UTC), content)


def send_mails(server, *mails, url_prefix="smtp://"):
    settings = MailSettings(
        smtp_url=f"{url_prefix}127.0.0.1:{server.server_address[1]}",
        mail_from="Trachtblick <post@example.org>",
    )
    with closing(SmtpMailer(settings)) as mailer:
        for mail in mails:
            mailer.send(mail)


def parse_message(server):
    return email.message_from_bytes(server.messages[0], policy=email.policy.default)


def test_message_has_a_text_and_an_html_part(server):
    send_mails(server, create_mail())

    message = parse_message(server)
    assert (message["From"], message["Subject"]) == ("Trachtblick <post@example.org>", "Blüte")
    assert message.get_body("plain").get_content().strip() == "Löwenzahn"
    assert message.get_body("html").get_content().strip() == "<p>Löwenzahn</p>"


def test_line_break_in_the_subject_adds_no_header(server):
    send_mails(server, create_mail(subject="Stand\r\nBcc: other@example.org"))

    assert parse_message(server)["Subject"] == "Stand Bcc: other@example.org"


def test_long_unsubscribe_url_stays_on_one_line(server):
    url = f"<https://example.org/unsubscribe?token={'a' * 200}>"

    send_mails(server, create_mail(headers={"List-Unsubscribe": url}))

    assert f"\r\nList-Unsubscribe: {url}\r\n".encode() in server.messages[0]


def test_domain_with_umlaut_is_sent_in_ascii(server):
    send_mails(server, create_mail(recipient="post@blüte.example.org"))

    assert parse_message(server)["To"] == "post@xn--blte-1ra.example.org"


def test_mails_share_one_connection(server):
    send_mails(server, create_mail(), create_mail())

    assert len(server.messages) == 2
    assert sum(command.startswith("ehlo") for command in server.commands) == 1


def test_refused_recipient_is_reported_without_the_address(server):
    with pytest.raises(MailRejectedError, match=r"^SMTPRecipientsRefused 550$"):
        send_mails(server, create_mail(recipient="gone@example.org"))


def test_temporary_refusal_counts_as_an_outage(server):
    with pytest.raises(MailServerError, match=r"^SMTPRecipientsRefused 451$"):
        send_mails(server, create_mail(recipient="later@example.org"))


def test_server_that_never_replies_times_out(monkeypatch):
    monkeypatch.setattr("trachtblick.mail.smtp.TIMEOUT_SECONDS", 0.1)

    with SmtpServer() as silent_server, pytest.raises(MailServerError):
        send_mails(silent_server, create_mail())


def test_unreachable_server_is_reported():
    with SmtpServer() as closed_server:
        pass

    with pytest.raises(MailServerError, match="ConnectionRefusedError"):
        send_mails(closed_server, create_mail())


@pytest.mark.parametrize("url_prefix", ["smtp+starttls://", "smtps://", "smtp://user:secret@"])
def test_server_without_tls_receives_neither_password_nor_mail(server, url_prefix):
    with pytest.raises(MailServerError):
        send_mails(server, create_mail(), url_prefix=url_prefix)

    assert not any(command.upper().startswith(("AUTH", "MAIL")) for command in server.commands)


def test_unknown_url_scheme_is_rejected():
    with pytest.raises(ValidationError, match="smtp_url"):
        MailSettings(smtp_url="https://example.org", mail_from="post@example.org")


def test_password_that_smtplib_cannot_send_is_rejected():
    with pytest.raises(ValidationError, match="must be ASCII"):
        MailSettings(smtp_url="smtps://user:bl%C3%BCte@example.org", mail_from="post@example.org")

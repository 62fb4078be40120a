import pytest

from tests.mail.fakes import InMemoryMailer
from trachtblick.api import create_app
from trachtblick.mail.outbox import send_pending_mail


@pytest.fixture
def receive_mails(session, clock):
    """A function that empties the outbox and returns the mails that it held."""

    def send_and_collect_mails():
        mailer = InMemoryMailer()
        send_pending_mail(session, mailer, clock)
        return mailer.sent

    return send_and_collect_mails


@pytest.fixture
def second_app(settings, clock):
    """Another API replica on the same database."""
    return create_app(settings, clock)

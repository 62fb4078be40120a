from contextlib import ExitStack

import pytest

from tests.accounts.factories import create_user
from tests.alerts.factories import create_notification
from tests.apiaries.factories import create_apiary
from tests.database_outage import stop_database
from tests.jobs.factories import load_last_dates
from tests.waiting import wait_until
from trachtblick.accounts.models import Channel
from trachtblick.delivery.push_gateway import QueuePushGateway
from trachtblick.jobs.worker import Worker, start_scheduler
from trachtblick.mail.mailer import MailContent
from trachtblick.mail.outbox import enqueue_mail


@pytest.fixture
def start_worker(engine, settings, clock, providers, mailer):
    worker = Worker(engine, settings, clock, providers, mailer, QueuePushGateway())
    with ExitStack() as stack:
        yield lambda: stack.callback(start_scheduler(worker).shutdown)


def test_worker_catches_up_when_it_starts(start_worker, session):
    start_worker()

    wait_until(lambda: all(load_last_dates(session)), 60)

    assert load_last_dates(session) == ["2026-04-15"] * 3


def test_worker_mails_a_pending_alert(start_worker, run_job, session, mailer):
    run_job()
    user = create_user(session, email="imker@example.org", email_verified=True)
    create_notification(session, create_apiary(session, user), channels=[Channel.EMAIL])

    start_worker()

    assert [mail.recipient for mail in wait_until(lambda: mailer.sent, 60)] == ["imker@example.org"]


def test_worker_resumes_after_a_database_outage(
    start_worker, session, settings, clock, mailer, caplog
):
    enqueue_mail(session, create_user(session).id, MailContent("Code", "1", "1"), clock.now)
    session.commit()

    with stop_database(settings.database_url):
        start_worker()
        wait_until(lambda: "Task send_mail lost the database" in caplog.text)

    assert len(wait_until(lambda: mailer.sent, 60)) == 1

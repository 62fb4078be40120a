import email
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from dev.ports import find_free_port
from tests.accounts.factories import create_user
from tests.alerts.factories import create_notification
from tests.apiaries.factories import create_apiary
from trachtblick.delivery.models import DevicePlatform, DevicePush
from trachtblick.delivery.push_gateway import QueuePushGateway
from trachtblick.jobs.worker import Worker
from trachtblick.mail.smtp import MailSettings, SmtpMailer

USER_COUNT = 3


@pytest.fixture(autouse=True)
def create_pending_alerts(session, clock):
    for index in range(USER_COUNT):
        user = create_user(session, email_verified=True)
        QueuePushGateway().register(session, user.id, str(index), DevicePlatform.IOS, clock.now)
        create_notification(session, create_apiary(session, user), channels=["push", "email"])


@pytest.fixture
def worker(engine, settings, clock, providers, smtp_server):
    mailer = SmtpMailer(MailSettings())
    return Worker(engine, settings, clock, providers, mailer, QueuePushGateway())


def deliver_alerts_and_mail(worker):
    worker.deliver_alerts()
    worker.send_mail()


def list_message_ids(smtp_server):
    return [email.message_from_bytes(message)["Message-ID"] for message in smtp_server.messages]


def count_pushes(session):
    return len(session.exec(select(DevicePush)).all())


def test_worker_killed_during_dispatch_loses_and_duplicates_nothing(
    worker, run_until_killed, session, smtp_server
):
    run_until_killed("deliver_alerts", "INSERT INTO outbox_mails")

    deliver_alerts_and_mail(worker)

    assert (count_pushes(session), len(smtp_server.messages)) == (3, 3)


def test_worker_killed_after_sending_repeats_that_mail_with_its_message_id(
    worker, run_until_killed, smtp_server
):
    worker.deliver_alerts()
    run_until_killed("send_mail", "UPDATE outbox_mails")

    deliver_alerts_and_mail(worker)

    message_ids = list_message_ids(smtp_server)
    assert (len(message_ids), len(set(message_ids))) == (4, 3)


def test_two_workers_deliver_each_alert_once(worker, session, smtp_server):
    second_worker = replace(worker, mailer=SmtpMailer(MailSettings()))

    with ThreadPoolExecutor() as executor:
        list(executor.map(deliver_alerts_and_mail, [worker, second_worker]))

    assert (count_pushes(session), len(smtp_server.messages)) == (3, 3)


def test_unreachable_smtp_server_delays_the_mail(worker, clock, smtp_server):
    unreachable_settings = MailSettings(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")
    deliver_alerts_and_mail(replace(worker, mailer=SmtpMailer(unreachable_settings)))
    clock.now += timedelta(seconds=5)

    deliver_alerts_and_mail(worker)

    assert len(smtp_server.messages) == 3

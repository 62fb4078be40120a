from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts.factories import create_user
from trachtblick.core.database import open_session
from trachtblick.mail.mailer import MailContent
from trachtblick.mail.outbox import enqueue_mail, send_pending_mail


@pytest.fixture
def add_mail(session, clock):
    def commit_mail(subject="Subject", is_bulk=False, **user_fields):
        user = create_user(session, **user_fields)
        content = MailContent(subject, "text", "<p>html</p>")
        row = enqueue_mail(session, user.id, content, clock.now, is_bulk=is_bulk)
        session.commit()
        return row

    return commit_mail


def get_subjects(mailer):
    return [mail.content.subject for mail in mailer.sent]


def test_mail_is_sent_once(session, mailer, clock, add_mail):
    add_mail()

    send_pending_mail(session, mailer, clock)
    send_pending_mail(session, mailer, clock)

    assert get_subjects(mailer) == ["Subject"]


def test_sent_row_keeps_no_content(session, mailer, clock, add_mail):
    row = add_mail()

    send_pending_mail(session, mailer, clock)

    session.refresh(row)
    assert (row.status, row.content) == ("sent", None)


def test_account_mail_is_sent_before_bulk_mail(session, mailer, clock, add_mail):
    add_mail("Alert", is_bulk=True)
    clock.now += timedelta(seconds=1)
    add_mail("Code")

    send_pending_mail(session, mailer, clock)

    assert get_subjects(mailer) == ["Code", "Alert"]


def test_retry_delay_grows_to_30_minutes(session, mailer, clock, add_mail):
    row = add_mail()
    mailer.is_down = True
    delays = []

    for _ in range(7):
        send_pending_mail(session, mailer, clock)
        delays.append((row.next_attempt_at - clock.now).total_seconds())
        clock.now = row.next_attempt_at

    assert delays == [5, 30, 120, 300, 900, 1800, 1800]
    assert row.status == "failed"


def test_outage_of_a_week_loses_no_mail(session, mailer, clock, add_mail):
    add_mail("First")
    add_mail("Second")
    mailer.is_down = True
    for _ in range(7):
        send_pending_mail(session, mailer, clock)
        clock.now += timedelta(days=1)

    mailer.is_down = False
    send_pending_mail(session, mailer, clock)

    assert sorted(get_subjects(mailer)) == ["First", "Second"]


def test_rejected_recipient_does_not_block_other_mail(session, mailer, clock, add_mail):
    add_mail("Rejected", email="gone@example.org")
    add_mail("Accepted", is_bulk=True)
    mailer.rejected_recipients.add("gone@example.org")

    send_pending_mail(session, mailer, clock)

    assert get_subjects(mailer) == ["Accepted"]


def test_rejected_mail_is_abandoned_after_3_days(session, mailer, clock, add_mail):
    row = add_mail(email="gone@example.org")
    mailer.rejected_recipients.add("gone@example.org")
    clock.now += timedelta(days=3, minutes=1)

    send_pending_mail(session, mailer, clock)

    assert (row.status, row.content, row.next_attempt_at) == ("failed", None, None)


def test_concurrent_workers_send_each_mail_once(engine, mailer, clock, add_mail):
    expected_ids = [add_mail().id for _ in range(30)]

    def run_worker(_):
        with open_session(engine) as session:
            send_pending_mail(session, mailer, clock)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_worker, range(3)))

    assert sorted(mail.id for mail in mailer.sent) == sorted(expected_ids)

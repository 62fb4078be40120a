from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from dev.push_gateway import InMemoryPushGateway
from tests.accounts.factories import create_user
from tests.alerts.factories import create_notification
from tests.alerts.locks import wait_for_blocked_backend
from tests.apiaries.factories import create_apiary
from trachtblick.alerts.evaluation import ALERT_LOCK_NAME
from trachtblick.core.database import acquire_transaction_lock
from trachtblick.mail.outbox import send_pending_mail


@pytest.fixture
def push_gateway():
    return InMemoryPushGateway()


@pytest.fixture
def deliver_mail(session, mailer, clock, run_dispatch):
    def dispatch_and_send():
        run_dispatch()
        send_pending_mail(session, mailer, clock)

    return dispatch_and_send


def get_deliveries(client, headers):
    return [item["deliveries"] for item in client.get("/inbox", headers=headers).json()["items"]]


def test_single_alert_is_pushed_with_its_own_text(session, apiary, push_gateway, run_dispatch):
    create_notification(session, apiary, channels=["push"])

    run_dispatch()

    [(user_id, message)] = push_gateway.sent
    assert (user_id, message.apiary_id) == (apiary.user_id, apiary.id)
    assert message.title == "Löwenzahn: Richtwert erreicht"


def test_alerts_of_one_user_become_one_push(session, user, push_gateway, run_dispatch):
    create_notification(session, create_apiary(session, user, name="Wald"), channels=["push"])
    field_apiary = create_apiary(session, user, name="Feld")
    create_notification(session, field_apiary, plant_id="cherry", kind="bloom", channels=["push"])

    run_dispatch()

    [(_, message)] = push_gateway.sent
    assert (message.title, message.apiary_id) == ("2 neue Meldungen zur Tracht", field_apiary.id)
    assert message.body.splitlines() == [
        "Kirsche blüht bald · Feld: Blühbeginn voraussichtlich 8.–20. Mai.",
        "Löwenzahn: Richtwert erreicht · Wald: GTS 130 am 15. April erreicht. "
        "Blühbeginn voraussichtlich 8.–20. Mai.",
    ]


def test_alerts_beyond_the_third_of_a_push_go_to_the_inbox(
    client, session, user, headers, push_gateway, run_dispatch
):
    for day, name in enumerate("ABCDE", start=1):
        created_at = datetime(2026, 1, day, tzinfo=UTC)
        apiary = create_apiary(session, user, name=name, created_at=created_at)
        create_notification(session, apiary, channels=["push"])

    run_dispatch()

    [(_, message)] = push_gateway.sent
    items = client.get("/inbox", headers=headers).json()["items"]
    assert message.body.splitlines()[3:] == ["+ 2 im Posteingang"]
    assert sorted(item["body"][0] for item in items) == ["D", "E"]


def test_mail_groups_the_apiaries_of_one_alert(session, user, mailer, deliver_mail):
    for day, name in enumerate(("Wald", "Feld"), start=1):
        created_at = datetime(2026, 1, day, tzinfo=UTC)
        apiary = create_apiary(session, user, name=name, created_at=created_at)
        create_notification(session, apiary, kind="bloom", channels=["email"])

    deliver_mail()

    assert mailer.sent[0].content.text.splitlines()[:3] == [
        "Löwenzahn blüht bald",
        "Wald: Blühbeginn voraussichtlich 8.–20. Mai.",
        "Feld: Blühbeginn voraussichtlich 8.–20. Mai.",
    ]


@pytest.mark.parametrize(("kind", "is_explained"), [("reached", True), ("bloom", False)])
def test_mail_explains_thresholds_only_when_it_has_one(
    session, apiary, mailer, deliver_mail, kind, is_explained
):
    create_notification(session, apiary, kind=kind, channels=["email"])

    deliver_mail()

    assert ("einen Monat später" in mailer.sent[0].content.text) == is_explained


def test_mail_has_no_link_without_public_base_url(session, apiary, settings, mailer, deliver_mail):
    settings.public_base_url = None
    create_notification(session, apiary, channels=["email"])

    deliver_mail()

    content = mailer.sent[0].content
    assert content.headers == {}
    assert "/unsubscribe" not in content.text + content.html


def test_alerts_of_one_user_become_one_mail(session, apiary, mailer, deliver_mail):
    create_notification(session, apiary, plant_id="cherry", channels=["email"])
    create_notification(session, apiary, plant_id="linden", channels=["push", "email"])
    create_notification(session, apiary, plant_id="hazel", channels=["push"])

    deliver_mail()

    [mail] = mailer.sent
    assert mail.recipient == "imker@example.org"
    assert mail.content.subject == "2 neue Meldungen zur Tracht"
    for part in (mail.content.text, mail.content.html):
        assert [name in part for name in ("Kirsche", "Linde", "Hasel")] == [True, True, False]


def test_each_user_gets_a_digest_in_their_language(session, push_gateway, run_dispatch):
    for locale in ("de", "en"):
        apiary = create_apiary(session, create_user(session, locale=locale))
        create_notification(session, apiary, kind="bloom", channels=["push"])

    run_dispatch()

    titles = sorted(message.title for _, message in push_gateway.sent)
    assert titles == ["Dandelion will flower soon", "Löwenzahn blüht bald"]


def test_apiary_name_stays_text_in_html_mail(session, user, mailer, deliver_mail):
    apiary = create_apiary(session, user, name="<b>{plant}</b>")
    create_notification(session, apiary, channels=["email"])

    deliver_mail()

    assert "&lt;b&gt;{plant}&lt;/b&gt;" in mailer.sent[0].content.html


@pytest.mark.parametrize(
    "delivery_time",
    [
        pytest.param(datetime(2026, 3, 28, 5, 30, tzinfo=UTC), id="standard time"),
        pytest.param(datetime(2026, 3, 29, 4, 30, tzinfo=UTC), id="start of daylight saving"),
        pytest.param(datetime(2026, 10, 25, 5, 30, tzinfo=UTC), id="end of daylight saving"),
    ],
)
def test_delivery_starts_at_0630_local_time(
    session, apiary, clock, push_gateway, run_dispatch, delivery_time
):
    create_notification(session, apiary, channels=["push"])
    sent_counts = []

    for now in (delivery_time - timedelta(seconds=1), delivery_time):
        clock.now = now
        run_dispatch()
        sent_counts.append(len(push_gateway.sent))

    assert sent_counts == [0, 1]


def test_dispatch_waits_for_a_running_evaluation(session, apiary, push_gateway, run_dispatch):
    create_notification(session, apiary, plant_id="hazel", channels=["push"])
    acquire_transaction_lock(session, ALERT_LOCK_NAME)

    with ThreadPoolExecutor() as executor, session:
        executor.submit(run_dispatch)
        wait_for_blocked_backend(session)
        # Its commit also releases the lock.
        create_notification(session, apiary, plant_id="cherry", channels=["push"])

    assert [message.title for _, message in push_gateway.sent] == ["2 neue Meldungen zur Tracht"]


def test_concurrent_and_repeated_runs_send_once(session, apiary, push_gateway, run_dispatch):
    create_notification(session, apiary, channels=["push"])

    with ThreadPoolExecutor(max_workers=2) as executor:
        list(executor.map(lambda _: run_dispatch(), range(4)))

    assert len(push_gateway.sent) == 1


def test_push_error_lists_the_item_in_the_inbox(
    client, session, apiary, headers, push_gateway, run_dispatch
):
    create_notification(session, apiary, channels=["push"])
    push_gateway.is_failing = True

    run_dispatch()

    assert get_deliveries(client, headers) == [[{"channel": "push", "status": "failed"}]]


def test_smtp_outage_lists_the_item_in_the_inbox(
    client, session, apiary, headers, mailer, deliver_mail
):
    create_notification(session, apiary, channels=["email"])
    mailer.is_down = True

    deliver_mail()

    assert get_deliveries(client, headers) == [[{"channel": "email", "status": "failed"}]]


def test_mail_is_sent_once_after_smtp_outage(
    client, session, apiary, headers, clock, mailer, deliver_mail
):
    create_notification(session, apiary, channels=["email"])

    for is_down in (True, True, False, False):
        mailer.is_down = is_down
        deliver_mail()
        clock.now += timedelta(days=2)

    assert len(mailer.sent) == 1
    assert get_deliveries(client, headers) == [[{"channel": "email", "status": "sent"}]]

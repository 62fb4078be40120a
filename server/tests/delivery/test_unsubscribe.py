from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from tests.alerts.factories import create_notification, create_rule
from tests.alerts.locks import wait_for_blocked_backend
from trachtblick.apiaries.models import Apiary
from trachtblick.mail.outbox import send_pending_mail


@pytest.fixture
def unsubscribe_url(session, apiary, clock, mailer, run_dispatch):
    """The link in the List-Unsubscribe header of a sent alert mail."""
    create_notification(session, apiary, channels=["email"])
    run_dispatch()
    send_pending_mail(session, mailer, clock)
    return mailer.sent[0].content.headers["List-Unsubscribe"].strip("<>")


def test_get_shows_the_form_without_unsubscribing(client, session, apiary, unsubscribe_url):
    rule = create_rule(session, apiary, channels=["email"])

    response = client.get(unsubscribe_url)

    session.refresh(rule)
    assert '<form method="post">' in response.text
    assert rule.channels == ["email"]


@pytest.mark.parametrize(
    ("channels", "expected_channels"), [(["push", "email"], ["push"]), (["email"], ["inapp"])]
)
def test_one_click_post_removes_email_channel(
    client, session, apiary, unsubscribe_url, channels, expected_channels
):
    rule = create_rule(session, apiary, channels=channels)

    response = client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    session.refresh(rule)
    assert (response.status_code, rule.channels) == (200, expected_channels)


def test_post_resets_email_as_default_channel(client, session, user, unsubscribe_url):
    user.default_channel = "email"
    session.commit()

    client.post(unsubscribe_url)

    session.refresh(user)
    assert user.default_channel == "inapp"


def test_post_cancels_mail_for_pending_alerts(
    client, session, apiary, clock, mailer, run_dispatch, unsubscribe_url
):
    create_notification(session, apiary, plant_id="cherry", channels=["email"])

    client.post(unsubscribe_url)
    run_dispatch()
    send_pending_mail(session, mailer, clock)

    assert len(mailer.sent) == 1


def test_post_moves_an_alert_from_the_outbox_to_the_inbox(
    client, session, apiary, headers, clock, mailer, run_dispatch, unsubscribe_url
):
    create_notification(session, apiary, plant_id="cherry", channels=["email"])
    run_dispatch()

    client.post(unsubscribe_url)
    send_pending_mail(session, mailer, clock)

    items = client.get("/inbox", headers=headers).json()["items"]
    assert len(mailer.sent) == 1
    assert [item["plantId"] for item in items] == ["cherry"]


def test_post_covers_an_alert_that_is_being_evaluated(
    client, session, apiary, clock, mailer, run_dispatch, unsubscribe_url
):
    session.exec(select(Apiary).with_for_update(read=True))

    with ThreadPoolExecutor() as executor, session:
        executor.submit(client.post, unsubscribe_url)
        wait_for_blocked_backend(session)
        # Its commit also releases the lock.
        create_notification(session, apiary, plant_id="cherry", channels=["email"])
    run_dispatch()
    send_pending_mail(session, mailer, clock)

    assert len(mailer.sent) == 1


def test_truncated_link_shows_an_explanation(client, unsubscribe_url):
    response = client.post(unsubscribe_url[:-10])

    assert response.status_code == 404
    assert "Link ungültig" in response.text


def test_link_token_is_not_a_bearer_token(client, unsubscribe_url):
    token = unsubscribe_url.partition("token=")[2]

    response = client.get("/inbox", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401

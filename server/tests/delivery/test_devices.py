from datetime import timedelta

import pytest
from sqlmodel import select

from tests.accounts.factories import create_auth_headers, create_user
from tests.alerts.factories import advance_day, create_notification, publish_gts
from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.delivery.models import Device

PHONE_TOKEN = "phone-0123456789abcdef"
TABLET_TOKEN = "tablet-0123456789abcdef"


def register_device(client, headers, token=PHONE_TOKEN):
    response = client.put(f"/devices/{token}", json={"platform": "ios"}, headers=headers)
    assert response.status_code == 204


def get_pushes(client, headers, token=PHONE_TOKEN):
    return client.get(f"/devices/{token}/pushes", headers=headers).json()


def acknowledge_push(client, headers, push_id):
    client.post(f"/devices/{PHONE_TOKEN}/pushes/{push_id}/acknowledge", headers=headers)


def get_push_status(client, headers):
    [item] = client.get("/inbox", headers=headers).json()["items"]
    return item["deliveries"][0]["status"]


@pytest.fixture
def push_id(client, session, apiary, headers, run_dispatch):
    """The id of a push that is queued for the phone."""
    register_device(client, headers)
    create_notification(session, apiary, channels=["push", "inapp"])
    run_dispatch()
    return get_pushes(client, headers)[0]["id"]


def test_reached_alert_gives_one_push_and_one_inbox_item(
    client, engine, session, clock, apiary, headers, run_dispatch
):
    publish_gts(session, clock, 128)
    register_device(client, headers)
    rule = {"plantId": "dandelion", "enabled": True, "channels": ["push", "inapp"]}
    client.put("/alerts", json=[{"apiaryId": str(apiary.id)} | rule], headers=headers)

    for _ in range(2):
        advance_day(session, clock, 5)
        evaluate_alerts(engine, clock)
        run_dispatch()

    assert len(get_pushes(client, headers)) == 1
    assert [item["gts"] for item in client.get("/inbox", headers=headers).json()["items"]] == [133]


def test_push_is_queued_until_acknowledged(client, headers, push_id):
    assert get_push_status(client, headers) == "queued"


def test_acknowledgement_marks_push_as_sent(client, headers, push_id):
    acknowledge_push(client, headers, push_id)

    assert get_pushes(client, headers) == []
    assert get_push_status(client, headers) == "sent"


def test_repeated_registration_keeps_the_queue(client, headers, push_id):
    register_device(client, headers)

    assert [push["id"] for push in get_pushes(client, headers)] == [push_id]


def test_push_fails_without_a_device(client, session, apiary, headers, run_dispatch):
    create_notification(session, apiary, channels=["push"])

    run_dispatch()

    assert get_push_status(client, headers) == "failed"


@pytest.mark.parametrize(("hour_count", "expected_status"), [(47, "queued"), (48, "failed")])
def test_unacknowledged_push_fails_after_48_hours(
    client, headers, clock, run_dispatch, push_id, hour_count, expected_status
):
    clock.now += timedelta(hours=hour_count)

    run_dispatch()

    assert get_push_status(client, headers) == expected_status


def test_expiry_keeps_an_acknowledged_push_sent(client, headers, clock, run_dispatch, push_id):
    acknowledge_push(client, headers, push_id)
    clock.now += timedelta(hours=48)

    run_dispatch()

    assert get_push_status(client, headers) == "sent"


def test_unregistering_the_only_device_fails_its_push(client, headers, push_id):
    client.delete(f"/devices/{PHONE_TOKEN}", headers=headers)

    assert get_push_status(client, headers) == "failed"


def test_unregistering_one_device_keeps_push_for_the_other(
    client, session, apiary, headers, run_dispatch
):
    for token in (PHONE_TOKEN, TABLET_TOKEN):
        register_device(client, headers, token)
    create_notification(session, apiary, channels=["push", "inapp"])
    run_dispatch()

    client.delete(f"/devices/{PHONE_TOKEN}", headers=headers)

    assert len(get_pushes(client, headers, TABLET_TOKEN)) == 1
    assert get_push_status(client, headers) == "queued"


def test_another_user_cannot_read_or_change_the_queue(app, client, session, headers, push_id):
    other_headers = create_auth_headers(app, create_user(session))

    acknowledge_push(client, other_headers, push_id)
    client.delete(f"/devices/{PHONE_TOKEN}", headers=other_headers)

    assert get_pushes(client, other_headers) == []
    assert get_push_status(client, headers) == "queued"


def test_next_user_of_a_device_gets_an_empty_queue(app, client, session, push_id):
    other_headers = create_auth_headers(app, create_user(session))

    register_device(client, other_headers)

    assert get_pushes(client, other_headers) == []


def test_eleventh_device_replaces_the_oldest(client, session, headers, clock):
    tokens = [f"{index:016}" for index in range(11)]

    for token in tokens:
        clock.now += timedelta(minutes=1)
        register_device(client, headers, token)

    assert sorted(session.exec(select(Device.token))) == tokens[1:]

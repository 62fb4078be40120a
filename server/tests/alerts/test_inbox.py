from datetime import UTC, date, datetime

import pytest

from tests.accounts.factories import create_user
from tests.alerts.factories import create_notification
from tests.apiaries.factories import create_apiary


def get_inbox(client, headers, **params):
    return client.get("/inbox", headers=headers, params=params).json()


def test_inbox_lists_newest_first(client, session, apiary, headers):
    for plant_id, day in (("cherry", 2), ("linden", 3), ("hazel", 1)):
        created_at = datetime(2026, 4, day, tzinfo=UTC)
        create_notification(session, apiary, plant_id=plant_id, created_at=created_at)

    items = get_inbox(client, headers)["items"]

    assert [item["plantId"] for item in items] == ["linden", "cherry", "hazel"]


def test_pages_cover_items_with_equal_timestamps_once(client, session, apiary, headers):
    for season in range(2000, 2035):
        create_notification(session, apiary, season=season)

    first_page = get_inbox(client, headers)
    second_page = get_inbox(client, headers, cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), len(second_page["items"])) == (30, 5)
    assert len({item["id"] for item in first_page["items"] + second_page["items"]}) == 35
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["", "abc", "2026-04-16T03:00:00Z_abc", "\x00"])
def test_inbox_rejects_invalid_cursor(client, headers, cursor):
    assert get_inbox(client, headers, cursor=cursor)["code"] == "invalid_request"


def test_inbox_omits_items_without_inapp_channel(client, session, apiary, headers):
    create_notification(session, apiary, channels=["push", "email"])

    assert get_inbox(client, headers) == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_inbox_omits_other_users_items(client, session, headers):
    create_notification(session, create_apiary(session, create_user(session)))

    assert get_inbox(client, headers) == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_reading_an_item_lowers_unread_count(client, session, apiary, headers):
    notification = create_notification(session, apiary, plant_id="cherry")
    create_notification(session, apiary, plant_id="hazel")

    client.post(f"/inbox/{notification.id}/read", headers=headers)

    assert get_inbox(client, headers)["unreadCount"] == 1


def test_reading_another_users_item_is_404(client, session, headers):
    notification = create_notification(session, create_apiary(session, create_user(session)))

    assert client.post(f"/inbox/{notification.id}/read", headers=headers).status_code == 404


def test_read_all_marks_only_own_items(client, session, apiary, headers):
    create_notification(session, apiary, plant_id="cherry")
    create_notification(session, apiary, plant_id="hazel")
    other_notification = create_notification(session, create_apiary(session, create_user(session)))

    client.post("/inbox/read", headers=headers)

    session.refresh(other_notification)
    assert get_inbox(client, headers)["unreadCount"] == 0
    assert other_notification.read_at is None


@pytest.mark.parametrize(
    ("locale", "fields", "expected_title", "expected_body"),
    [
        (
            "de",
            {"kind": "reached"},
            "Löwenzahn: Richtwert erreicht",
            "Garten: GTS 130 am 15. April erreicht. Blühbeginn voraussichtlich 8.–20. Mai.",
        ),
        (
            "en",
            {"kind": "forecast"},
            "Dandelion: threshold coming up",
            "Garten: GTS 130 forecast for 15 April. Flowering is expected to start 8–20 May.",
        ),
        (
            "de",
            {"kind": "bloom", "earliest_bloom_date": date(2026, 4, 30)},
            "Löwenzahn blüht bald",
            "Garten: Blühbeginn voraussichtlich 30. April – 20. Mai.",
        ),
        (
            "en",
            {"earliest_bloom_date": None, "latest_bloom_date": None},
            "Dandelion: threshold reached",
            "Garten: GTS 130 reached on 15 April. The start of flowering cannot be estimated yet.",
        ),
    ],
)
def test_text_names_apiary_plant_and_bloom_window(
    client, session, apiary, headers, locale, fields, expected_title, expected_body
):
    create_notification(session, apiary, **fields)

    [item] = get_inbox(client, headers, locale=locale)["items"]

    assert (item["title"], item["body"]) == (expected_title, expected_body)

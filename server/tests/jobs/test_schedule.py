from datetime import datetime

import pytest

from trachtblick.jobs.schedule import list_due_feeds

ALL_FEEDS = ["dwd", "geosphere", "meteoswiss", "forecast"]


def list_feeds_due_at(now, updated_at):
    update_times = dict.fromkeys(ALL_FEEDS, datetime.fromisoformat(updated_at))
    return list_due_feeds(update_times, datetime.fromisoformat(now))


def test_feed_without_update_is_due():
    assert list_due_feeds({}, datetime.fromisoformat("2026-04-16T01:00Z")) == ALL_FEEDS


def test_no_feed_is_due_after_midnight():
    assert list_feeds_due_at("2026-04-16T02:59Z", updated_at="2026-04-15T11:00Z") == []


def test_all_feeds_are_due_at_0300_utc():
    assert list_feeds_due_at("2026-04-16T03:00Z", updated_at="2026-04-15T11:00Z") == ALL_FEEDS


def test_only_dwd_is_due_at_1100_utc():
    assert list_feeds_due_at("2026-04-16T11:00Z", updated_at="2026-04-16T03:00Z") == ["dwd"]


@pytest.mark.parametrize(
    ("updated_at", "before_run", "at_run"),
    [
        ("2026-03-28T12:00+01:00", "2026-03-29T04:59+02:00", "2026-03-29T05:00+02:00"),
        ("2026-10-24T13:00+02:00", "2026-10-25T03:59+01:00", "2026-10-25T04:00+01:00"),
    ],
    ids=["spring", "autumn"],
)
def test_daylight_saving_change_does_not_move_the_run(updated_at, before_run, at_run):
    assert list_feeds_due_at(before_run, updated_at) == []
    assert list_feeds_due_at(at_run, updated_at) == ALL_FEEDS

from datetime import date, datetime

import pytest

from trachtblick.grid.freshness import Freshness, is_stale

NOW = datetime.fromisoformat("2026-04-16T09:00+02:00")


@pytest.mark.parametrize(
    ("observed_through", "now", "is_expected_stale"),
    [
        pytest.param("2026-03-26", "2026-03-28T05:59Z", False, id="06:59 in winter"),
        pytest.param("2026-03-26", "2026-03-28T06:00Z", True, id="07:00 in winter"),
        pytest.param("2026-03-27", "2026-03-29T04:59Z", False, id="06:59 as summer time starts"),
        pytest.param("2026-03-27", "2026-03-29T05:00Z", True, id="07:00 as summer time starts"),
        pytest.param("2026-10-23", "2026-10-25T05:59Z", False, id="06:59 as summer time ends"),
        pytest.param("2026-10-23", "2026-10-25T06:00Z", True, id="07:00 as summer time ends"),
        pytest.param("2026-04-15", "2026-04-16T22:30Z", False, id="after local midnight"),
        pytest.param("2026-04-14", "2026-04-16T22:30Z", True, id="stays stale overnight"),
        pytest.param("2025-12-31", "2026-01-01T12:00Z", False, id="1 January"),
        pytest.param("2024-02-28", "2024-03-01T12:00Z", True, id="29 February missing"),
    ],
)
def test_yesterday_is_due_at_seven_local_time(observed_through, now, is_expected_stale):
    day = date.fromisoformat(observed_through)

    assert is_stale(day, datetime.fromisoformat(now)) == is_expected_stale


def test_one_late_country_makes_the_grid_stale():
    freshness = Freshness({"DE": date(2026, 4, 15), "AT": date(2026, 4, 14)}, NOW, [])

    assert freshness.is_stale(NOW)


def test_country_that_was_never_imported_does_not_make_the_grid_stale():
    freshness = Freshness({"DE": date(2026, 4, 15), "AT": None}, NOW, [])

    assert not freshness.is_stale(NOW)


def test_grid_without_any_data_is_stale():
    assert Freshness({"DE": None, "AT": None}, None, []).is_stale(NOW)

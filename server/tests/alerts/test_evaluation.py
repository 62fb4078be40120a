from datetime import date, datetime

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from tests.accounts.factories import create_user
from tests.alerts.factories import (
    advance_day,
    create_notification,
    create_rule,
    load_alerts,
    publish_gts,
)
from tests.apiaries.factories import create_apiary, create_bloom_record
from tests.grid.factories import publish_uniform_weather
from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.alerts.models import Notification
from trachtblick.core.clock import LOCAL_TIME_ZONE


@pytest.fixture
def rule(session, apiary):
    return create_rule(session, apiary, "dandelion")


def test_nothing_fires_below_threshold(engine, session, clock, rule):
    publish_gts(session, clock, 128)

    assert evaluate_alerts(engine, clock) == 0


def test_reached_fires_with_the_observed_values(engine, session, clock, rule):
    publish_gts(session, clock, 128)
    advance_day(session, clock, 5)

    evaluate_alerts(engine, clock)

    notification = session.exec(select(Notification)).one()
    assert (notification.kind, notification.gts) == ("reached", 133)
    assert notification.threshold_date == date(2026, 4, 16)


def test_reached_does_not_repeat_on_the_next_day(engine, session, clock, rule):
    publish_gts(session, clock, 133)
    evaluate_alerts(engine, clock)
    advance_day(session, clock, 5)

    assert evaluate_alerts(engine, clock) == 0


def test_reached_sets_last_fired_season(engine, session, clock, rule):
    publish_gts(session, clock, 133)

    evaluate_alerts(engine, clock)

    session.refresh(rule)
    assert rule.last_fired_season == 2026


def test_forecast_fires_when_the_seventh_day_crosses_threshold(engine, session, clock, rule):
    publish_gts(session, clock, 92, forecast_means_c=[5] * 8)

    evaluate_alerts(engine, clock)

    notification = session.exec(select(Notification)).one()
    assert (notification.kind, notification.threshold_date) == ("forecast", date(2026, 4, 23))


def test_forecast_ignores_a_crossing_after_seven_days(engine, session, clock, rule):
    publish_gts(session, clock, 87, forecast_means_c=[5] * 10)

    assert evaluate_alerts(engine, clock) == 0


def test_forecast_and_reached_fire_once_each_in_order(engine, session, clock, rule):
    publish_gts(session, clock, 118, forecast_means_c=[5] * 8)

    for _ in range(5):
        evaluate_alerts(engine, clock)
        advance_day(session, clock, 5, forecast_means_c=[5] * 8)

    assert load_alerts(session) == [("dandelion", "forecast"), ("dandelion", "reached")]


def test_only_reached_fires_when_forecast_is_due_in_the_same_run(engine, session, clock, rule):
    publish_gts(session, clock, 133, forecast_means_c=[5] * 8)

    evaluate_alerts(engine, clock)

    assert load_alerts(session) == [("dandelion", "reached")]


def test_revision_below_threshold_repeats_nothing(engine, session, clock, rule):
    for gts in (133, 125, 134):
        publish_gts(session, clock, gts, forecast_means_c=[5] * 8)
        evaluate_alerts(engine, clock)

    assert load_alerts(session) == [("dandelion", "reached")]


def test_bloom_fires_when_flowering_is_expected_within_seven_days(engine, session, clock, apiary):
    create_rule(session, apiary, "dandelion", last_fired_season=2026)
    publish_gts(session, clock, 280, forecast_means_c=[10] * 8)

    evaluate_alerts(engine, clock)

    notification = session.exec(select(Notification)).one()
    assert notification.kind == "bloom"
    assert notification.earliest_bloom_date < date(2026, 4, 20) < notification.latest_bloom_date


def test_bloom_does_not_fire_after_its_window(engine, session, clock, apiary):
    create_rule(session, apiary, "dandelion", last_fired_season=2026)
    publish_gts(session, clock, 700)

    assert evaluate_alerts(engine, clock) == 0


def test_bloom_does_not_fire_for_recorded_flowering(engine, session, clock, apiary):
    create_rule(session, apiary, "dandelion", last_fired_season=2026)
    create_bloom_record(session, apiary, "dandelion", date(2026, 4, 16))
    publish_gts(session, clock, 280, forecast_means_c=[10] * 8)

    assert evaluate_alerts(engine, clock) == 0


def test_disabled_rule_fires_nothing(engine, session, clock, apiary):
    create_rule(session, apiary, enabled=False)
    publish_gts(session, clock, 133)

    assert evaluate_alerts(engine, clock) == 0


def test_cell_without_data_fires_nothing(engine, clock, rule):
    assert evaluate_alerts(engine, clock) == 0


def test_demo_rules_fire_nothing(engine, session, clock):
    create_rule(session, create_apiary(session, create_user(session, is_demo=True)))
    publish_gts(session, clock, 133)

    assert evaluate_alerts(engine, clock) == 0


def test_alert_fires_again_in_the_next_season(engine, session, clock, rule):
    publish_gts(session, clock, 133)
    evaluate_alerts(engine, clock)
    clock.now = clock.now.replace(year=2027)
    publish_gts(session, clock, 133)

    evaluate_alerts(engine, clock)

    assert sorted(session.exec(select(Notification.season))) == [2026, 2027]


def test_previous_season_fires_nothing_on_1_january(engine, session, clock, rule):
    clock.now = datetime(2027, 1, 1, 5, tzinfo=LOCAL_TIME_ZONE)
    publish_uniform_weather(session, clock.now, forecast_mean_c=4, previous_season_count=1)

    assert evaluate_alerts(engine, clock) == 0


def test_database_rejects_a_second_alert_of_the_same_kind(session, apiary):
    create_notification(session, apiary)

    with pytest.raises(IntegrityError, match="ix_notifications_once_per_season"):
        create_notification(session, apiary)

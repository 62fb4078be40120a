from datetime import UTC, date, datetime, timedelta

import numpy as np
from sqlmodel import select

from tests.grid.factories import KASSEL_CELL_ID, publish_daily_means
from trachtblick.accounts.models import Channel
from trachtblick.alerts.models import AlertKind, AlertRule, Notification
from trachtblick.core.clock import get_today
from trachtblick.phenology.plants import PlantId


def create_rule(session, apiary, plant_id=PlantId.DANDELION, channels=(Channel.INAPP,), **fields):
    """Commit a rule, enabled by default, without skipping the alerts that are already passed."""
    columns = {"enabled": True} | fields
    rule = AlertRule(apiary_id=apiary.id, plant_id=plant_id, channels=list(channels), **columns)
    session.add(rule)
    session.commit()
    return rule


def create_notification(session, apiary, **fields):
    """Commit a `reached` notification for dandelion. `fields` override its columns."""
    defaults = {
        "plant_id": PlantId.DANDELION,
        "season": 2026,
        "kind": AlertKind.REACHED,
        "gts": 133,
        "threshold_date": date(2026, 4, 15),
        "earliest_bloom_date": date(2026, 5, 8),
        "latest_bloom_date": date(2026, 5, 20),
        "created_at": datetime(2026, 4, 16, 3, tzinfo=UTC),
        "channels": [Channel.INAPP],
    }
    notification = Notification(apiary_id=apiary.id, **defaults | fields)
    session.add(notification)
    session.commit()
    return notification


def publish_gts(session, clock, gts, forecast_means_c=(), cell_ids=(KASSEL_CELL_ID,)):
    """Publish a season that sums to `gts` through yesterday, rising evenly from 1 March."""
    today = get_today(clock)
    first_date, march_date = date(today.year, 1, 1), date(today.year, 3, 1)
    warm_day_count = (today - march_date).days
    sums = np.linspace(0, gts, warm_day_count + 1).round()
    means_c = [0] * (march_date - first_date).days + np.diff(sums).tolist()
    publish_daily_means(session, clock.now, first_date, means_c, forecast_means_c, cell_ids)


def advance_day(session, clock, mean_c, forecast_means_c=()):
    """Move `clock` to the next day and publish `mean_c` for the day that ended."""
    ended_date = get_today(clock)
    clock.now += timedelta(days=1)
    publish_daily_means(session, clock.now, ended_date, [mean_c], forecast_means_c)


def load_alerts(session):
    """Return (plant id, kind) of every notification, oldest first."""
    statement = select(Notification.plant_id, Notification.kind).order_by(
        Notification.created_at, Notification.plant_id, Notification.kind
    )
    return [tuple(row) for row in session.exec(statement)]

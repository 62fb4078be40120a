import subprocess
import sys
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from tests.alerts.factories import advance_day, create_rule, load_alerts, publish_gts
from tests.alerts.locks import wait_for_blocked_backend
from tests.apiaries.factories import create_apiary
from trachtblick.alerts.evaluation import BATCH_CELL_COUNT, evaluate_alerts
from trachtblick.alerts.models import AlertRule
from trachtblick.grid.cells import CELL_IDS, CELL_INDEXES, get_cell

# Enough cells for two batches.
FIRST_CELL_INDEX = CELL_INDEXES["112_087"]
TEST_CELL_IDS = CELL_IDS[FIRST_CELL_INDEX : FIRST_CELL_INDEX + BATCH_CELL_COUNT + 5]

WORKER_SCRIPT = """
import sys
from datetime import datetime
from dev.clock import FixedClock
from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.core.database import create_database_engine
clock = FixedClock(datetime.fromisoformat(sys.argv[2]))
evaluate_alerts(create_database_engine(sys.argv[1]), clock)
"""


@pytest.fixture
def due_rules(session, clock, user):
    publish_gts(session, clock, 133, cell_ids=TEST_CELL_IDS)
    cells = [get_cell(cell_id) for cell_id in TEST_CELL_IDS]
    return [
        create_rule(session, create_apiary(session, user, lat=cell.lat, lon=cell.lon))
        for cell in cells
    ]


def test_repeated_run_creates_nothing(engine, clock, due_rules):
    notification_counts = [evaluate_alerts(engine, clock) for _ in range(2)]

    assert notification_counts == [105, 0]


def test_two_workers_create_each_alert_once(engine, session, clock, due_rules):
    with ThreadPoolExecutor() as executor:
        runs = [executor.submit(evaluate_alerts, engine, clock) for _ in range(2)]

    assert sum(run.result() for run in runs) == 105
    assert len(load_alerts(session)) == 105


def test_run_after_killed_worker_creates_the_rest(engine, session, settings, clock, due_rules):
    # The row lock stops the worker inside the transaction of its second batch.
    last_apiary_id = due_rules[-1].apiary_id
    session.exec(select(AlertRule).where(AlertRule.apiary_id == last_apiary_id).with_for_update())
    arguments = [sys.executable, "-c", WORKER_SCRIPT, settings.database_url, clock.now.isoformat()]
    with subprocess.Popen(arguments) as worker:
        try:
            wait_for_blocked_backend(session)
        finally:
            worker.kill()
    session.rollback()

    assert evaluate_alerts(engine, clock) == 5
    assert len(load_alerts(session)) == 105


def test_daily_runs_through_spring_fire_each_kind_once(engine, session, clock, apiary):
    for plant_id in ("dandelion", "rapeseed"):
        create_rule(session, apiary, plant_id)
    clock.now -= timedelta(days=30)
    publish_gts(session, clock, 10)

    for mean_c in [32, 37, 27] * 5:
        advance_day(session, clock, mean_c, forecast_means_c=[25] * 8)
        evaluate_alerts(engine, clock)

    assert Counter(load_alerts(session)) == {
        ("dandelion", "forecast"): 1,
        ("dandelion", "reached"): 1,
        ("dandelion", "bloom"): 1,
        ("rapeseed", "forecast"): 1,
        ("rapeseed", "reached"): 1,
        ("rapeseed", "bloom"): 1,
    }

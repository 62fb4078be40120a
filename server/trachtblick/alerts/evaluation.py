"""The evaluation of all alert rules, in one transaction per batch of apiaries."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import compress
from typing import NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from pydantic_core import to_json
from sqlalchemy import Engine, func, text
from sqlmodel import Session, col, select

from trachtblick.alerts.conditions import evaluate_conditions
from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.alerts.models import AlertKind
from trachtblick.apiaries.estimates import estimate_apiaries
from trachtblick.apiaries.models import Apiary
from trachtblick.core.clock import Clock, get_today
from trachtblick.core.database import hold_advisory_lock, open_session
from trachtblick.grid.rounding import round_to_floats
from trachtblick.phenology.estimation import SiteEstimates
from trachtblick.phenology.plants import PLANTS

# Evaluation holds this advisory lock for a whole run, and dispatch for each of its transactions.
ALERT_LOCK_NAME = "alerts"
BATCH_CELL_COUNT = 100
BATCH_APIARY_COUNT = 5000
PLANT_IDS = [plant.id.value for plant in PLANTS]

SEASON_COLUMNS = {
    AlertKind.FORECAST: "last_forecast_season",
    AlertKind.REACHED: "last_fired_season",
    AlertKind.BLOOM: "last_bloom_season",
}

# FOR SHARE delays a concurrent move or deletion of an apiary until its batch is committed.
LOCK_SITES = text("""
    SELECT apiary.id, apiary.user_id, apiary.cell_id, apiary.elevation_m
    FROM apiaries AS apiary JOIN users ON users.id = apiary.user_id
    WHERE apiary.cell_id = ANY(:cell_ids) AND NOT users.is_demo
    ORDER BY apiary.id
    FOR SHARE OF apiary
""")

# Per kind, the flat [site, plant] indexes of the enabled rules that can still fire this season.
SELECT_UNFIRED_RULES = text("""
    SELECT
        array_agg(index) FILTER (
            WHERE greatest(last_forecast_season, last_fired_season, 0) < :season
        ) AS forecast,
        array_agg(index) FILTER (WHERE coalesce(last_fired_season, 0) < :season) AS reached,
        array_agg(index) FILTER (WHERE coalesce(last_bloom_season, 0) < :season) AS bloom
    FROM unnest(CAST(:apiary_ids AS uuid[])) WITH ORDINALITY AS site (id, number)
    JOIN alert_rules ON apiary_id = site.id AND enabled
    CROSS JOIN LATERAL (
        SELECT (site.number - 1) * :plant_count
            + array_position(CAST(:plant_ids AS varchar[]), plant_id) - 1
    ) AS flat (index)
""")

FIRE_ALERTS = """
    WITH alert AS (
        UPDATE alert_rules AS rule SET {season_column} = :season
        FROM json_populate_recordset(NULL::notifications, CAST(:alerts AS json)) AS due
        WHERE rule.apiary_id = due.apiary_id AND rule.plant_id = due.plant_id
        RETURNING
            due.apiary_id, due.plant_id, due.gts, due.threshold_date, due.earliest_bloom_date,
            due.latest_bloom_date, rule.channels
    )
    INSERT INTO notifications (
        apiary_id, plant_id, gts, threshold_date, earliest_bloom_date, latest_bloom_date, channels,
        id, season, kind, is_superseded, created_at, dispatched_at
    )
    SELECT
        alert.*, gen_random_uuid(), :season, :kind, false, :now,
        CASE WHEN alert.channels = '{{inapp}}' THEN :now END
    FROM alert
    ON CONFLICT (apiary_id, plant_id, season, kind) WHERE NOT is_superseded DO NOTHING
"""


class Site(NamedTuple):
    id: UUID
    user_id: UUID
    cell_id: str
    elevation_m: float | None


def evaluate_alerts(engine: Engine, clock: Clock) -> int:
    """Create the notifications that are due and return their count.

    Concurrent calls run in turn. A call that is interrupted keeps its committed batches, and the
    next call creates the rest.
    """
    notification_count = 0
    with hold_advisory_lock(engine, ALERT_LOCK_NAME), open_session(engine) as session:
        for cell_ids in _split_cells(session):
            sites = [Site(*row) for row in session.execute(LOCK_SITES, {"cell_ids": cell_ids})]
            if sites:
                notification_count += _evaluate_sites(session, sites, clock)
            session.commit()
    return notification_count


def _split_cells(session: Session) -> Iterator[list[str]]:
    """Yield the cells that contain apiaries, in batches that bound the size of the arrays."""
    statement = select(Apiary.cell_id, func.count()).group_by(col(Apiary.cell_id))
    cell_ids: list[str] = []
    apiary_count = 0
    for cell_id, cell_apiary_count in session.exec(statement.order_by(col(Apiary.cell_id))).all():
        cell_ids.append(cell_id)
        apiary_count += cell_apiary_count
        if len(cell_ids) >= BATCH_CELL_COUNT or apiary_count >= BATCH_APIARY_COUNT:
            yield cell_ids
            cell_ids, apiary_count = [], 0
    if cell_ids:
        yield cell_ids


def _evaluate_sites(session: Session, sites: Sequence[Site], clock: Clock) -> int:
    today = get_today(clock)
    estimates = estimate_apiaries(session, sites, today)
    unfired_masks = _load_unfired_masks(session, sites, today.year)
    notification_count = 0
    has_alert = np.zeros(len(sites), dtype=bool)
    for kind, is_condition_met in evaluate_conditions(estimates, today).items():
        is_due = is_condition_met & unfired_masks[kind]
        if is_due.any():
            alerts = _encode_alert_rows(sites, estimates, is_due)
            notification_count += _fire_alerts(session, kind, alerts, today.year, clock.get_now())
            has_alert |= is_due.any(axis=1)
    user_ids = (site.user_id for site in compress(sites, has_alert))
    publish_user_event(session, UserEvent.INBOX, user_ids)
    return notification_count


def _load_unfired_masks(
    session: Session, sites: Sequence[Site], season: int
) -> dict[AlertKind, NDArray[np.bool_]]:
    """Return, per kind, a [site, plant] mask that is true where an alert can still fire."""
    parameters = {
        "apiary_ids": [site.id for site in sites],
        "plant_ids": PLANT_IDS,
        "plant_count": len(PLANTS),
        "season": season,
    }
    flat_indexes = session.connection().execute(SELECT_UNFIRED_RULES, parameters).mappings().one()
    masks = {kind: np.zeros((len(sites), len(PLANTS)), dtype=bool) for kind in AlertKind}
    for kind, mask in masks.items():
        mask.put(flat_indexes[kind] or [], True)
    return masks


def _encode_alert_rows(
    sites: Sequence[Site], estimates: SiteEstimates, is_due: NDArray[np.bool_]
) -> bytes:
    """Return the due alerts as a JSON array of rows. A missing value becomes null."""
    site_indexes, plant_indexes = np.nonzero(is_due)
    columns = {
        "apiary_id": [sites[index].id for index in site_indexes.tolist()],
        "plant_id": [PLANT_IDS[index] for index in plant_indexes.tolist()],
        "gts": round_to_floats(estimates.current_gts[site_indexes]),
        "threshold_date": estimates.threshold_dates[is_due].tolist(),
        "earliest_bloom_date": estimates.earliest_dates[is_due].tolist(),
        "latest_bloom_date": estimates.latest_dates[is_due].tolist(),
    }
    return to_json(
        [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]
    )


def _fire_alerts(
    session: Session, kind: AlertKind, alerts: bytes, season: int, now: datetime
) -> int:
    statement = text(FIRE_ALERTS.format(season_column=SEASON_COLUMNS[kind]))
    parameters = {"alerts": alerts.decode(), "season": season, "kind": kind.value, "now": now}
    return session.connection().execute(statement, parameters).rowcount

"""Reading and changing alert rules. The caller commits."""

from collections.abc import Sequence
from datetime import date
from uuid import uuid5

import numpy as np
import sqlalchemy
from sqlmodel import Session, col, select, update

from trachtblick.accounts.channels import check_channel_access
from trachtblick.accounts.models import Channel, User
from trachtblick.alerts.models import AlertKind, AlertRule, Notification
from trachtblick.alerts.schemas import AlertRuleResponse, AlertRuleUpdate
from trachtblick.apiaries.estimates import estimate_apiaries
from trachtblick.apiaries.models import Apiary
from trachtblick.apiaries.service import get_apiary
from trachtblick.phenology.plants import PLANT_INDEXES, PLANTS

# Selects columns, because 280 ORM objects would cost more than the rest of the request.
RULES_STATEMENT = (
    sqlalchemy.select(
        col(Apiary.id),
        col(AlertRule.plant_id),
        col(AlertRule.enabled),
        col(AlertRule.channels),
        col(AlertRule.last_fired_season),
    )
    .outerjoin_from(Apiary, AlertRule)
    .where(col(Apiary.user_id) == sqlalchemy.bindparam("user_id"))
    .order_by(col(Apiary.created_at), col(Apiary.id))
)


def list_rules(session: Session, user: User) -> list[AlertRuleResponse]:
    """Return one rule per apiary and plant, in the order of the apiaries and of PLANTS."""
    rows = session.connection().execute(RULES_STATEMENT, {"user_id": user.id}).all()
    stored_rules = {(apiary_id, plant_id): state for apiary_id, plant_id, *state in rows}
    default_state = (False, [user.default_channel], None)
    rules: list[AlertRuleResponse] = []
    for apiary_id in dict.fromkeys(apiary_id for apiary_id, _ in stored_rules):
        for plant in PLANTS:
            enabled, channels, season = stored_rules.get((apiary_id, plant.id), default_state)
            rules.append(
                AlertRuleResponse(
                    # Derived, because a disabled rule can have no row.
                    id=uuid5(apiary_id, plant.id),
                    apiary_id=apiary_id,
                    plant_id=plant.id,
                    enabled=enabled,
                    channels=channels,
                    last_fired_season=season,
                )
            )
    return rules


def create_default_rules(session: Session, apiary: Apiary, user: User, today: date) -> None:
    """Enable the main plants of the new `apiary` on the default channel of `user`."""
    channels = [user.default_channel]
    rules = [
        AlertRule(apiary_id=apiary.id, plant_id=plant.id, enabled=True, channels=channels)
        for plant in PLANTS
        if plant.is_main_plant
    ]
    _skip_passed_alerts(session, [apiary], rules, today)
    session.add_all(rules)


def update_rules(
    session: Session, user: User, updates: Sequence[AlertRuleUpdate], today: date
) -> None:
    check_channel_access(user, (channel for entry in updates for channel in entry.channels))
    # Evaluation locks apiaries in the same order, which prevents a deadlock on their rules.
    apiaries = session.exec(
        select(Apiary)
        .where(Apiary.user_id == user.id)
        .order_by(col(Apiary.id))
        .with_for_update(key_share=True)
    ).all()
    rules = {(rule.apiary_id, rule.plant_id): rule for rule in _load_rules(session, apiaries)}
    newly_enabled_rules = []
    for entry in updates:
        apiary = get_apiary(apiaries, entry.apiary_id)
        key = (apiary.id, entry.plant_id)
        if key not in rules:
            rules[key] = AlertRule(
                apiary_id=apiary.id, plant_id=entry.plant_id, enabled=False, channels=[]
            )
        rule = rules[key]
        if entry.enabled and not rule.enabled:
            newly_enabled_rules.append(rule)
        rule.enabled = entry.enabled
        rule.channels = [channel for channel in Channel if channel in entry.channels]
    if newly_enabled_rules:
        _skip_passed_alerts(session, apiaries, newly_enabled_rules, today)
    session.add_all(rules.values())


def reset_rules_after_move(session: Session, apiary: Apiary, today: date) -> None:
    """Let the alerts that are still ahead in the new cell of `apiary` fire again this season."""
    rules = _load_rules(session, [apiary])
    for rule in rules:
        rule.last_forecast_season = rule.last_fired_season = rule.last_bloom_season = None
    _skip_passed_alerts(session, [apiary], rules, today)
    threshold_plant_ids = [rule.plant_id for rule in rules if rule.last_fired_season is None]
    bloom_plant_ids = [rule.plant_id for rule in rules if rule.last_bloom_season is None]
    is_bloom = col(Notification.kind) == AlertKind.BLOOM
    session.exec(
        update(Notification)
        .where(
            col(Notification.apiary_id) == apiary.id,
            col(Notification.season) == today.year,
            (is_bloom & col(Notification.plant_id).in_(bloom_plant_ids))
            | (~is_bloom & col(Notification.plant_id).in_(threshold_plant_ids)),
        )
        .values(is_superseded=True)
    )


def _load_rules(session: Session, apiaries: Sequence[Apiary]) -> Sequence[AlertRule]:
    apiary_ids = [apiary.id for apiary in apiaries]
    return session.exec(select(AlertRule).where(col(AlertRule.apiary_id).in_(apiary_ids))).all()


def _skip_passed_alerts(
    session: Session, apiaries: Sequence[Apiary], rules: Sequence[AlertRule], today: date
) -> None:
    """Mark the alerts of `rules` as fired this season if their date is in the past."""
    estimates = estimate_apiaries(session, apiaries, today)
    has_bloom_started = estimates.expected_dates < np.datetime64(today)
    apiary_indexes = {apiary.id: index for index, apiary in enumerate(apiaries)}
    for rule in rules:
        index = apiary_indexes[rule.apiary_id], PLANT_INDEXES[rule.plant_id]
        if estimates.is_threshold_reached[index]:
            rule.last_fired_season = today.year
        if has_bloom_started[index]:
            rule.last_bloom_season = today.year

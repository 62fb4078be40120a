"""Routes of the alert rules and the inbox."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path

from trachtblick.accounts.dependencies import CurrentUser, WritableUser
from trachtblick.accounts.models import Locale
from trachtblick.alerts.inbox import load_inbox_page, mark_all_read, mark_read
from trachtblick.alerts.rules import list_rules, update_rules
from trachtblick.alerts.schemas import AlertRuleResponse, AlertRuleUpdate, InboxPage
from trachtblick.apiaries.service import MAX_APIARY_COUNT
from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.phenology.plants import PLANTS

MAX_RULE_COUNT = MAX_APIARY_COUNT * len(PLANTS)

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def get_alert_rules(user: CurrentUser, session: SessionDependency) -> list[AlertRuleResponse]:
    return list_rules(session, user)


@router.put("/alerts")
def put_alert_rules(
    updates: Annotated[list[AlertRuleUpdate], Body(max_length=MAX_RULE_COUNT)],
    user: WritableUser,
    session: SessionDependency,
    today: TodayDependency,
) -> list[AlertRuleResponse]:
    """Apply all of `updates` or none, and return all rules. Other rules are unchanged."""
    update_rules(session, user, updates, today)
    session.commit()
    return list_rules(session, user)


@router.get("/inbox")
def get_inbox(
    user: CurrentUser,
    session: SessionDependency,
    cursor: str | None = None,
    locale: Locale | None = None,
) -> InboxPage:
    """Return one page, newest first. The texts are in `locale`, by default the account's."""
    return load_inbox_page(session, user.id, locale or user.locale, cursor)


@router.post("/inbox/read", status_code=204)
def mark_inbox_read(user: WritableUser, session: SessionDependency, now: NowDependency) -> None:
    mark_all_read(session, user.id, now)
    session.commit()


@router.post("/inbox/{notificationId}/read", status_code=204)
def mark_inbox_item_read(
    notification_id: Annotated[UUID, Path(alias="notificationId")],
    user: WritableUser,
    session: SessionDependency,
    now: NowDependency,
) -> None:
    mark_read(session, user.id, notification_id, now)
    session.commit()

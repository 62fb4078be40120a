"""Creating, changing and deleting apiaries. The caller commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from trachtblick.accounts.models import User
from trachtblick.accounts.tokens import UnauthorizedError
from trachtblick.apiaries.models import Apiary
from trachtblick.apiaries.schemas import ApiaryCreate, ApiaryFields
from trachtblick.core.errors import ApiError
from trachtblick.grid.cells import find_cell_id

MAX_APIARY_COUNT = 20

# Built once, because building a statement costs more than executing this one.
APIARIES_STATEMENT = (
    select(Apiary)
    .where(Apiary.user_id == bindparam("user_id"))
    .order_by(col(Apiary.created_at), col(Apiary.id))
)


class UpdateResult(NamedTuple):
    is_cell_changed: bool


def load_apiaries(session: Session, user_id: UUID) -> Sequence[Apiary]:
    """Return the user's apiaries, oldest first."""
    return session.exec(APIARIES_STATEMENT, params={"user_id": user_id}).all()


def lock_apiaries(session: Session, user_id: UUID) -> Sequence[Apiary]:
    """Return the user's apiaries and block other changes to them until the transaction ends."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if session.exec(statement).first() is None:
        raise UnauthorizedError
    # The alert evaluation also locks apiaries in the order of their ids, which prevents a deadlock.
    apiary_ids = select(Apiary.id).where(Apiary.user_id == user_id).order_by(col(Apiary.id))
    session.exec(apiary_ids.with_for_update(key_share=True))
    return load_apiaries(session, user_id)


def find_apiary(apiaries: Sequence[Apiary], apiary_id: UUID) -> Apiary | None:
    return next((apiary for apiary in apiaries if apiary.id == apiary_id), None)


def get_apiary(apiaries: Sequence[Apiary], apiary_id: UUID) -> Apiary:
    apiary = find_apiary(apiaries, apiary_id)
    if apiary is None:
        raise ApiError(404, "not_found", "The apiary does not exist.")
    return apiary


def create_apiary(
    session: Session, user_id: UUID, apiaries: Sequence[Apiary], body: ApiaryCreate, now: datetime
) -> Apiary:
    """Add an apiary to `apiaries`, the result of `lock_apiaries`."""
    if len(apiaries) >= MAX_APIARY_COUNT:
        message = f"A user can have at most {MAX_APIARY_COUNT} apiaries."
        raise ApiError(409, "apiary_limit_reached", message)
    # Strictly increasing, so that the order of creation is defined for simultaneous requests.
    created_at = max([now, *(other.created_at + timedelta.resolution for other in apiaries)])
    apiary = Apiary(
        **body.model_dump(exclude={"is_home"}),
        user_id=user_id,
        cell_id=get_covering_cell_id(body.lat, body.lon),
        created_at=created_at,
        updated_at=created_at,
    )
    session.add(apiary)
    try:
        session.flush()
    except IntegrityError as error:
        # The primary key belongs to another user's apiary.
        raise ApiError(404, "not_found", "The apiary id is not available.") from error
    if body.is_home or not apiaries:
        set_home(session, apiaries, apiary)
    return apiary


def update_apiary(
    session: Session, apiaries: Sequence[Apiary], apiary: Apiary, body: ApiaryFields, now: datetime
) -> UpdateResult:
    """Apply `body` to `apiary`, one of `apiaries`, the result of `lock_apiaries`."""
    previous_cell_id = apiary.cell_id
    if (body.lat, body.lon) != (apiary.lat, apiary.lon):
        apiary.cell_id = get_covering_cell_id(body.lat, body.lon)
        apiary.elevation_m = None
    apiary.sqlmodel_update(body.model_dump(exclude_unset=True, exclude={"is_home"}))
    apiary.updated_at = now
    if body.is_home:
        set_home(session, apiaries, apiary)
    elif "is_home" in body.model_fields_set:
        transfer_home(session, apiaries, apiary)
    session.flush()
    return UpdateResult(is_cell_changed=apiary.cell_id != previous_cell_id)


def delete_apiary(session: Session, apiaries: Sequence[Apiary], apiary: Apiary) -> None:
    """Delete `apiary`, one of `apiaries`, the result of `lock_apiaries`."""
    transfer_home(session, apiaries, apiary)
    session.delete(apiary)


def get_covering_cell_id(lat: float, lon: float) -> str:
    cell_id = find_cell_id(lat, lon)
    if cell_id is None:
        message = "Outside coverage: lat and lon must be in Germany, Austria or Switzerland."
        raise ApiError(422, "outside_coverage", message)
    return cell_id


def set_home(session: Session, apiaries: Sequence[Apiary], home: Apiary) -> None:
    for apiary in apiaries:
        apiary.is_home = False
    # The unique index on the home is checked after each row, so the old home is written first.
    session.flush()
    home.is_home = True


def transfer_home(session: Session, apiaries: Sequence[Apiary], apiary: Apiary) -> None:
    """If `apiary` is the home, promote the oldest other apiary. An only apiary stays the home."""
    other_apiaries = [other for other in apiaries if other is not apiary]
    if apiary.is_home and other_apiaries:
        set_home(session, apiaries, other_apiaries[0])

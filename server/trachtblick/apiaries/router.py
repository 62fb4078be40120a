from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from trachtblick.accounts.dependencies import AuthenticatedUserId, WritableUser
from trachtblick.alerts.rules import create_default_rules, reset_rules_after_move
from trachtblick.apiaries import bloom_records, service
from trachtblick.apiaries.responses import ResponseBuilderDependency
from trachtblick.apiaries.schemas import (
    ApiaryCreate,
    ApiaryResponse,
    ApiaryUpdate,
    BloomRecordResponse,
    BloomRecordUpdate,
)
from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.phenology.plants import PlantId
from trachtblick.weather.providers import FIRST_SEASON

router = APIRouter(prefix="/apiaries", tags=["apiaries"])

ApiaryId = Annotated[UUID, Path(alias="apiaryId")]
PlantIdParameter = Annotated[PlantId, Path(alias="plantId")]
Season = Annotated[int, Path(ge=FIRST_SEASON, le=9999)]


@router.get("", response_model=list[ApiaryResponse])
def get_apiaries(
    user_id: AuthenticatedUserId,
    now: NowDependency,
    session: SessionDependency,
    builder: ResponseBuilderDependency,
) -> Response:
    """The user's apiaries with their outlooks, oldest first."""
    return Response(builder.build_list_json(session, user_id, now), media_type="application/json")


@router.get("/{apiaryId}")
def get_apiary(
    apiary_id: ApiaryId,
    user_id: AuthenticatedUserId,
    now: NowDependency,
    session: SessionDependency,
    builder: ResponseBuilderDependency,
) -> ApiaryResponse:
    apiary = service.get_apiary(service.load_apiaries(session, user_id), apiary_id)
    return builder.build_apiary(session, apiary, now)


@router.post("", status_code=201)
def create_apiary(
    body: ApiaryCreate,
    user: WritableUser,
    now: NowDependency,
    today: TodayDependency,
    session: SessionDependency,
    builder: ResponseBuilderDependency,
) -> ApiaryResponse:
    """Create an apiary with its default alert rules. A repeated `id` updates that apiary."""
    apiaries = service.lock_apiaries(session, user.id)
    apiary = service.find_apiary(apiaries, body.id)
    if apiary is None:
        apiary = service.create_apiary(session, user.id, apiaries, body, now)
        create_default_rules(session, apiary, user, today)
    elif service.update_apiary(session, apiaries, apiary, body, now).is_cell_changed:
        reset_rules_after_move(session, apiary, today)
    session.commit()
    return builder.build_apiary(session, apiary, now)


@router.put("/{apiaryId}")
def update_apiary(
    apiary_id: ApiaryId,
    body: ApiaryUpdate,
    user: WritableUser,
    now: NowDependency,
    today: TodayDependency,
    session: SessionDependency,
    builder: ResponseBuilderDependency,
) -> ApiaryResponse:
    apiaries = service.lock_apiaries(session, user.id)
    apiary = service.get_apiary(apiaries, apiary_id)
    if service.update_apiary(session, apiaries, apiary, body, now).is_cell_changed:
        reset_rules_after_move(session, apiary, today)
    session.commit()
    return builder.build_apiary(session, apiary, now)


@router.delete("/{apiaryId}", status_code=204)
def delete_apiary(apiary_id: ApiaryId, user: WritableUser, session: SessionDependency) -> None:
    """Delete an apiary with its alerts and bloom records."""
    apiaries = service.lock_apiaries(session, user.id)
    service.delete_apiary(session, apiaries, service.get_apiary(apiaries, apiary_id))
    session.commit()


@router.get("/{apiaryId}/bloom-records")
def get_bloom_records(
    apiary_id: ApiaryId, user_id: AuthenticatedUserId, session: SessionDependency
) -> list[BloomRecordResponse]:
    """The records of the apiary's current cell, newest first."""
    apiary = service.get_apiary(service.load_apiaries(session, user_id), apiary_id)
    records = bloom_records.load_bloom_records(session, apiary)
    return [BloomRecordResponse.model_validate(record) for record in records]


@router.put("/{apiaryId}/bloom-records/{plantId}/{season}")
def save_bloom_record(
    apiary_id: ApiaryId,
    plant_id: PlantIdParameter,
    season: Season,
    body: BloomRecordUpdate,
    user: WritableUser,
    now: NowDependency,
    today: TodayDependency,
    session: SessionDependency,
) -> BloomRecordResponse:
    """Record or correct a flowering date. 409 `implausible_date` asks for `isConfirmed`."""
    apiary = service.get_apiary(service.lock_apiaries(session, user.id), apiary_id)
    bloom_records.validate_record_date(body.date, season, today)
    if not body.is_confirmed:
        bloom_records.reject_implausible_date(session, apiary, plant_id, body.date, today)
    record = bloom_records.save_bloom_record(session, apiary, plant_id, body.date, now)
    session.commit()
    return BloomRecordResponse.model_validate(record)


@router.delete("/{apiaryId}/bloom-records/{plantId}/{season}", status_code=204)
def delete_bloom_record(
    apiary_id: ApiaryId,
    plant_id: PlantIdParameter,
    season: Season,
    user: WritableUser,
    session: SessionDependency,
) -> None:
    apiary = service.get_apiary(service.lock_apiaries(session, user.id), apiary_id)
    bloom_records.delete_bloom_record(session, apiary, plant_id, season)
    session.commit()

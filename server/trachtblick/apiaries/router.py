from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from pydantic import TypeAdapter

from trachtblick.accounts.dependencies import AuthenticatedUserId, WritableUser
from trachtblick.alerts.rules import create_default_rules, reset_rules_after_move
from trachtblick.apiaries import bloom_records, service
from trachtblick.apiaries.estimates import build_apiary_responses
from trachtblick.apiaries.schemas import (
    ApiaryCreate,
    ApiaryResponse,
    ApiaryUpdate,
    BloomRecordResponse,
    BloomRecordUpdate,
)
from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.phenology.plants import PlantId
from trachtblick.phenology.weather_loading import WeatherCacheDependency
from trachtblick.weather.providers import FIRST_SEASON

router = APIRouter(prefix="/apiaries", tags=["apiaries"])

ApiaryId = Annotated[UUID, Path(alias="apiaryId")]
PlantIdParameter = Annotated[PlantId, Path(alias="plantId")]
Season = Annotated[int, Path(ge=FIRST_SEASON, le=9999)]

APIARY_LIST_ADAPTER = TypeAdapter(list[ApiaryResponse])


@router.get("", response_model=list[ApiaryResponse])
def get_apiaries(
    user_id: AuthenticatedUserId,
    now: NowDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
) -> Response:
    """The user's apiaries with their outlooks, oldest first."""
    apiaries = service.load_apiaries(session, user_id)
    body = build_apiary_responses(session, apiaries, weather_cache, now)
    # Serialised here to skip FastAPI's validation, which costs as much as the estimates.
    content = APIARY_LIST_ADAPTER.dump_json(body, by_alias=True)
    return Response(content, media_type="application/json")


@router.get("/{apiaryId}")
def get_apiary(
    apiary_id: ApiaryId,
    user_id: AuthenticatedUserId,
    now: NowDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
) -> ApiaryResponse:
    apiary = service.get_apiary(service.load_apiaries(session, user_id), apiary_id)
    return build_apiary_responses(session, [apiary], weather_cache, now)[0]


@router.post("", status_code=201)
def create_apiary(
    body: ApiaryCreate,
    user: WritableUser,
    now: NowDependency,
    today: TodayDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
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
    return build_apiary_responses(session, [apiary], weather_cache, now)[0]


@router.put("/{apiaryId}")
def update_apiary(
    apiary_id: ApiaryId,
    body: ApiaryUpdate,
    user: WritableUser,
    now: NowDependency,
    today: TodayDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
) -> ApiaryResponse:
    apiaries = service.lock_apiaries(session, user.id)
    apiary = service.get_apiary(apiaries, apiary_id)
    if service.update_apiary(session, apiaries, apiary, body, now).is_cell_changed:
        reset_rules_after_move(session, apiary, today)
    session.commit()
    return build_apiary_responses(session, [apiary], weather_cache, now)[0]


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

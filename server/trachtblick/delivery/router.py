"""Routes of the devices, their push queues and the event stream."""

from typing import Annotated, cast
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from sse_starlette import EventSourceResponse

from trachtblick.accounts.dependencies import AuthenticatedUserId, WritableUser
from trachtblick.core.dependencies import ContextDependency, NowDependency, SessionDependency
from trachtblick.delivery import unsubscribe_router
from trachtblick.delivery.devices import acknowledge_push, load_pending_pushes, unregister_device
from trachtblick.delivery.event_streams import EventStreams
from trachtblick.delivery.push_gateway import PushGateway
from trachtblick.delivery.schemas import DeviceRegistration, PendingPush

router = APIRouter(tags=["delivery"])
router.include_router(unsubscribe_router.router)


async def provide_push_gateway(request: Request) -> PushGateway:
    return cast(PushGateway, request.app.state.push_gateway)


PushGatewayDependency = Annotated[PushGateway, Depends(provide_push_gateway)]
DeviceToken = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{16,128}$")]


@router.put("/devices/{token}", status_code=204)
def put_device(
    token: DeviceToken,
    body: DeviceRegistration,
    user: WritableUser,
    session: SessionDependency,
    push_gateway: PushGatewayDependency,
    now: NowDependency,
) -> None:
    push_gateway.register(session, user.id, token, body.platform, now)
    session.commit()


@router.delete("/devices/{token}", status_code=204)
def delete_device(token: DeviceToken, user: WritableUser, session: SessionDependency) -> None:
    unregister_device(session, user.id, token)
    session.commit()


@router.get("/devices/{token}/pushes")
def get_pending_pushes(
    token: DeviceToken, user_id: AuthenticatedUserId, session: SessionDependency
) -> list[PendingPush]:
    """Return the unacknowledged pushes, oldest first. An unknown device has none."""
    pushes = load_pending_pushes(session, user_id, token)
    return [PendingPush.model_validate(push) for push in pushes]


@router.post("/devices/{token}/pushes/{pushId}/acknowledge", status_code=204)
def acknowledge_pending_push(
    token: DeviceToken,
    push_id: Annotated[UUID, Path(alias="pushId")],
    user: WritableUser,
    session: SessionDependency,
) -> None:
    acknowledge_push(session, user.id, token, push_id)
    session.commit()


@router.get("/events", response_class=EventSourceResponse)
async def stream_events(
    user_id: AuthenticatedUserId, context: ContextDependency
) -> EventSourceResponse:
    """Send `inbox` when the inbox may have changed and `push` when a push may be pending."""
    return context.get_singleton(EventStreams).create_response(user_id)

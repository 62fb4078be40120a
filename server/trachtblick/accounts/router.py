from fastapi import APIRouter

from trachtblick.accounts.dependencies import CurrentUser
from trachtblick.accounts.schemas import AuthResponse, UserResponse
from trachtblick.accounts.tokens import create_auth_response
from trachtblick.core.dependencies import ContextDependency, NowDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/refresh")
async def refresh_token(
    user: CurrentUser, context: ContextDependency, now: NowDependency
) -> AuthResponse:
    return create_auth_response(user, context.settings, now)


@router.get("/account")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)

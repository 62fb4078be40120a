"""The routes under /account."""

from fastapi import APIRouter

from trachtblick.accounts.auth_router import router as auth_router
from trachtblick.accounts.channels import check_channel_access
from trachtblick.accounts.dependencies import CurrentUser, WritableUser
from trachtblick.accounts.revocation import commit_revocation
from trachtblick.accounts.schemas import AccountUpdate, UserResponse
from trachtblick.core.dependencies import ContextDependency, SessionDependency

router = APIRouter(tags=["accounts"])
router.include_router(auth_router)


@router.get("/account")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/account")
def update_account(
    body: AccountUpdate, user: WritableUser, session: SessionDependency
) -> UserResponse:
    if body.default_channel is not None:
        check_channel_access(user, [body.default_channel])
    user.sqlmodel_update(body.model_dump(exclude_none=True))
    session.commit()
    return UserResponse.model_validate(user)


@router.delete("/account", status_code=204)
def delete_account(
    user: WritableUser, session: SessionDependency, context: ContextDependency
) -> None:
    """Delete the user and, through cascading foreign keys, all of their records."""
    session.delete(user)
    commit_revocation(session, context, user.id)

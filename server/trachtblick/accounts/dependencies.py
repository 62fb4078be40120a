"""FastAPI dependencies that authenticate and rate-limit a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from trachtblick.accounts.models import User
from trachtblick.accounts.rate_limits import RateLimiter
from trachtblick.accounts.revocation import TokenVersionCache
from trachtblick.accounts.tokens import TokenClaims, UnauthorizedError, read_access_token
from trachtblick.core.context import get_app_context
from trachtblick.core.dependencies import ContextDependency, NowDependency, SessionDependency
from trachtblick.core.errors import ApiError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def read_claims(request: Request, credentials: HTTPAuthorizationCredentials | None) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    context = get_app_context(request)
    return read_access_token(credentials.credentials, context.settings, context.clock.get_now())


def load_user(session: Session, claims: TokenClaims) -> User:
    user = session.get(User, claims.user_id)
    if user is None or user.token_version != claims.token_version:
        raise UnauthorizedError
    return user


def reject_demo_user(user: User) -> None:
    if user.is_demo:
        raise ApiError(403, "demo_read_only", "The demo account is read-only.")


async def provide_user_id(request: Request, credentials: BearerCredentials) -> UUID:
    claims = read_claims(request, credentials)
    if not await get_app_context(request).get_singleton(TokenVersionCache).is_current(claims):
        raise UnauthorizedError
    return claims.user_id


def provide_current_user(
    request: Request, credentials: BearerCredentials, session: SessionDependency
) -> User:
    return load_user(session, read_claims(request, credentials))


CurrentUser = Annotated[User, Depends(provide_current_user)]


async def provide_writable_user(user: CurrentUser) -> User:
    reject_demo_user(user)
    return user


async def provide_detached_writable_user(request: Request, credentials: BearerCredentials) -> User:
    claims = read_claims(request, credentials)
    user = await get_app_context(request).run_in_session(lambda session: load_user(session, claims))
    reject_demo_user(user)
    return user


# For every route that changes data.
WritableUser = Annotated[User, Depends(provide_writable_user)]
# As WritableUser, for a slow route that must not hold a database connection.
DetachedWritableUser = Annotated[User, Depends(provide_detached_writable_user)]
# For reads that need no user row. It holds no session and normally runs no query.
AuthenticatedUserId = Annotated[UUID, Depends(provide_user_id)]


async def provide_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def provide_rate_limiter(
    session: SessionDependency, context: ContextDependency, now: NowDependency
) -> RateLimiter:
    return RateLimiter(session, context.settings, now)


ClientIp = Annotated[str, Depends(provide_client_ip)]
RateLimiterDependency = Annotated[RateLimiter, Depends(provide_rate_limiter)]

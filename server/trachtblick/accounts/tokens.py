"""Bearer tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from trachtblick.accounts.models import User
from trachtblick.accounts.schemas import AuthResponse, UserResponse
from trachtblick.core.errors import ApiError
from trachtblick.core.settings import Settings

ALGORITHM = "HS256"
# Longer than a year, so that one app start per season, which refreshes the token, is enough.
TOKEN_LIFETIME = timedelta(days=550)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "The bearer token is missing, invalid, expired or revoked."
        super().__init__(401, "unauthorized", message, {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_version: int
    expiry_timestamp: int


def create_access_token(user: User, settings: Settings, now: datetime) -> str:
    payload = {"sub": str(user.id), "ver": user.token_version, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_auth_response(user: User, settings: Settings, now: datetime) -> AuthResponse:
    return AuthResponse(
        access_token=create_access_token(user, settings, now),
        user=UserResponse.model_validate(user),
    )


def read_access_token(token: str, settings: Settings, now: datetime) -> TokenClaims:
    """Check the signature and expiry of `token`. The caller checks for revocation."""
    claims = _decode_token(token, settings.jwt_secret.get_secret_value())
    if claims.expiry_timestamp <= now.timestamp():
        raise UnauthorizedError
    return claims


@lru_cache(maxsize=10_000)
def _decode_token(token: str, secret: str) -> TokenClaims:
    try:
        # PyJWT would compare the expiry with the system time instead of the Clock.
        payload = jwt.decode(
            token, secret, [ALGORITHM], {"require": ["sub", "ver", "exp"], "verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(payload["sub"]), payload["ver"], payload["exp"])

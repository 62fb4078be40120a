"""The routes under /auth."""

from fastapi import APIRouter

from trachtblick.accounts.client_network import ClientNetwork
from trachtblick.accounts.codes import redeem_code
from trachtblick.accounts.dependencies import CurrentUser, RateLimiterDependency, WritableUser
from trachtblick.accounts.mails import enqueue_code_mail
from trachtblick.accounts.models import CodePurpose
from trachtblick.accounts.rate_limits import (
    LOGINS_PER_EMAIL,
    LOGINS_PER_EMAIL_AND_NETWORK,
    LOGINS_PER_NETWORK,
    MAILS_PER_EMAIL,
    MAILS_PER_NETWORK,
    RateLimiter,
)
from trachtblick.accounts.revocation import commit_revocation
from trachtblick.accounts.schemas import (
    AuthResponse,
    ForgotPasswordRequest,
    LoginRequest,
    RegistrationRequest,
    ResetPasswordRequest,
    UserResponse,
    VerificationRequest,
)
from trachtblick.accounts.service import (
    authenticate_user,
    find_user,
    register_user,
    replace_password,
)
from trachtblick.accounts.tokens import create_auth_response
from trachtblick.core.dependencies import ContextDependency, NowDependency, SessionDependency
from trachtblick.delivery.devices import unregister_all_devices

router = APIRouter(prefix="/auth")


@router.post("/register", status_code=201)
def register_account(
    body: RegistrationRequest,
    network: ClientNetwork,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> None:
    """The response is the same whether or not the address already has an account."""
    rate_limiter.count_request(MAILS_PER_NETWORK, network)
    rate_limiter.count_request(MAILS_PER_EMAIL, body.email)
    register_user(session, context.settings, body, now)
    session.commit()


@router.post("/login")
def log_in(
    body: LoginRequest,
    network: ClientNetwork,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> AuthResponse:
    rate_limiter.count_request(LOGINS_PER_NETWORK, network)
    rate_limiter.count_request(LOGINS_PER_EMAIL_AND_NETWORK, body.email, network)
    rate_limiter.count_request(LOGINS_PER_EMAIL, body.email)
    user = authenticate_user(session, body)
    _reset_login_counters(rate_limiter, body.email, network)
    session.commit()
    return create_auth_response(user, context.settings, now)


@router.post("/refresh")
async def refresh_token(
    user: CurrentUser, context: ContextDependency, now: NowDependency
) -> AuthResponse:
    return create_auth_response(user, context.settings, now)


@router.post("/verify")
def verify_email(
    body: VerificationRequest,
    user: WritableUser,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> UserResponse:
    """Needs a token, so that a code cannot verify an account that someone else registered."""
    if not user.email_verified:
        redeem_code(session, context.settings, user.id, CodePurpose.VERIFICATION, body.code, now)
        user.email_verified = True
        session.commit()
    return UserResponse.model_validate(user)


@router.post("/resend", status_code=204)
def resend_verification_code(
    user: WritableUser,
    network: ClientNetwork,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> None:
    if not user.email_verified:
        rate_limiter.count_request(MAILS_PER_NETWORK, network)
        rate_limiter.count_request(MAILS_PER_EMAIL, user.email)
        enqueue_code_mail(session, context.settings, user, CodePurpose.VERIFICATION, now)
        session.commit()


@router.post("/forgot", status_code=204)
def request_password_reset(
    body: ForgotPasswordRequest,
    network: ClientNetwork,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> None:
    """The response is the same whether or not the address has an account."""
    rate_limiter.count_request(MAILS_PER_NETWORK, network)
    rate_limiter.count_request(MAILS_PER_EMAIL, body.email)
    if user := find_user(session, body.email):
        enqueue_code_mail(session, context.settings, user, CodePurpose.PASSWORD_RESET, now)
        session.commit()


@router.post("/reset")
def reset_password(
    body: ResetPasswordRequest,
    network: ClientNetwork,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
    context: ContextDependency,
    now: NowDependency,
) -> AuthResponse:
    rate_limiter.count_request(LOGINS_PER_NETWORK, network)
    user = replace_password(session, context.settings, body, now)
    _reset_login_counters(rate_limiter, body.email, network)
    # Their tokens are revoked, so they could neither fetch a push nor unregister.
    unregister_all_devices(session, user.id)
    commit_revocation(session, context, user.id)
    return create_auth_response(user, context.settings, now)


def _reset_login_counters(rate_limiter: RateLimiter, email: str, network: str) -> None:
    rate_limiter.reset_counter(LOGINS_PER_EMAIL_AND_NETWORK, email, network)
    rate_limiter.reset_counter(LOGINS_PER_EMAIL, email)

"""Registration, login and password reset. The caller commits."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from trachtblick.accounts.codes import InvalidCodeError, redeem_code
from trachtblick.accounts.mails import enqueue_code_mail, enqueue_existing_account_mail
from trachtblick.accounts.models import CodePurpose, User
from trachtblick.accounts.passwords import hash_password, verify_password
from trachtblick.accounts.schemas import LoginRequest, RegistrationRequest, ResetPasswordRequest
from trachtblick.core.errors import ApiError
from trachtblick.core.settings import Settings


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email, ~col(User.is_demo))).first()


def register_user(
    session: Session, settings: Settings, request: RegistrationRequest, now: datetime
) -> None:
    """Create an account. An existing one stays unchanged, and a mail notifies its address."""
    new_user = User(
        email=request.email,
        password_hash=hash_password(request.password),
        locale=request.locale,
        created_at=now,
    )
    session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    user = session.exec(select(User).where(User.email == request.email)).one()
    if user.id == new_user.id:
        enqueue_code_mail(session, settings, user, CodePurpose.VERIFICATION, now)
    else:
        enqueue_existing_account_mail(session, user, now)


def authenticate_user(session: Session, request: LoginRequest) -> User:
    user = find_user(session, request.email)
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise ApiError(401, "invalid_credentials", "The e-mail address or password is wrong.")
    return user


def replace_password(
    session: Session, settings: Settings, request: ResetPasswordRequest, now: datetime
) -> User:
    """Set the new password and revoke all tokens. The code also verifies the address."""
    password_hash = hash_password(request.password)
    user = find_user(session, request.email)
    if user is None:
        raise InvalidCodeError
    redeem_code(session, settings, user.id, CodePurpose.PASSWORD_RESET, request.code, now)
    user.password_hash = password_hash
    user.token_version += 1
    user.email_verified = True
    return user

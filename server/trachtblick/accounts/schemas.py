"""Request and response bodies of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

from trachtblick.accounts.models import Channel, Locale
from trachtblick.core.schemas import ApiModel


def normalize_email(email: str) -> str:
    """Accept a domain with umlauts, but no local part that an SMTP server may refuse."""
    address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return address.normalized.lower()


def remove_whitespace(code: str) -> str:
    return "".join(code.split())


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=256)]
Code = Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_whitespace)]


class RegistrationRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    locale: Locale = Locale.DE


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Annotated[str, StringConstraints(max_length=256)]


class VerificationRequest(ApiModel):
    code: Code


class ForgotPasswordRequest(ApiModel):
    email: EmailAddress


class ResetPasswordRequest(ApiModel):
    email: EmailAddress
    code: Code
    password: NewPassword


class AccountUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    locale: Locale | None = None
    default_channel: Channel | None = None


class UserResponse(ApiModel):
    id: UUID
    email: str
    email_verified: bool
    is_demo: bool
    locale: Locale
    default_channel: Channel
    created_at: datetime


class AuthResponse(ApiModel):
    access_token: str
    user: UserResponse

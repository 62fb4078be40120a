"""Configuration from environment variables."""

from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


def validate_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} characters")
    return secret


class EnvironmentSettings(BaseSettings):
    """Base class of all settings. An empty variable counts as unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """Settings that every command needs."""

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    """Settings of the API and the worker."""

    jwt_secret: Annotated[SecretStr, AfterValidator(validate_secret_length)]
    public_base_url: Annotated[str, Field(pattern=r"^https?://\S+$")] | None = None
    imprint_name: str | None = None
    imprint_address: str | None = None
    imprint_email: str | None = None
    assistant_global_daily_limit: Annotated[int, Field(ge=0)] = 2000


def format_settings_error(error: ValidationError) -> str:
    """Return one line per missing or invalid variable, without its value."""
    lines = []
    for detail in error.errors():
        name = str(detail["loc"][0]).upper() if detail["loc"] else error.title
        is_missing = detail["type"] == "missing"
        lines.append(f"{name} is not set." if is_missing else f"{name} is invalid: {detail['msg']}")
    return "\n".join(lines)

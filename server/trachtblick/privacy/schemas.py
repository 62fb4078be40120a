from datetime import datetime
from typing import Any

from trachtblick.core.schemas import ApiModel


class AccountExport(ApiModel):
    exported_at: datetime
    records: dict[str, list[dict[str, Any]]]


class Imprint(ApiModel):
    """A field is null when the operator has not configured it."""

    name: str | None
    address: str | None
    email: str | None

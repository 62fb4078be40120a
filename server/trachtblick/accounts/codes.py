"""One-time codes that prove access to a user's mailbox."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from trachtblick.accounts.digests import compute_digest
from trachtblick.accounts.models import CodePurpose, OneTimeCode
from trachtblick.core.errors import ApiError
from trachtblick.core.settings import Settings

CODE_LENGTH = 8
MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.VERIFICATION: timedelta(hours=24),
    CodePurpose.PASSWORD_RESET: timedelta(hours=1),
}


class InvalidCodeError(ApiError):
    """One error for every cause, so that it reveals nothing about an address."""

    def __init__(self) -> None:
        super().__init__(422, "invalid_code", "The code is wrong, expired or already used.")


def issue_code(
    session: Session, settings: Settings, user_id: UUID, purpose: CodePurpose, now: datetime
) -> str:
    """Store and return a new code, which replaces the user's earlier code for `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": compute_digest(settings, purpose, str(user_id), code),
        "failed_attempt_count": 0,
        "expires_at": now + CODE_LIFETIMES[purpose],
    }
    session.exec(
        insert(OneTimeCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


def redeem_code(
    session: Session,
    settings: Settings,
    user_id: UUID,
    purpose: CodePurpose,
    code: str,
    now: datetime,
) -> None:
    """Delete `code` in the caller's transaction, or commit a failed attempt and raise."""
    row = session.get(OneTimeCode, (user_id, purpose), with_for_update=True)
    if row is None or row.expires_at <= now or row.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidCodeError
    code_hash = compute_digest(settings, purpose, str(user_id), code)
    if not secrets.compare_digest(row.code_hash, code_hash):
        row.failed_attempt_count += 1
        session.commit()
        raise InvalidCodeError
    session.delete(row)

"""Token revocation, and the cache that lets read-only routes check it without a query."""

from uuid import UUID

from sqlmodel import Session, select

from trachtblick.accounts.models import User
from trachtblick.accounts.tokens import TokenClaims
from trachtblick.core.context import AppContext
from trachtblick.core.events import publish_event

# The payload is the id of the user whose tokens were revoked.
REVOCATION_TOPIC = "tokens_revoked"


class TokenVersionCache:
    """The current token version of each user that this process has authenticated."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._versions: dict[UUID, int] = {}
        self._invalidation_count = 0
        context.events.subscribe(REVOCATION_TOPIC, self.invalidate_user)

    async def is_current(self, claims: TokenClaims) -> bool:
        if self._versions.get(claims.user_id) == claims.token_version:
            return True
        invalidation_count = self._invalidation_count
        statement = select(User.token_version).where(User.id == claims.user_id)
        version = await self._context.run_in_session(
            lambda session: session.exec(statement).first()
        )
        # A revocation during the query may already have made `version` stale.
        if version is not None and invalidation_count == self._invalidation_count:
            self._versions[claims.user_id] = version
        return version == claims.token_version

    def invalidate_user(self, user_id: str | None) -> None:
        """Remove the entry of `user_id`, or all entries when it is None."""
        self._invalidation_count += 1
        if user_id is None:
            self._versions.clear()
        else:
            self._versions.pop(UUID(user_id), None)


def commit_revocation(session: Session, context: AppContext, user_id: UUID) -> None:
    """Commit a change that revokes the tokens of `user_id`, and notify every API process."""
    publish_event(session, REVOCATION_TOPIC, str(user_id))
    session.commit()
    # The event arrives asynchronously, possibly after the client's next request.
    context.get_singleton(TokenVersionCache).invalidate_user(str(user_id))

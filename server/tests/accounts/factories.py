from datetime import UTC, datetime
from uuid import uuid4

from trachtblick.accounts.models import User
from trachtblick.accounts.tokens import create_access_token


def create_user(session, **fields):
    """Commit a user. `fields` override the columns of `User`."""
    defaults = {
        "email": f"{uuid4().hex}@example.org",
        "created_at": datetime(2026, 1, 1, tzinfo=UTC),
    }
    user = User(**defaults | fields)
    session.add(user)
    session.commit()
    return user


def create_auth_headers(app, user):
    context = app.state.context
    token = create_access_token(user, context.settings, context.clock.get_now())
    return {"Authorization": f"Bearer {token}"}

"""One API per database state, shared by all tests because a publication takes a second."""

from datetime import datetime
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import delete

from dev.clock import FixedClock
from dev.databases import create_database, drop_database
from dev.language_model import CannedLanguageModel
from tests.accounts.factories import create_auth_headers, create_user
from tests.alerts.factories import create_notification
from tests.api_properties.operations import RESOURCE_ID, VALID_VALUES_BY_NAME
from tests.apiaries.factories import create_apiary
from tests.grid.factories import publish_uniform_weather
from trachtblick.accounts.models import RateLimitCounter, User
from trachtblick.accounts.passwords import hash_password
from trachtblick.api import create_app
from trachtblick.assistant.history import store_exchange
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.core.database import open_session
from trachtblick.core.settings import Settings
from trachtblick.migrations import run_migrations

NOW = datetime(2026, 4, 16, 9, tzinfo=LOCAL_TIME_ZONE)
PASSWORD_HASH = hash_password(VALID_VALUES_BY_NAME["password"])


def reset_account(engine):
    """Replace all accounts with one that has an apiary, an inbox item and an answer."""
    with open_session(engine) as session:
        session.exec(delete(User))
        session.exec(delete(RateLimitCounter))
        user = create_user(
            session,
            id=UUID(RESOURCE_ID),
            email=VALID_VALUES_BY_NAME["email"],
            password_hash=PASSWORD_HASH,
        )
        apiary = create_apiary(session, user, id=UUID(RESOURCE_ID), is_home=True)
        _, answer = store_exchange(session, user.id, "Frage", "Antwort", NOW)
        answer.id = UUID(RESOURCE_ID)
        create_notification(session, apiary, id=UUID(RESOURCE_ID))
        return user


@pytest.fixture(scope="module", params=["empty", "weather"])
def shared_app(request):
    database_name = f"trachtblick_test_{uuid4().hex}"
    settings = Settings(database_url=create_database(database_name), jwt_secret="test-secret-" * 4)
    app = create_app(settings, FixedClock(NOW), CannedLanguageModel())
    run_migrations(app.state.context.engine)
    if request.param == "weather":
        with open_session(app.state.context.engine) as session:
            publish_uniform_weather(session, NOW, forecast_mean_c=5, previous_season_count=1)
    yield app
    drop_database(database_name)


@pytest.fixture(scope="module")
def send_request(shared_app):
    """A function that sends a request as the account, and undoes what the request changed."""
    engine = shared_app.state.context.engine
    default_headers = create_auth_headers(shared_app, reset_account(engine))
    default_headers["Content-Type"] = "application/json"

    with TestClient(shared_app, headers=default_headers, follow_redirects=False) as client:

        def send_and_reset(request):
            response = client.request(**request)
            if request["method"] != "GET" and response.status_code not in (400, 404, 413, 422):
                reset_account(engine)
            return response

        yield send_and_reset

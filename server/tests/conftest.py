from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from dev.clock import FixedClock
from dev.databases import create_temporary_database
from dev.language_model import CannedLanguageModel
from tests.accounts.factories import create_auth_headers, create_user
from tests.apiaries.factories import create_apiary
from tests.mail.fakes import InMemoryMailer
from trachtblick.api import create_app
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.core.database import create_database_engine, open_session
from trachtblick.core.settings import Settings
from trachtblick.migrations import load_model_metadata, run_migrations


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        run_migrations(engine)
        engine.dispose()
        yield database_url


@pytest.fixture
def engine(migrated_database_url):
    """An engine whose tables are emptied after the test."""
    engine = create_database_engine(migrated_database_url)
    yield engine
    with engine.begin() as connection:
        for table in reversed(load_model_metadata().sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def session(engine):
    with open_session(engine) as session:
        yield session


@pytest.fixture
def clock():
    return FixedClock(datetime(2026, 4, 16, 9, 0, tzinfo=LOCAL_TIME_ZONE))


@pytest.fixture
def settings(engine, migrated_database_url):
    return Settings(
        database_url=migrated_database_url,
        jwt_secret="test-secret-" * 4,
        public_base_url="http://testserver",
    )


@pytest.fixture
def app(settings, clock):
    return create_app(settings, clock, CannedLanguageModel())


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def user(session):
    return create_user(session, email_verified=True)


@pytest.fixture
def headers(app, user):
    return create_auth_headers(app, user)


@pytest.fixture
def apiary(session, user):
    return create_apiary(session, user)


@pytest.fixture
def mailer():
    return InMemoryMailer()

import os
import signal
import subprocess
import sys

import pytest

from dev.weather.scripted import ScriptedWeather
from tests.jobs.factories import UniformWeather, create_providers
from tests.mail.smtp_server import run_smtp_server
from trachtblick.jobs.daily import run_daily_job


@pytest.fixture
def weather():
    return ScriptedWeather(UniformWeather())


@pytest.fixture
def providers(weather):
    return create_providers(weather)


@pytest.fixture
def dwd(providers):
    return providers.observations[0]


@pytest.fixture
def geosphere(providers):
    return providers.observations[1]


@pytest.fixture
def run_job(engine, providers, clock):
    return lambda: run_daily_job(engine, providers, clock)


@pytest.fixture
def smtp_server(monkeypatch):
    """A loopback server, configured in the environment."""
    with run_smtp_server() as server:
        monkeypatch.setenv("SMTP_URL", f"smtp://127.0.0.1:{server.server_address[1]}")
        monkeypatch.setenv("MAIL_FROM", "Trachtblick <post@example.org>")
        yield server


@pytest.fixture
def run_until_killed(settings, clock, smtp_server):
    """A function that runs a worker task in a process and kills it before a statement commits."""

    def run_task(task_name, statement_fragment):
        arguments = [task_name, clock.now.isoformat(), statement_fragment]
        environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        }
        command = [sys.executable, "-m", "tests.jobs.run_until_killed", *arguments]
        assert subprocess.run(command, env=environment).returncode == -signal.SIGKILL

    return run_task

import os
import signal
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

from dev.databases import create_temporary_database, get_database_url
from dev.feeds.server import run_feed_server
from dev.ports import find_free_port
from dev.station_directory import write_station_files
from tests.jobs.factories import load_kassel_gts
from tests.waiting import wait_until

COMMAND = [sys.executable, "-m", "trachtblick"]


@pytest.fixture(autouse=True)
def configure_environment(monkeypatch, settings):
    """The feed server has no files, so every download fails."""
    with run_feed_server() as feed_server:
        variables = feed_server.get_environment() | {
            "DATABASE_URL": settings.database_url,
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
            "MAIL_FROM": "Trachtblick <trachtblick@example.org>",
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        yield


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


def run_command(*arguments, **variables):
    environment = os.environ | variables
    return subprocess.run([*COMMAND, *arguments], env=environment, capture_output=True, text=True)


@contextmanager
def start_command(log_path, *arguments):
    """Run the command with its output in `log_path`, and stop it with SIGTERM afterwards."""
    with (
        log_path.open("w") as log,
        subprocess.Popen([*COMMAND, *arguments], stdout=log, stderr=log) as process,
    ):
        try:
            yield process
        finally:
            process.send_signal(signal.SIGTERM)


def test_missing_and_invalid_settings_are_named_without_their_values():
    result = run_command("serve", DATABASE_URL="", JWT_SECRET="too-short")

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        "DATABASE_URL is not set.",
        "JWT_SECRET is invalid: Value error, expected at least 32 characters",
    ]


def test_unreachable_database_is_explained_in_one_line():
    result = run_command("migrate", DATABASE_URL=get_database_url("trachtblick_missing"))

    assert result.returncode == 1
    assert len(result.stderr.splitlines()) == 1
    assert 'database "trachtblick_missing" does not exist' in result.stderr


def test_command_needs_a_migrated_database(empty_database_url):
    result = run_command("evaluate-alerts", DATABASE_URL=empty_database_url)

    assert result.returncode == 1
    assert "Run `trachtblick migrate` first." in result.stderr


def test_migrate_prepares_an_empty_database(empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    result = run_command("evaluate-alerts", DATABASE_URL=empty_database_url)

    assert result.stdout == "New alerts: 0\n"


def test_import_with_a_bad_file_publishes_the_rest_and_fails(tmp_path, session):
    write_station_files(tmp_path, {"2018-01-01": "warm", "2019-01-01": "6"})

    result = run_command("import-observations", str(tmp_path))

    assert result.returncode == 1
    assert "daily_mean_2018.csv, line 2" in result.stderr
    assert load_kassel_gts(session, "2019-01-01") == 3


def test_backfill_rejects_reversed_seasons():
    result = run_command("backfill", "--from-season", "2020", "--to-season", "2010")

    assert result.returncode == 2


def test_backfill_names_the_incomplete_network():
    result = run_command("backfill", "--network=meteoswiss", "--to-season=2000")

    assert result.returncode == 1
    assert result.stderr.splitlines()[-1].startswith("Incomplete: meteoswiss.")


def test_daily_job_names_the_failed_feeds():
    result = run_command("run-daily-job")

    assert result.returncode == 1
    assert "Not up to date: dwd, geosphere, meteoswiss, forecast." in result.stderr


def test_worker_runs_the_daily_job_and_stops_on_sigterm(tmp_path):
    log_path = tmp_path / "worker.log"

    with start_command(log_path, "run-worker") as process:
        wait_until(lambda: "Daily job finished" in log_path.read_text(), 90)

    assert process.returncode == 0


def test_serve_logs_no_request_data(tmp_path):
    log_path, port = tmp_path / "api.log", find_free_port()

    with start_command(log_path, "serve", f"--port={port}"):
        wait_until(lambda: "Uvicorn running" in log_path.read_text(), 90)
        response = httpx.get(f"http://127.0.0.1:{port}/health?token=secret", trust_env=False)

    assert response.status_code == 200
    assert "secret" not in log_path.read_text()

from datetime import timedelta

from tests.jobs.factories import create_providers
from trachtblick.jobs.daily import run_daily_job


def test_health_reports_current_data(client, engine, clock):
    run_daily_job(engine, create_providers(), clock)

    health = client.get("/health").json()

    assert health["observedThrough"] == dict.fromkeys(["DE", "AT", "CH"], "2026-04-15")
    assert (health["isStale"], health["staleCountries"]) == (False, [])
    assert sorted(health["feedsUpdatedAt"]) == ["dwd", "forecast", "geosphere", "meteoswiss"]


def test_health_reports_a_missed_run_with_status_200(client, engine, clock):
    run_daily_job(engine, create_providers(), clock)
    clock.now += timedelta(days=1)

    response = client.get("/health")

    assert response.status_code == 200
    assert response.json()["staleCountries"] == ["DE", "AT", "CH"]


def test_empty_database_is_stale(client):
    assert client.get("/health").json()["isStale"] is True

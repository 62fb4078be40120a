from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

from sqlmodel import select

from dev.push_gateway import InMemoryPushGateway
from tests.alerts.factories import publish_gts
from tests.grid.factories import publish_uniform_weather
from trachtblick.apiaries.models import Apiary
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.delivery.dispatch import dispatch_alerts
from trachtblick.demo.account import ensure_demo_user
from trachtblick.grid.cells import get_cell
from trachtblick.mail.models import OutboxMail


def get_demo_inbox(client):
    token = client.post("/auth/demo").json()["accessToken"]
    return client.get("/inbox", headers={"Authorization": f"Bearer {token}"}).json()


def test_login_returns_a_demo_user(client):
    assert client.post("/auth/demo").json()["user"]["isDemo"] is True


def test_sample_apiaries_cover_three_countries(client, session):
    client.post("/auth/demo")

    countries = {get_cell(cell_id).country for cell_id in session.exec(select(Apiary.cell_id))}
    assert countries == {"DE", "AT", "CH"}


def test_concurrent_logins_create_the_samples_once(client, session, clock):
    publish_gts(session, clock, 133)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(client.post, ["/auth/demo"] * 4))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(session.exec(select(Apiary)).all()) == 5


def test_inbox_has_the_alerts_of_the_season_so_far(client, session, clock):
    publish_gts(session, clock, 100)

    inbox = get_demo_inbox(client)

    assert sorted((item["plantId"], item["kind"]) for item in inbox["items"]) == [
        ("goat_willow", "reached"),
        ("hazel", "bloom"),
        ("hazel", "reached"),
    ]
    assert inbox["unreadCount"] == 2


def test_repeated_login_does_not_wait_for_a_refresh(client, session, clock):
    client.post("/auth/demo")
    ensure_demo_user(session, clock.now)  # Holds the lock of a refresh.

    with ThreadPoolExecutor() as executor, session:
        response = executor.submit(client.post, "/auth/demo").result(timeout=30)

    assert response.status_code == 200


def test_login_after_a_publication_refreshes_the_inbox(client, session, clock):
    client.post("/auth/demo")
    publish_gts(session, clock, 100)

    assert len(get_demo_inbox(client)["items"]) == 3


def test_inbox_shows_previous_season_in_early_january(client, session, clock):
    clock.now = datetime(2026, 1, 2, 9, tzinfo=LOCAL_TIME_ZONE)
    publish_uniform_weather(session, clock.now, previous_season_count=1)

    inbox = get_demo_inbox(client)

    assert {item["createdAt"][:4] for item in inbox["items"]} == {"2025"}


def test_demo_gets_no_push_or_mail(client, engine, session, settings, clock):
    publish_gts(session, clock, 400)
    client.post("/auth/demo")
    push_gateway = InMemoryPushGateway()

    dispatch_alerts(engine, push_gateway, settings, clock)

    assert push_gateway.sent == []
    assert session.exec(select(OutboxMail)).all() == []


def test_alert_of_a_mild_new_year_is_not_dated_in_the_previous_year(client, session, clock):
    clock.now = datetime(2026, 1, 2, 9, tzinfo=LOCAL_TIME_ZONE)
    publish_uniform_weather(session, clock.now, daily_mean_c=10, forecast_mean_c=10)

    inbox = get_demo_inbox(client)

    assert {item["createdAt"][:10] for item in inbox["items"]} == {"2026-01-01", "2026-01-02"}

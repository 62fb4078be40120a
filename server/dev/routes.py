"""Routes that only the development server has."""

from datetime import date, datetime, timedelta

from fastapi import APIRouter

from dev.logins import TEST_LOGINS, TestAccount, create_account
from dev.scenarios import START_TIME, Scenario
from dev.weather.providers import FORECAST_DAY_COUNT
from trachtblick.accounts.schemas import AuthResponse
from trachtblick.accounts.tokens import create_auth_response
from trachtblick.core.clock import get_today
from trachtblick.core.dependencies import NowDependency, SessionDependency
from trachtblick.core.errors import ApiError
from trachtblick.core.schemas import ApiModel
from trachtblick.jobs.worker import Worker


class DayAdvance(ApiModel):
    # One entry per day from today on. None keeps the scenario's weather.
    mean_temperatures_c: list[float | None]
    forecast_temperature_c: float | None = None
    are_providers_available: bool = True


def create_dev_router(scenario: Scenario, worker: Worker) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/logins")
    def list_logins() -> tuple[TestAccount, ...]:
        return TEST_LOGINS

    @router.post("/accounts")
    def add_account(
        account: TestAccount, session: SessionDependency, now: NowDependency
    ) -> AuthResponse:
        return create_auth_response(create_account(session, account, now), worker.settings, now)

    @router.post("/advance-days")
    def advance_days(advance: DayAdvance) -> date:
        """Move to a later morning, run the daily job and the deliveries, and return the date."""
        weather = scenario.weather
        if weather is None:
            raise ApiError(409, "live_weather", "The date is fixed with --live-weather.")
        today = get_today(scenario.clock)
        means_c = (
            advance.mean_temperatures_c + [advance.forecast_temperature_c] * FORECAST_DAY_COUNT
        )
        for day_offset, mean_c in enumerate(means_c):
            weather.means_by_date[today + timedelta(day_offset)] = mean_c
        weather.is_available = advance.are_providers_available

        new_date = today + timedelta(len(advance.mean_temperatures_c))
        scenario.clock.set_now(datetime.combine(new_date, START_TIME))
        worker.update_weather()
        worker.deliver_alerts()
        return new_date

    return router

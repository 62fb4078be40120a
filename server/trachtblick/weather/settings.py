"""The addresses of the weather services."""

from typing import Annotated

from pydantic import Field

from trachtblick.core.settings import EnvironmentSettings

BaseUrl = Annotated[str, Field(pattern=r"^https?://")]


class WeatherSettings(EnvironmentSettings):
    dwd_base_url: BaseUrl = (
        "https://opendata.dwd.de/climate_environment/CDC/observations_germany/climate/"
    )
    mosmix_base_url: BaseUrl = "https://opendata.dwd.de/weather/local_forecasts/mos/"
    geosphere_base_url: BaseUrl = "https://dataset.api.hub.geosphere.at/v1/"
    meteoswiss_base_url: BaseUrl = "https://data.geo.admin.ch/ch.meteoschweiz.ogd-smn/"

"""Construction of the providers that read the national weather services."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass

from trachtblick.weather.feeds import dwd, geosphere, meteoswiss, mosmix
from trachtblick.weather.feeds.download import Downloader
from trachtblick.weather.providers import ForecastProvider, ObservationProvider
from trachtblick.weather.settings import WeatherSettings


@dataclass(frozen=True)
class ProductionProviders:
    observations: list[ObservationProvider]
    forecast: ForecastProvider


@contextmanager
def open_production_providers(settings: WeatherSettings) -> Iterator[ProductionProviders]:
    """Open the HTTP clients. A worker keeps them open: they hold rate limits and ETags."""
    with (
        closing(Downloader(settings.dwd_base_url, dwd.LIMITS)) as dwd_downloader,
        closing(Downloader(settings.geosphere_base_url, geosphere.LIMITS)) as geosphere_downloader,
        closing(Downloader(settings.meteoswiss_base_url, meteoswiss.LIMITS)) as swiss_downloader,
        closing(Downloader(settings.mosmix_base_url, mosmix.LIMITS)) as mosmix_downloader,
    ):
        yield ProductionProviders(
            observations=[
                dwd.DwdProvider(dwd_downloader),
                geosphere.GeosphereProvider(geosphere_downloader),
                meteoswiss.MeteoswissProvider(swiss_downloader),
            ],
            forecast=mosmix.MosmixProvider(mosmix_downloader),
        )

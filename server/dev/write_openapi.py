"""Print the OpenAPI document of the API."""

import json

from pydantic import SecretStr

from trachtblick.api import create_app
from trachtblick.core.clock import SystemClock
from trachtblick.core.settings import Settings

settings = Settings(database_url="postgresql://", jwt_secret=SecretStr("unused" * 6))
print(json.dumps(create_app(settings, SystemClock()).openapi(), indent=2))

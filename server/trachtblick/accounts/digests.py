"""Keyed hashes for values that are too short for a plain hash to hide them."""

import hmac

from trachtblick.core.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), "sha256").hex()

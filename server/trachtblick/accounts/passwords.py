"""Password hashing with Argon2id."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's recommended parameters. The library's default needs 64 MiB per concurrent login.
HASHER = PasswordHasher(time_cost=2, memory_cost=19_456, parallelism=1)


def hash_password(password: str) -> str:
    return HASHER.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare `password` with `password_hash`, in the same time when there is no hash."""
    if password_hash is None:
        hash_password(password)
        return False
    try:
        return HASHER.verify(password_hash, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards encode an umlaut as either one or two code points."""
    return unicodedata.normalize("NFC", password)

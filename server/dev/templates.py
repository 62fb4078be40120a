"""A cached database with the sample weather, which end-to-end tests copy."""

import hashlib
from pathlib import Path

from sqlalchemy import delete

from dev.databases import (
    create_database,
    drop_database,
    get_server_url,
    list_databases,
    rename_database,
)
from dev.scenarios import create_sample_scenario
from dev.seeding import prepare_database
from trachtblick.accounts.models import User
from trachtblick.core.database import create_database_engine, hold_advisory_lock

TEMPLATE_PREFIX = "trachtblick_template_"
# Other branches and clones can be using an earlier template.
RETAINED_TEMPLATE_COUNT = 4
SERVER_DIRECTORY = Path(__file__).parents[1]
SOURCE_PATTERNS = (
    "dev/scenarios.py",
    "dev/weather/*.py",
    "trachtblick/grid/*.*",
    "trachtblick/migrations/versions/*.py",
    "trachtblick/weather/*_storage.py",
)


def ensure_template() -> str:
    """Return the name of the template for the current code, and build it if it is missing."""
    name = TEMPLATE_PREFIX + _hash_sources()
    with hold_advisory_lock(create_database_engine(get_server_url()), name):
        if name not in list_databases(TEMPLATE_PREFIX):
            _build_template(name)
            for outdated_name in list_databases(TEMPLATE_PREFIX)[RETAINED_TEMPLATE_COUNT:]:
                drop_database(outdated_name)
    return name


def _hash_sources() -> str:
    paths = sorted(path for pattern in SOURCE_PATTERNS for path in SERVER_DIRECTORY.glob(pattern))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:16]


def _build_template(name: str) -> None:
    """Seed under another name, so that an interrupted build is never taken for a template."""
    build_name = f"building_{name}"
    drop_database(build_name)
    engine = create_database_engine(create_database(build_name))
    prepare_database(engine, create_sample_scenario())
    # The demo account depends on code outside SOURCE_PATTERNS, and its first login recreates it.
    with engine.begin() as connection:
        connection.execute(delete(User))
    engine.dispose()
    rename_database(build_name, name)

"""Resumable import of the providers' historical files."""

from collections.abc import Iterator
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from trachtblick.jobs.models import ImportedArchive
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import ObservationProvider


def list_missing_archive_ids(
    session: Session, provider: ObservationProvider, seasons: range, today: date
) -> list[str]:
    archive_ids = provider.list_archive_ids(seasons, today)
    statement = select(ImportedArchive.archive_id).where(
        ImportedArchive.network == provider.network
    )
    imported_ids = set(session.exec(statement))
    session.commit()
    return [archive_id for archive_id in archive_ids if archive_id not in imported_ids]


def import_archives(
    session: Session, provider: ObservationProvider, archive_ids: list[str]
) -> Iterator[str]:
    """Commit each archive and then yield its id. An archive that fails to download is omitted."""
    for archive in provider.fetch_archives(archive_ids):
        store_observations(session, archive.series)
        statement = insert(ImportedArchive).values(network=provider.network, archive_id=archive.id)
        session.exec(statement.on_conflict_do_nothing())
        session.commit()
        yield archive.id

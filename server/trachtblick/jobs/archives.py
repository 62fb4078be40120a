"""Resumable import of the providers' historical files."""

from collections.abc import Iterator, Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from trachtblick.jobs.models import ImportedArchive
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import ObservationProvider


def import_archives(
    session: Session, provider: ObservationProvider, archive_ids: Sequence[str]
) -> Iterator[str]:
    """Commit each archive that is not stored yet, and yield the id of every stored one.

    An archive that fails to download is omitted.
    """
    statement = select(ImportedArchive.archive_id).filter_by(network=provider.network)
    stored_ids = set(session.exec(statement)).intersection(archive_ids)
    session.commit()
    yield from stored_ids
    if missing_ids := [archive_id for archive_id in archive_ids if archive_id not in stored_ids]:
        for archive in provider.fetch_archives(missing_ids):
            store_observations(session, archive.series)
            row = insert(ImportedArchive).values(network=provider.network, archive_id=archive.id)
            session.exec(row.on_conflict_do_nothing())
            session.commit()
            yield archive.id

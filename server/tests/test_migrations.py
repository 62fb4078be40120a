from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from trachtblick.migrations import load_model_metadata


def test_migrations_produce_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(
            MigrationContext.configure(connection), load_model_metadata()
        )

    assert differences == []

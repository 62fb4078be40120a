"""Export and deletion, checked against every table of the database."""

import re
from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import Enum, func, select

from tests.accounts.factories import create_auth_headers, create_user
from trachtblick.migrations import load_model_metadata

# Every other table must be exported and deleted with the account.
TABLES_WITHOUT_USER_RECORDS = {
    "cell_forecasts",
    "cell_normals",
    "cell_seasons",
    "country_seasons",
    "day_maps",
    "feed_updates",
    "global_question_counters",
    "imported_archives",
    "publications",
    "rate_limit_counters",
    "station_forecast_days",
    "station_seasons",
}
USER_TABLES = [
    table
    for table in load_model_metadata().sorted_tables
    if table.name not in TABLES_WITHOUT_USER_RECORDS
]
VALUE_FACTORIES = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    int: lambda: 1,
    float: lambda: 1.0,
    bool: lambda: True,
    date: lambda: date(2026, 4, 16),
    datetime: lambda: datetime(2026, 4, 16, tzinfo=UTC),
    dict: dict,
    list: list,
}


def create_column_value(column, rows):
    for foreign_key in column.foreign_keys:
        return rows[foreign_key.column.table.name][foreign_key.column.name]
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    column_type = getattr(column.type, "impl_instance", column.type)
    return VALUE_FACTORIES[column_type.python_type]()


def create_user_with_row_in_every_table(session):
    user = create_user(session, password_hash="stored-password-hash")
    rows = {"users": user.model_dump()}
    for table in USER_TABLES:
        if table.name not in rows:
            values = {
                column.name: create_column_value(column, rows)
                for column in table.columns
                if column is not table.autoincrement_column
            }
            statement = table.insert().values(values).returning(table)
            rows[table.name] = session.exec(statement).mappings().one()
    session.commit()
    return user


def count_rows(session):
    return {
        table.name: session.scalar(select(func.count()).select_from(table)) for table in USER_TABLES
    }


@pytest.fixture
def headers(app, session):
    """The headers of one of two users, who each have one row in every table."""
    create_user_with_row_in_every_table(session)
    return create_auth_headers(app, create_user_with_row_in_every_table(session))


def test_deletion_removes_the_users_row_from_every_table(client, session, headers):
    client.delete("/account", headers=headers)

    assert count_rows(session) == {table.name: 1 for table in USER_TABLES}


def test_export_has_only_the_users_row_of_every_table(client, headers):
    records = client.get("/account/export", headers=headers).json()["records"]

    assert {name: len(rows) for name, rows in records.items()} == {
        to_camel(table.name): 1 for table in USER_TABLES
    }


def test_export_has_the_users_own_address(client, headers):
    records = client.get("/account/export", headers=headers).json()["records"]

    assert records["users"][0]["email"] == client.get("/account", headers=headers).json()["email"]


def test_export_has_no_secret_field(client, headers):
    records = client.get("/account/export", headers=headers).json()["records"]

    field_names = [name for rows in records.values() for name in rows[0]]
    assert [name for name in field_names if re.search("(?i)token|hash|secret", name)] == []
    assert "content" not in records["outboxMails"][0]

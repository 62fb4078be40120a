"""All records of one user, found through the foreign keys that lead to `users`."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Table, select
from sqlmodel import Session, SQLModel


def load_user_records(session: Session, user_id: UUID) -> dict[str, list[dict[str, Any]]]:
    """Return the user's rows by table, without the columns whose `info` has `is_secret`."""
    records = {}
    for table, condition in build_ownership_conditions(user_id).items():
        columns = [
            column.label(to_camel(column.name))
            for column in table.columns
            if not column.info.get("is_secret")
        ]
        rows = session.connection().execute(select(*columns).where(condition)).mappings()
        records[to_camel(table.name)] = [dict(row) for row in rows]
    return records


def build_ownership_conditions(user_id: UUID) -> dict[Table, ColumnElement[bool]]:
    """Return, for each table that holds records of users, the condition for those of `user_id`."""
    users = SQLModel.metadata.tables["users"]
    conditions = {users: users.c.id == user_id}
    # sorted_tables lists a table after all tables that it references.
    for table in SQLModel.metadata.sorted_tables:
        for column in table.columns:
            for foreign_key in column.foreign_keys:
                parent_table = foreign_key.column.table
                if parent_table in conditions and not column.nullable:
                    parent_ids = select(foreign_key.column).where(conditions[parent_table])
                    conditions.setdefault(table, column.in_(parent_ids))
    return conditions

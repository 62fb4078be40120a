"""All records of one user, found through the foreign keys that lead to `users`."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, Select, Table, bindparam, func, select
from sqlmodel import Session, SQLModel


def load_user_records(session: Session, user_id: UUID) -> dict[str, list[dict[str, Any]]]:
    """Return the user's rows by table, without the columns whose `info` has `is_secret`."""
    result = session.connection().execute(_build_export_statement(), {"user_id": user_id})
    return {name: rows or [] for name, rows in result.mappings().one().items()}


@cache
def _build_export_statement() -> Select[Any]:
    """Select one column per table, with the rows of `user_id` as a JSON array or NULL."""
    arrays = []
    for table, condition in _build_ownership_conditions().items():
        columns = [
            column.label(to_camel(column.name))
            for column in table.columns
            if not column.info.get("is_secret")
        ]
        rows = select(*columns).where(condition).subquery()
        array = select(func.json_agg(rows.table_valued(), type_=JSON))
        arrays.append(array.label(to_camel(table.name)))
    return select(*arrays)


def _build_ownership_conditions() -> dict[Table, ColumnElement[bool]]:
    """Return, for each table that holds records of users, the condition for those of `user_id`."""
    users = SQLModel.metadata.tables["users"]
    conditions = {users: users.c.id == bindparam("user_id")}
    # sorted_tables lists a table after all tables that it references.
    for table in SQLModel.metadata.sorted_tables:
        for column in table.columns:
            for foreign_key in column.foreign_keys:
                parent_table = foreign_key.column.table
                if parent_table in conditions and not column.nullable:
                    parent_ids = select(foreign_key.column).where(conditions[parent_table])
                    conditions.setdefault(table, column.in_(parent_ids))
    return conditions

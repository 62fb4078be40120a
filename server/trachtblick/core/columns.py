"""Column types and options that several tables use."""

from enum import StrEnum

from sqlalchemy import Enum

# The `info` of a column that the data export leaves out.
SECRET_COLUMN_INFO = {"is_secret": True}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the values of `enum_class` as text."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )

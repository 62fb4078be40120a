"""Transfer of NumPy arrays to and from the grid's tables."""

from collections.abc import Iterable, Sequence
from typing import Any, cast

import numpy as np
import psycopg
from numpy.typing import NDArray
from psycopg import sql
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, SQLModel

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.cells import CELL_IDS

# Half precision rounds a temperature by at most 0.016 K, and three season rows fit into a page.
ARRAY_DTYPES = {"gts": "<f4", "sea_level_means": "<f2", "night_minima": "<f4", "is_gap": "?"}


def copy_cell_rows(
    session: Session,
    model: type[SQLModel],
    constants: dict[str, object],
    columns: dict[str, NDArray[Any]],
) -> None:
    """Insert a row for each cell that has a value in `columns["gts"]`.

    `columns` has arrays over all of `CELL_IDS`; `constants` has the values that all rows share.
    """
    cell_indexes = np.flatnonzero(~np.isnan(columns["gts"]).all(axis=1))
    values: dict[str, Sequence[object]] = {
        "cell_id": [CELL_IDS[index] for index in cell_indexes],
        **{name: [value] * len(cell_indexes) for name, value in constants.items()},
        **{name: encode_column(name, array[cell_indexes]) for name, array in columns.items()},
    }
    copy_rows(session, model, values)


def copy_rows(session: Session, model: type[SQLModel], values: dict[str, Sequence[object]]) -> None:
    """Insert the rows whose columns are `values`."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(model.__tablename__)), sql.SQL(", ").join(map(sql.Identifier, values))
    )
    with _get_driver_connection(session).cursor() as cursor, cursor.copy(statement) as copy:
        for row in zip(*values.values(), strict=True):
            copy.write_row(row)


def fetch_binary_rows(session: Session, statement: str, **parameters: object) -> list[Any]:
    """Return named tuples. SQLAlchemy would transfer the arrays as hexadecimal text."""
    connection = _get_driver_connection(session)
    try:
        with connection.cursor(binary=True, row_factory=psycopg.rows.namedtuple_row) as cursor:
            # The best plan depends on the number of cells, which a prepared plan ignores.
            return cursor.execute(statement, parameters, prepare=False).fetchall()
    except psycopg.OperationalError as error:
        session.connection().invalidate(error)
        raise OperationalError(statement, None, error) from error


def decode_arrays(name: str, encoded_arrays: Iterable[bytes | None], length: int) -> FloatArray:
    """Return [row, element] for the values of the array column `name`; None gives a row of NaN."""
    missing = np.full(length, np.nan, dtype=ARRAY_DTYPES[name]).tobytes()
    rows = [encoded or missing for encoded in encoded_arrays]
    values = np.frombuffer(b"".join(rows), dtype=ARRAY_DTYPES[name])
    return values.reshape(len(rows), length).astype(np.float32)


def encode_column(name: str, array: NDArray[Any]) -> Sequence[object]:
    if name in ARRAY_DTYPES:
        return [row.tobytes() for row in array.astype(ARRAY_DTYPES[name])]
    return list(array.tolist())


def _get_driver_connection(session: Session) -> psycopg.Connection[Any]:
    return cast(psycopg.Connection[Any], session.connection().connection.driver_connection)

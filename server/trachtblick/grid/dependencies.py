"""Validation of the parameters that the weather routes share."""

from datetime import date
from typing import Annotated, TypeVar

from fastapi import Depends, Path

from trachtblick.core.errors import ApiError
from trachtblick.grid.cells import CELL_INDEXES

Bound = TypeVar("Bound", int, date)


def check_range(name: str, value: Bound, minimum: Bound, maximum: Bound) -> None:
    if not minimum <= value <= maximum:
        raise ApiError(422, "invalid_request", f"{name} must be from {minimum} to {maximum}.")


async def provide_cell_id(cell_id: Annotated[str, Path(alias="cellId")]) -> str:
    if cell_id not in CELL_INDEXES:
        raise ApiError(404, "not_found", "cellId is not the id of a land cell.")
    return cell_id


CellIdDependency = Annotated[str, Depends(provide_cell_id)]

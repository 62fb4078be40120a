"""FastAPI dependencies of the routes below /cells/{cellId}."""

from typing import Annotated

from fastapi import Depends, Path

from trachtblick.core.errors import ApiError
from trachtblick.grid.cells import CELL_INDEXES


async def provide_cell_id(cell_id: Annotated[str, Path(alias="cellId")]) -> str:
    if cell_id not in CELL_INDEXES:
        raise ApiError(404, "not_found", "cellId is not the id of a land cell.")
    return cell_id


CellIdDependency = Annotated[str, Depends(provide_cell_id)]

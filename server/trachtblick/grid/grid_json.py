"""The JSON of `schemas.Grid`. Filling a template is ten times as fast as serialising the cells."""

from datetime import date

from pydantic_core import to_json

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.cells import CELLS
from trachtblick.grid.rounding import round_to_floats
from trachtblick.grid.schemas import GtsKind, ObservedThrough

# Within 700 m of the cell's centre. Each further decimal adds 8 kB to the compressed grid.
CENTRE_DECIMALS = 2
GRID_TEMPLATE = b'{"date":%b,"observedThrough":%b,"cells":[%b]}'
# One %b per cell, for its GTS.
CELLS_TEMPLATES = {
    kind: ",".join(
        f'{{"cellId":"{cell.id}","lat":{cell.lat:.{CENTRE_DECIMALS}f},'
        f'"lon":{cell.lon:.{CENTRE_DECIMALS}f},"gts":%b,"kind":"{kind}"}}'
        for cell in CELLS
    ).encode()
    for kind in GtsKind
}


def encode_grid(
    day: date, observed_through: ObservedThrough, gts: FloatArray, kind: GtsKind
) -> bytes:
    gts_values = to_json(round_to_floats(gts)).strip(b"[]").split(b",")
    cells = CELLS_TEMPLATES[kind] % tuple(gts_values)
    return GRID_TEMPLATE % (to_json(day), to_json(observed_through, by_alias=True), cells)

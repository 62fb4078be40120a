"""Print the cell geometry of the app.

`cellIds`, `countries` and `cornerIndexes` have one entry per cell, in the order of the API's grid
arrays. `corners` holds each [lon, lat] once; a cell's four corners run anticlockwise.
"""

import json

import numpy as np

from trachtblick.grid.cells import CELL_CENTRES_M, CELL_IDS, CELL_SIZE_M, CELLS, COORDINATE_DECIMALS
from trachtblick.grid.projection import unproject_positions

CORNER_OFFSETS_M = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * CELL_SIZE_M / 2

cell_corners = CELL_CENTRES_M[:, None] + CORNER_OFFSETS_M
corners, corner_indexes = np.unique(cell_corners.reshape(-1, 2), axis=0, return_inverse=True)
geometry = {
    "cellIds": CELL_IDS,
    "countries": [cell.country for cell in CELLS],
    "corners": unproject_positions(corners).round(COORDINATE_DECIMALS).tolist(),
    "cornerIndexes": corner_indexes.reshape(-1, 4).tolist(),
}
print(json.dumps(geometry, separators=(",", ":")))

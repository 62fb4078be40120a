"""Print trachtblick/grid/land_cells.csv from Natural Earth's countries as GeoJSON on stdin.

docs/grid.md has the command.
"""

import json
import sys
from itertools import product

import numpy as np
import shapely
from shapely.geometry import shape

from trachtblick.grid.cells import CELL_SIZE_M, GRID_ORIGIN_M, Country, format_cell_id
from trachtblick.grid.projection import project_coordinates

COUNTRY_BY_ISO_NUMBER = {"276": Country.DE, "040": Country.AT, "756": Country.CH}
OUTLINE_BUFFER_M = 2_000


def project_outline(outline: shapely.Geometry) -> shapely.Geometry:
    projected = shapely.transform(outline, lambda xy: project_coordinates(xy[:, 1], xy[:, 0]))
    return shapely.make_valid(projected)


def read_outlines() -> dict[Country, shapely.Geometry]:
    return {
        COUNTRY_BY_ISO_NUMBER[feature["id"]]: project_outline(shape(feature["geometry"]))
        for feature in json.load(sys.stdin)["features"]
        if feature.get("id") in COUNTRY_BY_ISO_NUMBER
    }


def select_country(square: shapely.Geometry, outlines: dict[Country, shapely.Geometry]) -> Country:
    """Return the country with the largest share of `square`, else the nearest."""
    return max(
        outlines,
        key=lambda country: (
            outlines[country].intersection(square).area,
            -outlines[country].distance(square),
        ),
    )


def print_land_cells() -> None:
    outlines = read_outlines()
    land = shapely.union_all(list(outlines.values())).buffer(OUTLINE_BUFFER_M)
    shapely.prepare(land)
    column_count, row_count = np.ceil((land.bounds[2:] - GRID_ORIGIN_M) / CELL_SIZE_M).astype(int)
    print("cell_id,country")
    for row_index, column_index in product(range(row_count), range(column_count)):
        corner = GRID_ORIGIN_M + CELL_SIZE_M * np.array([column_index, row_index])
        square = shapely.box(*corner, *(corner + CELL_SIZE_M))
        if land.intersects(square):
            print(f"{format_cell_id(row_index, column_index)},{select_country(square, outlines)}")


if __name__ == "__main__":
    print_land_cells()

"""Print the app's bundled outline map from Natural Earth's countries as GeoJSON on stdin.

docs/map.md has the command. The output has three features, distinguished by `kind`: the
`covered` countries, their `neighbours`, and the `uncovered` rest of the map, sea included.
"""

import json
import sys

import shapely
from shapely.geometry import mapping, shape

from dev.write_land_cells import COUNTRY_BY_ISO_NUMBER

MAP_EXTENT = shapely.box(-6, 28, 29, 62)
COVERED_TOLERANCE_DEGREES = 0.008
NEIGHBOUR_TOLERANCE_DEGREES = 0.04
MIN_NEIGHBOUR_AREA_SQUARE_DEGREES = 0.01
COORDINATE_DECIMALS = 3


def create_feature(kind: str, polygons: list[shapely.Geometry]) -> dict[str, object]:
    geometry = shapely.orient_polygons(shapely.MultiPolygon(list(shapely.get_parts(polygons))))
    rounded = shapely.transform(geometry, lambda xy: xy.round(COORDINATE_DECIMALS))
    return {"type": "Feature", "properties": {"kind": kind}, "geometry": mapping(rounded)}


def print_geography() -> None:
    covered, neighbours = [], []
    for feature in json.load(sys.stdin)["features"]:
        outline = shape(feature["geometry"])
        if feature.get("id") in COUNTRY_BY_ISO_NUMBER:
            covered.append(outline)
        else:
            # A polygon that crosses the antimeridian is a band around the globe in this format.
            parts = [part for part in shapely.get_parts(outline) if part.bounds[0] > -170]
            neighbours += [part.buffer(0).intersection(MAP_EXTENT) for part in parts]
    neighbours = [part for part in neighbours if part.area > MIN_NEIGHBOUR_AREA_SQUARE_DEGREES]
    covered = list(shapely.coverage_simplify(covered, COVERED_TOLERANCE_DEGREES))
    features = [
        create_feature("covered", covered),
        create_feature("uncovered", [MAP_EXTENT.difference(shapely.union_all(covered))]),
        create_feature(
            "neighbours", list(shapely.coverage_simplify(neighbours, NEIGHBOUR_TOLERANCE_DEGREES))
        ),
    ]
    print(json.dumps({"type": "FeatureCollection", "features": features}, separators=(",", ":")))


if __name__ == "__main__":
    print_geography()

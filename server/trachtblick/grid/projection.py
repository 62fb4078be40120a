"""Conversion between WGS 84 and EPSG:3035, the plane in which the grid measures distances."""

import numpy as np
from numpy.typing import ArrayLike
from pyproj import Transformer
from pyproj.enums import TransformDirection

from trachtblick.grid.arrays import FloatArray

_TRANSFORMER = Transformer.from_crs("EPSG:4326", "EPSG:3035", always_xy=True)


def project_coordinates(lat: ArrayLike, lon: ArrayLike) -> FloatArray:
    """Return (easting, northing) in metres on the last axis."""
    return np.stack(_TRANSFORMER.transform(lon, lat), axis=-1)


def unproject_positions(positions: FloatArray) -> FloatArray:
    """Return (lon, lat) for each (easting, northing) row of `positions`."""
    lon, lat = _TRANSFORMER.transform(
        positions[:, 0], positions[:, 1], direction=TransformDirection.INVERSE
    )
    return np.column_stack([lon, lat])

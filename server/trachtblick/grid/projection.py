"""Conversion between WGS 84 and EPSG:3035, the plane in which the grid measures distances."""

import numpy as np
from numpy.typing import ArrayLike
from pyproj import Transformer
from pyproj.enums import TransformDirection

from trachtblick.grid.arrays import FloatArray

# pyproj rebuilds a transformer in each thread, and looking up the EPSG codes would take 75 ms.
_TRANSFORMER = Transformer.from_pipeline(
    "+proj=pipeline +step +proj=unitconvert +xy_in=deg +xy_out=rad "
    "+step +proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80"
)


def project_coordinates(lat: ArrayLike, lon: ArrayLike) -> FloatArray:
    """Return (easting, northing) in metres on the last axis."""
    return np.stack(_TRANSFORMER.transform(lon, lat), axis=-1)


def unproject_positions(positions: FloatArray) -> FloatArray:
    """Return (lon, lat) for each (easting, northing) row of `positions`."""
    lon, lat = _TRANSFORMER.transform(
        positions[:, 0], positions[:, 1], direction=TransformDirection.INVERSE
    )
    return np.column_stack([lon, lat])

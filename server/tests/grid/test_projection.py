import numpy as np
from numpy.testing import assert_allclose
from pyproj import Transformer

from trachtblick.grid.projection import project_coordinates


def test_projection_is_epsg_3035():
    lats, lons = [45.8, 51.3, 55.1], [5.9, 9.5, 17.2]
    reference = Transformer.from_crs("EPSG:4326", "EPSG:3035", always_xy=True)

    positions = project_coordinates(lats, lons)

    assert_allclose(positions, np.column_stack(reference.transform(lons, lats)), rtol=0, atol=1e-6)

import { validate } from '@mapbox/mapbox-gl-style-spec';

import { createCellFeatures } from '../../../App/Components/Map/CellFeatures';
import {
  createBloomFill,
  createGtsFill,
  createNormalFill,
  STANDARD_GTS_RANGE,
} from '../../../App/Components/Map/ColorScales';
import {
  createCellLayers,
  createGroundLayers,
  createOverlayLayers,
} from '../../../App/Components/Map/MapLayers';
import { MAP_COLORS } from '../../../App/Theme';

const emptySource = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

test.each([
  ['GTS', createGtsFill(3, STANDARD_GTS_RANGE), MAP_COLORS.light],
  ['bloom', createBloomFill(3), MAP_COLORS.dark],
  ['normal', createNormalFill(3), MAP_COLORS.light],
])('the %s map is valid under the Mapbox style specification', (_, fillColor, colors) => {
  const style = {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      cells: emptySource,
      geography: emptySource,
      selection: emptySource,
      streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
    },
    layers: [
      ...createGroundLayers(colors),
      ...createCellLayers(fillColor, true),
      ...createOverlayLayers(colors, 'de'),
    ],
  };

  expect(validate(JSON.stringify(style))).toEqual([]);
});

test('a cell has a property for each frame with a value, including 0', () => {
  expect(createCellFeatures([[0], [null], [12]]).features[0].properties).toEqual({ v0: 0, v2: 12 });
});

test('the cell geometry is built once', () => {
  expect(createCellFeatures([[1]]).features[0].geometry).toBe(
    createCellFeatures([[2]]).features[0].geometry,
  );
});

/** The layers of every map: the bundled outline, the cells, and streets when zoomed in. */
import type { Language } from '../../Localization';
import {
  HATCH_IMAGE_NAME,
  type MapExpression,
  type MapLayer,
  STREETS_SOURCE_ID,
} from '../../Services/MapService';
import type { MapColors } from '../../Theme';
import { CITIES } from './Cities';

const STREETS_MINIMUM_ZOOM = 6.5;

/** Interpolates from the overview to the zoom at which the street tiles replace the outline. */
function createZoomInterpolation(
  overviewValue: number | string,
  detailValue: number | string,
): MapExpression {
  return ['interpolate', ['linear'], ['zoom'], 7, overviewValue, 9, detailValue];
}

function createKindFilter(kind: string): MapExpression {
  return ['==', ['get', 'kind'], kind];
}

function createClassFilter(...classes: string[]): MapExpression {
  return ['match', ['get', 'class'], classes, true, false];
}

export function createGroundLayers(colors: MapColors): MapLayer[] {
  return [{ id: 'ground', type: 'background', paint: { 'background-color': colors.land } }];
}

export function createCellLayers(fillColor: MapExpression, isHatched: boolean): MapLayer[] {
  return [
    {
      id: 'cells',
      type: 'fill',
      source: 'cells',
      paint: {
        'fill-color': fillColor,
        'fill-antialias': false,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 7, 1, 9, 0.6, 13, 0.2],
      },
    },
    {
      id: 'forecast-hatch',
      type: 'fill',
      source: 'cells',
      paint: {
        'fill-pattern': HATCH_IMAGE_NAME,
        'fill-antialias': false,
        'fill-opacity': isHatched ? 1 : 0,
      },
    },
  ];
}

/** The sea and the neighbours cover the parts of the border cells that lie outside the countries. */
function createOutlineLayers(colors: MapColors): MapLayer[] {
  const opacity = createZoomInterpolation(1, 0);
  const source = 'geography';
  return [
    {
      id: 'sea',
      type: 'fill',
      source,
      filter: createKindFilter('uncovered'),
      paint: { 'fill-color': colors.sea, 'fill-opacity': opacity },
    },
    {
      id: 'neighbours',
      type: 'fill',
      source,
      filter: createKindFilter('neighbours'),
      paint: { 'fill-color': colors.land, 'fill-opacity': opacity },
    },
    {
      id: 'neighbour-borders',
      type: 'line',
      source,
      filter: createKindFilter('neighbours'),
      paint: { 'line-color': colors.neighbourBorder, 'line-width': 0.8, 'line-opacity': opacity },
    },
    {
      id: 'borders',
      type: 'line',
      source,
      filter: createKindFilter('covered'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.border,
        'line-width': 1,
        'line-opacity': createZoomInterpolation(1, 0.3),
      },
    },
  ];
}

function createStreetLayers(colors: MapColors, language: Language): MapLayer[] {
  const streets = { source: STREETS_SOURCE_ID, minzoom: STREETS_MINIMUM_ZOOM };
  const isBundledCity: MapExpression = [
    'match',
    ['get', 'name'],
    CITIES.map(city => city.de),
    true,
    false,
  ];
  const roadWidth: MapExpression = ['interpolate', ['exponential', 1.5], ['zoom'], 7, 0.6, 17, 9];
  return [
    {
      ...streets,
      id: 'woodland',
      type: 'fill',
      'source-layer': 'landuse',
      minzoom: 10,
      filter: createClassFilter('wood', 'park', 'scrub'),
      paint: { 'fill-color': colors.woodland, 'fill-opacity': 0.25 },
    },
    {
      ...streets,
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      paint: { 'fill-color': colors.water },
    },
    {
      ...streets,
      id: 'waterways',
      type: 'line',
      'source-layer': 'waterway',
      paint: { 'line-color': colors.water, 'line-width': 1.2 },
    },
    {
      ...streets,
      id: 'buildings',
      type: 'fill',
      'source-layer': 'building',
      minzoom: 14,
      paint: { 'fill-color': colors.building },
    },
    {
      ...streets,
      id: 'roads',
      type: 'line',
      'source-layer': 'road',
      filter: createClassFilter(
        'motorway',
        'trunk',
        'primary',
        'secondary',
        'tertiary',
        'street',
        'street_limited',
        'service',
        'track',
      ),
      paint: { 'line-color': colors.road, 'line-width': roadWidth },
    },
    {
      ...streets,
      id: 'settlements',
      type: 'symbol',
      'source-layer': 'place_label',
      filter: [
        'all',
        createClassFilter('settlement', 'settlement_subdivision'),
        ['!', isBundledCity],
      ],
      layout: {
        'text-field': ['coalesce', ['get', `name_${language}`], ['get', 'name']],
        'text-size': 14,
        'text-padding': 12,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.4,
      },
    },
  ];
}

export function createOverlayLayers(colors: MapColors, language: Language): MapLayer[] {
  return [
    ...createOutlineLayers(colors),
    ...createStreetLayers(colors, language),
    {
      id: 'selection-halo',
      type: 'line',
      source: 'selection',
      paint: { 'line-color': colors.labelHalo, 'line-width': 5 },
    },
    {
      id: 'selection',
      type: 'line',
      source: 'selection',
      paint: { 'line-color': colors.label, 'line-width': 2 },
    },
  ];
}

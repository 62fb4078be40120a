import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** The vector source with Mapbox's street tiles, which the adapter adds to every map. */
export const STREETS_SOURCE_ID = 'streets';
/** The `fill-pattern` image that the adapter adds to every map. */
export const HATCH_IMAGE_NAME = 'hatch';
/** The area that the bundled outline covers. The map cannot leave it. */
export const MAP_EXTENT: MapBounds = {
  southWest: { lat: 28, lon: -6 },
  northEast: { lat: 62, lon: 29 },
};

/** An expression of the Mapbox style specification. */
export type MapExpression = [string, ...unknown[]];

type MapProperties = Record<string, string | number | boolean | MapExpression>;

/** A layer of the Mapbox style specification. */
export interface MapLayer {
  id: string;
  type: 'background' | 'fill' | 'line' | 'symbol';
  source?: string;
  'source-layer'?: string;
  minzoom?: number;
  filter?: MapExpression;
  layout?: MapProperties;
  paint: MapProperties;
}

export interface MapMarker extends Coordinates {
  id: string;
  element: ReactElement;
  /** Lets touches through to the map. */
  isPassive?: boolean;
}

export type MapCamera = { bounds: MapBounds } | { center: Coordinates; zoom: number };

export interface MapViewProps {
  /** GeoJSON by source id. A source is uploaded again only when its object identity changes. */
  sources: Record<string, FeatureCollection>;
  /** In drawing order. The ids and their order stay the same while the map is mounted. */
  layers: MapLayer[];
  markers: MapMarker[];
  /** The map moves whenever the object identity of `camera` changes. */
  camera: MapCamera;
  /** The heights that controls cover at the top and bottom of the map. */
  padding: { top: number; bottom: number };
  onPress: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;

/** Returns the GeoJSON order, `[lon, lat]`. */
export function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

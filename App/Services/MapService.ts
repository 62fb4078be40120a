import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { ThemeName } from '../Theme';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** An expression of the Mapbox style specification. */
export type MapExpression = [string, ...unknown[]];

/** A layer of the Mapbox style specification. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'background';
  source?: string;
  filter?: MapExpression;
  paint: Record<string, string | number | boolean | MapExpression>;
}

export interface MapMarker extends Coordinates {
  id: string;
  element: ReactElement;
}

export type MapCamera =
  | { bounds: { southWest: Coordinates; northEast: Coordinates } }
  | { center: Coordinates; zoom: number };

export interface MapViewProps {
  themeName: ThemeName;
  /** GeoJSON by source id. A source is uploaded again only when its object identity changes. */
  sources: Record<string, FeatureCollection>;
  /** In drawing order, above the base map's areas and below its labels. */
  layers: MapLayer[];
  /** Image files by the name that `fill-pattern` uses. */
  images?: Record<string, string>;
  markers: MapMarker[];
  /** The map moves whenever the object identity of `camera` changes. */
  camera: MapCamera;
  /** The heights that controls cover at the top and bottom of the map. */
  padding: { top: number; bottom: number };
  /** Draws on a blank background, without requesting the base map. */
  isBaseMapHidden: boolean;
  /** Called when the base map cannot be loaded. */
  onBaseMapError: () => void;
  onPress: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;

import {
  BackgroundLayer,
  FillLayer,
  Images,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
  VectorSource,
} from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { type ElementType, memo, type ReactElement, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import hatchImage from '../../Assets/Map/hatch.png';
import {
  convertToPosition,
  type Coordinates,
  HATCH_IMAGE_NAME,
  type MapLayer,
  type MapViewComponent,
  type MapViewProps,
  STREETS_SOURCE_ID,
} from '../MapService';
import { MapboxCamera } from './MapboxCamera';

// A local style needs no request, so the heatmap is drawn even when the tiles fail to load.
const EMPTY_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [],
});
const STREETS_URL = 'mapbox://mapbox.mapbox-streets-v8';
const IMAGES = { [HATCH_IMAGE_NAME]: hatchImage };
const LOGO_LEFT = 8;
const ATTRIBUTION_LEFT = 96;

const LAYER_COMPONENTS: Record<MapLayer['type'], ElementType> = {
  background: BackgroundLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

/** @rnmapbox/maps takes layout and paint properties as one object with camelCase keys. */
function convertToStyle({ layout, paint }: MapLayer): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

const Layer = memo(({ layer }: { layer: MapLayer }): ReactElement => {
  const LayerComponent = LAYER_COMPONENTS[layer.type];
  return (
    <LayerComponent
      id={layer.id}
      sourceID={layer.source}
      sourceLayerID={layer['source-layer']}
      minZoomLevel={layer.minzoom}
      filter={layer.filter}
      style={convertToStyle(layer)}
    />
  );
});

function getCoordinates({ geometry }: Feature<Point>): Coordinates {
  return { lon: geometry.coordinates[0], lat: geometry.coordinates[1] };
}

function MapboxMap({
  sources,
  layers,
  markers,
  camera,
  padding,
  onPress,
  onLongPress,
  size,
}: MapViewProps & { size: LayoutRectangle }): ReactElement {
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={EMPTY_STYLE_JSON}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: padding.bottom, left: LOGO_LEFT }}
      attributionPosition={{ bottom: padding.bottom, left: ATTRIBUTION_LEFT }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={feature => onPress(getCoordinates(feature))}
      onLongPress={feature => onLongPress?.(getCoordinates(feature))}
    >
      <MapboxCamera camera={camera} padding={padding} size={size} isStyleLoaded={isStyleLoaded} />
      <Images images={IMAGES} />
      <VectorSource id={STREETS_SOURCE_ID} url={STREETS_URL} />
      {/* A ShapeSource serializes its shape on every render, so the layers are not its children. */}
      {Object.entries(sources).map(([id, shape]) => (
        <ShapeSource key={id} id={id} shape={shape} tolerance={0} />
      ))}
      {layers.map(layer => (
        <Layer key={layer.id} layer={layer} />
      ))}
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={convertToPosition(marker)}
          allowOverlap
          pointerEvents={marker.isPassive ? 'none' : 'auto'}
        >
          {marker.element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Returns null without `accessToken`: mounting a Mapbox view without one crashes on Android. */
export function createMapboxMap(accessToken: string | null): MapViewComponent | null {
  if (!accessToken) {
    return null;
  }
  // Runs once: on Android, every setTelemetryEnabled call creates a map view and never destroys it.
  let configuration: Promise<void> | undefined;

  return function ConfiguredMapboxMap(props) {
    const [isConfigured, setIsConfigured] = useState(false);
    const [size, setSize] = useState<LayoutRectangle | null>(null);
    useEffect(() => {
      configuration ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
      configuration.then(() => setIsConfigured(true));
    }, []);
    return (
      <View style={StyleSheet.absoluteFill} onLayout={event => setSize(event.nativeEvent.layout)}>
        {isConfigured && size && <MapboxMap {...props} size={size} />}
      </View>
    );
  };
}

import {
  BackgroundLayer,
  Camera,
  type CameraStop,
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
import {
  type ComponentProps,
  type ElementType,
  memo,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import hatchImage from '../../Assets/Map/hatch.png';
import {
  convertToPosition,
  type Coordinates,
  HATCH_IMAGE_NAME,
  MAP_EXTENT,
  type MapCamera,
  type MapLayer,
  type MapViewComponent,
  type MapViewProps,
  STREETS_SOURCE_ID,
} from '../MapService';

// A local style needs no request, so the heatmap is drawn even when the tiles fail to load.
const EMPTY_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [],
});
const STREETS_URL = 'mapbox://mapbox.mapbox-streets-v8';
const IMAGES = { [HATCH_IMAGE_NAME]: hatchImage };
const MAXIMUM_BOUNDS = {
  ne: convertToPosition(MAP_EXTENT.northEast),
  sw: convertToPosition(MAP_EXTENT.southWest),
};
const CAMERA_ANIMATION_MS = 400;
const EDGE_PADDING = 8;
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

function createCameraStop(camera: MapCamera, { top, bottom }: MapViewProps['padding']): CameraStop {
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: EDGE_PADDING,
    paddingRight: EDGE_PADDING,
  };
  return 'bounds' in camera
    ? {
        padding,
        bounds: {
          ne: convertToPosition(camera.bounds.northEast),
          sw: convertToPosition(camera.bounds.southWest),
        },
      }
    : { padding, centerCoordinate: convertToPosition(camera.center), zoomLevel: camera.zoom };
}

function getCoordinates({ geometry }: Feature<Point>): Coordinates {
  return { lon: geometry.coordinates[0], lat: geometry.coordinates[1] };
}

function MapCameraControl({
  camera,
  padding,
}: Pick<MapViewProps, 'camera' | 'padding'>): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const appliedCamera = useRef(camera);
  const [initialStop] = useState<ComponentProps<typeof Camera>['defaultSettings']>(() =>
    createCameraStop(camera, padding),
  );
  useEffect(() => {
    if (appliedCamera.current !== camera) {
      appliedCamera.current = camera;
      cameraRef.current?.setCamera({
        ...createCameraStop(camera, padding),
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
  }, [camera, padding]);
  return <Camera ref={cameraRef} defaultSettings={initialStop} maxBounds={MAXIMUM_BOUNDS} />;
}

function MapboxMap({
  sources,
  layers,
  markers,
  camera,
  padding,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={EMPTY_STYLE_JSON}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: padding.bottom, left: EDGE_PADDING }}
      attributionPosition={{ bottom: padding.bottom, left: ATTRIBUTION_LEFT }}
      onPress={feature => onPress(getCoordinates(feature))}
      onLongPress={feature => onLongPress?.(getCoordinates(feature))}
    >
      <MapCameraControl camera={camera} padding={padding} />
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
export function createMapboxMap(accessToken: string | null | undefined): MapViewComponent | null {
  if (!accessToken) {
    return null;
  }
  return function ConfiguredMapboxMap(props) {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      setAccessToken(accessToken).then(() => {
        setTelemetryEnabled(false);
        setIsConfigured(true);
      });
    }, []);
    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}

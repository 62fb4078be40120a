/** The preview's stand-in for Mapbox: maplibre-gl with the same layers and no street tiles. */
import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type FitBoundsOptions,
  type LngLat,
  Map as MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import hatchUrl from '../../App/Assets/Map/hatch@2x.png';
import {
  convertToPosition,
  type Coordinates,
  HATCH_IMAGE_NAME,
  MAP_EXTENT,
  type MapBounds,
  type MapViewProps,
  STREETS_SOURCE_ID,
} from '../../App/Services/MapService';
import { PreviewMarker } from './PreviewMarker';
import { subscribeToPresses } from './subscribeToPresses';

setWorkerUrl(workerUrl);

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

/** The container element exposes the map, so that end-to-end tests can read what is drawn. */
export type PreviewMapElement = HTMLDivElement & { map?: MapLibreMap };

function convertBounds({ southWest, northEast }: MapBounds): [[number, number], [number, number]] {
  return [convertToPosition(southWest), convertToPosition(northEast)];
}

function convertLngLat({ lat, lng }: LngLat): Coordinates {
  return { lat, lon: lng };
}

export function PreviewMap({
  sources,
  layers,
  markers,
  camera,
  padding,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<PreviewMapElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const handlePress = useEffectEvent((position: LngLat) => onPress(convertLngLat(position)));
  const handleLongPress = useEffectEvent((position: LngLat) =>
    onLongPress?.(convertLngLat(position)),
  );
  const getCameraOptions = useEffectEvent((): FitBoundsOptions => ({
    padding: { ...padding, left: 8, right: 8 },
    animate: false,
  }));

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      maxBounds: convertBounds(MAP_EXTENT),
      attributionControl: false,
      dragRotate: false,
    });
    subscribeToPresses(
      newMap,
      position => handlePress(position),
      position => handleLongPress(position),
    );
    Promise.all([newMap.loadImage(hatchUrl), newMap.once('load')]).then(([image]) => {
      newMap.addImage(HATCH_IMAGE_NAME, image.data, { pixelRatio: 2 });
      container.map = newMap;
      setMap(newMap);
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    // setStyle applies only the difference to the current style.
    map?.setStyle(
      {
        version: 8,
        transition: { duration: 0 },
        sources: Object.fromEntries(
          Object.entries(sources).map(([id, data]) => [
            id,
            { type: 'geojson', data, tolerance: 0 },
          ]),
        ),
        layers: layers.filter(layer => layer.source !== STREETS_SOURCE_ID),
      } as StyleSpecification,
      { validate: false },
    );
  }, [map, sources, layers]);

  useEffect(() => {
    if ('bounds' in camera) {
      map?.fitBounds(convertBounds(camera.bounds), getCameraOptions());
    } else {
      map?.jumpTo({ center: convertToPosition(camera.center), zoom: camera.zoom });
    }
  }, [map, camera]);

  return (
    <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE}>
      {map && markers.map(marker => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

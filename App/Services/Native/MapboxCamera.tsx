import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { convertToPosition, type MapBounds, type MapViewProps } from '../MapService';

// The native SDKs constrain only the centre. These limits keep the view near the bundled outline.
const CENTER_BOUNDS = { ne: [18, 56], sw: [5, 45] };
const MINIMUM_ZOOM = 3.5;

const ANIMATION_DURATION_MS = 400;
const HORIZONTAL_PADDING = 8;
const WORLD_SIZE_AT_ZOOM_0 = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface MapboxCameraProps extends Pick<MapViewProps, 'camera' | 'padding'> {
  size: { width: number; height: number };
  isStyleLoaded: boolean;
}

/** Returns the Web Mercator y coordinate in radians. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

/** The native SDKs fit bounds before they know the view's size, which gives a wrong zoom. */
function fitBounds({ southWest, northEast }: MapBounds, width: number, height: number): CameraStop {
  const southY = projectLatitude(southWest.lat);
  const northY = projectLatitude(northEast.lat);
  const pointsPerRadian = Math.min(
    width / ((northEast.lon - southWest.lon) * RADIANS_PER_DEGREE),
    height / (northY - southY),
  );
  const worldSize = Math.max(2 * Math.PI * pointsPerRadian, WORLD_SIZE_AT_ZOOM_0);
  return {
    centerCoordinate: convertToPosition({
      lat: Math.atan(Math.sinh((southY + northY) / 2)) / RADIANS_PER_DEGREE,
      lon: (southWest.lon + northEast.lon) / 2,
    }),
    zoomLevel: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0),
  };
}

function createCameraStop({ camera, padding, size }: MapboxCameraProps): CameraStop {
  const width = size.width - 2 * HORIZONTAL_PADDING;
  const height = size.height - padding.top - padding.bottom;
  return {
    ...('bounds' in camera
      ? fitBounds(camera.bounds, width, height)
      : { centerCoordinate: convertToPosition(camera.center), zoomLevel: camera.zoom }),
    padding: {
      paddingTop: padding.top,
      paddingBottom: padding.bottom,
      paddingLeft: HORIZONTAL_PADDING,
      paddingRight: HORIZONTAL_PADDING,
    },
  };
}

export function MapboxCamera(props: MapboxCameraProps): ReactElement {
  const { camera, isStyleLoaded } = props;
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => createCameraStop(props));
  const moveCamera = useEffectEvent(() =>
    cameraRef.current?.setCamera({
      ...createCameraStop(props),
      animationDuration: ANIMATION_DURATION_MS,
    }),
  );

  // Also runs after the style has loaded, because Android can lose `defaultSettings` before that.
  useEffect(() => {
    if (isStyleLoaded) {
      moveCamera();
    }
  }, [camera, isStyleLoaded]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      maxBounds={CENTER_BOUNDS}
      minZoomLevel={MINIMUM_ZOOM}
    />
  );
}

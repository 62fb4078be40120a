import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../App/Services/MapService';

export function PreviewMarker({
  map,
  marker,
}: {
  map: MapLibreMap;
  marker: MapMarker;
}): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const { lat, lon, isPassive } = marker;

  useEffect(() => {
    container.style.pointerEvents = isPassive ? 'none' : 'auto';
    container.style.zIndex = isPassive ? '0' : '1';
    const mapMarker = new Marker({ element: container }).setLngLat([lon, lat]).addTo(map);
    return () => {
      mapMarker.remove();
    };
  }, [container, map, lat, lon, isPassive]);

  return createPortal(marker.element, container);
}

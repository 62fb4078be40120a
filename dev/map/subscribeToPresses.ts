import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

/** Reports presses on the map itself, not on its markers. maplibre-gl has no long-press event. */
export function subscribeToPresses(
  map: MapLibreMap,
  onPress: (position: LngLat) => void,
  onLongPress: (position: LngLat) => void,
): void {
  let timeoutId: number | undefined;
  let isLongPress = false;

  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, ({ lngLat }) => {
      isLongPress = false;
      clearTimeout(timeoutId);
      timeoutId = window.setTimeout(() => {
        isLongPress = true;
        onLongPress(lngLat);
      }, LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'touchend', 'movestart'] as const) {
    map.on(type, () => clearTimeout(timeoutId));
  }
  map.on('click', ({ lngLat, originalEvent }) => {
    if (!isLongPress && originalEvent.target === map.getCanvas()) {
      onPress(lngLat);
    }
  });
}

import type { FeatureCollection } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import geography from '../../Assets/Map/geography.json';
import { useFormatter } from '../../Helpers/Formatter';
import type { MapCamera, MapExpression, MapViewProps } from '../../Services/MapService';
import { useServices } from '../../Services/Services';
import { MAP_COLORS, useThemeName } from '../../Theme';
import { EmptyState } from '../EmptyState';
import { type CellValues, createCellFeatures, createSelectionFeatures } from './CellFeatures';
import { CITIES } from './Cities';
import { CityLabel } from './CityLabel';
import { createCellLayers, createGroundLayers, createOverlayLayers } from './MapLayers';

export const COVERAGE_CAMERA: MapCamera = {
  bounds: { southWest: { lat: 45.8, lon: 5.9 }, northEast: { lat: 55.1, lon: 17.2 } },
};

export interface Heatmap {
  /** A new array uploads the cells again; `fillColor` alone selects among the frames. */
  frames: CellValues[];
  fillColor: MapExpression;
  isHatched: boolean;
}

interface CoverageMapProps extends Omit<MapViewProps, 'sources' | 'layers'> {
  heatmap?: Heatmap;
  selectedCellIndex?: number | null;
}

const NO_FRAMES: CellValues[] = [];
const TRANSPARENT: MapExpression = ['rgba', 0, 0, 0, 0];

/** The map of the three countries. It fills its parent. */
export function CoverageMap({
  heatmap,
  selectedCellIndex = null,
  markers,
  padding,
  ...mapProps
}: CoverageMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { language } = useFormatter();
  const { MapView } = useServices();
  const windowWidth = useWindowDimensions().width;
  const colors = MAP_COLORS[useThemeName()];
  const { frames = NO_FRAMES, fillColor = TRANSPARENT, isHatched = false } = heatmap ?? {};

  const cells = useMemo(() => createCellFeatures(frames), [frames]);
  const selection = useMemo(() => createSelectionFeatures(selectedCellIndex), [selectedCellIndex]);
  const sources = useMemo(
    () => ({ geography: geography as FeatureCollection, cells, selection }),
    [cells, selection],
  );
  const groundLayers = useMemo(() => createGroundLayers(colors), [colors]);
  const overlayLayers = useMemo(() => createOverlayLayers(colors, language), [colors, language]);
  const layers = useMemo(
    () => [...groundLayers, ...createCellLayers(fillColor, isHatched), ...overlayLayers],
    [groundLayers, fillColor, isHatched, overlayLayers],
  );
  const cityMarkers = useMemo(
    () =>
      CITIES.map(city => ({
        id: city.en,
        lat: city.lat,
        lon: city.lon,
        isPassive: true,
        element: <CityLabel name={city[language]} />,
      })),
    [language],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: colors.land }]}>
      {MapView ? (
        <MapView
          // A new window width, as on a foldable phone, fits the camera again.
          key={windowWidth}
          sources={sources}
          layers={layers}
          markers={[...cityMarkers, ...markers]}
          padding={padding}
          {...mapProps}
        />
      ) : (
        <View
          style={[styles.explanation, { paddingTop: padding.top, paddingBottom: padding.bottom }]}
        >
          <EmptyState
            icon="map-marker-off-outline"
            title={t('noToken.title')}
            message={t('noToken.message')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' }, explanation: { flex: 1 } });

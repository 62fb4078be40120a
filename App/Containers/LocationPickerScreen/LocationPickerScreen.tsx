import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { ApiaryPin } from '../../Components/Map/ApiaryPin';
import { createGtsFill, STANDARD_GTS_RANGE } from '../../Components/Map/ColorScales';
import { COVERAGE_CAMERA, CoverageMap } from '../../Components/Map/CoverageMap';
import { Notice } from '../../Components/Notice';
import { Screen } from '../../Components/Screen';
import { useFormatter } from '../../Helpers/Formatter';
import { findCellIndex } from '../../Models/Cells';
import type { MapCamera } from '../../Services/MapService';
import { useRefreshGridOutlookQuery } from '../../Stores/Grid/GridApi';
import { selectGridOutlook } from '../../Stores/Grid/GridSlice';
import { useAppSelector } from '../../Stores/Hooks';
import { spacing } from '../../Theme';
import type { ScreenProps } from '../Root/Routes';

const KNOWN_POSITION_ZOOM = 6.5;
const MAP_PADDING = { top: spacing.single, bottom: spacing.single };

export function LocationPickerScreen({
  route: { params },
}: ScreenProps<'LocationPicker'>): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const { formatPosition } = useFormatter();
  const navigation = useNavigation();
  const [coordinates, setCoordinates] = useState(params?.coordinates);
  const [camera] = useState<MapCamera>(
    coordinates ? { center: coordinates, zoom: KNOWN_POSITION_ZOOM } : COVERAGE_CAMERA,
  );
  const isCovered = coordinates !== undefined && findCellIndex(coordinates) !== null;
  useRefreshGridOutlookQuery();
  const outlook = useAppSelector(selectGridOutlook);
  const heatmap = useMemo(
    () =>
      outlook
        ? {
            frames: [outlook.days[0].gts],
            fillColor: createGtsFill(0, STANDARD_GTS_RANGE),
            isHatched: false,
          }
        : undefined,
    [outlook],
  );

  function confirmPosition(): void {
    const isChanged = coordinates !== params?.coordinates;
    navigation.dispatch(
      StackActions.popTo('ApiaryEdit', isChanged ? { coordinates } : {}, { merge: true }),
    );
  }

  const footer = (
    <>
      {!coordinates && <Notice icon="gesture-tap" message={t('picker.hint')} />}
      {coordinates && isCovered && (
        <Notice tone="success" icon="map-marker-outline" message={formatPosition(coordinates)} />
      )}
      {coordinates && !isCovered && (
        <Notice
          tone="danger"
          icon="map-marker-off-outline"
          message={t('common:errors.outside_coverage')}
        />
      )}
      <Button label={t('picker.confirm')} isDisabled={!isCovered} onPress={confirmPosition} />
    </>
  );

  return (
    <Screen title={t('picker.title')} isScrollable={false} footer={footer}>
      <CoverageMap
        heatmap={heatmap}
        camera={camera}
        padding={MAP_PADDING}
        markers={
          coordinates
            ? [
                {
                  id: 'position',
                  ...coordinates,
                  isPassive: true,
                  element: <ApiaryPin label={t('picker.pin')} />,
                },
              ]
            : []
        }
        onPress={setCoordinates}
        onLongPress={setCoordinates}
      />
    </Screen>
  );
}

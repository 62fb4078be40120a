import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../Components/Chip';
import { ChipRow } from '../../Components/ChipRow';
import { CONTROLS_FONT_SCALE, FontScaleLimitContext } from '../../Components/FontScaleLimit';
import { COVERAGE_CAMERA, CoverageMap } from '../../Components/Map/CoverageMap';
import { SkeletonBlock } from '../../Components/Skeleton';
import { findCellIndex } from '../../Models/Cells';
import type { GridOutlook, PlantId } from '../../Models/Generated/api';
import type { Coordinates } from '../../Services/MapService';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { BloomPlantPicker } from './BloomPlantPicker';
import { CellSheet } from './CellSheet';
import { FirstSteps } from './FirstSteps';
import { ForecastControls } from './ForecastControls';
import { getSeasonalPlantId } from './getSeasonalPlantId';
import { HistoryControls } from './HistoryControls';
import { LayerLegend } from './LayerLegend';
import { LayerStatus } from './LayerStatus';
import { ESTIMATED_PANEL_HEIGHT, LAYER_ROW_HEIGHT, useStyles } from './MapScreenStyle';
import { SourceCredit } from './SourceCredit';
import { useApiaryMarkers } from './useApiaryMarkers';
import { useGtsScale } from './useGtsScale';
import { LAYER_NAMES, type LayerName, useHeatmap } from './useHeatmap';
import { useHistoryPlayback } from './useHistoryPlayback';

interface MapContentProps {
  /** Null until the first download ends. */
  outlook: GridOutlook | null;
  checkedAt: number | null;
  notice: ReactNode;
}

interface CellSelection {
  cellIndex: number;
  coordinates: Coordinates;
  /** The selection stays set while the sheet closes. */
  isOpen: boolean;
}

export function MapContent({ outlook, checkedAt, notice }: MapContentProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const markers = useApiaryMarkers();
  const [layerName, setLayerName] = useState<LayerName>('gts');
  const [chosenPlantId, setChosenPlantId] = useState<PlantId | null>(null);
  const [forecastDayIndex, setForecastDayIndex] = useState(0);
  const [selection, setSelection] = useState<CellSelection | null>(null);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  const bloomPlantId = chosenPlantId ?? getSeasonalPlantId(today);
  const isHistory = layerName === 'history';
  const playback = useHistoryPlayback(today, isHistory);
  const days = isHistory ? playback.days : outlook?.days;
  const dayIndex = isHistory ? playback.dayIndex : forecastDayIndex;
  const day = days?.[dayIndex];
  const gtsScale = useGtsScale(day?.gts);
  const { heatmap, layerQuery } = useHeatmap(
    layerName,
    days,
    dayIndex,
    gtsScale.range,
    bloomPlantId,
  );

  function selectCell(coordinates: Coordinates): void {
    const cellIndex = findCellIndex(coordinates);
    if (cellIndex !== null && day) {
      playback.pause();
      setSelection({ cellIndex, coordinates, isOpen: true });
    }
  }

  function closeSheet(): void {
    setSelection(selection && { ...selection, isOpen: false });
  }

  function addApiary(coordinates: Coordinates): void {
    closeSheet();
    if (findCellIndex(coordinates) === null) {
      dispatch(toastShown({ kind: 'error', message: t('common:errors.outside_coverage') }));
    } else {
      navigation.navigate('ApiaryEdit', { coordinates });
    }
  }

  return (
    <FontScaleLimitContext value={CONTROLS_FONT_SCALE}>
      <CoverageMap
        heatmap={heatmap}
        selectedCellIndex={selection?.isOpen ? selection.cellIndex : null}
        markers={markers}
        camera={COVERAGE_CAMERA}
        padding={{ top: LAYER_ROW_HEIGHT, bottom: panelHeight }}
        onPress={selectCell}
        onLongPress={addApiary}
      />
      <View style={styles.topControls}>
        <ChipRow>
          {LAYER_NAMES.map(name => (
            <Chip
              key={name}
              role="tab"
              label={t(`layers.${name}`)}
              isSelected={name === layerName}
              onPress={() => setLayerName(name)}
            />
          ))}
        </ChipRow>
        {notice}
        {layerName === 'gts' && <FirstSteps />}
        {layerName === 'bloom' && (
          <View style={styles.plantPicker}>
            <BloomPlantPicker plantId={bloomPlantId} onSelect={setChosenPlantId} />
          </View>
        )}
        <LayerStatus query={isHistory ? playback.query : layerQuery} heatmap={heatmap} />
      </View>
      <View
        style={styles.bottomControls}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {outlook && checkedAt !== null && (
          <SourceCredit attribution={outlook.attribution} checkedAt={checkedAt} />
        )}
        <View style={styles.panel}>
          {isHistory && <HistoryControls playback={playback} />}
          {!isHistory && outlook && (
            <ForecastControls
              outlook={outlook}
              today={today}
              dayIndex={forecastDayIndex}
              onChangeDayIndex={setForecastDayIndex}
            />
          )}
          {!isHistory && !outlook && (
            <View
              accessible
              role="progressbar"
              aria-label={t('common:loading')}
              style={styles.panelSkeleton}
            >
              <SkeletonBlock width="45%" height={20} />
              <SkeletonBlock height={28} />
            </View>
          )}
          <LayerLegend layerName={layerName} gtsScale={gtsScale} />
        </View>
      </View>
      {selection && day && (
        <CellSheet
          isVisible={selection.isOpen}
          cellIndex={selection.cellIndex}
          day={day}
          gridOutlook={isHistory ? null : outlook}
          bloomPlantId={layerName === 'bloom' ? bloomPlantId : undefined}
          onAddApiary={() => addApiary(selection.coordinates)}
          onClose={closeSheet}
        />
      )}
    </FontScaleLimitContext>
  );
}

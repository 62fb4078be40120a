import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { NormalBadge } from '../../Components/NormalBadge';
import { Notice } from '../../Components/Notice';
import { useFormatter } from '../../Helpers/Formatter';
import { CELL_COUNTRIES, CELL_IDS } from '../../Models/Cells';
import type { GridDay, GridOutlook, PlantId } from '../../Models/Generated/api';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { useGetCellOutlookQuery } from '../../Stores/Grid/GridApi';
import { useAppSelector } from '../../Stores/Hooks';
import { keepDatesTogether } from '../Shared/keepDatesTogether';
import { CellBloomRow, CellThresholdRow } from './CellRows';
import { describeDayKind } from './DayTexts';
import { useStyles } from './MapScreenStyle';

interface CellSheetProps {
  isVisible: boolean;
  cellIndex: number;
  day: GridDay;
  /** Null for a past day, which has no estimates. */
  gridOutlook: GridOutlook | null;
  /** The plant of the bloom layer. Without it, the sheet shows the next bloom. */
  bloomPlantId?: PlantId;
  onAddApiary: () => void;
  onClose: () => void;
}

export function CellSheet({
  isVisible,
  cellIndex,
  day,
  gridOutlook,
  bloomPlantId,
  onAddApiary,
  onClose,
}: CellSheetProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const gts = day.gts[cellIndex];
  const hasEstimates = gridOutlook !== null && gts !== null;
  const {
    currentData: cellOutlook,
    isError,
    isFetching,
    refetch,
  } = useGetCellOutlookQuery(hasEstimates ? CELL_IDS[cellIndex] : skipToken);
  const isLoading = isFetching && !cellOutlook;
  const dateText = formatter.formatDate(day.date, gridOutlook ? 'weekdayDayMonth' : 'dayMonthYear');
  const kindText =
    gridOutlook &&
    describeDayKind(day, gridOutlook.observedThrough[CELL_COUNTRIES[cellIndex]], today, formatter);

  const header = (
    <View style={styles.cellHeader}>
      <AppText role="heading" variant="headline" style={styles.cellValue}>
        {formatter.formatGts(gts)}
        <AppText color="textSecondary"> {t('common:gts')}</AppText>
      </AppText>
      <NormalBadge daysAhead={cellOutlook?.daysAheadOfNormal ?? null} />
    </View>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      backdropOpacity={0}
      header={header}
      footer={<Button icon="plus" label={t('cell.addApiary')} onPress={onAddApiary} />}
    >
      <AppText variant="secondary" color="textSecondary" style={styles.cellDate}>
        {keepDatesTogether(kindText ? `${dateText} · ${kindText}` : dateText)}
      </AppText>
      {gts === null && <Notice message={t('cell.noValue')} />}
      {hasEstimates && (
        <CellThresholdRow gts={gts} cellOutlook={cellOutlook} today={today} isLoading={isLoading} />
      )}
      {hasEstimates && (cellOutlook || isLoading) && (
        <CellBloomRow cellOutlook={cellOutlook} plantId={bloomPlantId} today={today} />
      )}
      {isError && !cellOutlook && !isLoading && (
        <Notice
          icon="cloud-off-outline"
          message={t('cell.detailsFailed')}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
    </BottomSheet>
  );
}

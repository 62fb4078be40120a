import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { Notice } from '../../Components/Notice';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { Screen } from '../../Components/Screen';
import { SeasonChip } from '../../Components/SeasonChip';
import { FIRST_SEASON, getSeason, type IsoDate } from '../../Helpers/Dates';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useFormatter } from '../../Helpers/Formatter';
import type { PlantId } from '../../Models/Generated/api';
import { getPlantName, PLANTS_BY_ID } from '../../Models/Plants';
import { getErrorCode } from '../../Services/ApiService';
import {
  useGetBloomRecordsQuery,
  useSaveBloomRecordMutation,
} from '../../Stores/Apiaries/BloomRecordsApi';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import type { ScreenProps } from '../Root/Routes';
import { ApiaryLoader, type LoadedApiary } from '../Shared/ApiaryLoader';
import { useStyles } from './BloomRecordScreenStyle';
import { MonthCalendar } from './MonthCalendar';
import { RecordList } from './RecordList';

export function BloomRecordScreen({ route: { params } }: ScreenProps<'BloomRecord'>): ReactElement {
  const { t } = useTranslation('apiaries');
  return (
    <ApiaryLoader apiaryId={params.apiaryId} title={t('record.title')}>
      {loaded => <BloomRecordEditor {...loaded} plantId={params.plantId} />}
    </ApiaryLoader>
  );
}

/** Returns the month in which the plant typically starts to flower, but no future month. */
function getLikelyMonth(plantId: PlantId, season: number, today: IsoDate): IsoDate {
  const typicalMonth = `${season}-${String(PLANTS_BY_ID[plantId].typicalMonth).padStart(2, '0')}-01`;
  return typicalMonth <= today ? typicalMonth : `${today.slice(0, 7)}-01`;
}

function BloomRecordEditor({
  apiary,
  notice,
  plantId,
}: LoadedApiary & { plantId: PlantId }): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { formatDate, language } = useFormatter();
  const checkWriteAccess = useWriteGuard();
  const today = useAppSelector(selectToday);
  const recordsQuery = useGetBloomRecordsQuery(apiary.id);
  const [saveRecord, { error, isLoading, reset }] = useSaveBloomRecordMutation();
  const [month, setMonth] = useState(() => getLikelyMonth(plantId, getSeason(today), today));
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);

  const season = getSeason(month);
  const records = (recordsQuery.data ?? [])
    .filter(record => record.plantId === plantId)
    .sort((a, b) => b.season - a.season);
  const savedDate = records.find(record => record.season === season)?.date ?? null;
  const newDate =
    chosenDate !== null && getSeason(chosenDate) === season && chosenDate !== savedDate
      ? chosenDate
      : null;
  const dateText = newDate ? formatDate(newDate, 'dayMonthYear') : '';
  const isImplausible = getErrorCode(error) === 'implausible_date';

  async function saveDate(isConfirmed: boolean): Promise<void> {
    if (!newDate || !checkWriteAccess()) {
      return;
    }
    const result = await saveRecord({
      apiaryId: apiary.id,
      plantId,
      season,
      date: newDate,
      isConfirmed,
    });
    if (!result.error) {
      setChosenDate(null);
      dispatch(toastShown({ kind: 'success', message: t('record.saved') }));
    }
  }

  const footer = (
    <>
      {error && !isImplausible && (
        <Notice tone="danger" icon="alert-outline" message={getErrorMessage(error, 'apiaries')} />
      )}
      <Button
        label={newDate ? t('record.save', { date: dateText }) : t('record.chooseDay')}
        isDisabled={!newDate}
        isLoading={isLoading}
        onPress={() => saveDate(false)}
      />
    </>
  );

  return (
    <Screen title={t('record.title')} footer={footer}>
      {notice}
      <View style={styles.header}>
        <PlantIllustration plantId={plantId} size={56} />
        <AppText role="heading" variant="title" style={styles.plantName}>
          {getPlantName(plantId, language)}
        </AppText>
        <SeasonChip
          season={season}
          lastSeason={getSeason(today)}
          accessibilityLabel={t('record.seasonButton', { season })}
          sheetTitle={t('record.chooseSeason')}
          onSelect={value => setMonth(getLikelyMonth(plantId, value, today))}
        />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('record.intro', { name: apiary.name })}
      </AppText>
      <Card style={styles.calendarCard}>
        <MonthCalendar
          month={month}
          selectedDate={newDate ?? savedDate}
          minimumDate={`${FIRST_SEASON}-01-01`}
          maximumDate={today}
          onChangeMonth={setMonth}
          onSelect={setChosenDate}
        />
      </Card>
      {recordsQuery.isError && !recordsQuery.data && (
        <Notice
          tone="danger"
          icon="alert-outline"
          message={getErrorMessage(recordsQuery.error, 'apiaries')}
          action={{ label: t('common:actions.retry'), onPress: recordsQuery.refetch }}
        />
      )}
      <RecordList apiaryId={apiary.id} records={records} />
      <ConfirmSheet
        isVisible={isImplausible}
        title={t('record.implausibleTitle')}
        message={t('record.implausibleMessage', { date: dateText })}
        confirmLabel={t('record.implausibleConfirm')}
        cancelLabel={t('record.implausibleCancel')}
        onConfirm={() => saveDate(true)}
        onCancel={reset}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { RowCard } from '../../Components/RowCard';
import { Screen } from '../../Components/Screen';
import { getChartEndIndex } from '../../Components/SeasonChart/ChartRanges';
import { createCalendarFile } from '../../Helpers/CalendarFile';
import { useFormatter } from '../../Helpers/Formatter';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { useAppSelector } from '../../Stores/Hooks';
import { useFileSharing } from '../../Stores/Toast/useFileSharing';
import type { ScreenProps } from '../Root/Routes';
import { ApiaryLoader, type LoadedApiary } from '../Shared/ApiaryLoader';
import { SeasonCard } from '../Shared/SeasonCard';
import { useSeasonComparison } from '../Shared/useSeasonComparison';
import { BloomHighlights } from './BloomHighlights';
import { CurrentGts } from './CurrentGts';
import { ForecastStrip } from './ForecastStrip';
import { PlantList } from './PlantList';

const CHART_HEIGHT = 170;

export function ApiaryDetailScreen({ route }: ScreenProps<'ApiaryDetail'>): ReactElement {
  const { t } = useTranslation('apiaries');
  return (
    <ApiaryLoader apiaryId={route.params.apiaryId} title={t('title')}>
      {loaded => <ApiaryDetail {...loaded} />}
    </ApiaryLoader>
  );
}

/** Owns the curves' queries, so that their state changes render only the chart. */
function CurrentSeasonCard({ apiary }: Pick<LoadedApiary, 'apiary'>): ReactElement {
  return (
    <SeasonCard
      query={useSeasonComparison(apiary)}
      endIndex={getChartEndIndex('current', apiary.today)}
      chartHeight={CHART_HEIGHT}
    />
  );
}

function ApiaryDetail({ apiary, notice }: LoadedApiary): ReactElement {
  const { t } = useTranslation('apiaries');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const shareFile = useFileSharing();
  const today = useAppSelector(selectToday);
  const apiaryId = apiary.id;
  const openEditor = (): void => navigation.navigate('ApiaryEdit', { apiaryId });
  const shareCalendar = (): Promise<void> =>
    shareFile(
      createCalendarFile(
        apiary.plants.map(plant => ({ apiary, plant })),
        formatter,
      ),
    );

  return (
    <Screen
      title={apiary.name}
      action={{ icon: 'pencil-outline', label: t('detail.edit'), onPress: openEditor }}
    >
      {notice}
      <CurrentGts
        apiary={apiary}
        onExplain={() => navigation.navigate('KnowledgeArticle', { articleId: 'introduction' })}
      />
      {apiary.gts === null ? (
        <Notice message={t('detail.noData')} />
      ) : (
        <ForecastStrip days={apiary.forecast} />
      )}
      <BloomHighlights apiary={apiary} today={today} />
      {apiary.isHilly && apiary.elevationM === null && (
        <Notice
          icon="image-filter-hdr-outline"
          message={t('detail.hilly')}
          action={{ label: t('detail.addElevation'), onPress: openEditor }}
        />
      )}
      <CurrentSeasonCard apiary={apiary} />
      <RowCard>
        <ListRow
          leading="bell-outline"
          title={t('detail.alerts')}
          onPress={() => navigation.navigate('ApiaryAlerts', { apiaryId })}
        />
        <ListRow
          leading="chart-bell-curve-cumulative"
          title={t('detail.compareYears')}
          onPress={() => navigation.navigate('YearComparison', { apiaryId })}
        />
      </RowCard>
      <PlantList apiary={apiary} today={today} />
      <RowCard>
        {apiary.plants.some(plant => plant.bloomWindow) && (
          <ListRow
            leading="calendar-export"
            title={t('detail.shareCalendar')}
            onPress={shareCalendar}
          />
        )}
        <ListRow
          leading="help-circle-outline"
          title={t('detail.thresholdExplanation')}
          onPress={() => navigation.navigate('KnowledgeArticle', { articleId: 'thresholds' })}
        />
        <ListRow
          leading="map-marker-outline"
          title={t('detail.position')}
          subtitle={formatter.formatPosition(apiary)}
        />
        {!!apiary.note && (
          <ListRow leading="note-text-outline" title={t('detail.note')} subtitle={apiary.note} />
        )}
      </RowCard>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Chip } from '../../Components/Chip';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { FontScaleLimit } from '../../Components/FontScaleLimit';
import { Screen } from '../../Components/Screen';
import { SkeletonList } from '../../Components/Skeleton';
import { APIARY_LIMIT } from '../../Models/Apiary';
import { useGetApiariesQuery } from '../../Stores/Apiaries/ApiariesApi';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { useAppSelector } from '../../Stores/Hooks';
import { DataNotice } from '../Shared/DataNotice';
import { sortApiaries } from '../Shared/sortApiaries';
import { YearComparison } from '../Shared/YearComparison';
import { useStyles } from './ApiariesScreenStyle';
import { ApiaryRow } from './ApiaryRow';
import { MigrationPlanner } from './MigrationPlanner';

const VIEW_NAMES = ['list', 'planner', 'years'] as const;

export function ApiariesScreen(): ReactElement {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const query = useGetApiariesQuery();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('list');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const apiaries = query.data;
  const openApiary = useCallback(
    (apiaryId: string) => navigation.navigate('ApiaryDetail', { apiaryId }),
    [navigation],
  );

  async function refreshApiaries(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (!apiaries) {
    return (
      <Screen title={t('title')} isTabRoot>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  const homeApiary = apiaries.find(apiary => apiary.isHome) ?? apiaries.at(0);
  const addAction = {
    label: t('add'),
    icon: 'plus',
    isDisabled: apiaries.length >= APIARY_LIMIT,
    onPress: () => navigation.navigate('ApiaryEdit'),
  } as const;

  return (
    <Screen
      title={t('title')}
      isTabRoot
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshApiaries} />}
      footer={homeApiary && viewName === 'list' && <Button {...addAction} />}
    >
      <DataNotice
        query={query}
        staleDate={apiaries.find(apiary => apiary.isStale)?.observedThrough}
      />
      <FontScaleLimit>
        <View style={styles.toolbar}>
          {homeApiary &&
            VIEW_NAMES.map(name => (
              <Chip
                key={name}
                role="tab"
                label={t(`views.${name}`)}
                isSelected={name === viewName}
                onPress={() => setViewName(name)}
              />
            ))}
          <AppText
            variant="secondaryStrong"
            color="textSecondary"
            align="right"
            aria-label={t('counter', { apiaryCount: apiaries.length, limit: APIARY_LIMIT })}
            style={styles.counter}
          >
            {apiaries.length}/{APIARY_LIMIT}
          </AppText>
        </View>
      </FontScaleLimit>
      {!homeApiary && (
        <EmptyState
          icon="beehive-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      {viewName === 'list' &&
        sortApiaries(apiaries).map(apiary => (
          <ApiaryRow key={apiary.id} apiary={apiary} today={today} onOpen={openApiary} />
        ))}
      {viewName === 'planner' && homeApiary && (
        <MigrationPlanner
          apiaries={apiaries}
          initialPlantId={homeApiary.nextBloomPlantId ?? 'rapeseed'}
          today={today}
          onOpenApiary={openApiary}
        />
      )}
      {viewName === 'years' && homeApiary && (
        <YearComparison apiaries={apiaries} initialApiary={homeApiary} />
      )}
    </Screen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Notice } from '../../Components/Notice';
import { SeasonChart } from '../../Components/SeasonChart/SeasonChart';
import { SkeletonBlock } from '../../Components/Skeleton';
import { findLastValueIndex } from '../../Models/SeasonSeries';
import { spacing } from '../../Theme';
import { SeasonPicker } from './SeasonPicker';
import type { SeasonComparisonQuery } from './useSeasonComparison';

const READINGS_HEIGHT = 50;

interface SeasonCardProps {
  query: SeasonComparisonQuery;
  endIndex: number;
  chartHeight: number;
  children?: ReactNode;
}

export function SeasonCard({
  query: { comparison, isLoading, isIncomplete, retry },
  endIndex,
  chartHeight,
  children,
}: SeasonCardProps): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const emptySeasons = comparison.past.filter(
    ({ values }) => values.length > 0 && findLastValueIndex(values) < 0,
  );
  const hasCurves = [comparison.current, ...comparison.past].some(
    ({ values }) => findLastValueIndex(values) >= 0,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('chartTitle')}
        </AppText>
        <SeasonPicker
          currentSeason={comparison.current.season}
          chosenSeasons={comparison.past.map(series => series.season)}
        />
      </View>
      {isLoading && <SkeletonBlock height={chartHeight + READINGS_HEIGHT} />}
      {!isLoading && hasCurves && (
        <SeasonChart comparison={comparison} endIndex={endIndex} height={chartHeight} />
      )}
      {emptySeasons.length > 0 && (
        <Notice
          message={t('emptySeason', {
            years: emptySeasons.map(series => series.season).join(', '),
          })}
        />
      )}
      {isIncomplete && (
        <Notice
          icon="cloud-off-outline"
          message={t('loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.half, gap: spacing.single },
  title: { paddingVertical: spacing.single },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.single,
    marginBottom: -spacing.half,
  },
});

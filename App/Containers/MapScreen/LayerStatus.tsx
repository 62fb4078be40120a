import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Heatmap } from '../../Components/Map/CoverageMap';
import { Notice } from '../../Components/Notice';
import { useColors } from '../../Theme';
import { useStyles } from './MapScreenStyle';
import type { LayerQuery } from './useHeatmap';

interface LayerStatusProps {
  query: LayerQuery | undefined;
  heatmap: Heatmap | undefined;
}

/** Explains a map without colours: its layer is loading, has failed or has no values. */
export function LayerStatus({ query, heatmap }: LayerStatusProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const frames = heatmap?.frames;
  const isEmpty = useMemo(
    () => frames?.every(values => values.every(value => value === null)),
    [frames],
  );

  if (query?.isFetching) {
    return (
      <View style={styles.spinner}>
        <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.primaryStrong} />
      </View>
    );
  }
  if (query?.isError && !heatmap) {
    return (
      <Notice
        icon="layers-off-outline"
        message={t('layerFailed')}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return isEmpty ? <Notice message={t('noData')} /> : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { NormalBadge } from '../../Components/NormalBadge';
import { getSeason } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { keepDatesTogether } from '../Shared/keepDatesTogether';
import { useStyles } from './ApiaryDetailScreenStyle';

export function CurrentGts({
  apiary: { gts, observedThrough, today, daysAheadOfNormal },
  onExplain,
}: {
  apiary: ApiaryResponse;
  onExplain: () => void;
}): ReactElement {
  const { t } = useTranslation(['apiaries', 'common', 'knowledge']);
  const styles = useStyles();
  const { formatDate, formatGts } = useFormatter();
  const isMeasured = observedThrough !== null && getSeason(observedThrough) === getSeason(today);
  return (
    <View style={styles.current}>
      <View style={styles.currentValue}>
        <AppText variant="display">
          {formatGts(gts)}
          <AppText color="textSecondary"> {t('common:gts')}</AppText>
        </AppText>
        <IconButton
          icon="help-circle-outline"
          size={24}
          color="textSecondary"
          label={t('knowledge:articles.introduction.title')}
          onPress={onExplain}
        />
      </View>
      {gts !== null && (
        <View style={styles.currentDetails}>
          <AppText variant="secondary" color="textSecondary">
            {isMeasured
              ? t('common:measuredThrough', {
                  date: keepDatesTogether(formatDate(observedThrough)),
                })
              : t('detail.notMeasuredYet')}
          </AppText>
          <NormalBadge daysAhead={daysAheadOfNormal} />
        </View>
      )}
    </View>
  );
}

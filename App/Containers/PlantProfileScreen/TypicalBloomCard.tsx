import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { useFormatter } from '../../Helpers/Formatter';
import { getTypicalBloomDate, TYPICAL_YEAR } from '../../Helpers/KnowledgeContent';
import type { Plant } from '../../Models/Plants';
import { MARKER_SIZE, useStyles } from './PlantProfileScreenStyle';

const MONTHS = [1, 2, 3, 4, 5, 6, 7];

export function TypicalBloomCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const elapsedMonths = plant.typicalMonth - 1 + plant.typicalDay / 31;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('profile.typicalStart')}
      </AppText>
      <AppText>
        {t('profile.typicalDate', { date: formatDate(getTypicalBloomDate(plant)) })}
      </AppText>
      <View aria-hidden>
        <View style={[styles.marker, { left: `${(100 * elapsedMonths) / MONTHS.length}%` }]}>
          <PlantIllustration plantId={plant.id} size={MARKER_SIZE} />
          <View style={styles.markerLine} />
        </View>
        <View style={styles.months}>
          {MONTHS.map(month => (
            <AppText
              key={month}
              variant={month === plant.typicalMonth ? 'captionStrong' : 'caption'}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={[styles.month, month === plant.typicalMonth && styles.bloomMonth]}
            >
              {formatDate(`${TYPICAL_YEAR}-0${month}-01`, 'shortMonth')}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t(plant.bloomGtsSource === 'dwd' ? 'profile.sources.dwd' : 'profile.sources.meteoswiss')}
      </AppText>
    </Card>
  );
}

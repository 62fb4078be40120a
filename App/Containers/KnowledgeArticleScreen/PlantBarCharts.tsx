import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { useFormatter } from '../../Helpers/Formatter';
import type { PlantId } from '../../Models/Generated/api';
import { getPlantName, PLANTS } from '../../Models/Plants';
import { type ColorName, useColors } from '../../Theme';
import { useStyles } from './KnowledgeArticleScreenStyle';

const MAIN_PLANTS = PLANTS.filter(({ isMainPlant }) => isMainPlant);
const MAXIMUM_GTS = Math.max(...MAIN_PLANTS.map(({ bloomGts }) => bloomGts));
const MAXIMUM_ERROR_DAYS = Math.max(...MAIN_PLANTS.map(({ bloomErrorDays }) => bloomErrorDays));
// The longest bar leaves room for its label.
const MAXIMUM_BAR_PERCENT = 58;

export function ThresholdChart(): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <Card>
      <View aria-hidden style={useStyles().legend}>
        <Bar color="controlBorder" label={t('threshold')} />
        <Bar color="primaryStrong" label={t('bloomGts')} />
      </View>
      {MAIN_PLANTS.map(({ id, thresholdC, bloomGts }) => (
        <PlantBars key={id} plantId={id}>
          <Bar
            color="controlBorder"
            fraction={thresholdC / MAXIMUM_GTS}
            label={`${thresholdC}`}
            accessibilityLabel={`${t('threshold')} ${thresholdC}`}
          />
          <Bar
            color="primaryStrong"
            fraction={bloomGts / MAXIMUM_GTS}
            label={`${bloomGts}`}
            accessibilityLabel={`${t('bloomGts')} ${bloomGts}`}
          />
        </PlantBars>
      ))}
    </Card>
  );
}

export function BloomErrorChart(): ReactElement {
  const { t } = useTranslation('knowledge');
  const { formatNumber } = useFormatter();
  return (
    <Card>
      <AppText variant="heading">{t('figures.errors.title')}</AppText>
      {MAIN_PLANTS.map(({ id, bloomErrorDays }) => (
        <PlantBars key={id} plantId={id}>
          <Bar
            color="primaryStrong"
            fraction={bloomErrorDays / MAXIMUM_ERROR_DAYS}
            label={t('figures.errors.days', { days: formatNumber(bloomErrorDays, 1) })}
          />
        </PlantBars>
      ))}
      <AppText variant="secondary" color="textSecondary">
        {t('figures.errors.caption')}
      </AppText>
    </Card>
  );
}

function PlantBars({ plantId, children }: { plantId: PlantId; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <PlantIllustration plantId={plantId} size={40} />
      <View style={styles.fill}>
        <AppText variant="secondaryStrong">
          {getPlantName(plantId, useFormatter().language)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

interface BarProps {
  color: ColorName;
  label: string;
  /** The length relative to the longest bar. Without it, the bar is a legend's swatch. */
  fraction?: number;
  accessibilityLabel?: string;
}

function Bar({ color, label, fraction, accessibilityLabel }: BarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const size =
    fraction === undefined
      ? styles.swatch
      : { width: `${fraction * MAXIMUM_BAR_PERCENT}%` as const };
  return (
    <View style={styles.barRow}>
      <View style={[styles.bar, size, { backgroundColor }]} />
      <AppText variant="caption" aria-label={accessibilityLabel} style={styles.barLabel}>
        {label}
      </AppText>
    </View>
  );
}

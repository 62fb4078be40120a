import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Divider';
import { useFormatter } from '../../Helpers/Formatter';
import { TYPICAL_YEAR } from '../../Helpers/KnowledgeContent';
import { useStyles } from './KnowledgeArticleScreenStyle';

const DAILY_MEAN_C = 4;
const MONTHS = [
  { date: `${TYPICAL_YEAR}-01-01`, dayCount: 31, weight: 0.5 },
  { date: `${TYPICAL_YEAR}-02-01`, dayCount: 28, weight: 0.75 },
  { date: `${TYPICAL_YEAR}-03-01`, dayCount: 1, weight: 1 },
].map(month => ({ ...month, sum: month.dayCount * DAILY_MEAN_C * month.weight }));

export function WorkedExample(): ReactElement {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatter();
  return (
    <Card>
      <AppText variant="heading">{t('figures.example.title', { meanC: DAILY_MEAN_C })}</AppText>
      {MONTHS.map(({ date, dayCount, weight, sum }) => (
        <View key={date} style={styles.row}>
          <View style={styles.fill}>
            <AppText>{formatDate(date, 'month')}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('figures.example.product', {
                count: dayCount,
                meanC: DAILY_MEAN_C,
                weight: formatNumber(weight, 2),
              })}
            </AppText>
          </View>
          <AppText variant="label">{sum}</AppText>
        </View>
      ))}
      <Divider />
      <View style={styles.row}>
        <AppText variant="heading" style={styles.fill}>
          {t('figures.example.total')}
        </AppText>
        <AppText variant="headline" color="accentText">
          {MONTHS.reduce((total, { sum }) => total + sum, 0)}
        </AppText>
      </View>
    </Card>
  );
}

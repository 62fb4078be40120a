import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Notice } from '../../Components/Notice';
import { useFormatter } from '../../Helpers/Formatter';
import type { ForecastDay } from '../../Models/Generated/api';
import { getGtsColor } from '../../Theme';
import { useStyles } from './ApiaryDetailScreenStyle';

// Seven columns share the width of the screen.
const MAXIMUM_FONT_SCALE = 1;

/** Returns the night's minimum in whole degrees, at most -1, or null for a night without frost. */
function getFrostTemperature({ minimumTemperatureC }: ForecastDay): number | null {
  return minimumTemperatureC !== null && minimumTemperatureC < 0
    ? Math.min(-1, Math.round(minimumTemperatureC))
    : null;
}

function ForecastColumn({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  const { formatDate, formatGts } = useFormatter();
  const frostTemperature = getFrostTemperature(day);
  const dayLabel = t('detail.forecastDay', {
    date: formatDate(day.date, 'weekdayDayMonth'),
    gts: formatGts(day.gts),
  });
  const label =
    frostTemperature === null
      ? dayLabel
      : `${dayLabel}, ${t('detail.frostNight', { temperature: frostTemperature })}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.forecastColumn}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {formatDate(day.date, 'weekday')}
      </AppText>
      <AppText
        variant="secondaryStrong"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={styles.forecastValue}
      >
        {formatGts(day.gts)}
      </AppText>
      <View style={[styles.forecastBar, { backgroundColor: getGtsColor(day.gts) }]} />
      {frostTemperature !== null && (
        <View style={styles.frost}>
          <Icon name="snowflake" size={13} color="infoText" />
          <AppText variant="caption" color="infoText" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            −{-frostTemperature}°
          </AppText>
        </View>
      )}
    </View>
  );
}

export const ForecastStrip = memo(({ days }: { days: ForecastDay[] }): ReactElement => {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  if (days.every(day => day.gts === null)) {
    return <Notice message={t('detail.noForecast')} />;
  }
  return (
    <Card style={styles.forecastCard}>
      <View style={styles.forecastColumns}>
        {days.map(day => (
          <ForecastColumn key={day.date} day={day} />
        ))}
      </View>
      {days.some(day => getFrostTemperature(day) !== null) && (
        <AppText aria-hidden variant="caption" color="infoText" align="center">
          <Icon name="snowflake" size={13} color="infoText" /> {t('detail.frostLegend')}
        </AppText>
      )}
    </Card>
  );
});

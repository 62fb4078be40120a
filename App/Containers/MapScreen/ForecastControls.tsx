import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import type { IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import type { GridOutlook } from '../../Models/Generated/api';
import { describeDayKind, findCommonObservedDate } from './DayTexts';
import { useStyles } from './MapScreenStyle';
import { StepSlider } from './StepSlider';

interface ForecastControlsProps {
  outlook: GridOutlook;
  today: IsoDate;
  dayIndex: number;
  onChangeDayIndex: (dayIndex: number) => void;
}

export function ForecastControls({
  outlook,
  today,
  dayIndex,
  onChangeDayIndex,
}: ForecastControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const formatter = useFormatter();
  const day = outlook.days[dayIndex];
  const isForecast = day.kind === 'forecast';
  const dateText = formatter.formatDate(day.date, 'weekdayDayMonth');
  const kindText = describeDayKind(day, findCommonObservedDate(outlook), today, formatter);

  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant="heading">{dateText}</AppText>
        <View style={[styles.kindLabel, isForecast && styles.forecastLabel]}>
          <AppText
            variant={isForecast ? 'captionStrong' : 'caption'}
            color={isForecast ? 'accentText' : 'textSecondary'}
          >
            {kindText}
          </AppText>
        </View>
      </View>
      <View style={styles.dayTrack}>
        <View aria-hidden style={styles.dayLabels}>
          {outlook.days.map(({ date }, index) => (
            <View key={date} style={styles.dayLabelAnchor}>
              <AppText
                variant={index === dayIndex ? 'captionStrong' : 'caption'}
                color={index === dayIndex ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.dayLabel}
              >
                {date === today ? t('today') : formatter.formatDate(date, 'weekday')}
              </AppText>
            </View>
          ))}
        </View>
        <StepSlider
          label={t('daySlider')}
          valueText={`${dateText}, ${kindText}`}
          index={dayIndex}
          maximumIndex={outlook.days.length - 1}
          onChange={onChangeDayIndex}
        />
      </View>
    </>
  );
}

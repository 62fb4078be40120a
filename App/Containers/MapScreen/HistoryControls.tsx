import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { SeasonChip } from '../../Components/SeasonChip';
import { addDaysToDate, countDaysBetween, getSeason, moveToSeason } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { useStyles } from './MapScreenStyle';
import { StepSlider } from './StepSlider';
import type { HistoryPlayback } from './useHistoryPlayback';

export function HistoryControls({ playback }: { playback: HistoryPlayback }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { date, lastDate, isPlaying, selectDate, togglePlayback } = playback;
  const season = getSeason(date);
  const seasonStart = `${season}-01-01`;
  const seasonEnd = season === getSeason(lastDate) ? lastDate : `${season}-12-31`;

  return (
    <>
      <View style={styles.historyRow}>
        <IconButton
          icon="chevron-left"
          label={t('history.previousDay')}
          isDisabled={date === seasonStart}
          onPress={() => selectDate(addDaysToDate(date, -1))}
        />
        <AppText variant="heading" align="center" style={styles.historyDate}>
          {formatDate(date, 'dayShortMonth')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('history.nextDay')}
          isDisabled={date === seasonEnd}
          onPress={() => selectDate(addDaysToDate(date, 1))}
        />
        <View style={styles.historySeason}>
          <SeasonChip
            season={season}
            lastSeason={getSeason(lastDate)}
            accessibilityLabel={t('history.yearButton', { year: season })}
            sheetTitle={t('history.chooseYear')}
            onSelect={value => selectDate(moveToSeason(date, value))}
          />
        </View>
      </View>
      <View style={styles.historyRow}>
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle'}
          size={38}
          color="primaryStrong"
          label={t(isPlaying ? 'history.pause' : 'history.play')}
          onPress={togglePlayback}
        />
        <View style={styles.historySlider}>
          <StepSlider
            label={t('history.dateSlider')}
            valueText={formatDate(date, 'dayMonthYear')}
            index={countDaysBetween(seasonStart, date)}
            maximumIndex={countDaysBetween(seasonStart, seasonEnd)}
            onChange={index => selectDate(addDaysToDate(seasonStart, index))}
          />
        </View>
      </View>
    </>
  );
}

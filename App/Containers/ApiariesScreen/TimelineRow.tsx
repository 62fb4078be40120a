import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Touchable } from '../../Components/Touchable';
import { describeBloomWindow } from '../../Helpers/BloomTexts';
import type { ApiaryBloom } from '../../Helpers/CalendarFile';
import type { IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { useStyles } from './ApiariesScreenStyle';
import type { Timeline } from './Timeline';

interface TimelineProps {
  timeline: Timeline;
  today: IsoDate;
}

function findTodayPosition({ timeline, today }: TimelineProps): { left: `${number}%` } | null {
  const percent = timeline.getPercent(today);
  return percent > 0 && percent < 100 ? { left: `${percent}%` } : null;
}

export function TimelineAxis({ timeline, today }: TimelineProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const todayPosition = findTodayPosition({ timeline, today });
  return (
    <View aria-hidden>
      <View style={styles.axis}>
        {timeline.ticks.map(date => (
          <AppText key={date} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {formatDate(date, 'dayShortMonth')}
          </AppText>
        ))}
      </View>
      {todayPosition && (
        <AppText
          variant="captionStrong"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[styles.todayLabel, todayPosition]}
        >
          {t('today')}
        </AppText>
      )}
    </View>
  );
}

export function TimelineRow({
  bloom: { apiary, plant },
  timeline,
  today,
  onPress,
}: TimelineProps & { bloom: ApiaryBloom; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { getPercent } = timeline;
  const { bloomWindow } = plant;
  const todayPosition = findTodayPosition({ timeline, today });
  return (
    <Touchable onPress={onPress} style={styles.timelineRow}>
      <View style={styles.timelineTexts}>
        <AppText style={styles.timelineName}>{apiary.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {describeBloomWindow(plant, today, formatter)}
        </AppText>
      </View>
      <View style={styles.timelineTrack}>
        {bloomWindow && (
          <View
            style={[
              styles.window,
              {
                left: `${getPercent(bloomWindow.earliestDate)}%`,
                right: `${100 - getPercent(bloomWindow.latestDate)}%`,
              },
            ]}
          />
        )}
        {todayPosition && <View style={[styles.todayMark, todayPosition]} />}
        {bloomWindow && (
          <View
            style={[styles.expectedDot, { left: `${getPercent(bloomWindow.expectedDate)}%` }]}
          />
        )}
      </View>
    </Touchable>
  );
}

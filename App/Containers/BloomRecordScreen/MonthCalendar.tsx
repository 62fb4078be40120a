import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { Touchable } from '../../Components/Touchable';
import { addDaysToDate, convertToIsoDate, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { useStyles } from './BloomRecordScreenStyle';

const MAXIMUM_FONT_SCALE = 1.3;

interface MonthCalendarProps {
  /** The first day of the visible month. */
  month: IsoDate;
  selectedDate: IsoDate | null;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onChangeMonth: (month: IsoDate) => void;
  onSelect: (date: IsoDate) => void;
}

function listWeeks(month: IsoDate): IsoDate[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(monday =>
    Array.from({ length: 7 }, (_, dayIndex) => addDaysToDate(convertToIsoDate(monday), dayIndex)),
  );
}

export function MonthCalendar({
  month,
  selectedDate,
  minimumDate,
  maximumDate,
  onChangeMonth,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const weeks = listWeeks(month);
  const previousMonth = convertToIsoDate(addMonths(parseISO(month), -1));
  const nextMonth = convertToIsoDate(addMonths(parseISO(month), 1));

  function renderDay(date: IsoDate): ReactElement {
    if (date < month || date >= nextMonth) {
      return <View key={date} style={styles.day} />;
    }
    const isSelected = date === selectedDate;
    const isDisabled = date > maximumDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'dayMonthYear')}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
      >
        <AppText
          variant={isSelected ? 'heading' : 'body'}
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {parseISO(date).getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.calendarRow}>
        <IconButton
          icon="chevron-left"
          label={t('record.previousMonth')}
          isDisabled={previousMonth < minimumDate}
          onPress={() => onChangeMonth(previousMonth)}
        />
        <AppText role="heading" variant="heading" align="center" style={styles.expanding}>
          {formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('record.nextMonth')}
          isDisabled={nextMonth > maximumDate}
          onPress={() => onChangeMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.calendarRow}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.expanding}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.calendarRow}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

import type { IsoDate } from '../../Helpers/Dates';
import { CALENDAR_DAY_COUNT, getCalendarIndex } from '../../Models/SeasonSeries';
import { MONTH_START_INDEXES } from './ChartLayout';

export const CHART_RANGES = ['current', 'spring', 'year'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

// Extra days for the forecast and the current season's label.
const LEAD_DAYS = 21;

/** Returns the calendar index of the chart's last day. `current` shows at least two months. */
export function getChartEndIndex(range: ChartRange, today: IsoDate): number {
  const minimumIndexes = {
    current: Math.max(getCalendarIndex(today) + LEAD_DAYS, getCalendarIndex('2000-02-01')),
    spring: getCalendarIndex('2000-07-01'),
    year: CALENDAR_DAY_COUNT,
  };
  return (
    (MONTH_START_INDEXES.find(index => index > minimumIndexes[range]) ?? CALENDAR_DAY_COUNT) - 1
  );
}

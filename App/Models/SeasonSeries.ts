/**
 * Daily values aligned by calendar date: index 59 is 29 February in every season, so the same
 * index is the same date in leap years and other years.
 */
import { addDaysToDate, countDaysBetween, getSeason, type IsoDate } from '../Helpers/Dates';
import type { ForecastDay, NormalBand } from './Generated/api';

export const CALENDAR_DAY_COUNT = 366;

const LEAP_DAY_INDEX = 59;
const LEAP_YEAR = 2000;

/** `null` is a missing measurement, drawn as a gap. `undefined` is a day outside the series. */
export type AlignedValues = (number | null | undefined)[];

export interface SeasonSeries {
  season: number;
  values: AlignedValues;
}

export interface SeasonComparison {
  current: SeasonSeries;
  /** Starts at the last observed day, so that it continues the current curve. */
  forecast: AlignedValues;
  past: SeasonSeries[];
  normal: Record<'minimum' | 'mean' | 'maximum', AlignedValues>;
}

export function getCalendarIndex(date: IsoDate): number {
  return countDaysBetween(`${LEAP_YEAR}-01-01`, `${LEAP_YEAR}${date.slice(4)}`);
}

/** Returns the date of `calendarIndex` in a leap year; only its month and day have a meaning. */
export function getCalendarDate(calendarIndex: number): IsoDate {
  return addDaysToDate(`${LEAP_YEAR}-01-01`, calendarIndex);
}

export function alignValues(dailyValues: (number | null)[] = []): AlignedValues {
  return dailyValues.length === CALENDAR_DAY_COUNT - 1
    ? [...dailyValues.slice(0, LEAP_DAY_INDEX), undefined, ...dailyValues.slice(LEAP_DAY_INDEX)]
    : dailyValues;
}

export function alignNormal(band: NormalBand | undefined): SeasonComparison['normal'] {
  return {
    minimum: alignValues(band?.minimumGts),
    mean: alignValues(band?.meanGts),
    maximum: alignValues(band?.maximumGts),
  };
}

/** Returns -1 for a series without a value up to `endIndex`. */
export function findLastValueIndex(
  values: AlignedValues,
  endIndex = CALENDAR_DAY_COUNT - 1,
): number {
  let index = endIndex;
  while (index >= 0 && typeof values[index] !== 'number') {
    index--;
  }
  return index;
}

/** Forecast days after New Year belong to the next season and are left out. */
export function alignForecast(current: SeasonSeries, forecastDays: ForecastDay[]): AlignedValues {
  const values: AlignedValues = [];
  const lastObservedIndex = findLastValueIndex(current.values);
  const days = forecastDays.filter(
    day => getSeason(day.date) === current.season && day.gts !== null,
  );
  if (days.length > 0 && lastObservedIndex >= 0) {
    values[lastObservedIndex] = current.values[lastObservedIndex];
  }
  for (const day of days) {
    values[getCalendarIndex(day.date)] = day.gts;
  }
  return values;
}

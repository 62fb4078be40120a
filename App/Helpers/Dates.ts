import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. Such strings compare in chronological order. */
export type IsoDate = string;

export const FIRST_SEASON = 2000;

const LOCAL_TIME_ZONE = tz('Europe/Berlin');

/** Returns the date in Europe/Berlin at `timestamp` (milliseconds since the epoch). */
export function getLocalDate(timestamp: number): IsoDate {
  return formatISO(timestamp, { representation: 'date', in: LOCAL_TIME_ZONE });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function getSeason(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

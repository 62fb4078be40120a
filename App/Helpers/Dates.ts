import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. Such strings compare in chronological order. */
export type IsoDate = string;

export const FIRST_SEASON = 2000;

// Hermes lacks the Intl options that time zone libraries need, but it supports these.
const LOCAL_DATE_FORMAT = new Intl.DateTimeFormat('de-DE', {
  timeZone: 'Europe/Berlin',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the date in Europe/Berlin at `timestamp` (milliseconds since the epoch). */
export function getLocalDate(timestamp: number): IsoDate {
  return LOCAL_DATE_FORMAT.format(timestamp).split('.').reverse().join('-');
}

export function convertToIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return convertToIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function getSeason(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the same calendar date in `season`; 29 February becomes 28 February if necessary. */
export function moveToSeason(date: IsoDate, season: number): IsoDate {
  return convertToIsoDate(addYears(parseISO(date), season - getSeason(date)));
}

/** Returns the seasons from `lastSeason` back to the first one with data. */
export function listSeasons(lastSeason: number): number[] {
  return Array.from({ length: lastSeason - FIRST_SEASON + 1 }, (_, index) => lastSeason - index);
}

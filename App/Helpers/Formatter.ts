import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { i18n, type Language } from '../Localization';
import type { IsoDate } from './Dates';

const DATE_LOCALES = { de, en: enGB };

const DATE_PATTERNS = {
  day: { de: 'd.', en: 'd' },
  dayMonth: { de: 'd. MMMM', en: 'd MMMM' },
  dayShortMonth: { de: 'd. LLL', en: 'd LLL' },
  dayMonthYear: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy' },
  weekday: { de: 'cccccc', en: 'ccc' },
  weekdayDayMonth: { de: 'cccccc, d. MMMM', en: 'ccc, d MMMM' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  month: { de: 'LLLL', en: 'LLLL' },
  shortMonth: { de: 'LLL', en: 'LLL' },
};

type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatter {
  language: Language;
  formatDate(date: IsoDate, style?: DateStyle): string;
  /** "16.–23. Apr" or "26. Apr – 8. Mai". */
  formatDateRange(start: IsoDate, end: IsoDate): string;
  /** "Ende Mai". */
  formatMonthPart(date: IsoDate): string;
  /** "heute, 06:12", in the phone's time zone. */
  formatTimestamp(timestamp: number): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "51,3127° N · 9,4797° O · 167 m". */
  formatPosition(position: { lat: number; lon: number; elevationM?: number | null }): string;
  /** A whole number, or a dash without a value. */
  formatGts(gts: number | null): string;
}

function getMonthPart(date: IsoDate): 'early' | 'middle' | 'late' {
  const dayOfMonth = parseISO(date).getDate();
  if (dayOfMonth <= 10) {
    return 'early';
  }
  return dayOfMonth <= 20 ? 'middle' : 'late';
}

function getRelativeDay(timestamp: number): 'today' | 'yesterday' | 'earlier' {
  if (isToday(timestamp)) {
    return 'today';
  }
  return isYesterday(timestamp) ? 'yesterday' : 'earlier';
}

function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];

  const formatDate = (date: IsoDate, style: DateStyle = 'dayMonth'): string =>
    format(parseISO(date), DATE_PATTERNS[style][language], { locale });
  // Constructing a NumberFormat is a slow native call on Hermes.
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const formatNumber = (value: number, maximumFractionDigits = 0): string => {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(language, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  };

  return {
    language,
    formatDate,
    formatDateRange(start, end) {
      const endText = formatDate(end, 'dayShortMonth');
      if (start === end) {
        return endText;
      }
      return start.slice(0, 7) === end.slice(0, 7)
        ? `${formatDate(start, 'day')}–${endText}`
        : `${formatDate(start, 'dayShortMonth')} – ${endText}`;
    },
    formatMonthPart(date) {
      return t(`monthParts.${getMonthPart(date)}`, { month: formatDate(date, 'month') });
    },
    formatTimestamp(timestamp) {
      return t(`timestamps.${getRelativeDay(timestamp)}`, {
        date: format(timestamp, DATE_PATTERNS.dayMonth[language], { locale }),
        time: format(timestamp, 'HH:mm'),
      });
    },
    formatNumber,
    formatPosition({ lat, lon, elevationM }) {
      const coordinates = t('coordinates', {
        lat: formatNumber(lat, 4),
        lon: formatNumber(lon, 4),
      });
      return typeof elevationM === 'number'
        ? `${coordinates} · ${Math.round(elevationM)} m`
        : coordinates;
    },
    formatGts: gts => (gts === null ? '–' : String(Math.round(gts))),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  de: createFormatter('de'),
  en: createFormatter('en'),
};

/** Returns the formatter of the chosen language. */
export function useFormatter(): Formatter {
  return FORMATTERS[useTranslation().i18n.language as Language];
}

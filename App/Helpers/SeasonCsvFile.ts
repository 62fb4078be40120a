import Papa from 'papaparse';

import { i18n, type Language } from '../Localization';
import { CALENDAR_DAY_COUNT, getCalendarDate, type SeasonComparison } from '../Models/SeasonSeries';
import type { SharedFile } from '../Services/DeviceServices';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * One row per calendar day. Semicolons and whole numbers open correctly with German, Austrian and
 * Swiss regional settings, whose decimal separators differ. The file contains no coordinates.
 */
export function createSeasonCsvFile(
  apiaryName: string,
  { current, forecast, past, normal }: SeasonComparison,
  language: Language,
): SharedFile {
  const t = i18n.getFixedT(language, 'seasons');
  const columns = [
    { title: String(current.season), values: current.values },
    {
      title: t('forecast', { season: current.season }),
      values: forecast.map((value, index) =>
        typeof current.values[index] === 'number' ? null : value,
      ),
    },
    ...past.map(({ season, values }) => ({ title: String(season), values })),
    { title: t('normal'), values: normal.mean },
  ];
  const data = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => {
    const [, month, day] = getCalendarDate(index).split('-').map(Number);
    const values = columns.map(column => column.values[index]);
    return [
      apiaryName,
      month,
      day,
      ...values.map(value => (typeof value === 'number' ? Math.round(value) : null)),
    ];
  });
  const fields = [
    t('csv.apiary'),
    t('csv.month'),
    t('csv.day'),
    ...columns.map(column => column.title),
  ];
  const csv = Papa.unparse({ fields, data }, { delimiter: ';', escapeFormulae: /^[=+\-@\t\r]/ });
  return {
    fileName: `trachtblick-gts-${current.season}.csv`,
    mimeType: 'text/csv',
    content: `${BYTE_ORDER_MARK}${csv}\r\n`,
  };
}

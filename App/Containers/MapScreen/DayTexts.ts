import { countDaysBetween, getSeason, type IsoDate } from '../../Helpers/Dates';
import type { Formatter } from '../../Helpers/Formatter';
import { i18n } from '../../Localization';
import type { GridDay, GridOutlook } from '../../Models/Generated/api';

/** Returns the last day that every country with a station network has measured. */
export function findCommonObservedDate({ observedThrough }: GridOutlook): IsoDate | null {
  return (
    Object.values(observedThrough)
      .filter(date => date !== null)
      .sort()[0] ?? null
  );
}

/** "Vorhersage · heute +3" or "gemessen bis 15. April". */
export function describeDayKind(
  day: GridDay,
  observedThrough: IsoDate | null,
  today: IsoDate,
  { formatDate }: Formatter,
): string {
  if (day.kind === 'forecast') {
    const dayCount = countDaysBetween(today, day.date);
    return dayCount > 0 ? i18n.t('map:forecastOffset', { dayCount }) : i18n.t('map:forecast');
  }
  return observedThrough === null || getSeason(observedThrough) < getSeason(day.date)
    ? i18n.t('map:notMeasuredYet')
    : i18n.t('measuredThrough', { date: formatDate(observedThrough, 'dayShortMonth') });
}

/** The wording of bloom estimates, shared by every screen and the widget. */
import { i18n } from '../Localization';
import { findPlantOutlook } from '../Models/Apiary';
import type { BloomWindow, PlantOutlook, SiteOutlook } from '../Models/Generated/api';
import { getPlantName } from '../Models/Plants';
import { countDaysBetween, type IsoDate } from './Dates';
import type { Formatter } from './Formatter';

// Beyond this lead time, a day-exact date would suggest more accuracy than the estimate has.
const PRECISE_LEAD_DAYS = 21;

// Most plants flower for about three weeks; afterwards "since" would be misleading.
const FLOWERING_DAYS = 21;

export type BloomStage = 'past' | 'started' | 'near' | 'distant';

export function getBloomStage(bloomWindow: BloomWindow, today: IsoDate): BloomStage {
  const leadDays = countDaysBetween(today, bloomWindow.expectedDate);
  if (leadDays <= 0) {
    return leadDays < -FLOWERING_DAYS ? 'past' : 'started';
  }
  return leadDays <= PRECISE_LEAD_DAYS ? 'near' : 'distant';
}

/** "seit etwa 14. Apr", "16.–23. Apr" or "Ende Mai". */
export function describeBloomWindow(
  { bloomWindow, bloomSource }: PlantOutlook,
  today: IsoDate,
  formatter: Formatter,
): string {
  const t = i18n.getFixedT(formatter.language);
  if (bloomWindow === null) {
    return t('bloom.unknown');
  }
  const date = formatter.formatDate(bloomWindow.expectedDate, 'dayShortMonth');
  switch (getBloomStage(bloomWindow, today)) {
    case 'past':
      return bloomSource === 'record' ? date : t('bloom.about', { date });
    case 'started':
      return t(bloomSource === 'record' ? 'bloom.since' : 'bloom.sinceAbout', { date });
    case 'near':
      return formatter.formatDateRange(bloomWindow.earliestDate, bloomWindow.latestDate);
    case 'distant':
      return formatter.formatMonthPart(bloomWindow.expectedDate);
  }
}

export function findNextBloom(outlook: SiteOutlook): PlantOutlook | undefined {
  return findPlantOutlook(outlook, outlook.nextBloomPlantId);
}

/** "Kirsche ab etwa 18. April" or "Robinie ab Ende Mai". Null without a bloom window. */
export function describeUpcomingBloom(
  { plantId, bloomWindow }: PlantOutlook,
  today: IsoDate,
  formatter: Formatter,
): string | null {
  if (bloomWindow === null) {
    return null;
  }
  const t = i18n.getFixedT(formatter.language);
  const plant = getPlantName(plantId, formatter.language);
  return getBloomStage(bloomWindow, today) === 'distant'
    ? t('bloom.fromMonthPart', {
        plant,
        monthPart: formatter.formatMonthPart(bloomWindow.expectedDate),
      })
    : t('bloom.fromAbout', { plant, date: formatter.formatDate(bloomWindow.expectedDate) });
}

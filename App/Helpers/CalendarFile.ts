import ICAL from 'ical.js';

import { i18n } from '../Localization';
import type { ApiaryResponse, PlantOutlook } from '../Models/Generated/api';
import { getPlantName } from '../Models/Plants';
import type { SharedFile } from '../Services/DeviceServices';
import { addDaysToDate, getSeason } from './Dates';
import type { Formatter } from './Formatter';

export interface ApiaryBloom {
  apiary: Pick<ApiaryResponse, 'id' | 'name'>;
  plant: PlantOutlook;
}

/** One all-day event per bloom window. The file contains no coordinates. */
export function createCalendarFile(
  blooms: ApiaryBloom[],
  { language, formatDate }: Formatter,
): SharedFile {
  const t = i18n.getFixedT(language, 'planner');
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Trachtblick//Bloom dates//EN');

  for (const {
    apiary,
    plant: { plantId, bloomWindow, bloomSource },
  } of blooms) {
    if (bloomWindow === null) {
      continue;
    }
    const event = new ICAL.Event();
    // A stable uid makes a second import update the event instead of duplicating it.
    event.uid = `${apiary.id}-${plantId}-${getSeason(bloomWindow.expectedDate)}@trachtblick`;
    event.summary = t('event.summary', {
      plant: getPlantName(plantId, language),
      apiary: apiary.name.replace(/\s+/g, ' '),
    });
    event.description =
      bloomSource === 'record'
        ? t('event.record')
        : t('event.estimate', { date: formatDate(bloomWindow.expectedDate) });
    event.startDate = ICAL.Time.fromDateString(bloomWindow.earliestDate);
    event.endDate = ICAL.Time.fromDateString(addDaysToDate(bloomWindow.latestDate, 1));
    event.component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(new Date(), true));
    event.component.addPropertyWithValue('transp', 'TRANSPARENT');
    calendar.addSubcomponent(event.component);
  }
  return {
    fileName: 'trachtblick.ics',
    mimeType: 'text/calendar',
    content: `${calendar.toString()}\r\n`,
  };
}

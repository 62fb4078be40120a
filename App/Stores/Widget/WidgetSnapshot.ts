import { parseISO } from 'date-fns/parseISO';

import { describeUpcomingBloom, findNextBloom } from '../../Helpers/BloomTexts';
import { addDaysToDate, getSeason, type IsoDate } from '../../Helpers/Dates';
import { type Formatter, FORMATTERS } from '../../Helpers/Formatter';
import { i18n, type Language } from '../../Localization';
import type { ApiaryResponse, PlantOutlook } from '../../Models/Generated/api';
import type { WidgetEntry } from '../../Services/DeviceServices';

type WidgetTexts = Pick<WidgetEntry, 'value' | 'caption' | 'detail'>;

/**
 * Renders the widget for the day of the data, for each forecast day, and for the time after the
 * forecast, which has no value. `offsetDays` is the server's date minus the phone's date.
 */
export function createWidgetSnapshot(
  home: ApiaryResponse | undefined,
  language: Language,
  offsetDays: number,
): WidgetEntry[] {
  const formatter = FORMATTERS[language];
  const t = i18n.getFixedT(language, ['common', 'widget']);
  if (home === undefined) {
    const texts = createMessageTexts(t('widget:setHome'));
    return [{ ...texts, startsAt: 0, title: t('appName'), url: 'trachtblick://apiaries' }];
  }

  const link = { title: home.name, url: `trachtblick://apiary/${home.id}` };
  const expiredTexts = createMessageTexts(t('widget:expired'));
  const createEntry = (date: IsoDate, texts: WidgetTexts): WidgetEntry => ({
    ...link,
    ...texts,
    startsAt: parseISO(addDaysToDate(date, -offsetDays)).getTime(),
  });
  const lastDate = home.forecast.at(-1)?.date ?? home.today;

  return [
    { ...link, ...createObservedTexts(home, formatter), startsAt: 0 },
    ...home.forecast.map(({ date, gts }) =>
      createEntry(
        date,
        gts === null ? expiredTexts : createForecastTexts(home, date, gts, formatter),
      ),
    ),
    createEntry(addDaysToDate(lastDate, 1), expiredTexts),
  ];
}

function createMessageTexts(message: string): WidgetTexts {
  return { value: '', caption: '', detail: message };
}

function createObservedTexts(home: ApiaryResponse, formatter: Formatter): WidgetTexts {
  const { gts, observedThrough, today } = home;
  const t = i18n.getFixedT(formatter.language, ['common', 'widget']);
  if (gts === null) {
    return createMessageTexts(t('widget:noData'));
  }
  const hasMeasuredDay = observedThrough && getSeason(observedThrough) === getSeason(today);
  return {
    value: formatter.formatGts(gts),
    caption: hasMeasuredDay
      ? t('measuredThrough', { date: formatter.formatDate(observedThrough, 'dayShortMonth') })
      : formatter.formatDate(today),
    detail: describeBloom(findNextBloom(home), today, formatter),
  };
}

function createForecastTexts(
  home: ApiaryResponse,
  date: IsoDate,
  gts: number,
  formatter: Formatter,
): WidgetTexts {
  const t = i18n.getFixedT(formatter.language, 'widget');
  return {
    value: formatter.formatGts(gts),
    caption: t('forecastFor', { date: formatter.formatDate(date, 'dayShortMonth') }),
    detail: describeBloom(findFirstBloomFrom(home.plants, date), date, formatter),
  };
}

function findFirstBloomFrom(plants: PlantOutlook[], date: IsoDate): PlantOutlook | undefined {
  const getExpectedDate = (plant: PlantOutlook): IsoDate => plant.bloomWindow?.expectedDate ?? '';
  return plants
    .filter(plant => getExpectedDate(plant) >= date)
    .sort((a, b) => getExpectedDate(a).localeCompare(getExpectedDate(b)))[0];
}

function describeBloom(
  plant: PlantOutlook | undefined,
  date: IsoDate,
  formatter: Formatter,
): string {
  return (plant && describeUpcomingBloom(plant, date, formatter)) ?? '';
}

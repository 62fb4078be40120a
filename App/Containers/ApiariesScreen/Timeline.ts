/** The order and the shared time axis of the migration planner. */
import type { ApiaryBloom } from '../../Helpers/CalendarFile';
import { addDaysToDate, countDaysBetween, type IsoDate } from '../../Helpers/Dates';
import { findPlantOutlook } from '../../Models/Apiary';
import type { ApiaryResponse, PlantId } from '../../Models/Generated/api';

const TICK_INTERVAL_COUNT = 3;
const MARGIN_DAYS = 2;
// Today joins the axis when it is this close to a bloom window.
const TODAY_PROXIMITY_DAYS = 21;

export interface Timeline {
  /** Earliest first; apiaries without a bloom window come last. */
  blooms: ApiaryBloom[];
  /** Evenly spaced, from the start to the end of the axis. Empty without any bloom window. */
  ticks: IsoDate[];
  /** The days between the earliest and the latest expected date. */
  spreadDays: number;
  /** From 0 at the start of the axis to 100 at its end. */
  getPercent: (date: IsoDate) => number;
}

export function createTimeline(
  apiaries: ApiaryResponse[],
  plantId: PlantId,
  today: IsoDate,
): Timeline {
  const getSortKey = ({ plant }: ApiaryBloom): number =>
    plant.bloomWindow
      ? countDaysBetween(today, plant.bloomWindow.expectedDate)
      : Number.MAX_SAFE_INTEGER;
  const blooms = apiaries
    .flatMap(apiary => {
      const plant = findPlantOutlook(apiary, plantId);
      return plant ? [{ apiary, plant }] : [];
    })
    .sort((a, b) => getSortKey(a) - getSortKey(b));
  const windows = blooms.flatMap(({ plant }) => plant.bloomWindow ?? []);
  if (windows.length === 0) {
    return { blooms, ticks: [], spreadDays: 0, getPercent: () => 0 };
  }

  const edges = windows.flatMap(window => [window.earliestDate, window.latestDate]);
  const isTodayNear = edges.some(
    edge => Math.abs(countDaysBetween(today, edge)) <= TODAY_PROXIMITY_DAYS,
  );
  const dates = (isTodayNear ? [...edges, today] : edges).sort();
  const start = addDaysToDate(dates[0], -MARGIN_DAYS);
  const intervalDays = Math.ceil(
    (countDaysBetween(start, dates[dates.length - 1]) + MARGIN_DAYS) / TICK_INTERVAL_COUNT,
  );
  return {
    blooms,
    ticks: Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) =>
      addDaysToDate(start, index * intervalDays),
    ),
    spreadDays: countDaysBetween(windows[0].expectedDate, windows[windows.length - 1].expectedDate),
    getPercent: date =>
      (100 * countDaysBetween(start, date)) / (intervalDays * TICK_INTERVAL_COUNT),
  };
}

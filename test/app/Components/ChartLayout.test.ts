import { createChartLayout } from '../../../App/Components/SeasonChart/ChartLayout';
import {
  alignForecast,
  alignNormal,
  alignValues,
  getCalendarIndex,
} from '../../../App/Models/SeasonSeries';

function createRamp(dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => dayIndex);
}

function createLayout(dailyGts, past = []) {
  const current = { season: 2026, values: alignValues(dailyGts) };
  return createChartLayout(
    { current, forecast: [], past, normal: alignNormal(undefined) },
    120,
    360,
    200,
  );
}

function countSegments(path) {
  return path.match(/M/g).length;
}

test('1 March has the same index in a leap year and in another year', () => {
  const index = getCalendarIndex('2026-03-01');

  expect([alignValues(createRamp(365))[index], alignValues(createRamp(366))[index]]).toEqual([
    59, 60,
  ]);
});

test('a year without 29 February has no gap there', () => {
  expect(countSegments(createLayout(createRamp(365)).currentPath)).toBe(1);
});

test('a missing day is a gap', () => {
  const dailyGts = createRamp(365).map(gts => (gts === 40 ? null : gts));

  expect(countSegments(createLayout(dailyGts).currentPath)).toBe(2);
});

test('the labels of identical curves do not overlap', () => {
  const past = [{ season: 2025, values: alignValues(createRamp(365)) }];

  const [lower, upper] = createLayout(createRamp(365), past).labels;

  expect(lower.y - upper.y).toBe(14);
});

test('forecast days after New Year are not drawn in the old season', () => {
  const forecast = [
    { date: '2026-12-31', gts: 3500 },
    { date: '2027-01-01', gts: 2 },
  ];

  const values = alignForecast({ season: 2026, values: [] }, forecast);

  expect([values[365], values[0]]).toEqual([3500, undefined]);
});

/** The geometry of the season chart, independent of React. */
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import {
  type AlignedValues,
  findLastValueIndex,
  getCalendarIndex,
  type SeasonComparison,
} from '../../Models/SeasonSeries';

export const CHART_MARGIN = { top: 10, right: 36, bottom: 24, left: 38 };

const LABEL_HEIGHT = 14;
const MINIMUM_GTS_EXTENT = 20;
const MINIMUM_MONTH_LABEL_WIDTH = 30;
const GTS_TICK_COUNT = 4;

export const MONTH_START_INDEXES = Array.from({ length: 12 }, (_, monthIndex) =>
  getCalendarIndex(`2000-${String(monthIndex + 1).padStart(2, '0')}-01`),
);

export interface ChartLayout {
  getX: (calendarIndex: number) => number;
  getY: (gts: number) => number;
  /** The calendar index at a horizontal position. */
  getIndex: (x: number) => number;
  gtsTicks: number[];
  /** The middle of each labelled month. */
  monthLabelIndexes: number[];
  bandPath: string;
  currentPath: string;
  forecastPath: string;
  pastPaths: string[];
  /** The position of each season's label, at the end of its curve. */
  labels: { season: number; x: number; y: number }[];
}

function listIndexes(values: AlignedValues, endIndex: number): number[] {
  return Array.from({ length: endIndex + 1 }, (_, index) => index).filter(
    index => values[index] !== undefined,
  );
}

/** Moves labels that end at the same x position apart, upwards from the lowest one. */
function separateLabels(labels: ChartLayout['labels']): ChartLayout['labels'] {
  const separated = [...labels].sort((a, b) => b.y - a.y);
  separated.forEach((label, index) => {
    const overlapping = separated
      .slice(0, index)
      .filter(other => Math.abs(other.x - label.x) < CHART_MARGIN.right);
    label.y = Math.min(label.y, ...overlapping.map(other => other.y - LABEL_HEIGHT));
  });
  const overflow = Math.max(0, CHART_MARGIN.top - Math.min(...separated.map(label => label.y)));
  return separated.map(label => ({ ...label, y: label.y + overflow }));
}

/** Lays out the days from 1 January to the calendar index `endIndex`. */
export function createChartLayout(
  { current, forecast, past, normal }: SeasonComparison,
  endIndex: number,
  width: number,
  height: number,
): ChartLayout {
  // A sum never falls, so each series has its maximum at its last value.
  const allValues = [
    current.values,
    forecast,
    normal.maximum,
    ...past.map(series => series.values),
  ];
  const maximumGts = Math.max(
    MINIMUM_GTS_EXTENT,
    ...allValues.map(values => values[findLastValueIndex(values, endIndex)] ?? 0),
  );
  const xScale = scaleLinear([0, endIndex], [CHART_MARGIN.left, width - CHART_MARGIN.right]).clamp(
    true,
  );
  const yScale = scaleLinear([0, maximumGts], [height - CHART_MARGIN.bottom, CHART_MARGIN.top]);

  const createPath = (values: AlignedValues): string =>
    line<number>(xScale, index => yScale(values[index] ?? 0))
      .defined(index => values[index] !== null)
      .digits(1)(listIndexes(values, endIndex)) ?? '';
  const createBand = area<number>(
    xScale,
    index => yScale(normal.minimum[index] ?? 0),
    index => yScale(normal.maximum[index] ?? 0),
  )
    .defined(index => normal.maximum[index] !== null)
    .digits(1);

  const currentEnd = {
    season: current.season,
    values: findLastValueIndex(forecast, endIndex) >= 0 ? forecast : current.values,
  };
  const labels = [currentEnd, ...past].flatMap(({ season, values }) => {
    const index = findLastValueIndex(values, endIndex);
    return index < 0 ? [] : [{ season, x: xScale(index), y: yScale(values[index] ?? 0) }];
  });
  const monthStep = Math.ceil(MINIMUM_MONTH_LABEL_WIDTH / (xScale(30) - xScale(0)));

  return {
    getX: xScale,
    getY: yScale,
    getIndex: x => Math.round(xScale.invert(x)),
    gtsTicks: yScale.ticks(GTS_TICK_COUNT),
    monthLabelIndexes: MONTH_START_INDEXES.map(index => index + 15).filter(
      (index, monthIndex) => index < endIndex && monthIndex % monthStep === 0,
    ),
    bandPath: createBand(listIndexes(normal.maximum, endIndex)) ?? '',
    currentPath: createPath(current.values),
    forecastPath: createPath(forecast),
    pastPaths: past.map(series => createPath(series.values)),
    labels: separateLabels(labels),
  };
}

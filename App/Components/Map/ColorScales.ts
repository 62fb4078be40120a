/** The colour rule of each map layer, as Mapbox expressions. */
import { type CellValues, createFillColor } from './CellFeatures';
import type { MapExpression } from '../../Services/MapService';
import { BLOOM_CLASS_COLORS, GTS_RAMP, GTS_RAMP_MAXIMUM, NORMAL_RAMP } from '../../Theme';

export interface ValueRange {
  minimum: number;
  maximum: number;
}

export const STANDARD_GTS_RANGE: ValueRange = { minimum: 0, maximum: GTS_RAMP_MAXIMUM };
export const NORMAL_RANGE: ValueRange = { minimum: -14, maximum: 14 };
export const LEGEND_INTERVAL_COUNT = 4;

const SOON_DAYS = 7;
// The share of the lowest and of the highest cells that a fitted scale ignores.
const OUTLIER_SHARE = 0.02;
// A range that covers less of the standard scale than this looks like one colour.
const MINIMUM_READABLE_SPAN = 60;

/** Returns the range of the day's values, widened so that the legend's labels are round. */
export function fitRange(values: CellValues): ValueRange {
  const sorted = Float32Array.from(values.filter(value => value !== null)).sort();
  if (sorted.length === 0) {
    return STANDARD_GTS_RANGE;
  }
  const outlierCount = Math.floor(sorted.length * OUTLIER_SHARE);
  const lowValue = sorted[outlierCount];
  const highValue = sorted[sorted.length - 1 - outlierCount];
  const unit = highValue - lowValue >= 100 ? 10 : 1;
  const minimum = Math.floor(lowValue / unit) * unit;
  const interval =
    Math.max(1, Math.ceil((highValue - minimum) / LEGEND_INTERVAL_COUNT / unit)) * unit;
  return { minimum, maximum: minimum + interval * LEGEND_INTERVAL_COUNT };
}

export function isReadableOnStandardScale({ minimum, maximum }: ValueRange): boolean {
  return Math.min(maximum, GTS_RAMP_MAXIMUM) - minimum >= MINIMUM_READABLE_SPAN;
}

function createRampFill(
  frameIndex: number,
  ramp: string[],
  { minimum, maximum }: ValueRange,
): MapExpression {
  const stops = ramp.flatMap((color, index) => [
    minimum + ((maximum - minimum) * index) / (ramp.length - 1),
    color,
  ]);
  return createFillColor(frameIndex, value => ['interpolate', ['linear'], value, ...stops]);
}

export function createGtsFill(frameIndex: number, range: ValueRange): MapExpression {
  return createRampFill(frameIndex, GTS_RAMP, range);
}

export function createNormalFill(frameIndex: number): MapExpression {
  return createRampFill(frameIndex, NORMAL_RAMP, NORMAL_RANGE);
}

/** The layer's one frame holds the days from its own date to the start of flowering. */
export function createBloomFill(elapsedDays: number): MapExpression {
  const { started, soon, later } = BLOOM_CLASS_COLORS;
  return createFillColor(0, daysUntilBloom => [
    'step',
    daysUntilBloom,
    started,
    elapsedDays + 1,
    soon,
    elapsedDays + SOON_DAYS + 1,
    later,
  ]);
}

import { rgb } from 'd3-color';
import { scaleLinear } from 'd3-scale';

/** The colours of GTS 0 to 800, in steps of 100. */
export const GTS_RAMP = [
  '#3B5B92',
  '#4F93B8',
  '#86C5B5',
  '#CFE5A0',
  '#FBE27A',
  '#F8B43C',
  '#EC7F2B',
  '#C9492C',
  '#8E2440',
];
export const GTS_RAMP_MAXIMUM = 800;
export const MISSING_VALUE_COLOR = '#B4B2AD';

// Above this relative luminance, black text has more contrast than white text (WCAG 2).
const DARK_TEXT_MINIMUM_LUMINANCE = 0.179;

const gtsScale = scaleLinear(
  GTS_RAMP.map((_, index) => (index * GTS_RAMP_MAXIMUM) / (GTS_RAMP.length - 1)),
  GTS_RAMP,
).clamp(true);

export function getGtsColor(gts: number | null): string {
  return gts === null ? MISSING_VALUE_COLOR : gtsScale(gts);
}

/** Returns black or white, whichever has more contrast on `backgroundColor`. */
export function getContrastingTextColor(backgroundColor: string): string {
  const { r, g, b } = rgb(backgroundColor);
  const linearizeChannel = (channel: number): number => ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const luminance =
    0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
  return luminance > DARK_TEXT_MINIMUM_LUMINANCE ? '#000000' : '#FFFFFF';
}

import { rgb } from 'd3-color';

import { CURRENT_CURVE, PAST_CURVES } from '../../../App/Components/SeasonChart/CurveStyles';
import {
  type ColorName,
  darkColors,
  getContrastingTextColor,
  getGtsColor,
  GTS_RAMP_MAXIMUM,
  lightColors,
  MAP_COLORS,
  TONE_COLOR_NAMES,
} from '../../../App/Theme';

const MINIMUM_CONTRAST_RATIO = 4.5;

type ColorPair = [text: ColorName, background: ColorName];

const CONTENT_TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'successText',
  'dangerText',
  'infoText',
];

const COLOR_PAIRS: Record<string, ColorPair[]> = {
  screen: CONTENT_TEXT_COLORS.map(text => [text, 'background']),
  'card, sheet, field and tab bar': CONTENT_TEXT_COLORS.map(text => [text, 'surface']),
  header: [['onHeader', 'header']],
  'primary button, question and selected day': [['onPrimary', 'primary']],
  'disabled button and muted chip': [['textSecondary', 'border']],
  'selected muted chip': [['accentText', 'border']],
  'selected choice chip and map hint': [['accentText', 'primaryTint']],
  'selected tab chip and toast': [['background', 'textPrimary']],
  'task card and bloom month': [['textPrimary', 'primaryTint']],
  'unread count': [['surface', 'dangerText']],
  badge: Object.values(TONE_COLOR_NAMES).map(({ text, background }) => [text, background]),
  'notice message': Object.values(TONE_COLOR_NAMES).map(tone => ['textPrimary', tone.background]),
  'notice action': Object.values(TONE_COLOR_NAMES).map(tone => ['accentText', tone.background]),
  'curve label': [CURRENT_CURVE, ...PAST_CURVES].map(({ textColor }) => [textColor, 'surface']),
};

/** Returns the relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const { r, g, b } = rgb(color);
  const linearizeChannel = (channel: number): number => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

function getContrastRatio(textColor: string, backgroundColor: string): number {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF0000', '#FFFFFF', 4],
])('the contrast ratio of %s on %s is %d', (textColor, backgroundColor, expected) => {
  expect(getContrastRatio(textColor, backgroundColor)).toBeCloseTo(expected, 2);
});

describe.each([
  ['light', lightColors, MAP_COLORS.light],
  ['dark', darkColors, MAP_COLORS.dark],
])('%s theme', (_themeName, colors, mapColors) => {
  describe.each(Object.entries(COLOR_PAIRS))('%s', (_usage, pairs) => {
    test.each(pairs)('%s on %s meets WCAG AA', (text, background) => {
      const ratio = getContrastRatio(colors[text], colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
    });
  });

  test('a map label on its halo meets WCAG AA', () => {
    const ratio = getContrastRatio(mapColors.label, mapColors.labelHalo);

    expect(ratio).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});

test('the text on a GTS tile meets WCAG AA for every value and for a missing one', () => {
  const values = [null, ...Array.from({ length: GTS_RAMP_MAXIMUM + 1 }, (_, gts) => gts)];

  const failingValues = values.filter(gts => {
    const tileColor = getGtsColor(gts);
    return getContrastRatio(getContrastingTextColor(tileColor), tileColor) < MINIMUM_CONTRAST_RATIO;
  });

  expect(failingValues).toEqual([]);
});

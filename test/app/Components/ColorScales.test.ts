import { fitRange, isReadableOnStandardScale } from '../../../App/Components/Map/ColorScales';
import { getContrastingTextColor } from '../../../App/Theme';

test.each([
  [[0, 3, 7, null], { minimum: 0, maximum: 8 }],
  [[1234, 1980], { minimum: 1230, maximum: 1990 }],
  [[0, 0], { minimum: 0, maximum: 4 }],
  [[null], { minimum: 0, maximum: 800 }],
])('fitRange of %j is %j', (values, expected) => {
  expect(fitRange(values)).toEqual(expected);
});

test.each([
  [0, 8, false],
  [120, 440, true],
  [1230, 1990, false],
])('%d to %d is readable on the standard scale: %p', (minimum, maximum, expected) => {
  expect(isReadableOnStandardScale({ minimum, maximum })).toBe(expected);
});

test.each([
  ['#3B5B92', '#FFFFFF'],
  ['#4F93B8', '#000000'],
  ['#C9492C', '#FFFFFF'],
])('text on %s is %s', (background, expected) => {
  expect(getContrastingTextColor(background)).toBe(expected);
});

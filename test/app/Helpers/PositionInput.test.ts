import {
  parseCoordinate,
  parseCoordinatePair,
  parseElevation,
} from '../../../App/Helpers/PositionInput';

test.each([
  '51.31',
  '51,31',
  ' 51,31 ',
  '51,31°',
  '51.31° N',
  'N 51,31',
  `51°18'36"`,
  '51° 18′ 36″ N',
  '51°18’36”',
  `51° 18,6'`,
  '51 18 36',
  `51°18'36''`,
])('parseCoordinate reads %p as 51.31', text => {
  expect(parseCoordinate(text)).toBe(51.31);
});

test.each(['-2.35', '−2,35', '2.35 W'])('parseCoordinate reads %p as negative', text => {
  expect(parseCoordinate(text)).toBe(-2.35);
});

test.each(['', 'Kassel', '51, 31', '51.31.2', '1e3', `51°61'`, '51.31, 9.49'])(
  'parseCoordinate rejects %p',
  text => {
    expect(parseCoordinate(text)).toBeNull();
  },
);

test.each([
  '51.31, 9.49',
  '51.31,9.49',
  '51,31 9,49',
  '51,31, 9,49',
  '51,31,9,49',
  '51,31; 9,49',
  '51.31\t9.49\n',
  '(51.31, 9.49)',
  '51,31° N, 9,49° O',
  'N 51.31 E 9.49',
  '9.49 E 51.31 N',
  `51°18'36.0"N 9°29'24.0"E`,
  `N 51° 18.600' E 009° 29.400'`,
])('parseCoordinatePair reads %p', text => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 51.31, lon: 9.49 });
});

test.each([
  '51,31',
  '51, 31',
  '51 31',
  '51 18 36',
  `51° 18' 36"`,
  `51°18' 36.5`,
  '51.31, 9.49, 167',
])('parseCoordinatePair rejects %p', text => {
  expect(parseCoordinatePair(text)).toBeNull();
});

test.each([
  ['167', 167],
  ['167 m', 167],
  ['167,5', 167.5],
  ['-3', -3],
  ['1.200', 1200],
  ["1'200 m", 1200],
  ['', null],
  ['hoch', null],
])('parseElevation reads %p as %p', (text, expected) => {
  expect(parseElevation(text)).toBe(expected);
});

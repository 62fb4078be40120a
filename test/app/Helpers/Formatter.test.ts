import { FORMATTERS } from '../../../App/Helpers/Formatter';

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-05-10', 'Anfang Mai'],
  ['2026-05-11', 'Mitte Mai'],
  ['2026-05-20', 'Mitte Mai'],
  ['2026-05-21', 'Ende Mai'],
])('formats the month part of %s as "%s"', (date, expected) => {
  expect(FORMATTERS.de.formatMonthPart(date)).toBe(expected);
});

test.each([
  ['2026-04-16T06:12', 'heute, 06:12'],
  ['2026-04-15T23:59', 'gestern, 23:59'],
  ['2026-04-14T06:12', '14. April, 06:12'],
])('formats the timestamp %s on 16 April as "%s"', (localTime, expected) => {
  jest.useFakeTimers({ now: new Date('2026-04-16T12:00') });

  expect(FORMATTERS.de.formatTimestamp(Date.parse(localTime))).toBe(expected);
});

test('formats each number with its own maximum of fraction digits', () => {
  const texts = [1, 0, 1].map(digitCount => FORMATTERS.de.formatNumber(12.34, digitCount));

  expect(texts).toEqual(['12,3', '12', '12,3']);
});

import { describeBloomWindow } from '../../../App/Helpers/BloomTexts';
import { FORMATTERS } from '../../../App/Helpers/Formatter';

const plant = {
  bloomSource: 'estimate',
  bloomWindow: { earliestDate: '2026-05-20', expectedDate: '2026-05-25', latestDate: '2026-06-01' },
};

test.each([
  ['2026-04-16', 'de', 'Ende Mai'],
  ['2026-04-16', 'en', 'late May'],
  ['2026-05-15', 'de', '20. Mai – 1. Jun'],
  ['2026-05-26', 'en', 'since about 25 May'],
  ['2026-09-01', 'de', 'ca. 25. Mai'],
])('on %s in %s, a bloom expected on 25 May reads %p', (today, language, expected) => {
  expect(describeBloomWindow(plant, today, FORMATTERS[language])).toBe(expected);
});

test('a recorded date is not worded as an estimate', () => {
  expect(
    describeBloomWindow({ ...plant, bloomSource: 'record' }, '2026-05-26', FORMATTERS.de),
  ).toBe('seit 25. Mai');
});

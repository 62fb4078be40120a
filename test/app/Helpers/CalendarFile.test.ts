import ICAL from 'ical.js';

import { createCalendarFile } from '../../../App/Helpers/CalendarFile';
import { FORMATTERS } from '../../../App/Helpers/Formatter';

const bloomWindow = {
  earliestDate: '2026-04-19',
  expectedDate: '2026-04-23',
  latestDate: '2026-04-30',
};

function createContent(name, window = bloomWindow) {
  const apiary = { id: 'a', name, lat: 51.3127, lon: 9.4797 };
  const plant = { plantId: 'rapeseed', bloomWindow: window, bloomSource: 'estimate' };
  return createCalendarFile([{ apiary, plant }], FORMATTERS.de).content;
}

test('a bloom window is an all-day event that includes its last day', () => {
  expect(createContent('Garten')).toContain(
    'DTSTART;VALUE=DATE:20260419\r\nDTEND;VALUE=DATE:20260501',
  );
});

test('an apiary name with separators stays text', () => {
  const content = createContent('=1+1;"x"');

  const event = ICAL.Component.fromString(content).getFirstSubcomponent('vevent');
  expect(content).toContain('=1+1\\;"x"');
  expect(event.getFirstPropertyValue('summary')).toBe('Blühbeginn Raps: =1+1;"x"');
});

test('a line break in a name starts no new property', () => {
  expect(createContent('a\rURL:b')).toContain('SUMMARY:Blühbeginn Raps: a URL:b');
});

test('the file contains no coordinates', () => {
  expect(createContent('Garten')).not.toMatch(/51\.3|9\.4|GEO/);
});

test('a plant without a bloom window has no event', () => {
  expect(createContent('Garten', null)).not.toContain('VEVENT');
});

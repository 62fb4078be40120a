import type { WidgetEntry } from '../../../../App/Services/DeviceServices';
import { createWidgetSnapshot } from '../../../../App/Stores/Widget/WidgetSnapshot';
import { createHomeApiary } from './createHomeApiary';

/** Picks the entry as the native widgets do. `localTime` is in the phone's time zone. */
function pickEntry(entries: WidgetEntry[], localTime: string) {
  return entries.findLast(entry => entry.startsAt <= new Date(localTime).getTime());
}

test('shows the name, the measured GTS, its date and the next bloom', () => {
  const entries = createWidgetSnapshot(createHomeApiary(), 'de', 0);

  expect(pickEntry(entries, '2026-04-16T23:59')).toEqual({
    startsAt: 0,
    title: 'Hausgarten',
    value: '338',
    caption: 'gemessen bis 15. Apr',
    detail: 'Kirsche ab etwa 17. April',
    url: 'trachtblick://apiary/a1',
  });
});

test('shows the forecast from the next midnight, marked as such', () => {
  const entries = createWidgetSnapshot(createHomeApiary(), 'en', 0);

  expect(pickEntry(entries, '2026-04-17T00:00')).toMatchObject({
    value: '363',
    caption: 'Forecast for 17 Apr',
  });
});

test('moves on to the earliest remaining bloom', () => {
  const entries = createWidgetSnapshot(createHomeApiary(), 'de', 0);

  expect(pickEntry(entries, '2026-04-18T08:00')?.detail).toBe('Apfel ab etwa 23. April');
});

test('shows no value after the last forecast day', () => {
  const entries = createWidgetSnapshot(createHomeApiary(), 'en', 0);

  expect(pickEntry(entries, '2026-04-19T00:00')).toMatchObject({
    title: 'Hausgarten',
    value: '',
    detail: 'Open the app for current values',
  });
});

test.each([
  ['a forecast', 2, '2'],
  ['no forecast', null, ''],
])("with %s, last season's sum is gone on 1 January", (_name, gts, expectedValue) => {
  const forecast = [{ date: '2027-01-01', gts, minimumTemperatureC: null }];
  const home = createHomeApiary({ today: '2026-12-31', gts: 3400, forecast });

  const entries = createWidgetSnapshot(home, 'de', 0);

  expect(pickEntry(entries, '2027-01-01T00:00')?.value).toBe(expectedValue);
});

test('names the current day while the season has no measured day', () => {
  const home = createHomeApiary({ today: '2027-01-01', gts: 0, observedThrough: '2026-12-31' });

  const [entry] = createWidgetSnapshot(home, 'de', 0);

  expect(entry).toMatchObject({ value: '0', caption: '1. Januar' });
});

test('has no bloom text when every plant has flowered', () => {
  const [entry] = createWidgetSnapshot(createHomeApiary({ nextBloomPlantId: null }), 'de', 0);

  expect(entry?.detail).toBe('');
});

test('explains a cell without data', () => {
  const [entry] = createWidgetSnapshot(createHomeApiary({ gts: null }), 'en', 0);

  expect(entry).toMatchObject({ value: '', detail: 'No weather data for this apiary' });
});

test("changes days by the phone's clock when the server's date differs", () => {
  const entries = createWidgetSnapshot(createHomeApiary(), 'de', -10);

  expect(pickEntry(entries, '2026-04-27T08:00')?.value).toBe('363');
});

test('asks for a home apiary when there is none', () => {
  const entries = createWidgetSnapshot(undefined, 'en', 0);

  expect(entries).toMatchObject([{ detail: 'Set home apiary', url: 'trachtblick://apiaries' }]);
});

import { calendarSlice, selectToday } from '../../../App/Stores/Calendar/CalendarSlice';

/** Returns `selectToday` at `now`, after a response with `serverDate` arrived at `receivedAt`. */
function getToday(serverDate, receivedAt, now) {
  const meta = {
    requestId: '1',
    requestStatus: 'fulfilled',
    fulfilledTimeStamp: Date.parse(receivedAt),
  };
  const calendar = calendarSlice.reducer(undefined, {
    type: 'api/executeQuery/fulfilled',
    payload: { today: serverDate },
    meta,
  });
  jest.useFakeTimers({ now: Date.parse(now) });
  return selectToday({ calendar });
}

test.each([
  ['New Year', '2026-12-31', '2026-12-31T23:00:00Z', '2027-01-01'],
  ['29 February', '2028-02-28', '2028-02-28T23:00:00Z', '2028-02-29'],
  ['the start of daylight saving time', '2026-03-29', '2026-03-29T22:00:00Z', '2026-03-30'],
  ['the end of daylight saving time', '2026-10-24', '2026-10-25T22:59:00Z', '2026-10-25'],
])('a cached date advances at midnight in Berlin across %s', (_, serverDate, now, expected) => {
  expect(getToday(serverDate, `${serverDate}T08:00:00Z`, now)).toBe(expected);
});

test("today follows the server when the phone's date is wrong", () => {
  expect(getToday('2026-04-16', '2027-01-10T08:00:00Z', '2027-01-11T08:00:00Z')).toBe('2026-04-17');
});

test('a response in transit at midnight does not shift the date', () => {
  expect(getToday('2026-04-15', '2026-04-15T22:00:01Z', '2026-04-16T08:00:00Z')).toBe('2026-04-16');
});

import { createSlice, isFulfilled } from '@reduxjs/toolkit';

import { addDaysToDate, countDaysBetween, getLocalDate, type IsoDate } from '../../Helpers/Dates';

interface CalendarState {
  /** The server's date minus the phone's date. It is 0 unless one of the clocks is set wrong. */
  offsetDays: number;
}

// A response that is cached or in transit at midnight differs by one day from a correct clock.
const TOLERANCE_DAYS = 1;

function findServerDate(response: unknown): IsoDate | null {
  const body: unknown = Array.isArray(response) ? response[0] : response;
  const hasToday = typeof body === 'object' && body !== null && 'today' in body;
  return hasToday ? String(body.today) : null;
}

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { offsetDays: 0 } as CalendarState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(isFulfilled, (state, { payload, meta }) => {
      const serverDate = findServerDate(payload);
      if (serverDate !== null && 'fulfilledTimeStamp' in meta) {
        const offsetDays = countDaysBetween(
          getLocalDate(Number(meta.fulfilledTimeStamp)),
          serverDate,
        );
        state.offsetDays = Math.abs(offsetDays) > TOLERANCE_DAYS ? offsetDays : 0;
      }
    }),
  selectors: {
    /** The server's current date, also while offline. */
    selectToday: state => addDaysToDate(getLocalDate(Date.now()), state.offsetDays),
  },
});

export const { selectToday } = calendarSlice.selectors;

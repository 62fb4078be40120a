import { combineReducers } from '@reduxjs/toolkit';

import { api } from './Api/Api';
import { apiCacheTransforms } from './Api/ApiCachePersistence';
import { calendarSlice } from './Calendar/CalendarSlice';
import { connectionSlice } from './Connection/ConnectionSlice';
import { gridSlice } from './Grid/GridSlice';
import { persistSlice } from './Persistence';
import { seasonsSlice } from './Seasons/SeasonsSlice';
import { sessionSlice } from './Session/SessionSlice';
import { settingsSlice } from './Settings/SettingsSlice';
import { toastSlice } from './Toast/ToastSlice';

export const rootReducer = combineReducers({
  api: persistSlice('api', api.reducer, {
    whitelist: ['queries', 'mutations', 'provided'],
    transforms: apiCacheTransforms,
    // RTK Query merges the stored value itself.
    stateReconciler: false,
  }),
  calendar: persistSlice('calendar', calendarSlice.reducer),
  connection: connectionSlice.reducer,
  grid: persistSlice('grid', gridSlice.reducer),
  seasons: persistSlice('seasons', seasonsSlice.reducer),
  session: persistSlice('session', sessionSlice.reducer, {
    blacklist: ['accessToken', 'isRestored'],
  }),
  settings: persistSlice('settings', settingsSlice.reducer),
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

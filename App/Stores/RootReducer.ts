import { combineReducers } from '@reduxjs/toolkit';

import { api } from './Api/Api';
import { apiCacheTransforms } from './Api/ApiCachePersistence';
import { calendarSlice } from './Calendar/CalendarSlice';
import { connectionSlice } from './Connection/ConnectionSlice';
import { gridSlice } from './Grid/GridSlice';
import { PERSISTED_SCHEMAS } from './PersistedSchemas';
import { persistSlice } from './Persistence';
import { seasonsSlice } from './Seasons/SeasonsSlice';
import { sessionSlice } from './Session/SessionSlice';
import { settingsSlice } from './Settings/SettingsSlice';
import { toastSlice } from './Toast/ToastSlice';

export const rootReducer = combineReducers({
  api: persistSlice('api', api.reducer, PERSISTED_SCHEMAS.api, {
    whitelist: ['queries', 'mutations', 'provided'],
    transforms: apiCacheTransforms,
    // RTK Query merges the stored value itself.
    stateReconciler: false,
  }),
  calendar: persistSlice('calendar', calendarSlice.reducer, PERSISTED_SCHEMAS.calendar),
  connection: connectionSlice.reducer,
  grid: persistSlice('grid', gridSlice.reducer, PERSISTED_SCHEMAS.grid),
  seasons: persistSlice('seasons', seasonsSlice.reducer, PERSISTED_SCHEMAS.seasons),
  session: persistSlice('session', sessionSlice.reducer, PERSISTED_SCHEMAS.session, {
    blacklist: ['accessToken', 'isRestored'],
  }),
  settings: persistSlice('settings', settingsSlice.reducer, PERSISTED_SCHEMAS.settings),
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

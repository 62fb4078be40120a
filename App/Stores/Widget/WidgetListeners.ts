import { createSelector } from '@reduxjs/toolkit';

import type { WidgetEntry } from '../../Services/DeviceServices';
import { apiariesApi } from '../Apiaries/ApiariesApi';
import type { StartListening } from '../CreateStore';
import type { RootState } from '../RootReducer';
import { selectIsSessionRestored, selectIsSignedIn } from '../Session/SessionSlice';
import { selectLanguage } from '../Settings/SettingsSlice';
import { createWidgetSnapshot } from './WidgetSnapshot';

const selectApiariesQuery = apiariesApi.endpoints.getApiaries.select();

const selectWidgetSnapshot = createSelector(
  [
    (state: RootState) => (selectIsSignedIn(state) ? selectApiariesQuery(state).data : undefined),
    selectLanguage,
    (state: RootState) => state.calendar.offsetDays,
  ],
  (apiaries, language, offsetDays): WidgetEntry[] => {
    const home = apiaries?.find(apiary => apiary.isHome);
    return apiaries === undefined ? [] : createWidgetSnapshot(home, language, offsetDays);
  },
);

export function registerWidgetListeners(startListening: StartListening): void {
  let currentSnapshot: WidgetEntry[] | undefined;

  startListening({
    // Before the session is restored, the state looks signed out and would clear the widget.
    predicate: (_, state) =>
      selectIsSessionRestored(state) && selectWidgetSnapshot(state) !== currentSnapshot,
    effect: async (_, { extra: { widget }, getState }) => {
      currentSnapshot = selectWidgetSnapshot(getState());
      await widget.setSnapshot(currentSnapshot);
    },
  });
}

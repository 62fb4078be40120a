import { isAnyOf } from '@reduxjs/toolkit';

import { UNTRACKED } from '../Api/Api';
import type { StartListening } from '../CreateStore';
import { selectIsSignedIn, sessionRestored, signedIn, userUpdated } from '../Session/SessionSlice';
import { languageChanged } from '../Settings/SettingsSlice';
import { accountApi } from './AccountApi';
import { refreshSession, uploadLanguage } from './AccountThunks';

export function registerAccountListeners(startListening: StartListening): void {
  const { fetchAccount, updateAccount, verifyEmail } = accountApi.endpoints;

  for (const endpoint of [fetchAccount, updateAccount, verifyEmail]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) => {
        dispatch(userUpdated(payload));
      },
    });
  }

  startListening({
    actionCreator: sessionRestored,
    effect: (_, { dispatch }) => dispatch(refreshSession()),
  });

  // An unsubscribe link or another phone can change the user while the app is in the background.
  startListening({
    actionCreator: accountApi.internalActions.onFocus,
    effect: async (_, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(fetchAccount.initiate(undefined, UNTRACKED));
      }
    },
  });

  startListening({
    matcher: isAnyOf(signedIn, languageChanged),
    effect: (_, { dispatch }) => dispatch(uploadLanguage()),
  });
}

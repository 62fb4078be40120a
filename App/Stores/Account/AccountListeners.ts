import { isAnyOf } from '@reduxjs/toolkit';

import type { StartListening } from '../CreateStore';
import { sessionRestored, signedIn, userUpdated } from '../Session/SessionSlice';
import { languageChanged } from '../Settings/SettingsSlice';
import { accountApi } from './AccountApi';
import { refreshSession, uploadLanguage } from './AccountThunks';

export function registerAccountListeners(startListening: StartListening): void {
  const { updateAccount, verifyEmail } = accountApi.endpoints;

  for (const endpoint of [updateAccount, verifyEmail]) {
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

  startListening({
    matcher: isAnyOf(signedIn, languageChanged),
    effect: (_, { dispatch }) => dispatch(uploadLanguage()),
  });
}

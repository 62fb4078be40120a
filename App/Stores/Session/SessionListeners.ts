import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../Api/Api';
import type { StartListening } from '../CreateStore';
import { accessTokenRefreshed, selectAccessToken, signedIn, signedOut } from './SessionSlice';

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut, accessTokenRefreshed),
    effect: async (_, { extra: { secureStorage }, getState }) => {
      const accessToken = selectAccessToken(getState());
      await (accessToken === null
        ? secureStorage.remove('accessToken')
        : secureStorage.write('accessToken', accessToken));
    },
  });
}

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { sendApiRequest } from '../../Services/ApiService';
import type { Services } from '../../Services/Services';
import { connectionChanged } from './ConnectionSlice';

/** The app is offline while `GET /health` fails, which includes an outage of the database. */
export const probeConnection =
  (): ThunkAction<Promise<void>, unknown, Services, UnknownAction> =>
  async (dispatch, _, { apiBaseUrl }) => {
    const [result] = await Promise.allSettled([
      sendApiRequest(apiBaseUrl, null, { url: '/health' }),
    ]);
    dispatch(connectionChanged({ isOffline: result.status === 'rejected' }));
  };

import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import {
  type ApiError,
  type ApiRequest,
  convertToApiError,
  sendApiRequest,
} from '../../Services/ApiService';
import type { Services } from '../../Services/Services';
import { probeConnection } from '../Connection/ConnectionProbe';
import { connectionChanged } from '../Connection/ConnectionSlice';
import { selectAccessToken, type SessionState, signedOut } from '../Session/SessionSlice';
import { isRehydrationOf } from '../Persistence';

interface ResponseMeta {
  status: number;
  etag: string | null;
}

/** A timeout or a status from 502 up can affect one request or the whole server. */
function isPossibleOutage({ code, status }: ApiError): boolean {
  return code === 'timeout' || (status !== null && status >= 502);
}

const queryWithAxios: BaseQueryFn<ApiRequest, unknown, ApiError, object, ResponseMeta> = async (
  request,
  { dispatch, extra, getState },
) => {
  const getAccessToken = (): string | null =>
    selectAccessToken(getState() as { session: SessionState });
  const accessToken = getAccessToken();
  try {
    const response = await sendApiRequest((extra as Services).apiBaseUrl, accessToken, request);
    dispatch(connectionChanged({ isOffline: false }));
    return {
      data: response.data,
      meta: { status: response.status, etag: response.headers.etag ?? null },
    };
  } catch (requestError) {
    const error = convertToApiError(requestError);
    if (isPossibleOutage(error)) {
      dispatch(probeConnection());
    } else {
      dispatch(connectionChanged({ isOffline: error.code === 'offline' }));
    }
    // A late 401 for a previous token must not end the current session.
    if (error.status === 401 && accessToken !== null && accessToken === getAccessToken()) {
      dispatch(signedOut());
    }
    return { error };
  }
};

/** The `initiate` options of a mutation whose result no component reads. */
export const UNTRACKED = { track: false };

/** Each domain adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: queryWithAxios,
  tagTypes: ['AlertRules', 'Apiaries', 'Assistant', 'BloomRecords', 'Inbox'],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action => (isRehydrationOf('api', action) ? action.payload : undefined),
  endpoints: () => ({}),
});

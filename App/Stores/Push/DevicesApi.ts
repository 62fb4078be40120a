import type { DeviceRegistration, PendingPush } from '../../Models/Generated/api';
import { api } from '../Api/Api';

export const { endpoints: deviceEndpoints } = api.injectEndpoints({
  endpoints: build => ({
    registerDevice: build.mutation<void, { token: string } & DeviceRegistration>({
      query: ({ token, ...data }) => ({ url: `/devices/${token}`, method: 'PUT', data }),
    }),
    unregisterDevice: build.mutation<void, string>({
      query: token => ({ url: `/devices/${token}`, method: 'DELETE' }),
    }),
    // A mutation, because the result must be neither cached nor persisted.
    fetchPendingPushes: build.mutation<PendingPush[], string>({
      query: token => ({ url: `/devices/${token}/pushes` }),
    }),
    acknowledgePush: build.mutation<void, { token: string; pushId: string }>({
      query: ({ token, pushId }) => ({
        url: `/devices/${token}/pushes/${pushId}/acknowledge`,
        method: 'POST',
      }),
    }),
  }),
});

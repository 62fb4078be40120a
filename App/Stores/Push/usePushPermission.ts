import { useCallback } from 'react';

import type { PermissionStatus } from '../../Services/DeviceServices';
import { type Services, useServices } from '../../Services/Services';
import { api } from '../Api/Api';
import { useAppDispatch } from '../Hooks';

// As a query, the permission is read again whenever the user returns from the phone's settings.
const pushPermissionApi = api.injectEndpoints({
  endpoints: build => ({
    getPushPermission: build.query<PermissionStatus, void>({
      queryFn: async (_, { extra }) => ({
        data: await (extra as Services).notifications.getPermission(),
      }),
    }),
  }),
});

interface PushPermission {
  /** Undefined until the phone has answered. */
  permission: PermissionStatus | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<PermissionStatus>;
}

export function usePushPermission(): PushPermission {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { data: permission } = pushPermissionApi.useGetPushPermissionQuery();

  const requestPermission = useCallback(async () => {
    const status = await notifications.requestPermission();
    dispatch(pushPermissionApi.util.updateQueryData('getPushPermission', undefined, () => status));
    return status;
  }, [dispatch, notifications]);

  return { permission, requestPermission };
}

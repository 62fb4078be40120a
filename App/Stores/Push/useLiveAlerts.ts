import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { subscribeToEvents } from '../../Services/EventStream';
import { useServices } from '../../Services/Services';
import { api } from '../Api/Api';
import { selectIsOffline } from '../Connection/ConnectionSlice';
import { useAppDispatch, useAppSelector } from '../Hooks';
import { selectAccessToken, signedOut } from '../Session/SessionSlice';
import { deliverPendingPushes, registerDevice } from './PushDelivery';
import { usePushPermission } from './usePushPermission';

/** A push stays queued after a failure, so the next event or background fetch retries it. */
function ignoreError(): void {}

function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps(apiaryId => {
        if (apiaryId !== null) {
          const detail = { screen: 'ApiaryDetail', params: { apiaryId }, initial: false } as const;
          navigation.navigate('Tabs', { screen: 'ApiariesTab', params: detail }, { pop: true });
        }
      }),
    [navigation, notifications],
  );
}

/** Mounted by the tab navigator while a user is signed in. */
export function useLiveAlerts(): void {
  const dispatch = useAppDispatch();
  const { apiBaseUrl } = useServices();
  const { permission } = usePushPermission();
  const accessToken = useAppSelector(selectAccessToken);
  const isOffline = useAppSelector(selectIsOffline);
  const isInForeground = useAppSelector(state => state.api.config.focused);
  const isLive = accessToken !== null && isInForeground && !isOffline;
  useNotificationTaps();

  useEffect(() => {
    if (isLive && permission === 'granted') {
      dispatch(registerDevice()).catch(ignoreError);
    }
  }, [dispatch, isLive, permission]);

  useEffect(() => {
    if (!isLive) {
      return;
    }
    return subscribeToEvents(apiBaseUrl, accessToken, {
      onInboxChange: () => dispatch(api.util.invalidateTags(['Inbox'])),
      onPendingPush: () => dispatch(deliverPendingPushes()).catch(ignoreError),
      onUnauthorized: () => dispatch(signedOut()),
    });
  }, [accessToken, apiBaseUrl, dispatch, isLive]);
}

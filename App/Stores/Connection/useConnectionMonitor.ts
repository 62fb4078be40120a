import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { api } from '../Api/Api';
import { useAppDispatch, useAppSelector } from '../Hooks';
import { probeConnection } from './ConnectionProbe';
import { connectionChanged, selectIsOffline } from './ConnectionSlice';

const PROBE_INTERVAL_MS = 5000;

// NetInfo's own reachability check would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks whether the API is reachable, and refetches after an outage or a stay in the background. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    // iOS also mounts the screens when it launches the app for a background fetch.
    if (AppState.currentState === 'background') {
      dispatch(onFocusLost());
    }
    const subscription = AppState.addEventListener('change', status => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        dispatch(connectionChanged({ isOffline: isConnected === false }));
      }),
    [dispatch],
  );

  useEffect(() => {
    if (!isOffline) {
      return;
    }
    const intervalId = setInterval(() => dispatch(probeConnection()), PROBE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      dispatch(api.internalActions.onOnline());
    };
  }, [dispatch, isOffline]);
}

import EventSource from 'react-native-sse';

import type { Unsubscribe } from './DeviceServices';

const RECONNECT_DELAY_MS = 5000;

interface EventStreamHandlers {
  onInboxChange: () => void;
  onPendingPush: () => void;
  onUnauthorized: () => void;
}

/** Keeps `GET /events` open. The server sends both events after every connect. */
export function subscribeToEvents(
  apiBaseUrl: string,
  accessToken: string,
  handlers: EventStreamHandlers,
): Unsubscribe {
  const source = new EventSource<'inbox' | 'push'>(`${apiBaseUrl}/events`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    pollingInterval: RECONNECT_DELAY_MS,
  });
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;

  source.addEventListener('inbox', handlers.onInboxChange);
  source.addEventListener('push', handlers.onPendingPush);
  source.addEventListener('error', event => {
    const status = event.type === 'error' ? event.xhrStatus : 0;
    if (status === 401) {
      handlers.onUnauthorized();
    } else if (status === 0) {
      // The library reconnects by itself only after it has received an HTTP status.
      reconnectTimeoutId = setTimeout(() => source.open(), RECONNECT_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(reconnectTimeoutId);
    source.close();
  };
}

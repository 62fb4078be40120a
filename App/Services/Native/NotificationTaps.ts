import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { NotificationService } from '../DeviceServices';

type SubscribeToTaps = NotificationService['subscribeToTaps'];

/**
 * Merges notifee's three sources of taps: foreground events, background events and the
 * notification that launched the app. A tap without a subscriber is kept for the next one.
 */
export function createTapSource(): SubscribeToTaps {
  // A tap that launches the app can arrive both as an event and as the initial notification.
  const deliveredIds = new Set<string | undefined>();
  let listener: Parameters<SubscribeToTaps>[0] | null = null;
  let pendingNotification: Notification | undefined;

  function deliverTap(notification: Notification | undefined): void {
    if (notification === undefined || deliveredIds.has(notification.id)) {
      return;
    }
    if (listener === null) {
      pendingNotification = notification;
      return;
    }
    deliveredIds.add(notification.id);
    const apiaryId = notification.data?.apiaryId;
    listener(typeof apiaryId === 'string' ? apiaryId : null);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return newListener => {
    listener = newListener;
    deliverTap(pendingNotification);
    notifee.getInitialNotification().then(initial => deliverTap(initial?.notification));
    return () => {
      listener = null;
    };
  };
}

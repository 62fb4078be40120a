import { v4 as createUuid } from 'uuid';

import type { LocalNotification, NotificationService } from '../../Services/DeviceServices';
import { UNTRACKED } from '../Api/Api';
import type { AppThunk } from '../CreateStore';
import { selectIsDemo } from '../Session/SessionSlice';
import { deviceEndpoints } from './DevicesApi';

// Concurrent runs, and a run after a failed acknowledgement, fetch the same push again.
const displaysByPushId = new Map<string, Promise<void>>();

async function showOnce(service: NotificationService, push: LocalNotification): Promise<void> {
  const display = displaysByPushId.get(push.id) ?? service.show(push);
  displaysByPushId.set(push.id, display);
  try {
    await display;
  } catch (error) {
    displaysByPushId.delete(push.id);
    throw error;
  }
}

/** Registers this device if it may show notifications. A repeat keeps its token and queue. */
export const registerDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { deviceInfo, notifications, secureStorage }) => {
    if (selectIsDemo(getState()) || (await notifications.getPermission()) !== 'granted') {
      return;
    }
    const token = (await secureStorage.read('deviceToken')) ?? createUuid();
    await secureStorage.write('deviceToken', token);
    const registration = { token, platform: deviceInfo.platform };
    await dispatch(deviceEndpoints.registerDevice.initiate(registration, UNTRACKED)).unwrap();
  };

/**
 * Shows each pending push once and acknowledges it. After the permission was withdrawn it
 * unregisters the device instead, which moves the pending pushes to the inbox.
 */
export const deliverPendingPushes =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { notifications, secureStorage }) => {
    const token = await secureStorage.read('deviceToken');
    if (token === null || selectIsDemo(getState())) {
      return;
    }
    if ((await notifications.getPermission()) !== 'granted') {
      await dispatch(deviceEndpoints.unregisterDevice.initiate(token, UNTRACKED)).unwrap();
      await secureStorage.remove('deviceToken');
      return;
    }
    const request = deviceEndpoints.fetchPendingPushes.initiate(token, UNTRACKED);
    for (const { id, title, body, apiaryId } of await dispatch(request).unwrap()) {
      await showOnce(notifications, { id, title, body, apiaryId });
      const acknowledgement = { token, pushId: id };
      await dispatch(deviceEndpoints.acknowledgePush.initiate(acknowledgement, UNTRACKED)).unwrap();
    }
  };

import AsyncStorage from '@react-native-async-storage/async-storage';

import { refreshInBackground } from '../../App/BackgroundRefresh';
import { signedOut } from '../../App/Stores/Session/SessionSlice';
import { createHomeApiary } from './Stores/Widget/createHomeApiary';
import { startSignedInApp } from './Stores/Widget/startSignedInApp';

jest.useFakeTimers({ advanceTimers: true });

const PUSH = { id: 'p1', title: 'Hausgarten', body: 'Die Kirsche blüht bald', apiaryId: 'a1' };

async function startWithRegisteredDevice(responses: Record<string, unknown>) {
  const app = await startSignedInApp(responses);
  app.device.notificationPermission = 'granted';
  await app.runtime.services.secureStorage.write('deviceToken', 'd1');
  return app;
}

test('shows a pending push', async () => {
  const { device, runtime } = await startWithRegisteredDevice({
    '/devices/d1/pushes': [PUSH],
    '/devices/d1/pushes/p1/acknowledge': null,
  });

  await refreshInBackground(runtime);

  expect(device.shownNotifications).toEqual([PUSH]);
});

test('replaces a cached widget value', async () => {
  const responses = { '/apiaries': [createHomeApiary()] };
  const { device, runtime } = await startSignedInApp(responses);
  await refreshInBackground(runtime);
  responses['/apiaries'] = [createHomeApiary({ gts: 351 })];

  await refreshInBackground(runtime);

  expect(device.widgetSnapshot[0]?.value).toBe('351');
});

test('refreshes the widget although the pushes fail', async () => {
  const { device, runtime } = await startWithRegisteredDevice({
    '/apiaries': [createHomeApiary()],
  });

  await expect(refreshInBackground(runtime)).rejects.toMatchObject({ code: 'offline' });

  expect(device.widgetSnapshot[0]?.value).toBe('338');
});

test('has persisted the apiaries when it ends', async () => {
  const { runtime } = await startSignedInApp({ '/apiaries': [createHomeApiary()] });

  await refreshInBackground(runtime);

  expect(await AsyncStorage.getItem('persist:api')).toContain('Hausgarten');
});

test('does not read the location', async () => {
  const { runtime } = await startSignedInApp({ '/apiaries': [createHomeApiary()] });
  const getCurrentPosition = jest.spyOn(runtime.services.location, 'getCurrentPosition');

  await refreshInBackground(runtime);

  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('sends no request while signed out', async () => {
  const { runtime, request } = await startSignedInApp({});
  runtime.store.dispatch(signedOut());
  request.mockClear();

  await refreshInBackground(runtime);

  expect(request).not.toHaveBeenCalled();
});

import { waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { v4 as createUuid } from 'uuid';

import type { UserResponse } from '../../../../App/Models/Generated/api';
import { createStore } from '../../../../App/Stores/CreateStore';
import { deliverPendingPushes, registerDevice } from '../../../../App/Stores/Push/PushDelivery';
import { signedIn, signedOut } from '../../../../App/Stores/Session/SessionSlice';
import { createFakeDevice, createFakeServices } from '../../../../dev/fakes/createFakeServices';

jest.useFakeTimers();

/** A signed-in phone with the token `phone`, and a server with one pending push. */
async function createPhone({ isDemo = false } = {}) {
  const push = { id: createUuid(), title: 'Kirsche blüht bald', body: 'Garten', apiaryId: 'a1' };
  const server = { requests: [] as string[], isAcknowledgementFailing: false };
  jest.spyOn(axios, 'request').mockImplementation(async ({ method = 'GET', url = '' }) => {
    const isFailing = server.isAcknowledgementFailing && url.endsWith('/acknowledge');
    if (isFailing || !url.startsWith('/devices')) {
      throw new AxiosError('Network Error');
    }
    server.requests.push(`${method} ${url.replace(push.id, 'p1')}`);
    return { status: 200, headers: {}, data: url.endsWith('/pushes') ? [push] : '' };
  });
  const device = createFakeDevice();
  device.notificationPermission = 'granted';
  const services = createFakeServices(device);
  await services.secureStorage.write('deviceToken', 'phone');
  const store = createStore(services);
  store.dispatch(signedIn({ accessToken: 'token', user: { id: 'u1', isDemo } as UserResponse }));
  return { device, dispatch: store.dispatch, push, server, services };
}

test('a pending push is shown and then acknowledged', async () => {
  const { device, dispatch, push, server } = await createPhone();

  await dispatch(deliverPendingPushes());

  expect(device.shownNotifications).toEqual([push]);
  expect(server.requests).toEqual([
    'GET /devices/phone/pushes',
    'POST /devices/phone/pushes/p1/acknowledge',
  ]);
});

test('concurrent runs show a push once', async () => {
  const { device, dispatch } = await createPhone();

  await Promise.all([dispatch(deliverPendingPushes()), dispatch(deliverPendingPushes())]);

  expect(device.shownNotifications).toHaveLength(1);
});

test('a failed acknowledgement does not show the push again', async () => {
  const { device, dispatch, server } = await createPhone();
  server.isAcknowledgementFailing = true;
  await expect(dispatch(deliverPendingPushes())).rejects.toMatchObject({ code: 'offline' });
  server.isAcknowledgementFailing = false;

  await dispatch(deliverPendingPushes());

  expect(device.shownNotifications).toHaveLength(1);
});

test('a push that could not be shown is shown by the next run', async () => {
  const { device, dispatch, services } = await createPhone();
  jest.spyOn(services.notifications, 'show').mockRejectedValueOnce(new Error('No channel.'));
  await expect(dispatch(deliverPendingPushes())).rejects.toThrow('No channel.');

  await dispatch(deliverPendingPushes());

  expect(device.shownNotifications).toHaveLength(1);
});

test('a withdrawn permission unregisters the device', async () => {
  const { device, dispatch, server } = await createPhone();
  device.notificationPermission = 'denied';

  await dispatch(deliverPendingPushes());

  expect(server.requests).toEqual(['DELETE /devices/phone']);
});

test('a repeated registration keeps the token', async () => {
  const { dispatch, server } = await createPhone();

  await dispatch(registerDevice());

  expect(server.requests).toEqual(['PUT /devices/phone']);
});

test('the demo registers no device', async () => {
  const { dispatch, server } = await createPhone({ isDemo: true });

  await dispatch(registerDevice());

  expect(server.requests).toEqual([]);
});

test('signing out unregisters the device with the previous access token', async () => {
  const { dispatch, services } = await createPhone();

  dispatch(signedOut());

  await waitFor(() =>
    expect(axios.request).toHaveBeenCalledWith(
      expect.objectContaining({
        method: 'DELETE',
        url: '/devices/phone',
        headers: { Authorization: 'Bearer token' },
      }),
    ),
  );
  expect(await services.secureStorage.read('deviceToken')).toBeNull();
});

import axios, { AxiosError, type AxiosResponse } from 'axios';

import { accountApi } from '../../../App/Stores/Account/AccountApi';
import { selectIsOffline } from '../../../App/Stores/Connection/ConnectionSlice';
import { createStore } from '../../../App/Stores/CreateStore';
import { createFakeDevice, createFakeServices } from '../../../dev/fakes/createFakeServices';

jest.useFakeTimers();

function createStatusError(status: number): AxiosError {
  return Object.assign(new AxiosError(), { response: { status } as AxiosResponse });
}

/** Sends one request that fails with `error`, and returns whether the app is offline afterwards. */
async function failRequest(error: AxiosError, { isServerHealthy = false } = {}) {
  jest.spyOn(axios, 'request').mockImplementation(async ({ url }) => {
    if (url === '/health' && isServerHealthy) {
      return { status: 200, headers: {}, data: {} };
    }
    throw error;
  });
  const store = createStore(createFakeServices(createFakeDevice()));
  await store.dispatch(accountApi.endpoints.getImprint.initiate());
  await jest.advanceTimersByTimeAsync(0);
  return selectIsOffline(store.getState());
}

test.each([
  ['a network error', new AxiosError('Network Error')],
  ['a server that never answers', new AxiosError('Timeout', 'ECONNABORTED')],
  ['a proxy without an API', createStatusError(502)],
  ['a database outage', createStatusError(503)],
])('%s makes the app offline', async (_, error) => {
  expect(await failRequest(error)).toBe(true);
});

test('a 502 from a healthy server leaves the app online', async () => {
  expect(await failRequest(createStatusError(502), { isServerHealthy: true })).toBe(false);
});

import axios from 'axios';

import type { UserResponse } from '../../../../App/Models/Generated/api';
import { api } from '../../../../App/Stores/Api/Api';
import { createStore } from '../../../../App/Stores/CreateStore';
import { selectUser, signedIn } from '../../../../App/Stores/Session/SessionSlice';
import { createFakeDevice, createFakeServices } from '../../../../dev/fakes/createFakeServices';

jest.useFakeTimers();

test('returning to the app shows a default channel that changed on the server', async () => {
  const user = { id: 'u1', defaultChannel: 'email' } as UserResponse;
  let serverUser = user;
  jest.spyOn(axios, 'request').mockImplementation(async ({ url }) => ({
    status: 200,
    headers: {},
    data: url === '/account' ? serverUser : [],
  }));
  const store = createStore(createFakeServices(createFakeDevice()));
  store.dispatch(signedIn({ accessToken: 'token', user }));
  await jest.advanceTimersByTimeAsync(0);
  serverUser = { ...user, defaultChannel: 'inapp' };

  store.dispatch(api.internalActions.onFocus());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectUser(store.getState())?.defaultChannel).toBe('inapp');
});

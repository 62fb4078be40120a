import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type { UserResponse } from '../../../../App/Models/Generated/api';
import { createRuntime } from '../../../../App/Runtime';
import { signedIn } from '../../../../App/Stores/Session/SessionSlice';
import { languageChanged } from '../../../../App/Stores/Settings/SettingsSlice';
import { createFakeDevice, createFakeServices } from '../../../../dev/fakes/createFakeServices';

const USER: UserResponse = {
  id: 'u1',
  email: 'imker@example.org',
  emailVerified: true,
  isDemo: false,
  locale: 'en',
  defaultChannel: 'inapp',
  createdAt: '2026-01-05T10:00:00Z',
};

/**
 * Starts the store without a screen. The API answers a path with its value in `responses`, which
 * a test can change, and any other path with a network error.
 */
export async function startSignedInApp(responses: Record<string, unknown>) {
  await AsyncStorage.clear();
  const request = jest.spyOn(axios, 'request').mockImplementation(async ({ url = '' }) => {
    if (!(url in responses)) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
    }
    return { status: 200, headers: {}, data: responses[url] };
  });
  const device = createFakeDevice();
  const runtime = createRuntime(createFakeServices(device));
  await runtime.ready;
  runtime.store.dispatch(languageChanged('en'));
  runtime.store.dispatch(signedIn({ accessToken: 'token', user: USER }));
  return { device, runtime, request };
}

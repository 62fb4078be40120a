import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRuntime } from '../../../App/Runtime';
import { selectPersistedQueries } from '../../../App/Stores/Api/ApiCachePersistence';
import { selectIsSignedIn, signedIn } from '../../../App/Stores/Session/SessionSlice';
import { themePreferenceChanged } from '../../../App/Stores/Settings/SettingsSlice';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

jest.mock('../../../App/Services/ApiService', () => ({
  ...jest.requireActual('../../../App/Services/ApiService'),
  sendApiRequest: () => new Promise(() => {}),
}));

const SLICE_NAMES = ['api', 'calendar', 'grid', 'seasons', 'session', 'settings'];
const session = { accessToken: 'secret-token', user: { id: 'user-1' } };

async function startApp(services = createFakeServices()) {
  const runtime = createRuntime(services);
  await runtime.ready;
  return runtime;
}

async function signInAndPersist(services) {
  const { store, persistor } = await startApp(services);
  store.dispatch(signedIn(session));
  store.dispatch(themePreferenceChanged('dark'));
  await persistor.flush();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test('the session and the settings survive a restart', async () => {
  const services = createFakeServices();
  await signInAndPersist(services);

  const state = (await startApp(services)).store.getState();

  expect([selectIsSignedIn(state), state.settings.themePreference]).toEqual([true, 'dark']);
});

test('the token is not written to AsyncStorage', async () => {
  await signInAndPersist(createFakeServices());

  const storedSession = await AsyncStorage.getItem('persist:session');

  expect(storedSession).toContain('user-1');
  expect(storedSession).not.toContain('secret-token');
});

test('a keychain token that outlived a reinstallation is no session', async () => {
  const services = createFakeServices();
  await services.secureStorage.write('accessToken', 'secret-token');

  expect(selectIsSignedIn((await startApp(services)).store.getState())).toBe(false);
});

test('settings in format version 1 are read', async () => {
  await AsyncStorage.setItem(
    'persist:settings',
    String.raw`{"language":"\"de\"","themePreference":"\"dark\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  );

  const { settings } = (await startApp()).store.getState();

  expect(settings).toMatchObject({ language: 'de', themePreference: 'dark' });
});

test.each([
  '{"queries":',
  'null',
  '{"queries":"7","outlook":"{}","user":"[]","language":"5","offsetDays":"null"}',
])('the corrupt state %p starts the app with initial values', async storedValue => {
  await Promise.all(SLICE_NAMES.map(name => AsyncStorage.setItem(`persist:${name}`, storedValue)));

  const state = (await startApp()).store.getState();

  expect(state).toMatchObject({
    calendar: { offsetDays: 0 },
    grid: { outlook: null },
    session: { user: null, isRestored: true },
    settings: { language: 'en' },
  });
});

test('a query whose refetch is pending is stored with its data', () => {
  const queries = { list: { endpointName: 'getApiaries', status: 'pending', data: [1] } };

  expect(selectPersistedQueries(queries).list).toMatchObject({ status: 'fulfilled', data: [1] });
});

test('many season curves do not displace the apiaries', () => {
  const curves = Array.from({ length: 150 }, (_, index) => [
    `curve${index}`,
    {
      endpointName: 'getSeasonCurve',
      originalArgs: index,
      data: [],
      fulfilledTimeStamp: index + 1,
    },
  ]);
  const queries = {
    list: { endpointName: 'getApiaries', data: [], fulfilledTimeStamp: 0 },
    ...Object.fromEntries(curves),
  };

  const keys = Object.keys(selectPersistedQueries(queries));

  expect([keys.length, keys[0], keys[1]]).toEqual([101, 'list', 'curve149']);
});

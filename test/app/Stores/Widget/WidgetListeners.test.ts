import { createRuntime, type Runtime } from '../../../../App/Runtime';
import { apiariesApi } from '../../../../App/Stores/Apiaries/ApiariesApi';
import { signedOut } from '../../../../App/Stores/Session/SessionSlice';
import { languageChanged } from '../../../../App/Stores/Settings/SettingsSlice';
import { createHomeApiary } from './createHomeApiary';
import { startSignedInApp } from './startSignedInApp';

jest.useFakeTimers({ advanceTimers: true });

function loadApiaries({ store }: Runtime) {
  return store.dispatch(apiariesApi.endpoints.getApiaries.initiate());
}

async function startWithHomeApiary() {
  const otherApiary = createHomeApiary({ id: 'a2', name: 'Waldrand', isHome: false });
  const responses = { '/apiaries': [otherApiary, createHomeApiary()] };
  const app = await startSignedInApp(responses);
  await loadApiaries(app.runtime);
  return { ...app, responses };
}

test('shows the home apiary when the apiaries load', async () => {
  const { device } = await startWithHomeApiary();

  expect(device.widgetSnapshot[0]).toMatchObject({ title: 'Hausgarten', value: '338' });
});

test('follows a new name and value', async () => {
  const { device, runtime, responses } = await startWithHomeApiary();
  responses['/apiaries'] = [createHomeApiary({ name: 'Obstwiese', gts: 351 })];

  await loadApiaries(runtime);

  expect(device.widgetSnapshot[0]).toMatchObject({ title: 'Obstwiese', value: '351' });
});

test('follows the language', async () => {
  const { device, runtime } = await startWithHomeApiary();

  runtime.store.dispatch(languageChanged('de'));

  expect(device.widgetSnapshot[0]?.caption).toBe('gemessen bis 15. Apr');
});

test('is not rewritten when a refetch returns the same data', async () => {
  const { runtime, responses } = await startWithHomeApiary();
  const setSnapshot = jest.spyOn(runtime.services.widget, 'setSnapshot');
  responses['/apiaries'] = responses['/apiaries'].map(apiary => ({ ...apiary }));

  await loadApiaries(runtime);

  expect(setSnapshot).not.toHaveBeenCalled();
});

test('is cleared on sign-out', async () => {
  const { device, runtime } = await startWithHomeApiary();

  runtime.store.dispatch(signedOut());

  expect(device.widgetSnapshot).toEqual([]);
});

test('is never cleared during an offline restart', async () => {
  const { runtime } = await startWithHomeApiary();
  await runtime.persistor.flush();
  const setSnapshot = jest.spyOn(runtime.services.widget, 'setSnapshot');

  await createRuntime(runtime.services).ready;

  expect(setSnapshot.mock.calls.map(([entries]) => entries[0]?.title)).toEqual(['Hausgarten']);
});

import { EMITTER_METHODS, startPhone } from './Services/Native/fakePhone';

jest.useFakeTimers({ advanceTimers: true });

/** Loads index.js as Android does for a headless task: without mounting a component. */
function loadEntryPoint() {
  const nativeModules = {
    HomeWidget: { setSnapshot: jest.fn() },
    NotifeeApiModule: EMITTER_METHODS,
    RNBackgroundFetch: { ...EMITTER_METHODS, configure: jest.fn(), finish: jest.fn() },
    RNCConfigModule: { getConfig: () => ({ config: { API_BASE_URL: 'http://localhost:8000' } }) },
    RNDeviceInfo: EMITTER_METHODS,
    RNFusedLocation: EMITTER_METHODS,
    RNKeychainManager: { getGenericPasswordForOptions: async () => false },
    RNShare: { getConstants: () => ({}) },
  };
  const { AppRegistry } = startPhone('android', nativeModules);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('@rnmapbox/maps/setup-jest');
  require('../../index');
  const getHeadlessTask = new Map(registerHeadlessTask.mock.calls).get('BackgroundFetch');
  const runHeadlessTask = () => getHeadlessTask?.()({ taskId: 'task-1', timeout: false });
  return { ...nativeModules, AppRegistry, runHeadlessTask };
}

test('registers the component that the native projects start', () => {
  const { AppRegistry } = loadEntryPoint();

  expect(AppRegistry.getAppKeys()).toContain('Trachtblick');
});

test('finishes a headless task without rescheduling it', async () => {
  const { RNBackgroundFetch, runHeadlessTask } = loadEntryPoint();

  await runHeadlessTask();

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  expect(RNBackgroundFetch.configure).not.toHaveBeenCalled();
});

test('clears the native widget when no user is signed in', async () => {
  const { HomeWidget, runHeadlessTask } = loadEntryPoint();

  await runHeadlessTask();

  expect(HomeWidget.setSnapshot.mock.calls).toEqual([[[]]]);
});

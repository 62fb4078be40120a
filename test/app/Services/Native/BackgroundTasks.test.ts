import { EMITTER_METHODS, startPhone } from './fakePhone';

const FETCH_EVENT = { taskId: 'task-1', timeout: false };
const TIMEOUT_EVENT = { taskId: 'task-1', timeout: true };

function loadAdapter() {
  const native = {
    ...EMITTER_METHODS,
    configure: jest.fn().mockResolvedValue(2),
    finish: jest.fn(),
  };
  const { AppRegistry, DeviceEventEmitter } = startPhone('android', { RNBackgroundFetch: native });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const adapter: typeof import('../../../../App/Services/Native/BackgroundTasks') = require('../../../../App/Services/Native/BackgroundTasks');
  return {
    adapter,
    native,
    warn: jest.spyOn(console, 'warn').mockImplementation(),
    async emitEvent(event: object) {
      DeviceEventEmitter.emit('fetch', event);
      await new Promise(setImmediate);
    },
    startHeadless: (event: object) => registerHeadlessTask.mock.lastCall?.[1]()(event),
  };
}

afterEach(() => jest.restoreAllMocks());

test('schedules a task that survives termination and reboot', async () => {
  const { adapter, native } = loadAdapter();

  await adapter.backgroundTasks.schedule(jest.fn());

  expect(native.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes an event after its task has completed', async () => {
  const { adapter, native, emitEvent } = loadAdapter();
  const steps: string[] = [];
  native.finish.mockImplementation(taskId => steps.push(`finish ${taskId}`));
  await adapter.backgroundTasks.schedule(async () => {
    await Promise.resolve();
    steps.push('task');
  });

  await emitEvent(FETCH_EVENT);

  expect(steps).toEqual(['task', 'finish task-1']);
});

test('finishes an event whose task fails', async () => {
  const { adapter, native, emitEvent } = loadAdapter();
  await adapter.backgroundTasks.schedule(() => Promise.reject(new Error('offline')));

  await emitEvent(FETCH_EVENT);

  expect(native.finish).toHaveBeenCalledWith('task-1');
});

test('finishes at once on a timeout', async () => {
  const { adapter, native, emitEvent } = loadAdapter();
  await adapter.backgroundTasks.schedule(() => new Promise(() => {}));
  await emitEvent(FETCH_EVENT);

  await emitEvent(TIMEOUT_EVENT);

  expect(native.finish.mock.calls).toEqual([['task-1']]);
});

test('only warns when the user has turned background refresh off', async () => {
  const { adapter, native, warn } = loadAdapter();
  native.configure.mockRejectedValue(new Error('1'));

  await adapter.backgroundTasks.schedule(jest.fn());

  expect(warn).toHaveBeenCalledWith('Background refresh is unavailable.', new Error('1'));
});

test.each([
  ['event runs the task', FETCH_EVENT, 1],
  ['timeout skips the task', TIMEOUT_EVENT, 0],
])('a headless %s and finishes', async (_name, event, expectedRunCount) => {
  const { adapter, native, startHeadless } = loadAdapter();
  const task = jest.fn();
  adapter.registerHeadlessTask(task);

  await startHeadless(event);

  expect(task).toHaveBeenCalledTimes(expectedRunCount);
  expect(native.finish).toHaveBeenCalledWith('task-1');
});

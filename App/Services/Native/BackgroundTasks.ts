import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTaskService } from '../DeviceServices';

const MINIMUM_INTERVAL_MINUTES = 60;

/** The operating system grants less background time to an app that does not call `finish`. */
async function runTask(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn('The background task failed.', error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTasks: BackgroundTaskService = {
  async schedule(task) {
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects when Background App Refresh is off. The app then refreshes only while open.
      console.warn('Background refresh is unavailable.', error);
    }
  },
};

/** Lets Android run `task` after the app was closed. Call this while the bundle loads. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

/** The entry point of the phone app. It passes the native adapters to the app. */
import 'react-native-get-random-values';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './App/App';
import { refreshInBackground } from './App/BackgroundRefresh';
import { createRuntime } from './App/Runtime';
import { registerHeadlessTask } from './App/Services/Native/BackgroundTasks';
import { createNativeServices } from './App/Services/Native/NativeServices';

const runtime = createRuntime(createNativeServices());
const runBackgroundTask = () => refreshInBackground(runtime);

function PhoneApp() {
  // Not at module level: a headless start would reschedule the job that is running it.
  useEffect(() => {
    runtime.services.backgroundTasks.schedule(runBackgroundTask);
  }, []);
  return <App runtime={runtime} />;
}

registerHeadlessTask(runBackgroundTask);
AppRegistry.registerComponent(appName, () => PhoneApp);

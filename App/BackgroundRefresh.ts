import type { Runtime } from './Runtime';
import { apiariesApi } from './Stores/Apiaries/ApiariesApi';
import { selectIsSignedIn } from './Stores/Session/SessionSlice';

/** Reloads the apiaries, from which a listener updates the widget. */
export async function refreshInBackground({ store, persistor, ready }: Runtime): Promise<void> {
  await ready;
  if (!selectIsSignedIn(store.getState())) {
    return;
  }
  await store.dispatch(
    apiariesApi.endpoints.getApiaries.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
  // The process can be suspended as soon as the task ends.
  await persistor.flush();
}

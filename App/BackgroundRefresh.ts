import type { Runtime } from './Runtime';
import { apiariesApi } from './Stores/Apiaries/ApiariesApi';
import { deliverPendingPushes } from './Stores/Push/PushDelivery';
import { selectIsSignedIn } from './Stores/Session/SessionSlice';

/** Shows pending pushes, then reloads the apiaries, from which a listener updates the widget. */
export async function refreshInBackground({ store, persistor, ready }: Runtime): Promise<void> {
  await ready;
  if (!selectIsSignedIn(store.getState())) {
    return;
  }
  try {
    await store.dispatch(deliverPendingPushes());
  } finally {
    await store.dispatch(
      apiariesApi.endpoints.getApiaries.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    // The process can be suspended as soon as the task ends.
    await persistor.flush();
  }
}

import { type Persistor, persistStore } from 'redux-persist';

import type { Services } from './Services/Services';
import { type AppStore, createStore } from './Stores/CreateStore';
import { sessionRestored } from './Stores/Session/SessionSlice';

/** The state that the screens and the background task share within one process. */
export interface Runtime {
  services: Services;
  store: AppStore;
  persistor: Persistor;
  /** Resolves when the persisted state and the access token are in the store. */
  ready: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore(services);
  const persistor = persistStore(store);
  const rehydration = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  // An unreadable keychain leads to the Welcome screen instead of a blank one.
  const storedToken = services.secureStorage.read('accessToken').catch(() => null);
  const ready = Promise.all([storedToken, rehydration]).then(([accessToken]) => {
    store.dispatch(sessionRestored({ accessToken }));
  });
  return { services, store, persistor, ready };
}

import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../Services/Services';
import { registerAccountListeners } from './Account/AccountListeners';
import { api } from './Api/Api';
import { registerApiariesListeners } from './Apiaries/ApiariesListeners';
import { registerPushListeners } from './Push/PushListeners';
import { rootReducer, type RootState } from './RootReducer';
import { registerSessionListeners } from './Session/SessionListeners';
import { registerSettingsListeners } from './Settings/SettingsListeners';
import { registerWidgetListeners } from './Widget/WidgetListeners';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

/** Thunks and listeners receive `services` as their `extra` argument. */
export function createStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  registerSessionListeners(listenerMiddleware.startListening);
  registerSettingsListeners(listenerMiddleware.startListening);
  registerAccountListeners(listenerMiddleware.startListening);
  registerApiariesListeners(listenerMiddleware.startListening);
  registerPushListeners(listenerMiddleware.startListening);
  registerWidgetListeners(listenerMiddleware.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both checks would walk the 42,000 grid values on every action of a debug build.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
}

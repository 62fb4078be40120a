import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Action, Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  persistReducer,
  REHYDRATE,
} from 'redux-persist';
import type { ZodType } from 'zod';

/** The format version of the persisted state. Raise it together with a migration. */
const STATE_VERSION = 1;
const WRITE_THROTTLE_MS = 50;

type PersistOptions<State> = Partial<PersistConfig<State>> & { migrations?: MigrationManifest };

/**
 * Persists one slice under its own AsyncStorage key, so that a change rewrites that slice only
 * and a value that is unreadable or does not match `schema` resets that slice only.
 */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  schema: ZodType,
  { migrations = {}, ...options }: PersistOptions<State> = {},
): Reducer<State> {
  const config: PersistConfig<State> = {
    key,
    storage: AsyncStorage,
    version: STATE_VERSION,
    async migrate(storedState, version) {
      const state = await createMigrate(migrations)(storedState, version);
      return schema.safeParse(state).success ? state : undefined;
    },
    throttle: WRITE_THROTTLE_MS,
    // After a timeout, redux-persist would overwrite the stored value with the initial state.
    timeout: 0,
    ...options,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

export function isRehydrationOf(
  key: string,
  action: Action,
): action is Action & { payload: never } {
  return action.type === REHYDRATE && 'key' in action && action.key === key;
}

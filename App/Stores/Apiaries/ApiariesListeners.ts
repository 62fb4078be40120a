import type { ApiaryResponse } from '../../Models/Generated/api';
import type { StartListening } from '../CreateStore';
import { apiariesApi } from './ApiariesApi';

const { createApiary, deleteApiary, updateApiary } = apiariesApi.endpoints;

function mergeApiary(apiaries: ApiaryResponse[], saved: ApiaryResponse): ApiaryResponse[] {
  const isNew = !apiaries.some(apiary => apiary.id === saved.id);
  const merged = apiaries.map(apiary =>
    apiary.id === saved.id ? saved : { ...apiary, isHome: apiary.isHome && !saved.isHome },
  );
  return isNew ? [...merged, saved] : merged;
}

/** Shows a confirmed change in the cached list at once, before the list has been fetched again. */
export function registerApiariesListeners(startListening: StartListening): void {
  for (const { matchFulfilled } of [createApiary, updateApiary]) {
    startListening({
      matcher: matchFulfilled,
      effect: ({ payload }, { dispatch }) => {
        dispatch(
          apiariesApi.util.updateQueryData('getApiaries', undefined, apiaries =>
            mergeApiary(apiaries, payload),
          ),
        );
      },
    });
  }

  startListening({
    matcher: deleteApiary.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(
        apiariesApi.util.updateQueryData('getApiaries', undefined, apiaries =>
          apiaries.filter(apiary => apiary.id !== meta.arg.originalArgs),
        ),
      );
    },
  });
}

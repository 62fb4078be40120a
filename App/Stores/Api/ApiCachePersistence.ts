import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

type QueryState = CombinedState<EndpointDefinitions, string, 'api'>['queries'];

// Android rejects an AsyncStorage value above about 2 MB, so the persisted cache is bounded.
const MAXIMUM_PARAMETERIZED_QUERY_COUNT = 100;
const UNPERSISTED_ENDPOINT_NAMES = [
  'getBloomLayer',
  'getNormalLayer',
  'getGridHistory',
  'getCellOutlook',
];

/**
 * Keeps every query without arguments and the most recent ones with arguments. A query whose
 * refetch is pending or failed is stored with its previous data.
 */
export function selectPersistedQueries(queries: QueryState): QueryState {
  const entries = Object.entries(queries)
    .flatMap(([key, query]) =>
      query?.data === undefined || UNPERSISTED_ENDPOINT_NAMES.includes(query.endpointName ?? '')
        ? []
        : [{ key, query }],
    )
    .sort((a, b) => (b.query.fulfilledTimeStamp ?? 0) - (a.query.fulfilledTimeStamp ?? 0));
  const persistedEntries = [
    ...entries.filter(({ query }) => query.originalArgs === undefined),
    ...entries
      .filter(({ query }) => query.originalArgs !== undefined)
      .slice(0, MAXIMUM_PARAMETERIZED_QUERY_COUNT),
  ];
  return Object.fromEntries(
    persistedEntries.map(({ key, query }) => [
      key,
      { ...query, status: QueryStatus.fulfilled, error: undefined },
    ]),
  ) as QueryState;
}

export const apiCacheTransforms = [
  createTransform(selectPersistedQueries, null, { whitelist: ['queries'] }),
  // Rehydration expects the key, but a mutation's arguments can contain a password.
  createTransform(() => ({}), null, { whitelist: ['mutations'] }),
];

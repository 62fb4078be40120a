import type { IsoDate } from '../../Helpers/Dates';
import type {
  BloomLayer,
  GridHistory,
  GridOutlook,
  NormalLayer,
  PlantId,
  SiteOutlook,
} from '../../Models/Generated/api';
import { api } from '../Api/Api';
import type { RootState } from '../RootReducer';
import { outlookReceived, selectGridEtag, selectGridOutlook } from './GridSlice';

export interface HistoryRange {
  start: IsoDate;
  dayCount: number;
  stepDays: number;
}

const HISTORY_CACHE_SECONDS = 60;

const gridApi = api.injectEndpoints({
  endpoints: build => ({
    /** Revalidates the grid slice, which is persisted apart from the often-changing API cache. */
    refreshGridOutlook: build.query<{ today: IsoDate }, void>({
      async queryFn(_argument, { dispatch, getState }, _options, sendRequest) {
        const state = getState() as RootState;
        const cachedOutlook = selectGridOutlook(state);
        const cachedEtag = cachedOutlook && selectGridEtag(state);
        const { data, error, meta } = await sendRequest({
          url: '/grid/outlook',
          headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
        });
        if (error) {
          return { error };
        }
        const etag = meta?.etag ?? null;
        // The phone's HTTP cache can turn a 304 into a 200 with the same ETag.
        const isUnchanged = meta?.status === 304 || (etag !== null && etag === cachedEtag);
        const outlook = cachedOutlook && isUnchanged ? cachedOutlook : (data as GridOutlook);
        dispatch(outlookReceived({ outlook, etag, checkedAt: Date.now() }));
        return { data: { today: outlook.today } };
      },
    }),
    getGridHistory: build.query<GridHistory, HistoryRange>({
      query: params => ({ url: '/grid/history', params }),
      keepUnusedDataFor: HISTORY_CACHE_SECONDS,
    }),
    getBloomLayer: build.query<BloomLayer, PlantId>({
      query: plantId => ({ url: '/map-layers/bloom', params: { plantId } }),
    }),
    getNormalLayer: build.query<NormalLayer, void>({
      query: () => ({ url: '/map-layers/normal' }),
    }),
    getCellOutlook: build.query<SiteOutlook, string>({
      query: cellId => ({ url: `/cells/${cellId}/outlook` }),
    }),
  }),
});

export const {
  useGetBloomLayerQuery,
  useGetCellOutlookQuery,
  useGetGridHistoryQuery,
  useGetNormalLayerQuery,
  useRefreshGridOutlookQuery,
} = gridApi;

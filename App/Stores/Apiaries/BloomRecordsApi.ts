import type { BloomRecordResponse, BloomRecordUpdate, PlantId } from '../../Models/Generated/api';
import { api } from '../Api/Api';

interface BloomRecordKey {
  apiaryId: string;
  plantId: PlantId;
  season: number;
}

function getRecordUrl({ apiaryId, plantId, season }: BloomRecordKey): string {
  return `/apiaries/${apiaryId}/bloom-records/${plantId}/${season}`;
}

const bloomRecordsApi = api.injectEndpoints({
  endpoints: build => ({
    getBloomRecords: build.query<BloomRecordResponse[], string>({
      query: apiaryId => ({ url: `/apiaries/${apiaryId}/bloom-records` }),
      providesTags: ['BloomRecords'],
    }),
    saveBloomRecord: build.mutation<BloomRecordResponse, BloomRecordKey & BloomRecordUpdate>({
      query: ({ date, isConfirmed, ...key }) => ({
        url: getRecordUrl(key),
        method: 'PUT',
        data: { date, isConfirmed },
      }),
      invalidatesTags: ['Apiaries', 'BloomRecords'],
    }),
    deleteBloomRecord: build.mutation<void, BloomRecordKey>({
      query: key => ({ url: getRecordUrl(key), method: 'DELETE' }),
      invalidatesTags: ['Apiaries', 'BloomRecords'],
    }),
  }),
});

export const { useDeleteBloomRecordMutation, useGetBloomRecordsQuery, useSaveBloomRecordMutation } =
  bloomRecordsApi;

import type { ApiaryCreate, ApiaryResponse, ApiaryUpdate } from '../../Models/Generated/api';
import { api } from '../Api/Api';

// A change can move the home star and creates, resets or removes alerts.
const DEPENDENT_TAGS = ['Apiaries', 'AlertRules', 'BloomRecords', 'Inbox'] as const;

export const apiariesApi = api.injectEndpoints({
  endpoints: build => ({
    getApiaries: build.query<ApiaryResponse[], void>({
      query: () => ({ url: '/apiaries' }),
      providesTags: ['Apiaries'],
    }),
    createApiary: build.mutation<ApiaryResponse, ApiaryCreate>({
      query: data => ({ url: '/apiaries', method: 'POST', data }),
      invalidatesTags: DEPENDENT_TAGS,
    }),
    updateApiary: build.mutation<ApiaryResponse, ApiaryUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/apiaries/${id}`, method: 'PUT', data }),
      invalidatesTags: DEPENDENT_TAGS,
    }),
    deleteApiary: build.mutation<void, string>({
      query: id => ({ url: `/apiaries/${id}`, method: 'DELETE' }),
      invalidatesTags: DEPENDENT_TAGS,
    }),
  }),
});

export const {
  useCreateApiaryMutation,
  useDeleteApiaryMutation,
  useGetApiariesQuery,
  useUpdateApiaryMutation,
} = apiariesApi;

import type { ApiaryResponse } from '../../Models/Generated/api';
import { api } from '../Api/Api';

export const apiariesApi = api.injectEndpoints({
  endpoints: build => ({
    getApiaries: build.query<ApiaryResponse[], void>({
      query: () => ({ url: '/apiaries' }),
      providesTags: ['Apiaries'],
    }),
  }),
});

export const { useGetApiariesQuery } = apiariesApi;

import type { AlertRuleResponse, AlertRuleUpdate } from '../../Models/Generated/api';
import { api } from '../Api/Api';

export const alertRulesApi = api.injectEndpoints({
  endpoints: build => ({
    getAlertRules: build.query<AlertRuleResponse[], void>({
      query: () => ({ url: '/alerts' }),
      providesTags: ['AlertRules'],
    }),
    updateAlertRules: build.mutation<AlertRuleResponse[], AlertRuleUpdate[]>({
      query: updates => ({ url: '/alerts', method: 'PUT', data: updates }),
    }),
  }),
});

export const { useGetAlertRulesQuery } = alertRulesApi;

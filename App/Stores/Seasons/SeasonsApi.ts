import type { NormalBand, SeasonCurve } from '../../Models/Generated/api';
import { api } from '../Api/Api';

interface CellSeason {
  cellId: string;
  season: number;
}

const seasonsApi = api.injectEndpoints({
  endpoints: build => ({
    getSeasonCurve: build.query<SeasonCurve, CellSeason>({
      query: ({ cellId, season }) => ({ url: `/cells/${cellId}/seasons/${season}` }),
    }),
    getNormalBand: build.query<NormalBand, CellSeason>({
      query: ({ cellId, season }) => ({ url: `/cells/${cellId}/normal`, params: { season } }),
    }),
  }),
});

export const { useGetNormalBandQuery, useGetSeasonCurveQuery } = seasonsApi;

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { getSeason } from '../../Helpers/Dates';
import type { SiteOutlook } from '../../Models/Generated/api';
import {
  alignForecast,
  alignNormal,
  alignValues,
  type SeasonComparison,
} from '../../Models/SeasonSeries';
import { useAppSelector } from '../../Stores/Hooks';
import { useGetNormalBandQuery, useGetSeasonCurveQuery } from '../../Stores/Seasons/SeasonsApi';
import { selectComparisonSeasons } from '../../Stores/Seasons/SeasonsSlice';

export interface SeasonComparisonQuery {
  comparison: SeasonComparison;
  /** True until the current season's curve has arrived or failed. */
  isLoading: boolean;
  /** True when a request failed whose data is not cached. */
  isIncomplete: boolean;
  retry: () => void;
}

/** Loads the current season, the chosen past seasons and the normal of the cell of `outlook`. */
export function useSeasonComparison({
  cellId,
  today,
  forecast,
}: SiteOutlook): SeasonComparisonQuery {
  const season = getSeason(today);
  const chosenSeasons = useAppSelector(selectComparisonSeasons);
  const pastSeasons = useMemo(
    () => chosenSeasons?.filter(chosen => chosen < season) ?? [season - 1],
    [chosenSeasons, season],
  );

  const getPastArgument = (index: number) =>
    index < pastSeasons.length ? { cellId, season: pastSeasons[index] } : skipToken;
  const currentQuery = useGetSeasonCurveQuery({ cellId, season });
  const normalQuery = useGetNormalBandQuery({ cellId, season });
  const pastQueries = [
    useGetSeasonCurveQuery(getPastArgument(0)),
    useGetSeasonCurveQuery(getPastArgument(1)),
    useGetSeasonCurveQuery(getPastArgument(2)),
  ];
  const [firstCurve, secondCurve, thirdCurve] = pastQueries.map(query => query.currentData);

  const comparison = useMemo(() => {
    const current = { season, values: alignValues(currentQuery.currentData?.dailyGts) };
    const pastCurves = [firstCurve, secondCurve, thirdCurve];
    return {
      current,
      forecast: alignForecast(current, forecast),
      past: pastSeasons.map((pastSeason, index) => ({
        season: pastSeason,
        values: alignValues(pastCurves[index]?.dailyGts),
      })),
      normal: alignNormal(normalQuery.currentData),
    };
  }, [
    season,
    currentQuery.currentData,
    forecast,
    pastSeasons,
    firstCurve,
    secondCurve,
    thirdCurve,
    normalQuery.currentData,
  ]);

  const failedQueries = [currentQuery, normalQuery, ...pastQueries].filter(
    query => query.isError && !query.currentData,
  );
  return {
    comparison,
    isLoading: !currentQuery.currentData && !currentQuery.isError,
    isIncomplete: failedQueries.length > 0,
    retry: () => failedQueries.forEach(query => query.refetch()),
  };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Heatmap } from '../../Components/Map/CoverageMap';
import { countDaysBetween } from '../../Helpers/Dates';
import type { GridDay, PlantId } from '../../Models/Generated/api';
import { useGetBloomLayerQuery, useGetNormalLayerQuery } from '../../Stores/Grid/GridApi';
import {
  createBloomFill,
  createGtsFill,
  createNormalFill,
  type ValueRange,
} from '../../Components/Map/ColorScales';

export const LAYER_NAMES = ['gts', 'bloom', 'normal', 'history'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

export interface LayerQuery {
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}

interface HeatmapResult {
  heatmap: Heatmap | undefined;
  /** The request behind the bloom or normal layer. */
  layerQuery?: LayerQuery;
}

/** Returns what the map draws for `days[dayIndex]`. Changing `dayIndex` changes only the fill. */
export function useHeatmap(
  layerName: LayerName,
  days: GridDay[] | undefined,
  dayIndex: number,
  gtsRange: ValueRange,
  bloomPlantId: PlantId,
): HeatmapResult {
  const bloomQuery = useGetBloomLayerQuery(layerName === 'bloom' ? bloomPlantId : skipToken);
  const normalQuery = useGetNormalLayerQuery(layerName === 'normal' ? undefined : skipToken);
  const bloomLayer = bloomQuery.currentData;
  const normalLayer = normalQuery.currentData;

  const gtsFrames = useMemo(() => days?.map(day => day.gts), [days]);
  const bloomFrames = useMemo(() => bloomLayer && [bloomLayer.daysUntilBloom], [bloomLayer]);
  const normalFrames = useMemo(() => normalLayer?.days.map(day => day.daysAhead), [normalLayer]);

  const day = days?.[dayIndex];
  if (!day || !gtsFrames) {
    return { heatmap: undefined };
  }
  const isHatched = day.kind === 'forecast';
  switch (layerName) {
    case 'bloom':
      return {
        layerQuery: bloomQuery,
        heatmap: bloomLayer &&
          bloomFrames && {
            frames: bloomFrames,
            fillColor: createBloomFill(countDaysBetween(bloomLayer.today, day.date)),
            isHatched,
          },
      };
    case 'normal':
      return {
        layerQuery: normalQuery,
        heatmap: normalLayer &&
          normalFrames && {
            frames: normalFrames,
            fillColor: createNormalFill(countDaysBetween(normalLayer.today, day.date)),
            isHatched,
          },
      };
    default:
      return {
        heatmap: { frames: gtsFrames, fillColor: createGtsFill(dayIndex, gtsRange), isHatched },
      };
  }
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { addDaysToDate, getSeason, type IsoDate, moveToSeason } from '../../Helpers/Dates';
import type { GridDay } from '../../Models/Generated/api';
import { type HistoryRange, useGetGridHistoryQuery } from '../../Stores/Grid/GridApi';
import type { LayerQuery } from './useHeatmap';

const FRAME_DURATION_MS = 280;
const SLIDER_DEBOUNCE_MS = 120;

export interface HistoryPlayback {
  date: IsoDate;
  lastDate: IsoDate;
  isPlaying: boolean;
  /** The loaded days. They belong to the previous choice until the request for `date` ends. */
  days: GridDay[] | undefined;
  dayIndex: number;
  query: LayerQuery;
  selectDate: (date: IsoDate) => void;
  pause: () => void;
  togglePlayback: () => void;
}

/** From 15 February to mid-June. */
function getSpringRange(season: number): HistoryRange {
  return { start: `${season}-02-15`, dayCount: 31, stepDays: 4 };
}

/** The state of the "past years" layer: one chosen day, or a spring that plays frame by frame. */
export function useHistoryPlayback(today: IsoDate, isActive: boolean): HistoryPlayback {
  const lastDate = addDaysToDate(today, -1);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [animation, setAnimation] = useState<{ frameIndex: number; isPlaying: boolean } | null>(
    null,
  );
  const baseDate = chosenDate ?? moveToSeason(today, getSeason(today) - 1);
  const [requestedDate] = useDebounce(baseDate, SLIDER_DEBOUNCE_MS);

  const range = animation
    ? getSpringRange(getSeason(baseDate))
    : { start: requestedDate, dayCount: 1, stepDays: 1 };
  const query = useGetGridHistoryQuery(isActive ? range : skipToken);
  const springDays = animation ? query.currentData?.days : undefined;
  const frameIndex = springDays && animation ? animation.frameIndex : 0;
  const hasNextFrame = springDays ? frameIndex < springDays.length - 1 : !query.isError;
  const isPlaying = isActive && !!animation?.isPlaying && hasNextFrame;

  useEffect(() => {
    if (isPlaying && springDays) {
      const timeoutId = setTimeout(
        () => setAnimation({ frameIndex: frameIndex + 1, isPlaying: true }),
        FRAME_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isPlaying, springDays, frameIndex]);

  return {
    date: springDays?.[frameIndex]?.date ?? baseDate,
    lastDate,
    isPlaying,
    days: query.isError ? query.currentData?.days : query.data?.days,
    dayIndex: frameIndex,
    query,
    selectDate(date) {
      setAnimation(null);
      setChosenDate(date < lastDate ? date : lastDate);
    },
    pause: () => setAnimation(animation && { frameIndex, isPlaying: false }),
    togglePlayback() {
      // Before the spring has begun, the latest one is that of the previous season.
      if (getSpringRange(getSeason(baseDate)).start >= lastDate) {
        setChosenDate(moveToSeason(baseDate, getSeason(baseDate) - 1));
      }
      setAnimation({ frameIndex: hasNextFrame ? frameIndex : 0, isPlaying: !isPlaying });
    },
  };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const COMPARISON_SEASON_LIMIT = 3;

interface SeasonsState {
  /** The past years in every chart. Null until the user chooses, which means last year. */
  comparisonSeasons: number[] | null;
}

export const seasonsSlice = createSlice({
  name: 'seasons',
  initialState: { comparisonSeasons: null } as SeasonsState,
  reducers: {
    comparisonSeasonsChosen(state, action: PayloadAction<number[]>) {
      state.comparisonSeasons = action.payload;
    },
  },
  selectors: { selectComparisonSeasons: state => state.comparisonSeasons },
});

export const { comparisonSeasonsChosen } = seasonsSlice.actions;
export const { selectComparisonSeasons } = seasonsSlice.selectors;

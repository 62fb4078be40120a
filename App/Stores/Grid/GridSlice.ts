import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridOutlook } from '../../Models/Generated/api';

interface GridState {
  /** The eight slider days, as compact arrays of about 170 kB in total. */
  outlook: GridOutlook | null;
  etag: string | null;
  /** When the server last confirmed `outlook`, in milliseconds since the epoch. */
  checkedAt: number | null;
  isScaleFitted: boolean;
}

const initialState: GridState = {
  outlook: null,
  etag: null,
  checkedAt: null,
  isScaleFitted: false,
};

export const gridSlice = createSlice({
  name: 'grid',
  initialState,
  reducers: {
    outlookReceived: (
      state,
      action: PayloadAction<Pick<GridState, 'outlook' | 'etag' | 'checkedAt'>>,
    ) => ({ ...state, ...action.payload }),
    gridCacheCleared: () => initialState,
    scaleToggled(state) {
      state.isScaleFitted = !state.isScaleFitted;
    },
  },
  selectors: {
    selectGridCheckedAt: state => state.checkedAt,
    selectGridEtag: state => state.etag,
    selectGridOutlook: state => state.outlook,
    selectIsScaleFitted: state => state.isScaleFitted,
  },
});

export const { gridCacheCleared, outlookReceived, scaleToggled } = gridSlice.actions;
export const { selectGridCheckedAt, selectGridEtag, selectGridOutlook, selectIsScaleFitted } =
  gridSlice.selectors;

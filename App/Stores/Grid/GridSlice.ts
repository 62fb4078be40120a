import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GridOutlook, PlantId } from '../../Models/Generated/api';

interface GridState {
  /** The eight slider days, as compact arrays of about 170 kB in total. */
  outlook: GridOutlook | null;
  etag: string | null;
  /** When the server last confirmed `outlook`, in milliseconds since the epoch. */
  checkedAt: number | null;
  isScaleFitted: boolean;
  bloomPlantId: PlantId;
}

const initialState: GridState = {
  outlook: null,
  etag: null,
  checkedAt: null,
  isScaleFitted: false,
  bloomPlantId: 'cherry',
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
    bloomPlantChosen(state, action: PayloadAction<PlantId>) {
      state.bloomPlantId = action.payload;
    },
  },
  selectors: {
    selectBloomPlantId: state => state.bloomPlantId,
    selectGridCheckedAt: state => state.checkedAt,
    selectGridEtag: state => state.etag,
    selectGridOutlook: state => state.outlook,
    selectIsScaleFitted: state => state.isScaleFitted,
  },
});

export const { bloomPlantChosen, gridCacheCleared, outlookReceived, scaleToggled } =
  gridSlice.actions;
export const {
  selectBloomPlantId,
  selectGridCheckedAt,
  selectGridEtag,
  selectGridOutlook,
  selectIsScaleFitted,
} = gridSlice.selectors;
